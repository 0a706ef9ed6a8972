import { useEffect, useReducer, useState } from 'react';

import { useAppServices } from '@/infrastructure/app-services';
import type { AddressBookPermission } from '@/infrastructure/device/address-book/address-book.types';
import { selectIsForeground, selectIsOffline } from '@/infrastructure/realtime/connection.slice';
import { useAppDispatch, useAppSelector } from '@/infrastructure/store/store.hooks';

import { contactMatchesCleared, type MatchedContact, selectMatchedContacts } from './contact-matches.slice';
import { matchAddressBook } from './contact-matching.thunks';

interface MatchingStatus {
  /** Undefined until `getPermission` resolves. */
  permission?: AddressBookPermission;
  /** A fraction from 0 to 1 while matching runs. */
  progress?: number;
  error?: unknown;
}

export interface ContactMatching extends MatchingStatus {
  contacts: MatchedContact[];
  /** Reads the permission and the address book again. */
  refresh: () => void;
}

export function canReadContacts(permission: AddressBookPermission | undefined): boolean {
  return permission === 'granted' || permission === 'limited';
}

/** Matches the address book while the caller is mounted. It never asks for permission. */
export function useContactMatching(): ContactMatching {
  const dispatch = useAppDispatch();
  const { addressBook } = useAppServices().device;
  const contacts = useAppSelector(selectMatchedContacts);
  const isForeground = useAppSelector(selectIsForeground);
  const isOffline = useAppSelector(selectIsOffline);
  const [status, setStatus] = useState<MatchingStatus>({});
  const [refreshCount, refresh] = useReducer((count: number) => count + 1, 0);

  // It runs again on return from the system's settings, and after a reconnect.
  useEffect(() => {
    if (!isForeground) return;
    const controller = new AbortController();
    const { signal } = controller;

    function updateStatus(changes: MatchingStatus) {
      if (!signal.aborted) setStatus((currentStatus) => ({ permission: currentStatus.permission, ...changes }));
    }

    async function runMatching() {
      const permission = await addressBook.getPermission();
      if (canReadContacts(permission)) {
        updateStatus({ permission, progress: 0 });
        await dispatch(matchAddressBook({ signal, onProgress: (progress) => updateStatus({ progress }) }));
      } else {
        dispatch(contactMatchesCleared());
      }
      updateStatus({ permission });
    }

    runMatching().catch((error: unknown) => updateStatus({ error }));
    return () => controller.abort();
  }, [addressBook, dispatch, isForeground, isOffline, refreshCount]);

  return { ...status, contacts, refresh };
}
