import { Contact, getPermissionsAsync } from 'expo-contacts';

import { nativeAddressBook } from './native-address-book';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: { FULL_NAME: 'fullName', EMAILS: 'emails', PHONES: 'phones' },
  getPermissionsAsync: jest.fn(),
}));

test.each([
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
  ['limited', { status: 'granted', granted: true, canAskAgain: true, accessPrivileges: 'limited' }],
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
])('the system’s answer maps to %s', async (expectedPermission, response) => {
  getPermissionsAsync.mockResolvedValue(response);

  expect(await nativeAddressBook.getPermission()).toBe(expectedPermission);
});

test('a contact without a name or with empty entries is still read', async () => {
  Contact.getAllDetails.mockResolvedValue([{ fullName: null, emails: [{}], phones: [{ number: '202 555 0143' }, {}] }]);

  expect(await nativeAddressBook.readContacts()).toEqual([{ name: '', emails: [], phoneNumbers: ['202 555 0143'] }]);
});
