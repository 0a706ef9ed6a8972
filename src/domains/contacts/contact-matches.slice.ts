import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ContactMatch, Identifier, User } from '@/infrastructure/api/generated/schema';

const BATCH_LIFETIME_MS = 24 * 60 * 60 * 1000;
/** 20,000 whole hashes would approach the 2 MB that Android's storage allows for one value. */
const HASH_PREFIX_LENGTH = 16;

/** One request to the server, and its response. */
export interface MatchBatch {
  checkedAt: number;
  hashPrefixes: string[];
  matches: ContactMatch[];
}

export interface MatchedContact {
  user: User;
  savedName: string;
  type: Identifier['type'];
}

interface ContactMatchesState {
  batches: MatchBatch[];
  /** The result of the last run, which the picker shows while the next one hashes the address book. */
  contacts: MatchedContact[];
}

const initialState: ContactMatchesState = { batches: [], contacts: [] };

export function getHashPrefix(hash: string): string {
  return hash.slice(0, HASH_PREFIX_LENGTH);
}

export function isBatchFresh(batch: MatchBatch, now: number): boolean {
  return Math.abs(now - batch.checkedAt) < BATCH_LIFETIME_MS;
}

/** Reduces an expired batch to the matches that `newBatch` did not check again, and drops it when none remain. */
function pruneBatch(batch: MatchBatch, newBatch: MatchBatch): MatchBatch[] {
  if (isBatchFresh(batch, newBatch.checkedAt)) return [batch];
  const checkedPrefixes = new Set(newBatch.hashPrefixes);
  const matches = batch.matches.filter(({ hash }) => !checkedPrefixes.has(getHashPrefix(hash)));
  return matches.length > 0 ? [{ ...batch, hashPrefixes: [], matches }] : [];
}

export const contactMatchesSlice = createSlice({
  name: 'contactMatches',
  initialState,
  reducers: {
    // An expired match stays until its hash is checked again, so that a failed request hides no contact.
    batchMatched: (state, { payload: newBatch }: PayloadAction<MatchBatch>) => ({
      ...state,
      batches: [...state.batches.flatMap((batch) => pruneBatch(batch, newBatch)), newBatch],
    }),
    contactsMatched: (state, { payload: contacts }: PayloadAction<MatchedContact[]>) => ({ ...state, contacts }),
    contactMatchesCleared: () => initialState,
  },
  selectors: {
    selectMatchBatches: (state) => state.batches,
    selectMatchedContacts: (state) => state.contacts,
  },
});

export const { batchMatched, contactsMatched, contactMatchesCleared } = contactMatchesSlice.actions;
export const { selectMatchBatches, selectMatchedContacts } = contactMatchesSlice.selectors;
