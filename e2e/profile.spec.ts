import { test } from './support/chat-fixtures';
import { expect } from './support/fixtures';
import { chooseFiles, getField, getText, pressButton, pressSheetButton } from './support/page-actions';
import { openProfileScreen } from './support/profile-actions';
import { createPhotoFile } from './support/sample-files';

test('an edited name and company show on the Profile tab', async ({ openApp, ana }) => {
  const page = await openApp(ana);
  await openProfileScreen(page, 'Edit profile');

  await getField(page, 'Your name').fill('Ana María Solís');
  await getField(page, 'Company (optional)').fill('Solís Coffee');
  await pressButton(page, 'Save');

  await expect(getText(page, 'Ana María Solís')).toBeVisible();
  await expect(getText(page, 'Solís Coffee')).toBeVisible();
});

test('a chosen photo becomes the avatar', async ({ openApp, ana }) => {
  const page = await openApp(ana);
  await openProfileScreen(page, 'Edit profile');

  await chooseFiles(page, () => pressButton(page, 'Add photo'), createPhotoFile());

  await expect(getText(page, 'Photo saved')).toBeVisible();
  expect((await ana.request('GET', '/me')).avatarUrl).toMatch(/thumbnail$/);
});

test('the avatar can be removed', async ({ openApp, ana }) => {
  const photo = await ana.upload('ana.png', createPhotoFile().buffer, 'photo');
  await ana.request('PUT', '/me/avatar', { attachmentId: photo.id });
  const page = await openApp(ana);
  await openProfileScreen(page, 'Edit profile');

  await pressButton(page, 'Remove');
  await pressSheetButton(page, 'Remove photo');

  await expect(getText(page, 'Add photo')).toBeVisible();
});

test('the chosen theme survives a restart', async ({ openApp, ana }) => {
  const page = await openApp(ana);
  await openProfileScreen(page, 'Appearance and language');

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();

  await openProfileScreen(page);
  await expect(getText(page, 'Dark · English')).toBeVisible();
});

test('e-mails follow the chosen language', async ({ openApp, ana, inbox }) => {
  const page = await openApp(ana);
  await openProfileScreen(page, 'Appearance and language');

  await page.getByRole('radio', { name: 'Español' }).click();
  await expect.poll(async () => (await ana.request('GET', '/me')).language).toBe('es');
  await ana.request('POST', '/me/deletion/code');

  await inbox.waitForEmail(ana.person.email, (email) => email.subject.startsWith('Tu código para eliminar'));
});
