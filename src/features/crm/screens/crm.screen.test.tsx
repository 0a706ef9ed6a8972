import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createDeal, createTask } from '@/testing/crm-factories';
import { createErrorResponse, installFakeApi } from '@/testing/fake-api';
import { createSignedInApp, renderScreen } from '@/testing/render-app';

import { CrmScreen } from './crm.screen';

const createPage = (results) => ({ results, nextCursor: null });

async function openSection(name, routes) {
  installFakeApi({ 'GET /clients': createPage([]), ...routes });
  renderScreen(CrmScreen, await createSignedInApp());
  await screen.findByText('No clients yet');
  await act(async () => fireEvent.press(screen.getByRole('tab', { name })));
}

test('a column shows one total for each currency', async () => {
  const totals = [
    { currency: 'USD', amountMinor: '888000' },
    { currency: 'JPY', amountMinor: '1500' },
  ];
  await openSection('Deals', {
    'GET /currencies': [
      { code: 'USD', minorDigitCount: 2 },
      { code: 'JPY', minorDigitCount: 0 },
    ],
    'GET /deals/stages': [{ stage: 'new', dealCount: 2, totals }],
    'GET /deals': createPage([createDeal(), createDeal({ id: 'tea', currency: 'JPY', amountMinor: 1500 })]),
  });

  expect(await within(await screen.findByLabelText('New')).findByText('$8,880.00 · ¥1,500')).toBeOnTheScreen();
});

test('each group of tasks has one heading', async () => {
  const overdueTask = createTask({ id: 'overdue', dueAt: '2020-01-01T09:00:00Z' });
  const tasks = [overdueTask, createTask(), createTask({ id: 'later' }), createTask({ id: 'done', done: true })];

  await openSection('Tasks', { 'GET /tasks': createPage(tasks) });

  const headings = await screen.findAllByRole('heading', { name: /Overdue|Today|Upcoming|Done/ });
  expect(headings.map((heading) => heading.props.children)).toEqual(['Overdue', 'Upcoming', 'Done']);
});

test('a task is unchecked again when completing it fails', async () => {
  await openSection('Tasks', { 'GET /tasks': createPage([createTask()]) });

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Call' }));

  await screen.findByText(/^No connection/);
  expect(screen.getByRole('checkbox', { name: 'Call' })).not.toBeChecked();
});

describe('when the task list cannot be fetched again', () => {
  beforeEach(async () => {
    const firstPage = createPage([createTask(), createTask({ id: 'visit', title: 'Visit' })]);
    await openSection('Tasks', {
      'GET /tasks': jest.fn(() => createErrorResponse(500, 'server_error')).mockReturnValueOnce(firstPage),
      'PATCH /tasks/call': ({ body }) => createTask(body),
    });
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Call' }));
    await screen.findByText(/^Something went wrong/);
  });

  test('a completed task is listed under Done', () => {
    expect(screen.getByRole('heading', { name: 'Done' })).toBeOnTheScreen();
  });

  test('Undo removes the check mark', async () => {
    fireEvent.press(screen.getByText('Undo'));
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.getByRole('checkbox', { name: 'Call' })).not.toBeChecked();
  });
});
