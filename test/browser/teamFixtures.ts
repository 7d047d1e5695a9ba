import { createTestTeam } from '../support/testTeam';
import { test as base, expect } from './fixtures';

export { expect };

export const test = base.extend({
  team: async ({ server, festival }, provide) => provide(await createTestTeam(server, festival)),

  /** Opens the Team screen on a new device of the admin. */
  openTeam: async ({ openAppAs }, provide) => {
    await provide(async () => {
      const app = await openAppAs('admin');
      await app.openTab('Admin');
      await app.press(/^Team/);
      return app;
    });
  },

  /** Joins on a new device as a waiter without an e-mail address. */
  openAppAsVolunteer: async ({ openApp, team }, provide) => {
    await provide(async (displayName) => {
      const app = await openApp();
      await app.page.goto(`/join?code=${await team.issueJoinCode()}`);
      await app.fill('Your name', displayName);
      await app.press('Join');
      await expect(app.getText('Live')).toBeVisible();
      return app;
    });
  },
});
