import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectCurrentUserId } from '@/infrastructure/session/session.slice';
import { createErrorResponse, installFakeApi } from '@/testing/fake-api';
import { createSignedInApp, renderScreen } from '@/testing/render-app';

import { DeleteAccountCodeScreen } from './delete-account-code.screen';

async function enterCode(createResponse) {
  const requests = installFakeApi({ 'POST /me/deletion': createResponse });
  const app = await createSignedInApp();
  renderScreen(DeleteAccountCodeScreen, app, { erasesMessages: true });
  await act(async () => fireEvent.changeText(screen.getAllByLabelText('Code digit')[0], '123456'));
  return { ...app, requests };
}

async function confirmDeletion() {
  fireEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

const createSuccessResponse = () => new Response(null, { status: 204 });

test('the last digit alone deletes nothing', async () => {
  const { requests } = await enterCode(createSuccessResponse);

  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(requests.map((request) => request.route)).not.toContain('POST /me/deletion');
});

test('a deletion signs out and says so', async () => {
  const { store } = await enterCode(createSuccessResponse);

  await confirmDeletion();

  expect(selectCurrentUserId(store.getState())).toBeNull();
  expect(screen.getByText('Your account was deleted')).toBeOnTheScreen();
});

test('a wrong code keeps the session', async () => {
  const { store } = await enterCode(() => createErrorResponse(400, 'wrong_code', { count: 4 }));

  await confirmDeletion();

  expect(screen.getByRole('alert')).toHaveTextContent('That code is wrong. 4 tries left.');
  expect(selectCurrentUserId(store.getState())).toBe('ana');
});
