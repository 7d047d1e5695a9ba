import { range } from 'es-toolkit';
import { v7 as createUuid } from 'uuid';
import { expect, it } from 'vitest';
import { createMemoryStorage } from '@/test/support/memoryStorage';
import { SettingsCache } from './SettingsCache';

it('spreads settings that were created together over all stored values', async () => {
  const storage = createMemoryStorage();
  const cache = new SettingsCache(storage, 'cache/');
  cache.merge(range(1000).map(() => ({ type: 'article', id: createUuid() })));

  await cache.save();

  expect(storage.values.size).toBe(16);
});
