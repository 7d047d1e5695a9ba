import type { KeyValueStorage, SecureStorage } from '@/types/adapters';
import { StorageError } from './StorageError';

export async function readJson<Value>(storage: SecureStorage, key: string): Promise<Value | null> {
  const text = await storage.getItem(key);
  return text === null ? null : (JSON.parse(text) as Value);
}

/** Returns the values of those `keys` that exist. */
export async function readManyJson<Value>(storage: KeyValueStorage, keys: string[]): Promise<Value[]> {
  if (keys.length === 0) return [];
  const entries = await storage.multiGet(keys);
  return entries.flatMap(([, text]) => (text === null ? [] : [JSON.parse(text) as Value]));
}

export async function writeJson(storage: SecureStorage, key: string, value: unknown): Promise<void> {
  try {
    await storage.setItem(key, JSON.stringify(value));
  } catch (cause) {
    throw new StorageError(`could not write key ${key}`, { cause });
  }
}

/** Writes each value, and removes each key whose value is `undefined`. Not atomic. */
export async function writeManyJson(storage: KeyValueStorage, entries: [key: string, value: unknown][]): Promise<void> {
  const writtenEntries = entries.flatMap(([key, value]): [string, string][] =>
    value === undefined ? [] : [[key, JSON.stringify(value)]],
  );
  const removedKeys = entries.flatMap(([key, value]) => (value === undefined ? [key] : []));
  try {
    await removeKeys(storage, removedKeys);
    if (writtenEntries.length > 0) await storage.multiSet(writtenEntries);
  } catch (cause) {
    throw new StorageError(`could not write ${entries.length} keys`, { cause });
  }
}

/** AsyncStorage rejects an empty list of keys on Android. */
export async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  if (keys.length > 0) await storage.multiRemove(keys);
}

export function filterKeys(keys: readonly string[], prefix: string): string[] {
  return keys.filter((key) => key.startsWith(prefix));
}
