import { goOffline } from './support/chat-actions';
import { test } from './support/chat-fixtures';
import { chooseFiles, getField, getText, openTab, pressButton } from './support/page-actions';
import { openProfileScreen } from './support/profile-actions';
import { captureRequestStates, failRequests } from './support/request-states';
import { createPhotoFile } from './support/sample-files';
import { captureScreen, SMALL_SPANISH_PHONE } from './support/screenshots';

const PRIVACY_ROWS = ['Privacy and your data'];
const QUERY_SCREENS = [
  { name: 'identifiers', row: /^E-mails and phones/, urlPattern: /\/identifiers$/ },
  { name: 'devices', row: /^Devices/, urlPattern: /\/device-sessions/ },
  { name: 'privacy-deletion', row: 'Delete account', urlPattern: /\/me\/deletion$/ },
  { name: 'privacy-blocked', parentRows: PRIVACY_ROWS, row: /^Blocked people/, urlPattern: /\/blocks/ },
  { name: 'privacy-export', parentRows: PRIVACY_ROWS, row: /^Export my data/, urlPattern: /\/me\/export$/ },
];

for (const { name, parentRows = [], row, urlPattern } of QUERY_SCREENS) {
  test(`request states of ${name}`, async ({ openApp, ana }) => {
    await captureRequestStates(name, {
      urlPattern,
      async openPreviousScreen() {
        const page = await openApp(ana);
        await openProfileScreen(page, ...parentRows);
        return page;
      },
      openScreen: (page) => pressButton(page, row),
    });
  });
}

test('the Profile tab and appearance', async ({ openApp, ana }) => {
  const page = await openApp(ana);
  await openProfileScreen(page);
  await captureScreen(page, 'profile-tab');

  await pressButton(page, /^Appearance and language/);
  await captureScreen(page, 'profile-appearance');

  await pressButton(page, 'Back');
  await goOffline(page);
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'profile-sign-out-offline');
});

test('editing the profile', async ({ openApp, ana }) => {
  const page = await openApp(ana);
  await openProfileScreen(page, 'Edit profile');
  await captureScreen(page, 'profile-edit');

  await getField(page, 'Your name').fill('');
  await pressButton(page, 'Save');
  await captureScreen(page, 'profile-edit-invalid');

  await chooseFiles(page, () => pressButton(page, 'Add photo'), createPhotoFile());
  await getText(page, 'Change photo').waitFor();
  await getText(page, 'Photo saved').waitFor({ state: 'hidden' });
  await getField(page, 'Your name').fill('Ana Solís Vega');
  await failRequests(page, '**/me');
  await pressButton(page, 'Save');
  await captureScreen(page, 'profile-edit-failed');
});

test('the profile on a small phone in Spanish', async ({ openApp, ana }) => {
  await ana.request('PATCH', '/me', { displayName: 'Ana María Solís Fernández de la Torre y Villanueva' });
  const page = await openApp(ana, SMALL_SPANISH_PHONE);
  await openTab(page, 'Perfil');
  await captureScreen(page, 'profile-tab-small');

  await pressButton(page, /^Apariencia e idioma/);
  await captureScreen(page, 'profile-appearance-small');
});
