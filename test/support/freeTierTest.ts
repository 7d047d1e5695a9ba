import { it as serverTest } from './serverTest';
import { createTestFestival } from './testFestival';

/** Like `serverTest`, but the festival is on the free tier and each test starts at noon on 10 July 2027 in Berlin. */
export const it = serverTest.extend({
  festival: async ({ server }, provide) => {
    server.clock.setTime('2027-07-10T10:00:00.000Z');
    await provide(await createTestFestival(server, { isFree: true }));
  },
});
