import { expect, it, vi } from 'vitest';
import { createMemoryStorage } from '@/test/support/memoryStorage';
import { FestivalCache } from './FestivalCache';

it('has no checkpoint after a crash between saving the data and its checkpoint', async () => {
  const storage = createMemoryStorage();
  const cache = new FestivalCache(storage, 'cache/');
  cache.checkpoint = { cursor: 'first' };
  await cache.save();
  cache.checkpoint = { cursor: 'second' };
  vi.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('crash'));
  await expect(cache.save()).rejects.toThrow();

  const restartedCache = new FestivalCache(storage, 'cache/');
  await restartedCache.load();

  expect(restartedCache.checkpoint).toBeNull();
});
