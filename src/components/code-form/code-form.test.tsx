import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSignedInApp, renderScreen } from '@/testing/render-app';

import { CodeForm } from './code-form';

async function renderCodeForm(onSubmit = jest.fn(async () => undefined)) {
  const TestScreen = () => (
    <CodeForm submitLabel="Continue" submitsAutomatically onSubmit={onSubmit} onResend={jest.fn()} />
  );
  renderScreen(TestScreen, await createSignedInApp());
  return onSubmit;
}

async function enterText(text) {
  await act(async () => fireEvent.changeText(screen.getAllByLabelText('Code digit')[0], text));
}

test.each(['123456', '123 456', 'Your code: 123456 (10 minutes)'])('submits the code pasted as "%s"', async (text) => {
  const onSubmit = await renderCodeForm();

  await enterText(text);

  expect(onSubmit.mock.calls).toEqual([['123456']]);
});

test('ignores letters between typed digits', async () => {
  const onSubmit = await renderCodeForm();

  for (const character of '12a3456') await enterText(character);

  expect(onSubmit.mock.calls).toEqual([['123456']]);
});

test('shows how many tries are left after a wrong code', async () => {
  await renderCodeForm(jest.fn().mockRejectedValue({ code: 'wrong_code', params: { count: 3 }, fieldErrors: {} }));

  await enterText('123456');

  expect(screen.getByRole('alert')).toHaveTextContent('That code is wrong. 3 tries left.');
});

test('enables resending after 60 seconds', async () => {
  await renderCodeForm();

  await act(() => jest.advanceTimersByTimeAsync(60_500));

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});
