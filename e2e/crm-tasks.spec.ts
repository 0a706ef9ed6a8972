import { ANA } from './support/account';
import { createDeal, createTask, openCrmSection } from './support/crm';
import { expect, test } from './support/fixtures';
import { registerPushToken, tapNotification } from './support/notifications';
import { getField, getText, pressButton, pressSheetButton } from './support/page-actions';

const FIVE_SECONDS_IN_HOURS = 5 / 3600;

test('the worker sends one reminder at the due time, and a tap opens the task', async ({
  createAccount,
  openApp,
  inbox,
}) => {
  const ana = await createAccount(ANA);
  await registerPushToken(ana);

  await createTask(ana, 'Confirm February volumes', FIVE_SECONDS_IN_HOURS);
  const push = await inbox.waitForPush(ANA.email);
  const page = await openApp(ana);
  await getText(page, 'No conversations yet').waitFor();
  await tapNotification(page, push, { isColdStart: true });

  await expect(getField(page, 'Title')).toHaveValue('Confirm February volumes');
  expect(await inbox.getPushes(ANA.email)).toHaveLength(1);
});

test('completing a task moves it to Done, and Undo brings it back', async ({ createAccount, openApp }) => {
  const ana = await createAccount(ANA);
  await createTask(ana, 'Call Tom', -30);
  const page = await openApp(ana);
  await openCrmSection(page, 'Tasks');

  await page.getByRole('checkbox', { name: 'Call Tom' }).click();
  await expect(page.getByRole('heading', { name: 'Done' })).toBeVisible();
  await pressButton(page, 'Undo');

  await expect(page.getByRole('heading', { name: 'Overdue' })).toBeVisible();
});

test('rescheduling moves an overdue task to Upcoming', async ({ createAccount, openApp }) => {
  const ana = await createAccount(ANA);
  await createTask(ana, 'Call Tom', -30);
  const page = await openApp(ana);
  await openCrmSection(page, 'Tasks');

  await pressButton(page, 'Options for Call Tom');
  await pressSheetButton(page, /^Tomorrow/);

  await expect(page.getByRole('heading', { name: 'Upcoming' })).toBeVisible();
});

test('a task that is added on a deal is listed on the deal and on its client', async ({ createAccount, openApp }) => {
  const ana = await createAccount(ANA);
  const page = await openApp(ana, { path: `deals/${(await createDeal(ana)).id}` });

  await pressButton(page, 'Add task');
  await getField(page, 'Title').fill('Send the quote');
  await pressButton(page, 'Save');
  await expect(page.getByRole('checkbox', { name: 'Send the quote' })).toBeVisible();
  await pressButton(page, /^Maya Okafor/);

  await expect(getText(page, /Tomorrow, .* · Lobby coffee supply/)).toBeVisible();
});

test('a task with unsaved edits is deleted without a second question', async ({ createAccount, openApp }) => {
  const ana = await createAccount(ANA);
  await createTask(ana, 'Call Tom', 30);
  const page = await openApp(ana);
  await openCrmSection(page, 'Tasks');
  await pressButton(page, /^Call Tom/);
  await getField(page, 'Title').fill('Call Tom again');

  await pressButton(page, 'Delete task');
  await pressSheetButton(page, 'Delete task');

  await expect(getText(page, 'No tasks yet')).toBeVisible();
});
