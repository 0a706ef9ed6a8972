import { isSameSession, selectCurrentUserId } from './session.slice';
import type { KeyValueStorage } from '../device/device-adapters.types';
import type { RootState, StartListening } from '../store/store.types';

function getSliceKeyPrefix(userId: string): string {
  return `account/${userId}/`;
}

async function getSliceKeys(storage: KeyValueStorage, userId: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(getSliceKeyPrefix(userId)));
}

export async function readAccountSlices(storage: KeyValueStorage, userId: string): Promise<object> {
  const slices: Record<string, unknown> = {};
  for (const key of await getSliceKeys(storage, userId)) {
    slices[key.slice(getSliceKeyPrefix(userId).length)] = JSON.parse((await storage.getItem(key)) ?? 'null');
  }
  return slices;
}

export async function deleteAccountSlices(
  storage: KeyValueStorage,
  userId: string,
  { except = [] }: { except?: (keyof RootState)[] } = {},
): Promise<void> {
  const keptKeys = except.map((sliceName) => getSliceKeyPrefix(userId) + sliceName);
  const keys = (await getSliceKeys(storage, userId)).filter((key) => !keptKeys.includes(key));
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}

/** Writes each of `sliceNames` as soon as it changes. */
export function registerSliceStorageListeners(startListening: StartListening, sliceNames: (keyof RootState)[]): void {
  for (const sliceName of sliceNames) {
    startListening({
      predicate: (_action, state, previousState) =>
        isSameSession(state, previousState) && state[sliceName] !== previousState[sliceName],
      effect: async (_action, { getState, extra }) => {
        const userId = selectCurrentUserId(getState());
        if (!userId) return;
        await extra.device.storage.setItem(
          getSliceKeyPrefix(userId) + sliceName,
          JSON.stringify(getState()[sliceName]),
        );
      },
    });
  }
}
