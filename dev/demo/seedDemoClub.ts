import type { Role } from '@wimpel/domain/accounts/permissions';
import { FESTIVAL_DEFAULTS } from '@wimpel/domain/festivals/festival';
import { findCredential } from '@wimpel/server/accounts/accountQueries';
import type { ServerContext } from '@wimpel/server/context';
import { addDays, format, getYear } from 'date-fns';
import { mapValues } from 'es-toolkit';
import demoAccounts from '../demo-accounts.json';
import { DEMO_MENU } from './demoMenu';
import { seedCash } from './seedCash';
import { seedClub, seedFestival, type AccountSeed, type FestivalSeed } from './seedClub';
import { seedOpenTables } from './seedOpenTables';
import { seedStock, seedStockCount } from './seedStock';

const DISPLAY_NAMES: Record<Role, string> = { admin: 'Martina', waiter: 'Lena', counter: 'Jonas', cashier: 'Herbert' };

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

/** Creates the demo club unless it exists. */
export async function seedDemoClub(context: ServerContext): Promise<void> {
  const accounts = mapValues(DISPLAY_NAMES, getAccountSeed);
  if (await findCredential(context.db, accounts.admin.email)) return;

  const today = new Date(context.clock.now());
  const club = await seedClub(context, 'Musikverein Lindach', accounts);
  const activeSeed = {
    ...createFestivalSeed('Dorffest', today, 3),
    modules: { ...FESTIVAL_DEFAULTS.modules, qr: true },
  };
  const activeFestival = await seedFestival(context, club, activeSeed, DEMO_MENU);
  const stockedFestival = await seedStock(context, activeFestival);
  await seedStockCount(context, stockedFestival);
  await seedOpenTables(context, stockedFestival);
  await seedCash(context, stockedFestival);
  await seedFestival(context, club, createFestivalSeed('Weinfest', addDays(today, 77), 2), []);
}
