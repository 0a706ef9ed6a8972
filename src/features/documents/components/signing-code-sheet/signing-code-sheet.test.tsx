import { act, fireEvent, screen } from '@testing-library/react-native';

import { connectionChanged } from '@/infrastructure/realtime/connection.slice';
import { createTurn } from '@/testing/document-factories';
import { installFakeApi } from '@/testing/fake-api';
import { createSignedInApp, renderScreen } from '@/testing/render-app';

import { SigningCodeSheet } from './signing-code-sheet';

async function renderSheetWithCode(onClose = jest.fn()) {
  installFakeApi({ 'POST /signature-requests/request-Ana/sign': () => new Promise(() => {}) });
  const app = await createSignedInApp();
  renderScreen(
    () => <SigningCodeSheet isOpen documentId="supply" turn={createTurn()} onClose={onClose} onSigned={jest.fn()} />,
    app,
  );
  const [firstCell] = await screen.findAllByLabelText('Code digit');
  fireEvent.changeText(firstCell, '123456');
  return app;
}

test('stays open while the signature request is pending', async () => {
  const onClose = jest.fn();
  await renderSheetWithCode(onClose);

  fireEvent.press(screen.getByRole('button', { name: 'Sign' }));
  await act(() => jest.advanceTimersByTimeAsync(100));
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).not.toHaveBeenCalled();
});

test('asks to connect when the phone goes offline', async () => {
  const { store } = await renderSheetWithCode();

  act(() => void store.dispatch(connectionChanged({ hasNetwork: false })));

  expect(screen.getByText('Connect to sign')).toBeOnTheScreen();
});
