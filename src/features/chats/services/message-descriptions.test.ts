import { summarizeQueuedMessage } from './message-descriptions';

test('a queued photo is summarized as a photo, not by its file name', () => {
  const message = { text: '', attachment: { type: 'photo', file: { name: 'IMG_0042.jpg' } } };

  expect(summarizeQueuedMessage(message)).toEqual({ text: 'Photo', icon: 'image-outline' });
});
