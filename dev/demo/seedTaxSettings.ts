import type { Club } from '@wimpel/domain/accounts/accountSettings';
import { DEFAULT_ACCOUNTS, type DatevSettings } from '@wimpel/domain/fiscal/datevSettings';
import { runClubWrite } from '@wimpel/server/changes/runClubWrite';
import type { ServerContext } from '@wimpel/server/context';
import { getSetting } from '@wimpel/server/settings/settingQueries';
import { saveSetting } from '@wimpel/server/settings/writeSettings';
import { mapValues } from 'es-toolkit';

export const DEMO_DATEV_SETTINGS = {
  adviserNumber: 12_345,
  clientNumber: 10_001,
  chart: '42',
  fiscalYearStartMonth: 1,
  hasAutomaticAccounts: true,
  accounts: {
    ...mapValues(DEFAULT_ACCOUNTS, (numbers) => numbers?.['42'] ?? null),
    exemptRevenue: '41000',
    purchases: '52000',
  },
} satisfies Partial<DatevSettings>;

/** Gives the club what both exports need, and returns it. */
export function seedTaxSettings(context: ServerContext, clubId: string): Promise<Club> {
  return runClubWrite(context, { clubId }, async (write) => {
    const key = { type: 'datevSettings', id: clubId, festivalId: null } as const;
    await saveSetting(write, { ...DEMO_DATEV_SETTINGS, ...key, isArchived: false });
    const club = await getSetting(write, 'club', clubId);
    const address = { street: 'Hauptstraße 12', postalCode: '73527', city: 'Lindach' };
    return saveSetting(write, { ...club, address, taxNumber: '12345/67890' });
  });
}
