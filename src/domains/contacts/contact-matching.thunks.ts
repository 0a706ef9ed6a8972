import type { AddressBookContact } from '@/infrastructure/device/address-book/address-book.types';
import type { AppThunk } from '@/infrastructure/store/store.types';

import { hashContact, type HashedIdentifier } from './contact-hashes';
import {
  batchMatched,
  contactsMatched,
  getHashPrefix,
  isBatchFresh,
  type MatchBatch,
  type MatchedContact,
  selectMatchBatches,
} from './contact-matches.slice';
import { contactsApi } from './contacts.service';
import { getDeviceRegion } from './phone-numbers';

const CONTACTS_PER_BATCH = 50;
const HASHES_PER_REQUEST = 1000;
/** The share of the progress bar that hashing takes. Requests take the rest. */
const HASHING_SHARE = 0.7;

interface MatchingOptions {
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress: (progress: number) => void;
}

function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  const batchCount = Math.ceil(items.length / batchSize);
  return Array.from({ length: batchCount }, (_value, index) => items.slice(index * batchSize, (index + 1) * batchSize));
}

async function hashContacts(
  contacts: AddressBookContact[],
  { signal, onProgress }: MatchingOptions,
): Promise<HashedIdentifier[]> {
  const region = getDeviceRegion();
  const batches = splitIntoBatches(contacts, CONTACTS_PER_BATCH);
  const identifiers: HashedIdentifier[] = [];
  for (const [index, batch] of batches.entries()) {
    if (signal.aborted) break;
    onProgress((HASHING_SHARE * index) / batches.length);
    identifiers.push(...(await Promise.all(batch.map((contact) => hashContact(contact, region)))).flat());
    // A timer, unlike a promise, lets touches and rendering run before the next batch.
    await new Promise((resolve) => setTimeout(resolve));
  }
  return identifiers;
}

function findUncheckedHashes(identifiers: HashedIdentifier[], batches: MatchBatch[]): string[] {
  const freshBatches = batches.filter((batch) => isBatchFresh(batch, Date.now()));
  const checkedPrefixes = new Set(freshBatches.flatMap((batch) => batch.hashPrefixes));
  const hashes = new Set(identifiers.map(({ hash }) => hash));
  // Sorted, so that the order does not tell the server which hashes belong to one contact.
  return [...hashes].filter((hash) => !checkedPrefixes.has(getHashPrefix(hash))).sort();
}

/** Returns one contact for each matched account, sorted by the account's name. */
function joinMatches(identifiers: HashedIdentifier[], batches: MatchBatch[]): MatchedContact[] {
  const usersByHash = new Map(batches.flatMap((batch) => batch.matches).map(({ hash, user }) => [hash, user]));
  const contactsByUserId = new Map<string, MatchedContact>();
  for (const { hash, type, savedName } of identifiers) {
    const user = usersByHash.get(hash);
    if (user && !contactsByUserId.has(user.id)) contactsByUserId.set(user.id, { user, type, savedName });
  }
  const { compare } = new Intl.Collator();
  return [...contactsByUserId.values()].sort((first, second) =>
    compare(first.user.displayName, second.user.displayName),
  );
}

/** Sends the hashes that were not checked in the last 24 hours. If a request fails, the earlier responses are kept. */
export function matchAddressBook({ signal, onProgress }: MatchingOptions): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const identifiers = await hashContacts(await device.addressBook.readContacts(), { signal, onProgress });
    if (signal.aborted) return;
    const uncheckedHashes = findUncheckedHashes(identifiers, selectMatchBatches(getState()));
    const requests = splitIntoBatches(uncheckedHashes, HASHES_PER_REQUEST);

    try {
      for (const [index, hashes] of requests.entries()) {
        onProgress(HASHING_SHARE + ((1 - HASHING_SHARE) * index) / requests.length);
        const request = contactsApi.endpoints.matchContacts.initiate({ hashes }, { track: false });
        const { matches } = await dispatch(request).unwrap();
        // The store can belong to another account by now.
        if (signal.aborted) return;
        dispatch(batchMatched({ checkedAt: Date.now(), hashPrefixes: hashes.map(getHashPrefix), matches }));
      }
    } finally {
      if (!signal.aborted) dispatch(contactsMatched(joinMatches(identifiers, selectMatchBatches(getState()))));
    }
  };
}
