import { ANA, DANIEL, MAYA, TOM } from './support/account';
import { expect, test } from './support/fixtures';
import { addPhoneNumber, createContacts, setAddressBook } from './support/identifiers';
import { getButton, getField, getText, pressButton } from './support/page-actions';

const CONTACTS = [
  { name: 'Dani office', emails: [], phoneNumbers: ['(202) 555-0143'] },
  { name: 'Hotel buyer', emails: ['Maya@Northwind.example'], phoneNumbers: [] },
  { name: 'Dentist', emails: ['front-desk@dentist.example'], phoneNumbers: ['+44 20 7946 0958'] },
];

async function openPicker(page, permission = 'undetermined', contacts = CONTACTS) {
  await setAddressBook(page, permission, contacts);
  await pressButton(page, 'New chat');
}

function searchFor(page, text) {
  return page.getByRole('searchbox', { name: 'Name or full e-mail address' }).fill(text);
}

function recordMatchRequests(page) {
  const requests = [];
  page.on('request', (request) => request.url().endsWith('/contacts/match') && requests.push(request));
  return requests;
}

test('acceptance 11: with contacts permission denied, the picker still allows e-mail search', async ({
  openApp,
  createAccount,
}) => {
  await createAccount(MAYA);
  const page = await openApp(await createAccount(ANA));
  await openPicker(page);
  page.once('dialog', (dialog) => dialog.dismiss());
  await pressButton(page, 'Find my contacts');
  await expect(getText(page, 'Contacts not allowed')).toBeVisible();

  await searchFor(page, MAYA.email);
  await pressButton(page, /Maya Okafor/);

  await expect(getField(page, 'Message')).toBeVisible();
});

test('allowing contacts shows the account’s name, the saved name and what matched', async ({
  openApp,
  createAccount,
  inbox,
}) => {
  await addPhoneNumber(await createAccount(DANIEL), inbox, '+12025550143');
  const page = await openApp(await createAccount(ANA));
  await openPicker(page);

  page.once('dialog', (dialog) => dialog.accept());
  await pressButton(page, 'Find my contacts');

  await expect(getButton(page, /Daniel Reyes/)).toContainText('Saved as “Dani office” · matched by phone');
});

test('matching sends no raw name, number or address', async ({ openApp, createAccount, inbox }) => {
  await addPhoneNumber(await createAccount(DANIEL), inbox, '+12025550143');
  await createAccount(MAYA);
  const page = await openApp(await createAccount(ANA));
  const traffic = [];
  page.on('request', (request) => traffic.push(request.url(), JSON.stringify(request.headers()), request.postData()));
  page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => traffic.push(String(payload))));
  // The reload opens a socket that the listener sees.
  await page.reload();

  await openPicker(page, 'granted');
  await getText(page, 'From your contacts · 2 use Handsel').waitFor();

  const sentText = traffic.join('\n');
  expect(sentText).toContain('"hashes"');
  expect(sentText).not.toMatch(/dani office|hotel buyer|dentist|northwind|555\W*0143|7946\W*0958/i);
});

test('matches survive a restart without another request', async ({ openApp, createAccount }) => {
  await createAccount(MAYA);
  const page = await openApp(await createAccount(ANA));
  const requests = recordMatchRequests(page);
  await openPicker(page, 'granted');
  await getButton(page, /Maya Okafor/).waitFor();

  await page.reload();
  await pressButton(page, 'New chat');
  await getButton(page, /Maya Okafor/).waitFor();
  await getText(page, 'Your address book stays on this phone').waitFor();

  expect(requests).toHaveLength(1);
});

test('withdrawing the permission hides the matches', async ({ openApp, createAccount }) => {
  await createAccount(MAYA);
  const page = await openApp(await createAccount(ANA));
  await openPicker(page, 'granted');
  await getButton(page, /Maya Okafor/).waitFor();
  await pressButton(page, 'Back');

  await openPicker(page, 'blocked');
  await getButton(page, 'Open Settings').waitFor();

  await expect(getButton(page, /Maya Okafor/)).toBeHidden();
});

test('the picker stays usable while 5,000 contacts are matched', async ({ openApp, createAccount }) => {
  const ana = await createAccount(ANA);
  await ana.openChatWith(await createAccount(TOM));
  await createAccount(MAYA);
  const page = await openApp(ana);
  const heldRequest = new Promise((resolve) => page.route('**/contacts/match', resolve, { times: 1 }));
  await openPicker(page, 'granted', [...createContacts(4997), ...CONTACTS]);

  await searchFor(page, 'becker');

  await expect(getButton(page, /^Tom Becker/)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Checking your contacts' })).toBeVisible();
  await (await heldRequest).continue();
  await searchFor(page, 'hotel');
  await expect(getButton(page, /Maya Okafor/)).toBeVisible({ timeout: 60_000 });
});

test('Invite shares the link to the get-the-app page', async ({ openApp, createAccount, server }) => {
  const page = await openApp(await createAccount(ANA));
  await openPicker(page);
  await searchFor(page, 'nobody@example.com');
  await getText(page, /Nobody can be found by/).waitFor();

  await pressButton(page, 'Invite');

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain(`${server.apiUrl}/app`);
});
