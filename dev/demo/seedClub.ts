import { randomUUID } from 'node:crypto';
import type { Club } from '@wimpel/domain/accounts/accountSettings';
import type { Role } from '@wimpel/domain/accounts/permissions';
import type { Festival } from '@wimpel/domain/festivals/festival';
import { buildMenu, type Menu } from '@wimpel/domain/menu/buildMenu';
import { createSettingsIndex, mergeSettings } from '@wimpel/domain/settings/settingsIndex';
import { hashPassword } from '@wimpel/server/accounts/passwords';
import { registerClub } from '@wimpel/server/accounts/registerClub';
import { saveCredential } from '@wimpel/server/accounts/saveCredential';
import { runClubWrite } from '@wimpel/server/changes/runClubWrite';
import { runFestivalWrite } from '@wimpel/server/changes/runFestivalWrite';
import type { ServerContext } from '@wimpel/server/context';
import { createFestival } from '@wimpel/server/festivals/createFestival';
import { getSetting } from '@wimpel/server/settings/settingQueries';
import { saveSetting } from '@wimpel/server/settings/writeSettings';
import { grantFakeUnlock } from '../fakes/grantFakeUnlock';
import { seedMenu, type CategorySeed } from './seedMenu';

const STAFF_ROLES = ['waiter', 'counter', 'cashier'] as const;

export interface AccountSeed {
  email: string;
  password: string;
  displayName: string;
}

export interface SeededClub {
  clubId: string;
  club: Club;
  userIds: Record<Role, string>;
}

export interface SeededFestival extends SeededClub {
  festivalId: string;
  festival: Festival;
  menu: Menu;
}

export type FestivalSeed = Pick<Festival, 'name' | 'startDate' | 'endDate'> &
  Partial<Festival> & {
    /** Leaves the festival on the free tier, as it always is when seeded on an on-site node. */
    isFree?: boolean;
  };

/** Creates a club with one user per role. */
export async function seedClub(
  context: ServerContext,
  clubName: string,
  accounts: Record<Role, AccountSeed>,
): Promise<SeededClub> {
  const { clubId, userId } = await registerClub(context, { ...accounts.admin, clubName });
  const userIds = { admin: userId, waiter: randomUUID(), counter: randomUUID(), cashier: randomUUID() };

  return runClubWrite(context, { clubId }, async (write) => {
    for (const role of STAFF_ROLES) {
      const { email, password, displayName } = accounts[role];
      await saveSetting(write, { type: 'user', id: userIds[role], festivalId: null, isArchived: false, displayName });
      await saveCredential(write, userIds[role], { email, passwordHash: await hashPassword(password) });
    }
    return { clubId, userIds, club: await getSetting(write, 'club', clubId) };
  });
}

/** Creates an unlocked festival with a menu, and gives the club's users their roles at it. */
export function seedFestival(
  context: ServerContext,
  club: SeededClub,
  { isFree = false, ...seed }: FestivalSeed,
  categories: CategorySeed[],
): Promise<SeededFestival> {
  const festivalId = randomUUID();
  return runFestivalWrite(context, { ...club, festivalId }, async (write) => {
    const { name, startDate, endDate } = seed;
    const created = await createFestival(write, { id: festivalId, name, startDate, endDate, mode: 'cloud' });
    const festival = await saveSetting(write, { ...created, ...seed });
    if (!isFree && context.nodeKind === 'cloud') await grantFakeUnlock(write);
    for (const role of STAFF_ROLES) {
      await saveSetting(write, {
        type: 'roleGrant',
        id: randomUUID(),
        festivalId,
        isArchived: false,
        userId: club.userIds[role],
        role,
      });
    }
    const settings = mergeSettings(createSettingsIndex(), await seedMenu(write, categories));
    return { ...club, festivalId, festival, menu: buildMenu(settings, festival.modules.deposit) };
  });
}
