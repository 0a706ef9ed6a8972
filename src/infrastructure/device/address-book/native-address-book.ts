import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { Linking } from 'react-native';

import type { AddressBookAdapter } from './address-book.types';

export const nativeAddressBook: AddressBookAdapter = {
  async getPermission() {
    const { status, granted, canAskAgain, accessPrivileges } = await getPermissionsAsync();
    if (granted) return accessPrivileges === 'limited' ? 'limited' : 'granted';
    if (status === 'undetermined') return 'undetermined';
    return canAskAgain ? 'denied' : 'blocked';
  },

  async requestPermission() {
    await requestPermissionsAsync();
  },

  async extendAccess() {
    await Contact.presentAccessPicker();
  },

  openSettings: () => Linking.openSettings(),

  async readContacts() {
    const contacts = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.EMAILS, ContactField.PHONES]);
    return contacts.map((contact) => ({
      name: contact.fullName ?? '',
      emails: contact.emails.flatMap((email) => email.address ?? []),
      phoneNumbers: contact.phones.flatMap((phone) => phone.number ?? []),
    }));
  },
};
