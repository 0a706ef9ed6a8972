import { ANA } from './support/account';
import { test } from './support/fixtures';
import { enterCode, getField, getText, openTab, pressButton } from './support/page-actions';
import { holdRequests } from './support/pending-requests';
import { failRequests } from './support/request-states';
import { captureScreen, SMALL_SPANISH_PHONE } from './support/screenshots';

const CODE_URL = /\/auth\/code$/;

test('signing up', async ({ openApp, inbox }) => {
  const page = await openApp();
  await getField(page, 'E-mail').fill(ANA.email);
  await captureScreen(page, 'auth-sign-in');

  await pressButton(page, 'Send code');
  const code = await inbox.waitForCode(ANA.email);
  await captureScreen(page, 'auth-code');
  await enterCode(page, code === '000000' ? '111111' : '000000');
  await getText(page, /That code is wrong/).waitFor();
  await page.keyboard.type('481');
  await captureScreen(page, 'auth-wrong-code');

  await enterCode(page, code);
  await getField(page, 'Your name').press('Enter');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'auth-name-invalid');
  await getField(page, 'Your name').fill(ANA.displayName);
  await captureScreen(page, 'auth-name');
  await failRequests(page, /\/me$/);
  await pressButton(page, 'Continue');
  await captureScreen(page, 'auth-name-failed');

  await page.unrouteAll();
  await pressButton(page, 'Continue');
  await getText(page, 'No conversations yet').waitFor();
  await captureScreen(page, 'chats-empty');
  await openTab(page, 'Profile');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'auth-sign-out');
});

test('requesting a code', async ({ openApp }) => {
  const states = [
    { name: 'invalid', email: 'ana@solis' },
    { name: 'loading', enterState: (page) => holdRequests(page, CODE_URL) },
    { name: 'failed', enterState: (page) => failRequests(page, CODE_URL) },
    { name: 'offline', enterState: (page) => page.context().setOffline(true) },
  ];
  for (const { name, email = ANA.email, enterState } of states) {
    const page = await openApp();
    await getField(page, 'E-mail').fill(email);
    await enterState?.(page);
    await pressButton(page, 'Send code');
    await captureScreen(page, `auth-sign-in-${name}`);
  }
});

test('signing up on a small phone in Spanish', async ({ openApp, inbox }) => {
  const page = await openApp(undefined, SMALL_SPANISH_PHONE);
  await page.getByRole('textbox').fill(ANA.email);
  await captureScreen(page, 'auth-sign-in-small-es');
  await pressButton(page, 'Enviar código');
  const code = await inbox.waitForCode(ANA.email);
  await captureScreen(page, 'auth-code-small-es');
  await page.getByRole('textbox').first().fill(code);
  await getField(page, 'Tu nombre').waitFor();
  await captureScreen(page, 'auth-name-small-es');
});
