import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ContactMatch, Identifier, User } from '@/infrastructure/api/generated/schema';

const BATCH_LIFETIME_MS = 24 * 60 * 60 * 1000;

/** One request to the server, and its answer. */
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

export function isBatchFresh(batch: MatchBatch, now: number): boolean {
  return Math.abs(now - batch.checkedAt) < BATCH_LIFETIME_MS;
}

export const contactMatchesSlice = createSlice({
  name: 'contactMatches',
  initialState,
  reducers: {
    // Expired batches stay until the server answers again, so that matches are readable offline.
    batchMatched: (state, { payload: newBatch }: PayloadAction<MatchBatch>) => ({
      ...state,
      batches: [...state.batches.filter((batch) => isBatchFresh(batch, newBatch.checkedAt)), newBatch],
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
