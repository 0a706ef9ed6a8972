import type { AddressBookAdapter } from '@/infrastructure/device/address-book/address-book.types';

export const browserAddressBook: AddressBookAdapter = {
  readContacts: async () => [],
};
