import { DAY_MS, toTimestamp } from '@wimpel/domain/common/time';
import { groupBy } from 'es-toolkit';
import { filterKeys, removeKeys } from '@/services/storage/jsonStorage';
import type { KeyValueStorage } from '@/types/adapters';
import type { Register } from './Register';
import { SettingsCache } from './SettingsCache';
import { getCacheKeyPrefix } from './storageKeys';

const RETENTION_MS = 30 * DAY_MS;

async function hasEndedBefore(
  storage: KeyValueStorage,
  allKeys: readonly string[],
  keyPrefix: string,
  cutoff: string,
): Promise<boolean> {
  const settings = new SettingsCache(storage, keyPrefix);
  await settings.load(allKeys);
  return Object.values(settings.index.festival).every((festival) => festival.endDate < cutoff.slice(0, 10));
}

/**
 * Deletes the data of each festival that ended, and whose operations were all acknowledged, more than
 * 30 days ago. Until then the device can refill a restored node. Returns the remaining registers.
 */
export async function deleteExpiredFestivals(
  storage: KeyValueStorage,
  allKeys: readonly string[],
  registers: Register[],
  nowMs: number,
): Promise<Register[]> {
  const cutoff = toTimestamp(nowMs - RETENTION_MS);
  const remaining: Register[] = [];

  for (const [keyPrefix, group] of Object.entries(
    groupBy(registers, (register) => getCacheKeyPrefix(register.identity)),
  )) {
    const wasUploadedBefore = group.every(
      ({ isUploaded, status }) => isUploaded && (status.acknowledgedAt ?? '') < cutoff,
    );
    if (!wasUploadedBefore || !(await hasEndedBefore(storage, allKeys, keyPrefix, cutoff))) {
      remaining.push(...group);
      continue;
    }
    await storage.removeItem(`${keyPrefix}checkpoint`);
    await removeKeys(storage, filterKeys(allKeys, keyPrefix));
    for (const register of group) await register.delete(allKeys);
  }
  return remaining;
}
