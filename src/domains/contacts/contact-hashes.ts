import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import type { CountryCode } from 'libphonenumber-js';

import type { Identifier } from '@/infrastructure/api/generated/schema';
import type { AddressBookContact } from '@/infrastructure/device/address-book/address-book.types';
import { emailSchema } from '@/infrastructure/forms/field-schemas';

import { normalizePhoneNumber } from './phone-numbers';

export interface HashedIdentifier {
  hash: string;
  type: Identifier['type'];
  savedName: string;
}

/** Hashes each of the contact's numbers and addresses, and leaves out those that cannot be normalized. */
export function hashContact(contact: AddressBookContact, region: CountryCode | undefined): Promise<HashedIdentifier[]> {
  const phoneNumbers = contact.phoneNumbers.flatMap((text) => normalizePhoneNumber(text, region) ?? []);
  const emails = contact.emails.flatMap((text) => emailSchema.safeParse(text).data ?? []);

  async function hashValue(type: Identifier['type'], value: string): Promise<HashedIdentifier> {
    return { hash: await digestStringAsync(CryptoDigestAlgorithm.SHA256, value), type, savedName: contact.name };
  }

  return Promise.all([
    ...phoneNumbers.map((phoneNumber) => hashValue('phone', phoneNumber)),
    ...emails.map((email) => hashValue('email', email)),
  ]);
}
