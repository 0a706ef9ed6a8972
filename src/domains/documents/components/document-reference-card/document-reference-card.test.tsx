import { screen } from '@testing-library/react-native';

import { createDocument, createSigner } from '@/testing/document-factories';
import { createErrorResponse, installFakeApi } from '@/testing/fake-api';
import { createSignedInApp, renderScreen } from '@/testing/render-app';

import { DocumentReferenceCard } from './document-reference-card';

const REFERENCE = { type: 'document', id: 'supply', title: 'Supply agreement' };

async function renderCard(response) {
  installFakeApi({ 'GET /documents/supply/card': response });
  renderScreen(() => <DocumentReferenceCard reference={REFERENCE} />, await createSignedInApp());
}

function createCard(document) {
  return { status: 'pending', attachment: createDocument().attachment, document };
}

test('offers signing on the user’s turn', async () => {
  await renderCard(createCard(createDocument()));

  expect(await screen.findByRole('button', { name: 'Review and sign' })).toBeOnTheScreen();
});

test('names who is next among parallel signers', async () => {
  await renderCard(createCard(createDocument({ signers: [createSigner('Nina Petrova'), createSigner('Tom Becker')] })));

  expect(await screen.findByText('Waiting for Nina and 1 other')).toBeOnTheScreen();
});

test('shows only the status to a member who is not a party', async () => {
  await renderCard(createCard(null));

  expect(await screen.findByText('Out for signing')).toBeOnTheScreen();
  expect(screen.queryByText(/signed/)).toBeNull();
});

test('keeps the title of a document that is out of reach', async () => {
  await renderCard(() => createErrorResponse(404, 'not_found'));

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(screen.getByText('Supply agreement')).toBeOnTheScreen();
});
