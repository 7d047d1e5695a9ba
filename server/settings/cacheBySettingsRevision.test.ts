import { expect, vi } from 'vitest';
import { it } from '@/test/support/serverTest';
import { getSettingsRevision } from '../changes/changeQueries';
import { cacheBySettingsRevision } from './cacheBySettingsRevision';
import { findSetting } from './settingQueries';
import { saveSetting } from './writeSettings';

function createNameCache(server, { clubId, festivalId }) {
  const loadName = vi.fn(async (scope) => (await findSetting(scope, 'festival', scope.festivalId))?.name);
  const getName = cacheBySettingsRevision(loadName);
  const scope = { db: server.context.db, clubId, festivalId };
  return {
    loadName,
    readName: async () => getName(scope, await getSettingsRevision(scope)),
    readNameWithin: (write) => getName(write, write.getSettingsRevision()),
  };
}

const renameFestival = (write, { festival }) => saveSetting(write, { ...festival, name: 'Herbstfest' });

it('keeps its value across a sale', async ({ server, festival }) => {
  const { loadName, readName } = createNameCache(server, festival);
  await readName();

  await festival.bookOrder(7, [[1, 'Beer']]);
  await readName();

  expect(loadName).toHaveBeenCalledOnce();
});

it('returns a changed setting at once', async ({ server, festival }) => {
  const { readName } = createNameCache(server, festival);
  await readName();

  await festival.runWrite((write) => renameFestival(write, festival));

  expect(await readName()).toBe('Herbstfest');
});

it('returns a change to the transaction that made it', async ({ server, festival }) => {
  const { readNameWithin } = createNameCache(server, festival);

  const name = await festival.runWrite(async (write) => {
    await readNameWithin(write);
    await renameFestival(write, festival);
    return readNameWithin(write);
  });

  expect(name).toBe('Herbstfest');
});

it('does not return a change that was rolled back', async ({ server, festival }) => {
  const { readName, readNameWithin } = createNameCache(server, festival);

  const failedWrite = festival.runWrite(async (write) => {
    await renameFestival(write, festival);
    await readNameWithin(write);
    throw new Error('rollback');
  });
  await expect(failedWrite).rejects.toThrow('rollback');

  expect(await readName()).toBe('Sommerfest');
});
