import { noop, once } from 'es-toolkit';
import type { KeyValueStorage } from '@/types/adapters';
import { createMapStorage } from '../fakes/createMapStorage';

/** A reloading tab needs a moment to release its lock. */
const LOCK_TIMEOUT_MS = 1000;

/** Holds the lock until the tab closes. Resolves to whether it was free. */
function acquireLock(name: string): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request(name, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve(true);
        return new Promise(noop);
      })
      .catch(() => resolve(false));
  });
}

/** Each open tab is a device of its own, because two tabs must never write to one register. */
const claimDeviceIndex = once(async (): Promise<number> => {
  let index = Number(sessionStorage.getItem('deviceIndex'));
  while (!(await acquireLock(`device/${index}`))) index += 1;
  sessionStorage.setItem('deviceIndex', String(index));
  return index;
});

export function createBrowserStorage(name: string): KeyValueStorage {
  return createMapStorage(async () => {
    const prefix = `${await claimDeviceIndex()}/${name}/`;
    return {
      get: (key) => localStorage.getItem(prefix + key) ?? undefined,
      set: (key, value) => localStorage.setItem(prefix + key, value),
      delete: (key) => localStorage.removeItem(prefix + key),
      keys: () =>
        Object.keys(localStorage).flatMap((key) => (key.startsWith(prefix) ? [key.slice(prefix.length)] : [])),
    };
  });
}
