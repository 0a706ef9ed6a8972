import { act, fireEvent, screen } from '@testing-library/react-native';

import { documentsApi } from '@/domains/documents/documents.service';
import { createDocument, createSigner } from '@/testing/document-factories';
import { createErrorResponse, installFakeApi } from '@/testing/fake-api';
import { createSignedInApp, renderScreen } from '@/testing/render-app';

import { DocumentDetailScreen } from './document-detail.screen';

const DRAFT = createDocument({ status: 'draft', isOwner: true, turn: null, deadline: null });

async function renderDetail(document) {
  installFakeApi({ 'GET /documents/supply': document });
  const app = await createSignedInApp();
  renderScreen(DocumentDetailScreen, app, { documentId: 'supply' });
  await screen.findByText('Read the document');
  return app.store;
}

async function refetchDocument(store, response) {
  installFakeApi({ 'GET /documents/supply': () => response });
  act(() => void store.dispatch(documentsApi.util.invalidateTags(['Document'])));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test.each([createDocument(), DRAFT])(
  'shows a retry banner when a $status document fails to refetch',
  async (document) => {
    const store = await renderDetail(document);

    await refetchDocument(store, createErrorResponse(500, 'server_error'));

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByText('Read the document')).toBeOnTheScreen();
  },
);

test('shows the note that another device saved in an unedited draft', async () => {
  const store = await renderDetail(DRAFT);

  await refetchDocument(store, { ...DRAFT, note: 'Saved elsewhere' });

  expect(await screen.findByDisplayValue('Saved elsewhere')).toBeOnTheScreen();
});

test('keeps a typed note when the draft is refetched', async () => {
  const store = await renderDetail(DRAFT);
  fireEvent.changeText(screen.getByLabelText('Note to the signers'), 'Typed here');

  await refetchDocument(store, { ...DRAFT, note: 'Saved elsewhere' });

  expect(screen.getByDisplayValue('Typed here')).toBeOnTheScreen();
});

test('does not claim that a file which cannot be sealed has a digital signature', async () => {
  await renderDetail({ ...DRAFT, sealMode: 'untouched' });

  expect(screen.getByText(/The certificate stands for it/)).not.toHaveTextContent(/digital signature/);
});

test('addresses the owner who cancelled as "You"', async () => {
  await renderDetail(createDocument({ status: 'cancelled', cancellationReason: 'owner', isOwner: true, turn: null }));

  expect(screen.getByText('You cancelled this request.')).toBeOnTheScreen();
});

test('addresses the signer who declined as "You"', async () => {
  const signers = [createSigner('Ana', { isViewer: true, status: 'declined', declineReason: 'Wrong price' })];

  await renderDetail(createDocument({ status: 'declined', signers, turn: null }));

  expect(screen.getByText('You declined: “Wrong price”')).toBeOnTheScreen();
});
