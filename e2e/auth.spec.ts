import { ANA } from './support/account';
import { expect, test } from './support/fixtures';
import {
  enterCode,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
} from './support/page-actions';

async function requestCode(page, email) {
  await getField(page, 'E-mail').fill(email);
  await pressButton(page, 'Send code');
}

test('acceptance 1: a new account starts with an empty workspace', async ({ openApp, inbox }) => {
  const page = await openApp();
  await requestCode(page, ' Ana@Solis-Roasters.example ');
  await enterCode(page, await inbox.waitForCode(ANA.email));
  await getField(page, 'Your name').fill(ANA.displayName);
  await pressButton(page, 'Continue');

  await expect(getText(page, 'No conversations yet')).toBeVisible();
  await openTab(page, 'Documents');
  await expect(getText(page, 'No documents yet')).toBeVisible();
  await openTab(page, 'Market');
  await expect(getText(page, 'No offers yet')).toBeVisible();
  await openTab(page, 'CRM');
  await expect(getText(page, 'No clients yet')).toBeVisible();
});

test('a wrong code shows the remaining tries', async ({ openApp, inbox }) => {
  const page = await openApp();
  await requestCode(page, ANA.email);
  const wrongCode = (await inbox.waitForCode(ANA.email)) === '000000' ? '111111' : '000000';

  await getField(page, 'Code digit').first().click();
  await page.keyboard.type(wrongCode);

  await expect(getText(page, 'That code is wrong. 4 tries left.')).toBeVisible();
});

test('a restart at the name step returns to the name step', async ({ openApp, inbox }) => {
  const page = await openApp();
  await requestCode(page, ANA.email);
  await enterCode(page, await inbox.waitForCode(ANA.email));
  await getField(page, 'Your name').waitFor();

  await page.reload();

  await expect(getField(page, 'Your name')).toBeVisible();
});

test('a sign-out while offline revokes the session on reconnect', async ({ openApp, createAccount }) => {
  const ana = await createAccount(ANA);
  const page = await openApp(ana);
  await openTab(page, 'Profile');
  await page.context().setOffline(true);
  await getText(page, /You’re offline/)
    .first()
    .waitFor();
  await pressButton(page, 'Sign out');
  await pressSheetButton(page, 'Sign out');
  await getButton(page, 'Send code').waitFor();

  await page.context().setOffline(false);

  await expect(() => expect(ana.request('GET', '/me')).rejects.toThrow('401')).toPass({ timeout: 15_000 });
});

test('a revoked session returns to the sign-in screen', async ({ openApp, createAccount }) => {
  const ana = await createAccount(ANA);
  const page = await openApp(ana);
  await getText(page, 'No conversations yet').waitFor();

  await ana.request('POST', '/auth/sign-out', { refreshToken: ana.tokens.refreshToken });

  await expect(getButton(page, 'Send code')).toBeVisible();
});
