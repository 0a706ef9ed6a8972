export interface AddressBookContact {
  name: string;
  emails: string[];
  phoneNumbers: string[];
}

/** After `denied` the app may ask again. After `blocked` only the system's settings can grant access. */
export type AddressBookPermission = 'undetermined' | 'denied' | 'blocked' | 'limited' | 'granted';

export interface AddressBookAdapter {
  getPermission(): Promise<AddressBookPermission>;
  /** Shows the system's permission dialog, and resolves when it closes. */
  requestPermission(): Promise<void>;
  /** Lets the user extend `limited` access, which only iOS has, and resolves when the picker closes. */
  extendAccess(): Promise<void>;
  openSettings(): Promise<void>;
  readContacts(): Promise<AddressBookContact[]>;
}
