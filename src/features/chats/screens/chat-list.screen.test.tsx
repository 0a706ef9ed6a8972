import { act, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { AppState } from 'react-native';

import { createChat } from '@/testing/chat-factories';
import { installFakeApi } from '@/testing/fake-api';
import { createSignedInApp, renderScreen } from '@/testing/render-app';

import { ChatListScreen } from './chat-list.screen';

test('updates the chats’ times when the app returns to the foreground on the next day', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const chat = createChat({ lastMessageAt: dayjs().toISOString() });
  installFakeApi({ 'GET /chats': { results: [chat], nextCursor: null } });
  renderScreen(ChatListScreen, await createSignedInApp());
  await act(() => jest.advanceTimersByTimeAsync(1000));

  jest.setSystemTime(dayjs().add(1, 'day').toDate());
  await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
});
