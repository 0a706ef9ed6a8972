import { act, fireEvent, screen } from '@testing-library/react-native';

import { CHAT_ID, createChat, createMessage } from '@/testing/chat-factories';
import { installFakeApi } from '@/testing/fake-api';
import { createSignedInApp, renderScreen } from '@/testing/render-app';

import { ConversationScreen } from './conversation.screen';

const MESSAGE_COUNT = 10_000;
const mockRenderedTexts = [];

// A bubble renders whenever its row does.
jest.mock('../components/message-bubble/message-bubble', () => {
  const actual = jest.requireActual('../components/message-bubble/message-bubble');
  return {
    ...actual,
    MessageBubble: (props) => {
      mockRenderedTexts.push(props.text);
      return <actual.MessageBubble {...props} />;
    },
  };
});

async function runUntilIdle(action = () => undefined) {
  await act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(1000);
  });
}

async function renderLongConversation() {
  const results = Array.from({ length: MESSAGE_COUNT }, (_value, index) => createMessage(index + 1));
  installFakeApi({
    [`GET /chats/${CHAT_ID}`]: createChat(),
    [`GET /chats/${CHAT_ID}/messages`]: { results, hasOlder: false, hasNewer: false, changeSequence: MESSAGE_COUNT },
  });
  const app = await createSignedInApp();
  app.device.sockets[0].open();
  renderScreen(ConversationScreen, app, { chatId: CHAT_ID });
  await screen.findByText(`Line ${MESSAGE_COUNT}`, {}, { timeout: 20_000 });
  await runUntilIdle();
  mockRenderedTexts.length = 0;
  return app.device.sockets[0];
}

jest.setTimeout(120_000);

test('mounts only the rows near the screen', async () => {
  await renderLongConversation();

  expect(screen.getAllByText(/^Line/).length).toBeLessThan(100);
});

test('a keystroke renders no message row', async () => {
  await renderLongConversation();

  await runUntilIdle(() => fireEvent.changeText(screen.getByLabelText('Message'), 'h'));

  expect(mockRenderedTexts).toEqual([]);
});

test('an arriving message renders only its own row', async () => {
  const socket = await renderLongConversation();

  await runUntilIdle(() => socket.receive('message.new', createMessage(MESSAGE_COUNT + 1)));

  expect(new Set(mockRenderedTexts)).toEqual(new Set([`Line ${MESSAGE_COUNT + 1}`]));
});
