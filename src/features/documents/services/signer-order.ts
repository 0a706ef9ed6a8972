/** Edits a draft's signers, which are sorted by order. The server renumbers the orders from 1. */

import type { SignerEntryRequest, SignerSummary } from '@/infrastructure/api/generated/schema';

type Entries = SignerEntryRequest[];

/** In a draft, only a picked account has a user. */
export function getSignerEntries(signers: SignerSummary[]): Entries {
  return signers.map(({ party, order }) =>
    party.user ? { userId: party.user.id, order } : { email: party.email, order },
  );
}

export function isSequential(entries: Entries): boolean {
  return entries.some((entry) => entry.order !== entries[0]?.order);
}

export function setSequential(entries: Entries, isEnabled: boolean): Entries {
  return entries.map((entry, index) => ({ ...entry, order: isEnabled ? index + 1 : 1 }));
}

/** The new signer goes last, unless the existing ones all sign in parallel. */
export function appendSigner(entries: Entries, signer: Omit<SignerEntryRequest, 'order'>): Entries {
  const lastOrder = entries.at(-1)?.order ?? 0;
  const isParallel = entries.length > 1 && !isSequential(entries);
  return [...entries, { ...signer, order: isParallel ? lastOrder : lastOrder + 1 }];
}

export function removeSigner(entries: Entries, index: number): Entries {
  return entries.filter((_entry, entryIndex) => entryIndex !== index);
}

/** The two signers exchange positions and orders. */
export function swapSigners(entries: Entries, firstIndex: number, secondIndex: number): Entries {
  const sourceIndexes = { [firstIndex]: secondIndex, [secondIndex]: firstIndex };
  return entries.map(({ order }, index) => ({ ...entries[sourceIndexes[index] ?? index], order }));
}

export function isParallelWithPrevious(entries: Entries, index: number): boolean {
  return entries[index]?.order === entries[index - 1]?.order;
}

/** Gives the signer the previous signer's order, or the next order if they share it. Later signers shift with it. */
export function toggleParallelWithPrevious(entries: Entries, index: number): Entries {
  const offset = isParallelWithPrevious(entries, index) ? 1 : -1;
  return entries.map((entry, entryIndex) => (entryIndex < index ? entry : { ...entry, order: entry.order + offset }));
}
