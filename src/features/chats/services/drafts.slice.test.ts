import { draftSent, draftsSlice } from './drafts.slice';

test('sending a draft removes it', () => {
  expect(draftsSlice.reducer({ chat: 'Here it is' }, draftSent({ chatId: 'chat', text: 'Here it is' }))).toEqual({});
});

test('sending a draft keeps the text that was typed since', () => {
  const state = draftsSlice.reducer({ chat: 'Here it is. And' }, draftSent({ chatId: 'chat', text: 'Here it is. ' }));

  expect(state).toEqual({ chat: 'And' });
});
