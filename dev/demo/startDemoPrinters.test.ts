import { listClubSettings } from '@wimpel/server/settings/settingQueries';
import { expect } from 'vitest';
import { it } from '@/test/support/serverTest';
import { seedDemoClub } from './seedDemoClub';
import { startDemoPrinters } from './startDemoPrinters';

it('points the demo printers at the fakes of the latest start', async ({ server }) => {
  const { db } = server.context;
  await seedDemoClub(server.context);
  for (const fake of await startDemoPrinters(server.context)) await fake.stop();

  const fakes = await startDemoPrinters(server.context);
  for (const fake of fakes) await fake.stop();

  const { id: clubId } = await db.selectFrom('clubs').select('id').executeTakeFirstOrThrow();
  const printers = await listClubSettings({ db, clubId }, 'printer');
  expect(printers.map(({ port }) => port).sort()).toEqual(fakes.map(({ port }) => port).sort());
  expect(printers.flatMap(({ categoryIds }) => categoryIds)).toHaveLength(3);
});
