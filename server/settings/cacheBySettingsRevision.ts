import { MINUTE_MS } from '@wimpel/domain/common/time';
import { LRUCache } from 'lru-cache';
import { getFestivalKey } from '../database/getFestivalKey';
import type { FestivalScope } from '../database/tables';

const MAX_CACHED_FESTIVALS = 500;
/** For a setting that was changed in the database directly, which leaves the revision as it is. */
const MAX_AGE_MS = MINUTE_MS;

interface Entry<Value> {
  settingsRevision: string;
  value: Value;
}

/**
 * Caches the result of `load` for each festival until any setting of its club changes, in any process.
 * `load` must read nothing but settings. Callers share the result, so they must not mutate it.
 */
export function cacheBySettingsRevision<Value>(
  load: (scope: FestivalScope) => Promise<Value>,
): (scope: FestivalScope, settingsRevision: string) => Promise<Value> {
  const cache = new LRUCache<string, Entry<Value>>({ max: MAX_CACHED_FESTIVALS, ttl: MAX_AGE_MS });

  return async (scope, settingsRevision) => {
    const key = getFestivalKey(scope);
    const entry = cache.get(key);
    if (entry?.settingsRevision === settingsRevision) return entry.value;

    const value = await load(scope);
    // Requests for unknown ids must not evict real festivals.
    if (value !== undefined) cache.set(key, { settingsRevision, value });
    return value;
  };
}
