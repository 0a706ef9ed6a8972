export interface AddressBookContact {
  name: string;
  emails: string[];
  phoneNumbers: string[];
}

export interface AddressBookAdapter {
  readContacts(): Promise<AddressBookContact[]>;
}
