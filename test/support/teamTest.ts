import { it as base } from './serverTest';
import { createTestTeam } from './testTeam';

/** The `it` of `serverTest` with a `team` fixture. */
export const it = base.extend({
  team: async ({ server, festival }, provide) => provide(await createTestTeam(server, festival)),
});
