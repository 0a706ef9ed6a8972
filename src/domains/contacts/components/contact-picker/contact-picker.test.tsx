import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createErrorResponse, installFakeApi } from '@/testing/fake-api';
import { createFakeDevice } from '@/testing/fake-device';
import { createSignedInApp, createUser, CURRENT_USER, renderScreen } from '@/testing/render-app';

import { ContactPicker } from './contact-picker';

const MAYA = createUser();
const TOM = createUser({ id: 'tom', displayName: 'Tom Becker' });

async function renderPicker({ permission = 'undetermined', routes = {}, ...pickerProps } = {}) {
  const requests = installFakeApi({
    'GET /chats': { results: [{ id: 'chat', peer: TOM }], nextCursor: null },
    'POST /contacts/lookup': { user: MAYA },
    'POST /contacts/match': { matches: [] },
    ...routes,
  });
  const addressBook = {
    getPermission: async () => permission,
    requestPermission: jest.fn(),
    extendAccess: jest.fn(),
    openSettings: jest.fn(),
    readContacts: async () => [{ name: 'Dentist', emails: ['dentist@example.com'], phoneNumbers: [] }],
  };
  const onPickUser = jest.fn();
  const app = await createSignedInApp({ device: createFakeDevice({ addressBook }) });
  renderScreen(() => <ContactPicker onPickUser={onPickUser} {...pickerProps} />, app);
  await screen.findByText('People you chat with');
  return { requests, addressBook, onPickUser };
}

function searchFor(text) {
  fireEvent.changeText(screen.getByLabelText('Name or full e-mail address'), text);
}

test('opening the picker explains without asking for permission', async () => {
  const { addressBook } = await renderPicker();

  await screen.findByText('See who you know on Handsel');

  expect(addressBook.requestPermission).not.toHaveBeenCalled();
});

test.each([
  ['undetermined', 'Find my contacts', 'requestPermission'],
  ['denied', 'Allow contacts', 'requestPermission'],
  ['blocked', 'Open Settings', 'openSettings'],
  ['limited', 'Choose more', 'extendAccess'],
])('the %s state offers “%s”', async (permission, label, methodName) => {
  const { addressBook } = await renderPicker({ permission });

  await userEvent.press(await screen.findByRole('button', { name: label }));

  expect(addressBook[methodName]).toHaveBeenCalledTimes(1);
});

test.each(['undetermined', 'denied', 'blocked', 'limited', 'granted'])(
  'e-mail search works in the %s state',
  async (permission) => {
    const { onPickUser } = await renderPicker({ permission });

    searchFor('maya@example.com');
    fireEvent.press(await screen.findByRole('button', { name: /Maya Okafor/ }));

    expect(onPickUser).toHaveBeenCalledWith(MAYA);
  },
);

test('a name is searched without a request', async () => {
  const { requests } = await renderPicker();

  searchFor('Maya');
  await screen.findByText('Nobody found');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(requests.map(({ route }) => route)).toEqual(['GET /chats']);
});

test('a name search reaches chats beyond the first page', async () => {
  const firstPage = { results: [{ id: 'first', peer: TOM }], nextCursor: 'next' };
  const secondPage = { results: [{ id: 'second', peer: MAYA }], nextCursor: null };
  await renderPicker({ routes: { 'GET /chats': ({ query }) => (query.cursor ? secondPage : firstPage) } });

  searchFor('Maya');

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
});

test('with onPickEmail an address is offered without looking it up', async () => {
  const { requests } = await renderPicker({ onPickEmail: jest.fn() });

  searchFor('Maya@Example.com');
  await screen.findByRole('button', { name: /maya@example.com/ });
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(requests.map(({ route }) => route)).toEqual(['GET /chats']);
});

test('the user’s own address cannot be picked', async () => {
  await renderPicker({ routes: { 'POST /contacts/lookup': { user: CURRENT_USER } } });

  searchFor(CURRENT_USER.email);

  expect(await screen.findByText('That’s you')).toBeOnTheScreen();
});

test('multiple selection marks the selected users', async () => {
  await renderPicker({ selectedUsers: [TOM] });

  expect(await screen.findByRole('checkbox', { name: /Tom Becker/ })).toBeChecked();
});

test('a used-up quota is explained', async () => {
  const routes = { 'POST /contacts/match': () => createErrorResponse(429, 'rate_limited') };

  await renderPicker({ permission: 'granted', routes });

  expect(await screen.findByText(/today’s limit for checking contacts/)).toBeOnTheScreen();
});
