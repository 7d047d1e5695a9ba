import type { CoreAdapters } from '@/types/adapters';

const DEVICE_ID_KEY = 'deviceId';

/**
 * Returns the id of this installation. It is kept in both stores, because a restored backup copies only
 * AsyncStorage and a reinstall keeps only the keychain. Either case yields a new id, and so a new register.
 */
export async function loadDeviceId({ storage, secureStorage, createId }: CoreAdapters): Promise<string> {
  const storedId = await storage.getItem(DEVICE_ID_KEY);
  const newId = createId();
  try {
    if (storedId !== null && storedId === (await secureStorage.getItem(DEVICE_ID_KEY))) return storedId;
    await secureStorage.setItem(DEVICE_ID_KEY, newId);
  } catch (error) {
    // A locked keychain must not stop sales or split the shift. The node detects a clone all the same.
    if (storedId !== null) return storedId;
    throw error;
  }
  await storage.setItem(DEVICE_ID_KEY, newId);
  return newId;
}
