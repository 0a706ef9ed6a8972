import { createHash } from 'node:crypto';

import { createErrorResponse, installFakeApi } from '@/testing/fake-api';
import { createFakeDevice } from '@/testing/fake-device';
import { createSignedInApp, createUser } from '@/testing/render-app';

import { selectMatchedContacts } from './contact-matches.slice';
import { matchAddressBook } from './contact-matching.thunks';

const HOUR_MS = 3_600_000;
const MAYA = createUser();
const MAYA_CONTACT = { name: 'Maya hotel', emails: ['Maya@example.com'], phoneNumbers: [] };

function hashValue(value) {
  return createHash('sha256').update(value).digest('hex');
}

function createContacts(count) {
  return Array.from({ length: count }, (_value, index) => ({
    name: `Contact ${index}`,
    emails: [`contact${index}@example.com`],
    phoneNumbers: [],
  }));
}

function respondWithMaya({ body }) {
  const mayaHashes = [hashValue('maya@example.com'), hashValue('+12025550143')];
  return { matches: body.hashes.filter((hash) => mayaHashes.includes(hash)).map((hash) => ({ hash, user: MAYA })) };
}

async function createPhone(contacts, handleRequest = respondWithMaya) {
  const requests = installFakeApi({ 'POST /contacts/match': handleRequest });
  const device = createFakeDevice({ addressBook: { readContacts: async () => contacts } });
  const { store } = await createSignedInApp({ device });

  async function runMatching({ signal = new AbortController().signal, onProgress = jest.fn() } = {}) {
    const matching = store.dispatch(matchAddressBook({ signal, onProgress }));
    // Hashing waits for a timer after each batch.
    await Promise.allSettled([matching, jest.advanceTimersByTimeAsync(1000)]);
    return matching;
  }

  return {
    runMatching,
    getSentBatches: () =>
      requests.filter(({ route }) => route === 'POST /contacts/match').map(({ body }) => body.hashes),
    getContacts: () => selectMatchedContacts(store.getState()),
  };
}

function advanceClock(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

test('a match has the account, the saved name and what matched', async () => {
  const phone = await createPhone([MAYA_CONTACT, ...createContacts(2)]);

  await phone.runMatching();

  expect(phone.getContacts()).toEqual([{ user: MAYA, savedName: 'Maya hotel', type: 'email' }]);
});

test('an account that matches twice is listed once', async () => {
  const phone = await createPhone([{ ...MAYA_CONTACT, phoneNumbers: ['(202) 555-0143'] }]);

  await phone.runMatching();

  expect(phone.getContacts()).toHaveLength(1);
});

test('a value that two contacts share is sent once', async () => {
  const phone = await createPhone([MAYA_CONTACT, MAYA_CONTACT]);

  await phone.runMatching();

  expect(phone.getSentBatches()).toEqual([[hashValue('maya@example.com')]]);
});

test('only new hashes are sent within 24 hours', async () => {
  const contacts = createContacts(2);
  const phone = await createPhone(contacts);
  await phone.runMatching();
  advanceClock(23 * HOUR_MS);
  contacts.push(MAYA_CONTACT);

  await phone.runMatching();

  expect(phone.getSentBatches()[1]).toEqual([hashValue('maya@example.com')]);
});

test('a contact who joins appears after 24 hours', async () => {
  const phone = await createPhone(
    [MAYA_CONTACT],
    jest.fn(respondWithMaya).mockImplementationOnce(() => ({ matches: [] })),
  );
  await phone.runMatching();
  advanceClock(24 * HOUR_MS);

  await phone.runMatching();

  expect(phone.getContacts()).toHaveLength(1);
});

test('a contact who stops being discoverable disappears after 24 hours', async () => {
  const phone = await createPhone(
    [MAYA_CONTACT],
    jest.fn(() => ({ matches: [] })).mockImplementationOnce(respondWithMaya),
  );
  await phone.runMatching();
  advanceClock(24 * HOUR_MS);

  await phone.runMatching();

  expect(phone.getContacts()).toEqual([]);
});

test('a contact that left the address book disappears at once', async () => {
  const contacts = [MAYA_CONTACT];
  const phone = await createPhone(contacts);
  await phone.runMatching();
  contacts.pop();

  await phone.runMatching();

  expect(phone.getContacts()).toEqual([]);
});

test('expired matches stay readable offline', async () => {
  const phone = await createPhone([MAYA_CONTACT]);
  await phone.runMatching();
  advanceClock(25 * HOUR_MS);
  installFakeApi({});

  await expect(phone.runMatching()).rejects.toMatchObject({ code: 'network_error' });

  expect(phone.getContacts()).toHaveLength(1);
});

test('expired matches stay when a later request of their renewal fails', async () => {
  const handleRequest = jest.fn(({ body }) => ({
    matches: body.hashes.map((hash) => ({ hash, user: createUser({ id: hash }) })),
  }));
  const phone = await createPhone(createContacts(1200), handleRequest);
  await phone.runMatching();
  advanceClock(25 * HOUR_MS);
  handleRequest
    .mockImplementationOnce(handleRequest.getMockImplementation())
    .mockImplementationOnce(() => createErrorResponse(429, 'rate_limited'));

  await expect(phone.runMatching()).rejects.toMatchObject({ code: 'rate_limited' });

  expect(phone.getContacts()).toHaveLength(1200);
});

test('a run that the quota stopped continues with the remaining hashes', async () => {
  const handleRequest = jest
    .fn(respondWithMaya)
    .mockImplementationOnce(respondWithMaya)
    .mockImplementationOnce(() => createErrorResponse(429, 'rate_limited'));
  const phone = await createPhone(createContacts(1200), handleRequest);
  await expect(phone.runMatching()).rejects.toMatchObject({ code: 'rate_limited' });

  await phone.runMatching();

  expect(phone.getSentBatches().map((hashes) => hashes.length)).toEqual([1000, 200, 200]);
});

test('progress is reported after each batch', async () => {
  const phone = await createPhone(createContacts(100));
  const onProgress = jest.fn();

  await phone.runMatching({ onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0, 0.35, 0.7]);
});

test('an aborted run sends nothing', async () => {
  const phone = await createPhone(createContacts(100));
  const controller = new AbortController();

  await phone.runMatching({ signal: controller.signal, onProgress: () => controller.abort() });

  expect(phone.getSentBatches()).toEqual([]);
});
