import { ANA } from './support/account';
import { test } from './support/fixtures';
import { enterCode, getField, getText, openTab, pressButton } from './support/page-actions';
import { captureScreen } from './support/screenshots';

test('signing up', async ({ openApp, inbox }) => {
  const page = await openApp();
  await getField(page, 'E-mail').fill(ANA.email);
  await captureScreen(page, 'auth-sign-in');

  await pressButton(page, 'Send code');
  await enterCode(page, '000000');
  await getText(page, /That code is wrong/).waitFor();
  await page.keyboard.type('481');
  await captureScreen(page, 'auth-wrong-code');

  await enterCode(page, await inbox.waitForCode(ANA.email));
  await getField(page, 'Your name').fill(ANA.displayName);
  await captureScreen(page, 'auth-name');

  await pressButton(page, 'Continue');
  await getText(page, 'No conversations yet').waitFor();
  await captureScreen(page, 'chats-empty');

  await openTab(page, 'Profile');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'auth-sign-out');
});
