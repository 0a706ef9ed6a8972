import { ANA, MAYA } from './support/account';
import { expect, test } from './support/fixtures';
import { addEmail, addPhoneNumber, addUnverifiedEmail, getSmsMailbox } from './support/identifiers';
import {
  enterCode,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
} from './support/page-actions';

const SALES_EMAIL = 'sales@solis-roasters.example';

function getCard(page, value) {
  return page.getByRole('group', { name: value });
}

async function chooseOption(page, value, option) {
  await pressButton(page, `Options for ${value}`);
  await pressSheetButton(page, option);
}

async function enterSignInCode(page, inbox, email) {
  await getField(page, 'E-mail').fill(email);
  await pressButton(page, 'Send code');
  await enterCode(page, await inbox.waitForCode(email));
}

test('an address is added with a code to the primary address and a code to itself', async ({
  openApp,
  createAccount,
  inbox,
}) => {
  const page = await openApp(await createAccount(ANA));
  await openTab(page, 'Profile');
  await pressButton(page, /E-mails and phones/);

  await pressButton(page, 'Add e-mail');
  await getField(page, 'New e-mail address').fill(SALES_EMAIL);
  await pressButton(page, 'Continue');
  await enterCode(page, await inbox.waitForCode(ANA.email));
  await getText(page, 'Confirm the new address').waitFor();
  await enterCode(page, await inbox.waitForCode(SALES_EMAIL));

  await expect(getCard(page, SALES_EMAIL)).toContainText('Confirmed');
});

test('a code still works after leaving its screen and returning', async ({ openApp, createAccount, inbox }) => {
  const ana = await createAccount(ANA);
  await addUnverifiedEmail(ana, inbox, SALES_EMAIL);
  const page = await openApp(ana, { path: 'identifiers' });
  await pressButton(page, 'Confirm');
  const code = await inbox.waitForCode(SALES_EMAIL);
  await pressButton(page, 'Back');

  await pressButton(getCard(page, SALES_EMAIL), 'Confirm');
  await enterCode(page, code);

  await expect(getCard(page, SALES_EMAIL)).toContainText('Confirmed');
});

test('a phone number is confirmed by a text message', async ({ openApp, createAccount, inbox }) => {
  const page = await openApp(await createAccount(ANA), { path: 'identifiers' });

  await pressButton(page, 'Add phone');
  await getField(page, 'Phone number').fill('(202) 555-0178');
  await pressButton(page, 'Send code');
  await enterCode(page, await inbox.waitForCode(getSmsMailbox('+12025550178')));

  await expect(getCard(page, '+1 202 555 0178')).toContainText('Confirmed');
});

test('a phone number is removed without a code', async ({ openApp, createAccount, inbox }) => {
  const ana = await createAccount(ANA);
  await addPhoneNumber(ana, inbox, '+12025550178');
  const page = await openApp(ana, { path: 'identifiers' });

  await chooseOption(page, '+1 202 555 0178', 'Remove');
  await getText(page, 'Remove this number?').waitFor();
  await pressSheetButton(page, 'Remove');

  await expect(getCard(page, '+1 202 555 0178')).toBeHidden();
});

test('an address that is switched off cannot be found', async ({ openApp, createAccount }) => {
  const maya = await createAccount(MAYA);
  const page = await openApp(await createAccount(ANA), { path: 'identifiers' });

  await page.getByRole('switch', { name: 'People can find me by it' }).click();

  await expect.poll(() => maya.request('POST', '/contacts/lookup', { email: ANA.email })).toEqual({ user: null });
});

test('the primary address changes without access to the former mailbox', async ({ openApp, createAccount, inbox }) => {
  const ana = await createAccount(ANA);
  await addEmail(ana, inbox, SALES_EMAIL);
  const page = await openApp(ana, { path: 'identifiers' });

  await chooseOption(page, SALES_EMAIL, /Make primary/);
  await pressSheetButton(page, 'Continue');
  await pressButton(page, 'Send it to another address');
  await pressSheetButton(page, SALES_EMAIL);
  await enterCode(page, await inbox.waitForCode(SALES_EMAIL));

  await expect(getCard(page, SALES_EMAIL)).toContainText('Primary');
});

test('removing an address warns of pending documents and takes a code', async ({ openApp, createAccount, inbox }) => {
  const ana = await createAccount(ANA);
  await addEmail(ana, inbox, SALES_EMAIL);
  const page = await openApp(ana, { path: 'identifiers' });

  await chooseOption(page, SALES_EMAIL, 'Remove');
  await expect(getText(page, /waiting for a signature .* will be cancelled/)).toBeVisible();
  await pressSheetButton(page, 'Continue');
  await enterCode(page, await inbox.waitForCode(ANA.email));
  await pressButton(page, 'Remove address');

  await getCard(page, ANA.email).waitFor();
  await expect(getCard(page, SALES_EMAIL)).toBeHidden();
});

test('a secondary address can start a new account, and its former holder is told', async ({
  openApp,
  createAccount,
  inbox,
}) => {
  await addEmail(await createAccount(ANA), inbox, SALES_EMAIL);
  const page = await openApp();
  await enterSignInCode(page, inbox, SALES_EMAIL);
  await expect(getButton(page, 'Use my primary address')).toBeVisible();

  await pressButton(page, 'Start a new account');
  await pressSheetButton(page, 'Start a new account');

  await expect(getField(page, 'Your name')).toBeVisible();
  await inbox.waitForEmail(ANA.email, ({ subject }) => subject.includes('moved to another'));
});

test('a sign-in on a new device sends an e-mail', async ({ openApp, createAccount, inbox }) => {
  await createAccount(ANA);

  await enterSignInCode(await openApp(), inbox, ANA.email);

  const { body } = await inbox.waitForEmail(ANA.email, ({ subject }) => subject.startsWith('New sign-in'));
  expect(body).toContain('Device: Browser');
});

test('signing a device out ends its session while its app is open', async ({ openApp, createAccount }) => {
  const otherPage = await openApp(await createAccount(ANA));
  await getText(otherPage, 'No conversations yet').waitFor();
  const page = await openApp(await createAccount(ANA));
  await openTab(page, 'Profile');
  await pressButton(page, /Devices/);

  await pressButton(page, /iPhone 16/);
  await pressSheetButton(page, 'Sign out');

  await expect(getButton(otherPage, 'Send code')).toBeVisible();
});

test('signing out all other devices leaves only this one', async ({ openApp, createAccount }) => {
  await createAccount(ANA);
  await createAccount(ANA);
  const page = await openApp(await createAccount(ANA), { path: 'devices' });

  await pressButton(page, 'Sign out all other devices');
  await pressSheetButton(page, 'Sign out');

  await expect(getText(page, 'You’re not signed in anywhere else.')).toBeVisible();
});
