import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { createDocument, createSigner, createTurn } from '@/testing/document-factories';
import { createErrorResponse, installFakeApi } from '@/testing/fake-api';
import { createFakeDevice } from '@/testing/fake-device';
import { createSignedInApp, renderScreen } from '@/testing/render-app';

import { DocumentReviewScreen } from './document-review.screen';

const CODE_ROUTE = 'POST /signature-requests/request-Ana/code';

function FakeWebView({ onMessage }) {
  return <View testID="web-view" onMessage={onMessage} />;
}

async function renderReview(document, routes = {}) {
  const requests = installFakeApi({
    'GET /documents/supply': document,
    'GET /attachments/file/preview': { pagesPath: '/pages', pageSizes: [{ width: 595, height: 842 }] },
    'POST /signature-requests/request-Ana/view': document,
    [CODE_ROUTE]: document,
    ...routes,
  });
  const app = await createSignedInApp({ device: createFakeDevice({ WebView: FakeWebView }) });
  renderScreen(DocumentReviewScreen, app, { documentId: 'supply' });
  return requests;
}

async function reportRenderedPage() {
  fireEvent(await screen.findByTestId('web-view'), 'message', JSON.stringify({ type: 'rendered' }));
}

test('disables consent until a page has rendered', async () => {
  await renderReview(createDocument());
  expect(await screen.findByRole('checkbox', { name: 'I agree to sign' })).toBeDisabled();

  await reportRenderedPage();

  expect(screen.getByRole('checkbox', { name: 'I agree to sign' })).toBeEnabled();
});

test('disables the code request until the user agrees', async () => {
  await renderReview(createDocument());

  await reportRenderedPage();

  expect(screen.getByRole('button', { name: 'Send me the code' })).toBeDisabled();
});

test.each([/like signing with a pen/, /name, e-mail, IP address and device/, /decline or ask for paper/])(
  'states %s beside the consent checkbox',
  async (statement) => {
    await renderReview(createDocument());

    await reportRenderedPage();

    expect(screen.getByText(statement)).toBeOnTheScreen();
  },
);

test('opens the decline form from the explanation of consent', async () => {
  await renderReview(createDocument());
  fireEvent.press(await screen.findByText('Learn more'));

  fireEvent.press(await screen.findByRole('button', { name: 'Decline to sign' }));

  expect(await screen.findByText('Decline to sign?')).toBeOnTheScreen();
});

test('opens the code sheet without replacing an outstanding code', async () => {
  const requests = await renderReview(createDocument({ turn: createTurn({ codeSentAt: new Date().toISOString() }) }));
  await reportRenderedPage();

  fireEvent.press(screen.getByRole('checkbox'));
  fireEvent.press(screen.getByRole('button', { name: 'Enter my code' }));

  expect(await screen.findByText('Enter your code')).toBeOnTheScreen();
  expect(requests.map(({ route }) => route)).not.toContain(CODE_ROUTE);
});

test('offers "Where I sign" only once the viewer can receive the command', async () => {
  const signers = [createSigner('Ana', { isViewer: true, signatureFields: [{ type: 'signature', pageNumber: 1 }] })];
  await renderReview(createDocument({ signers }));
  const webView = await screen.findByTestId('web-view');
  expect(screen.queryByText('Where I sign')).toBeNull();

  fireEvent(webView, 'message', JSON.stringify({ type: 'ready' }));

  expect(screen.getByText('Where I sign')).toBeOnTheScreen();
});

test('removes the lockout notice when the lockout ends', async () => {
  const lockedUntil = new Date(Date.now() + 30_000).toISOString();
  await renderReview(createDocument({ turn: createTurn({ lockedUntil }) }));
  await screen.findByText(/Signing is locked until/);

  await act(() => jest.advanceTimersByTimeAsync(31_000));

  expect(screen.queryByText(/Signing is locked until/)).toBeNull();
});

test('replaces the pages with a warning when the file has changed', async () => {
  await renderReview(createDocument(), {
    'POST /signature-requests/request-Ana/view': () => createErrorResponse(409, 'document_changed'),
  });

  expect(await screen.findByText('Document changed')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});
