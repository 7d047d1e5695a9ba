import { randomUUID } from 'node:crypto';
import { roleSchema, type Role } from '@wimpel/domain/accounts/permissions';
import { FESTIVAL_DEFAULTS } from '@wimpel/domain/festivals/festival';
import { findCredential } from '@wimpel/server/accounts/accountQueries';
import { runClubWrite } from '@wimpel/server/changes/runClubWrite';
import type { ServerContext } from '@wimpel/server/context';
import { getSetting } from '@wimpel/server/settings/settingQueries';
import { saveSetting } from '@wimpel/server/settings/writeSettings';
import { addDays, format, getYear } from 'date-fns';
import { mapValues } from 'es-toolkit';
import demoAccounts from '../demo-accounts.json';
import { DEMO_MENU } from './demoMenu';
import { seedCash } from './seedCash';
import { seedClub, seedFestival, type AccountSeed, type FestivalSeed, type SeededClub } from './seedClub';
import { seedOpenTables } from './seedOpenTables';
import { seedSales } from './seedSales';
import { seedStock, seedStockCount } from './seedStock';
import { seedTaxSettings } from './seedTaxSettings';

const DISPLAY_NAMES: Record<Role, string> = { admin: 'Martina', waiter: 'Lena', counter: 'Jonas', cashier: 'Herbert' };

const DAILY_ORDER_COUNT = 140;

function getAccountSeed(displayName: string, role: Role): AccountSeed {
  const account = demoAccounts.find((candidate) => candidate.role === role);
  if (!account) throw new Error(`demo-accounts.json has no account with role ${role}`);
  return { email: account.email, password: account.password, displayName };
}

function createFestivalSeed(name: string, start: Date, dayCount: number): FestivalSeed {
  return {
    name: `${name} ${getYear(start)}`,
    startDate: format(start, 'yyyy-MM-dd'),
    endDate: format(addDays(start, dayCount - 1), 'yyyy-MM-dd'),
  };
}

async function seedCurrentFestivals(context: ServerContext, club: SeededClub): Promise<void> {
  const today = new Date(context.clock.now());
  const activeSeed = {
    ...createFestivalSeed('Dorffest', addDays(today, -1), 3),
    modules: { ...FESTIVAL_DEFAULTS.modules, qr: true },
  };
  const activeFestival = await seedFestival(context, club, activeSeed, DEMO_MENU);
  const stockedFestival = await seedStock(context, activeFestival);
  await seedSales(context, stockedFestival, DAILY_ORDER_COUNT);
  await seedStockCount(context, stockedFestival);
  await seedOpenTables(context, stockedFestival);
  await seedCash(context, stockedFestival);
  await seedFestival(context, club, createFestivalSeed('Weinfest', addDays(today, 77), 2), []);
}

/** Returns the demo club, or `null` if one of its logins is missing. */
export async function findDemoClub({ db }: ServerContext): Promise<SeededClub | null> {
  const accounts = mapValues(DISPLAY_NAMES, getAccountSeed);
  const [admin, waiter, counter, cashier] = await Promise.all(
    [accounts.admin, accounts.waiter, accounts.counter, accounts.cashier].map(({ email }) => findCredential(db, email)),
  );
  if (!admin || !waiter || !counter || !cashier) return null;
  const { clubId } = admin;
  const userIds = mapValues({ admin, waiter, counter, cashier }, (credential) => credential.userId);
  return { clubId, userIds, club: await getSetting({ db, clubId }, 'club', clubId) };
}

/**
 * Creates the demo club unless it exists. Its users get their e-mail addresses last, so nobody can sign in to
 * the club of an interrupted run, and the next run starts again.
 */
export async function seedDemoClub(context: ServerContext): Promise<void> {
  const accounts = mapValues(DISPLAY_NAMES, getAccountSeed);
  if (await findCredential(context.db, accounts.admin.email)) return;

  const temporaryAccounts = mapValues(accounts, (account) => ({
    ...account,
    email: `${randomUUID()}@lindach.example`,
  }));
  const seeded = await seedClub(context, 'Musikverein Lindach', temporaryAccounts);
  const club = await seedTaxSettings(context, seeded.clubId);
  await seedCurrentFestivals(context, { ...seeded, club });

  await runClubWrite(context, seeded, async (write) => {
    for (const role of roleSchema.options) {
      const credential = await getSetting(write, 'credential', seeded.userIds[role]);
      await saveSetting(write, { ...credential, email: accounts[role].email });
    }
  });
}
