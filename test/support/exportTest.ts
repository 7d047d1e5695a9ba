import { seedTaxSettings } from '@/dev/demo/seedTaxSettings';
import { it as base } from './serverTest';
import { bindTestFestival, createTestFestival } from './testFestival';

/** The `it` of `serverTest`, whose club has tax details and DATEV settings for SKR42. */
export const it = base.extend({
  festival: async ({ server }, provide) => {
    const festival = await createTestFestival(server);
    const club = await seedTaxSettings(server.context, festival.clubId);
    await provide(bindTestFestival(server, { ...festival, club }, festival.accounts));
  },
});
