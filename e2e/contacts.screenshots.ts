import { ANA, DANIEL, LUCA, MAYA, NINA, TOM } from './support/account';
import { test } from './support/fixtures';
import { addPhoneNumber, setAddressBook } from './support/identifiers';
import { getButton, getText, pressButton } from './support/page-actions';
import { holdRequests } from './support/pending-requests';
import { captureRequestStates, failRequests } from './support/request-states';
import { captureScreen, SMALL_SPANISH_PHONE } from './support/screenshots';

const OMAR = { displayName: 'Omar Haddad', company: 'Haddad Supply', email: 'omar@haddad.example' };

test('the picker with contacts', async ({ openApp, createAccount, inbox }) => {
  const ana = await createAccount(ANA);
  await addPhoneNumber(await createAccount(DANIEL), inbox, '+12025550143');
  await addPhoneNumber(await createAccount({ ...NINA, company: '' }), inbox, '+442079460958');
  await createAccount(LUCA);
  await createAccount(MAYA);
  await ana.openChatWith(await createAccount(TOM));
  await ana.openChatWith(await createAccount(OMAR));
  const page = await openApp(ana);

  await pressButton(page, 'New chat');
  await getButton(page, 'Find my contacts').waitFor();
  await captureScreen(page, 'contacts-explanation');

  page.once('dialog', (dialog) => dialog.accept());
  await pressButton(page, 'Find my contacts');
  await getButton(page, /Daniel Reyes/).waitFor();
  await captureScreen(page, 'contacts-matches');

  await pressButton(page, /New group/);
  await page.getByRole('checkbox', { name: /Maya Okafor/ }).click();
  await page.getByRole('checkbox', { name: /Daniel Reyes/ }).click();
  await captureScreen(page, 'contacts-multiple-selection');

  await setAddressBook(page, 'limited');
  await page.reload();
  await pressButton(page, 'New chat');
  await getText(page, 'From your contacts · 2 use Handsel').waitFor();
  await captureScreen(page, 'contacts-limited');

  await page.context().setOffline(true);
  await getText(page, /You’re offline/).waitFor();
  await captureScreen(page, 'contacts-offline');

  const smallPage = await openApp(ana, SMALL_SPANISH_PHONE);
  await pressButton(smallPage, 'Nuevo chat');
  await getButton(smallPage, 'Buscar mis contactos').waitFor();
  await captureScreen(smallPage, 'contacts-explanation-small');

  smallPage.once('dialog', (dialog) => dialog.accept());
  await pressButton(smallPage, 'Buscar mis contactos');
  await getButton(smallPage, /Luca Ferri/).waitFor();
  await captureScreen(smallPage, 'contacts-matches-small');
});

test('the picker without contacts', async ({ openApp, createAccount }) => {
  const page = await openApp(await createAccount(ANA));
  await pressButton(page, 'New chat');
  await pressButton(page, 'Find my contacts');
  await getText(page, 'Contacts not allowed').waitFor();
  await captureScreen(page, 'contacts-denied');

  await pressButton(page, 'Allow contacts');
  await getButton(page, 'Open Settings').waitFor();
  await captureScreen(page, 'contacts-blocked');

  await holdRequests(page, '**/contacts/match');
  page.once('dialog', (dialog) => dialog.accept());
  await pressButton(page, 'Open Settings');
  await getText(page, 'Checking your contacts').waitFor();
  await captureScreen(page, 'contacts-checking');

  await failRequests(page, '**/contacts/match');
  await pressButton(page, 'Back');
  await pressButton(page, 'New chat');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'contacts-error');

  await page.route('**/contacts/match', (route) => route.continue());
  await pressButton(page, 'Retry');
  await getText(page, 'Your address book stays on this phone').waitFor();
  await captureScreen(page, 'contacts-no-matches');

  await page.getByRole('searchbox').fill('omar@haddad.example');
  await getText(page, /Nobody can be found by/).waitFor();
  await captureScreen(page, 'contacts-nobody-found');

  await createAccount(MAYA);
  await page.getByRole('searchbox').fill(MAYA.email);
  await getButton(page, /Maya Okafor/).waitFor();
  await captureScreen(page, 'contacts-found');
});

test('request states of the e-mail lookup', async ({ openApp, createAccount }) => {
  const ana = await createAccount(ANA);
  await captureRequestStates('contacts-lookup', {
    urlPattern: /\/contacts\/lookup$/,
    openPreviousScreen: () => openApp(ana),
    async openScreen(page) {
      await pressButton(page, 'New chat');
      await Promise.all([page.waitForRequest('**/contacts/lookup'), page.getByRole('searchbox').fill(MAYA.email)]);
    },
  });
});
