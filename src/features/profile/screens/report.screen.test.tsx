import { act, fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, installFakeApi } from '@/testing/fake-api';
import { createSignedInApp, renderScreen } from '@/testing/render-app';

import { ReportScreen } from './report.screen';

async function renderReportScreen() {
  const requests = installFakeApi({ 'POST /reports': () => createErrorResponse(500, 'server_error') });
  renderScreen(ReportScreen, await createSignedInApp(), { targetType: 'listing', targetId: 'listing-1' });
  return () => requests.filter((request) => request.route === 'POST /reports');
}

async function sendReport() {
  fireEvent.press(screen.getByRole('button', { name: 'Send report' }));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test('asks for a reason before sending', async () => {
  const getReportRequests = await renderReportScreen();

  await sendReport();

  expect(screen.getByRole('alert')).toHaveTextContent('Choose what’s wrong.');
  expect(getReportRequests()).toEqual([]);
});

test('a retry repeats the same report with the same client key', async () => {
  const getReportRequests = await renderReportScreen();
  fireEvent.press(screen.getByRole('radio', { name: 'Spam' }));
  fireEvent.changeText(screen.getByLabelText('Details (optional)'), 'Posted ten times');
  await sendReport();

  await sendReport();

  const [firstRequest, secondRequest] = getReportRequests();
  expect(firstRequest.body).toMatchObject({ targetId: 'listing-1', reason: 'spam', details: 'Posted ten times' });
  expect(secondRequest.body).toEqual(firstRequest.body);
});
