import { Contact, ContactField } from 'expo-contacts';

import type { AddressBookAdapter } from './address-book.types';

export const nativeAddressBook: AddressBookAdapter = {
  async readContacts() {
    const contacts = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.EMAILS, ContactField.PHONES]);
    return contacts.map((contact) => ({
      name: contact.fullName ?? '',
      emails: contact.emails.flatMap((email) => email.address ?? []),
      phoneNumbers: contact.phones.flatMap((phone) => phone.number ?? []),
    }));
  },
};
