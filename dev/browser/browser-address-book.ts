import type {
  AddressBookAdapter,
  AddressBookContact,
  AddressBookPermission,
} from '@/infrastructure/device/address-book/address-book.types';

// End-to-end tests set both keys to arrange a phone.
const PERMISSION_KEY = 'addressBookPermission';
const CONTACTS_KEY = 'addressBookContacts';
const LIMITED_CONTACT_COUNT = 2;

const SAMPLE_CONTACTS: AddressBookContact[] = [
  { name: 'Dani office', emails: [], phoneNumbers: ['(202) 555-0143'] },
  { name: 'Maya Okafor', emails: ['Maya@Northwind.example'], phoneNumbers: [] },
  { name: 'Luca Ferri', emails: ['luca@ferri.example'], phoneNumbers: ['+39 02 1234 5678'] },
  { name: 'Nina Petrova', emails: [], phoneNumbers: ['+44 (0)20 7946 0958'] },
  { name: 'Ana Solís', emails: ['ana@solis-roasters.example'], phoneNumbers: ['202.555.0178'] },
  { name: 'Dentist', emails: ['front-desk@dentist.example'], phoneNumbers: ['202-555-0112 ext. 4'] },
  { name: 'Voicemail', emails: [], phoneNumbers: ['*86'] },
];

function readPermission(): AddressBookPermission {
  return (sessionStorage.getItem(PERMISSION_KEY) as AddressBookPermission | null) ?? 'undetermined';
}

async function askForAccess(permissionOnRefusal: AddressBookPermission): Promise<void> {
  const isAllowed = confirm('Allow Handsel to read the sample address book?');
  sessionStorage.setItem(PERMISSION_KEY, isAllowed ? 'granted' : permissionOnRefusal);
}

/** A confirmation dialog stands in for the system's dialogs and settings. As on Android, a second refusal blocks. */
export const browserAddressBook: AddressBookAdapter = {
  getPermission: async () => readPermission(),
  requestPermission: () => askForAccess(readPermission() === 'undetermined' ? 'denied' : 'blocked'),
  extendAccess: () => askForAccess('limited'),
  openSettings: () => askForAccess('blocked'),

  async readContacts() {
    const contacts: AddressBookContact[] =
      JSON.parse(sessionStorage.getItem(CONTACTS_KEY) ?? 'null') ?? SAMPLE_CONTACTS;
    return readPermission() === 'limited' ? contacts.slice(0, LIMITED_CONTACT_COUNT) : contacts;
  },
};
