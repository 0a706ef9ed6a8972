import { screen } from '@testing-library/react-native';

import { installFakeApi } from '@/testing/fake-api';
import { createSignedInApp, renderScreen } from '@/testing/render-app';

import { DataExportScreen } from './data-export.screen';

async function renderExportWithStatus(status) {
  const dates = { createdAt: '2027-01-10T09:00:00Z', expiresAt: '2027-01-17T09:00:00Z' };
  installFakeApi({ 'GET /me/export': { dataExport: { id: 'export-1', status, sizeBytes: 0, ...dates } } });
  renderScreen(DataExportScreen, await createSignedInApp());
}

test('a pending export cannot be requested again', async () => {
  await renderExportWithStatus('pending');

  expect(await screen.findByRole('button', { name: 'Preparing' })).toBeDisabled();
});

test('a failed export offers another attempt', async () => {
  await renderExportWithStatus('failed');

  expect(await screen.findByText('We couldn’t make your export')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create export' })).toBeEnabled();
});
