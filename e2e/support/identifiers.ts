import type { Page } from '@playwright/test';

import type { Account } from './account';
import type { Inbox } from './inbox';

export function getSmsMailbox(phoneNumber: string) {
  return `${phoneNumber.slice(1)}@sms.handsel.example`;
}

async function verifyIdentifier(account: Account, inbox: Inbox, identifierId: string, mailbox: string) {
  await account.request('POST', `/identifiers/${identifierId}/code`);
  await account.request('POST', `/identifiers/${identifierId}/verify`, { code: await inbox.waitForCode(mailbox) });
}

export async function addUnverifiedEmail(account: Account, inbox: Inbox, email: string) {
  const [primary] = (await account.request('GET', '/identifiers')).identifiers;
  await account.request('POST', '/identifiers/authorization-code', { action: 'add', email, recipientId: primary.id });
  const authorization = { recipientId: primary.id, code: await inbox.waitForCode(primary.value) };
  return account.request('POST', '/identifiers/emails', { email, authorization });
}

export async function addEmail(account: Account, inbox: Inbox, email: string) {
  const { id } = await addUnverifiedEmail(account, inbox, email);
  await verifyIdentifier(account, inbox, id, email);
}

export async function addPhoneNumber(account: Account, inbox: Inbox, phoneNumber: string, isDiscoverable = true) {
  const { id } = await account.request('POST', '/identifiers/phone-numbers', { phoneNumber, isDiscoverable });
  await verifyIdentifier(account, inbox, id, getSmsMailbox(phoneNumber));
}

/** Arranges the address book stand-in. Without `contacts`, it holds the sample contacts. */
export async function setAddressBook(page: Page, permission: string, contacts: object[] | null = null) {
  await page.evaluate(
    (values) => Object.entries(values).forEach(([key, value]) => sessionStorage.setItem(key, value)),
    { addressBookPermission: permission, addressBookContacts: JSON.stringify(contacts) },
  );
}

export function createContacts(count: number) {
  return Array.from({ length: count }, (_value, index) => ({
    name: `Contact ${index}`,
    emails: [`contact${index}@example.com`],
    phoneNumbers: [`(212) 555-${String(index).padStart(4, '0')}`],
  }));
}
