import { randomUUID } from 'node:crypto';

import { ANA } from './support/account';
import { test } from './support/fixtures';
import { addEmail, addPhoneNumber, addUnverifiedEmail } from './support/identifiers';
import { enterCode, getField, getText, pressButton, pressSheetButton } from './support/page-actions';
import { failRequests } from './support/request-states';
import { overrideResponse } from './support/response-overrides';
import { captureScreen, SMALL_SPANISH_PHONE } from './support/screenshots';

const PERSONAL_EMAIL = 'ana.solis@mailbox.example';

async function createAnaWithIdentifiers(createAccount, inbox) {
  const ana = await createAccount(ANA);
  await addEmail(ana, inbox, PERSONAL_EMAIL);
  await addUnverifiedEmail(ana, inbox, 'sales@solis-roasters.example');
  await addPhoneNumber(ana, inbox, '+12025550178', false);
  return ana;
}

async function signInOnDevice(account, inbox, deviceName, platform) {
  const { email } = account.person;
  const { challengeId } = await account.request('POST', '/auth/code', { email });
  const credentials = { email, challengeId, code: await inbox.waitForCode(email) };
  const device = { deviceId: randomUUID(), deviceName, platform };
  await account.request('POST', '/auth/verify', { ...credentials, device, language: 'en', timeZone: 'UTC' });
}

test('adding identifiers', async ({ openApp, createAccount, inbox }) => {
  const ana = await createAccount(ANA);
  const page = await openApp(ana, { path: 'identifiers' });
  await getText(page, ANA.email).waitFor();
  await captureScreen(page, 'identifiers-primary-only');

  await pressButton(page, 'Add e-mail');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'identifiers-add-email-invalid');

  await getField(page, 'New e-mail address').fill(PERSONAL_EMAIL);
  await captureScreen(page, 'identifiers-add-email');

  await pressButton(page, 'Continue');
  await enterCode(page, await inbox.waitForCode(ANA.email));
  await getText(page, 'Confirm the new address').waitFor();
  await enterCode(page, '000000');
  await getText(page, /That code is wrong/).waitFor();
  await captureScreen(page, 'identifiers-wrong-code');

  await pressButton(page, 'Back');
  await pressButton(page, 'Add phone');
  await getField(page, 'Phone number').fill('555');
  await pressButton(page, 'Send code');
  await captureScreen(page, 'identifiers-add-phone-invalid');

  await getField(page, 'Phone number').fill('(202) 555-0178');
  await failRequests(page, '**/phone-numbers');
  await pressButton(page, 'Send code');
  await captureScreen(page, 'identifiers-add-phone-failed');

  await page.unrouteAll();
  await failRequests(page, '**/identifiers/*/code');
  await pressButton(page, 'Send code');
  await getText(page, 'Couldn’t send the code').waitFor();
  await captureScreen(page, 'identifiers-code-not-sent');

  await overrideResponse(page, ana, '/identifiers', { isSmsConfigured: false, maxEmailCount: 2 });
  await page.reload();
  await getText(page, /can’t be confirmed on this server/).waitFor();
  await captureScreen(page, 'identifiers-limits');
});

test('changing identifiers', async ({ openApp, createAccount, inbox }) => {
  const ana = await createAnaWithIdentifiers(createAccount, inbox);
  const page = await openApp(ana, { path: 'identifiers' });
  await getText(page, PERSONAL_EMAIL).waitFor();
  await captureScreen(page, 'identifiers-list');

  await pressButton(page, `Options for ${PERSONAL_EMAIL}`);
  await captureScreen(page, 'identifiers-options');

  await pressSheetButton(page, 'Remove');
  await getText(page, 'Remove this address?').waitFor();
  await captureScreen(page, 'identifiers-remove');

  await pressSheetButton(page, 'Continue');
  await enterCode(page, await inbox.waitForCode(ANA.email));
  await captureScreen(page, 'identifiers-authorize');

  const smallPage = await openApp(ana, { path: 'identifiers', ...SMALL_SPANISH_PHONE });
  await getText(smallPage, PERSONAL_EMAIL).waitFor();
  await captureScreen(smallPage, 'identifiers-list-small');
});

test('signing in with a secondary address', async ({ openApp, createAccount, inbox }) => {
  await addEmail(await createAccount(ANA), inbox, PERSONAL_EMAIL);
  const page = await openApp();
  await getField(page, 'E-mail').fill(PERSONAL_EMAIL);
  await pressButton(page, 'Send code');
  await enterCode(page, await inbox.waitForCode(PERSONAL_EMAIL));
  await getText(page, 'This address doesn’t sign in').waitFor();
  await captureScreen(page, 'auth-secondary-address');

  await pressButton(page, 'Start a new account');
  await captureScreen(page, 'auth-new-account');
});

test('devices', async ({ openApp, createAccount, inbox }) => {
  const ana = await createAccount(ANA);
  await signInOnDevice(ana, inbox, 'iPad Air', 'ios');
  await signInOnDevice(ana, inbox, 'Pixel 9', 'android');

  const smallPage = await openApp(ana, { path: 'devices', ...SMALL_SPANISH_PHONE });
  await getText(smallPage, 'Pixel 9').waitFor();
  await captureScreen(smallPage, 'devices-list-small');

  const page = await openApp(ana, { path: 'devices' });
  await getText(page, 'Pixel 9').waitFor();
  await captureScreen(page, 'devices-list');

  await pressButton(page, /Pixel 9/);
  await captureScreen(page, 'devices-sign-out');

  await pressSheetButton(page, 'Cancel');
  await pressButton(page, 'Sign out all other devices');
  await getText(page, 'Sign out all other devices?').waitFor();
  await pressButton(page.getByRole('dialog', { name: 'Sign out all other devices?' }), 'Sign out');
  await getText(page, 'You’re not signed in anywhere else.').waitFor();
  await getText(page, 'Signed out all other devices').waitFor({ state: 'hidden' });
  await captureScreen(page, 'devices-only-this');
});
