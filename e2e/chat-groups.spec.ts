import { MAYA, TOM } from './support/account';
import { createGroup, GROUP_TITLE, openChat, pickPerson, sendText } from './support/chat-actions';
import { test } from './support/chat-fixtures';
import { expect } from './support/fixtures';
import { getField, getText, pressButton, pressSheetButton } from './support/page-actions';

async function openGroupInfo(page) {
  await openChat(page, GROUP_TITLE);
  await pressButton(page, 'Chat info');
  return page;
}

test('a group made in the contact picker reaches its members', async ({ openApp, createAccount, ana, maya }) => {
  await createAccount(TOM);
  const [anaPage, mayaPage] = [await openApp(ana), await openApp(maya)];
  await pressButton(anaPage, 'New chat');
  await pressButton(anaPage, 'New group');
  await pickPerson(anaPage, MAYA);
  await pickPerson(anaPage, TOM);
  await pressButton(anaPage, 'Continue with 2 people');
  await getField(anaPage, 'Group name').fill(GROUP_TITLE);
  await pressSheetButton(anaPage, 'Create group');

  await sendText(anaPage, 'Delivery at 7?');

  await expect(getText(mayaPage, 'Ana: Delivery at 7?')).toBeVisible();
});

test('an added member can read the history', async ({ openApp, createAccount, ana, maya }) => {
  await maya.sendMessages(await createGroup(ana, maya), 'Said before Tom joined');
  const tomPage = await openApp(await createAccount(TOM));
  const anaPage = await openGroupInfo(await openApp(ana));
  await pressButton(anaPage, 'Add people');
  await pickPerson(anaPage, TOM);

  await pressButton(anaPage, 'Add 1 person');

  await openChat(tomPage, GROUP_TITLE);
  await expect(getText(tomPage, 'Said before Tom joined')).toBeVisible();
});

test('a removed member loses the open conversation at once', async ({ openApp, ana, maya }) => {
  const mayaPage = await openApp(maya, { path: `chats/${await createGroup(ana, maya)}` });
  await getField(mayaPage, 'Message').waitFor();
  const anaPage = await openGroupInfo(await openApp(ana));

  await pressButton(anaPage, /^Maya Okafor/);
  await pressSheetButton(anaPage, 'Remove from group');
  await pressSheetButton(anaPage, 'Remove');

  await expect(getText(mayaPage, 'No longer available')).toBeVisible();
});

test('a rename shows as a line in the conversation', async ({ openApp, ana, maya }) => {
  const mayaPage = await openApp(maya, { path: `chats/${await createGroup(ana, maya)}` });
  const anaPage = await openGroupInfo(await openApp(ana));

  await pressButton(anaPage, 'Rename group');
  await getField(anaPage, 'Group name').fill('Suppliers');
  await pressSheetButton(anaPage, 'Save');

  await expect(getText(mayaPage, 'Ana Solís renamed the group to “Suppliers”')).toBeVisible();
});

test('leaving removes the group from the list', async ({ openApp, ana, maya }) => {
  await createGroup(ana, maya);
  const page = await openGroupInfo(await openApp(maya));

  await pressButton(page, 'Leave group');
  await pressSheetButton(page, 'Leave group');

  await expect(getText(page, 'No conversations yet')).toBeVisible();
});

test('a muted group is marked in the list', async ({ openApp, ana, maya }) => {
  await createGroup(ana, maya);
  const page = await openGroupInfo(await openApp(maya));

  await page.getByRole('switch', { name: 'Mute' }).click();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await expect(page.getByRole('img', { name: 'Muted' })).toBeVisible();
});
