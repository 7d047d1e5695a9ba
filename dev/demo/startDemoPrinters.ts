import { findCredential } from '@wimpel/server/accounts/accountQueries';
import { runClubWrite, type ClubWrite } from '@wimpel/server/changes/runClubWrite';
import type { ServerContext } from '@wimpel/server/context';
import { findSetting, listClubSettings } from '@wimpel/server/settings/settingQueries';
import { saveSetting } from '@wimpel/server/settings/writeSettings';
import { v5 as createNameBasedUuid } from 'uuid';
import demoAccounts from '../demo-accounts.json';
import { FakePrinter } from '../fakes/FakePrinter';

const CATEGORY_NAMES_BY_PRINTER = { Grill: ['Grill'], Theke: ['Bier & Wein', 'Alkoholfrei'] };

/** A fake printer gets a new port at every start, so an existing setting keeps everything but its address. */
async function saveDemoPrinter(
  write: ClubWrite,
  name: string,
  categoryNames: string[],
  { host, port }: FakePrinter,
): Promise<void> {
  const id = createNameBasedUuid(`printer/${name}`, write.clubId);
  const stored = await findSetting(write, 'printer', id);
  const festivals = await listClubSettings(write, 'festival');
  const festivalId = stored?.festivalId ?? festivals.find(({ status }) => status === 'active')?.id;
  if (!festivalId) return;

  const categoryIds = (await listClubSettings(write, 'category'))
    .filter((category) => category.festivalId === festivalId && categoryNames.includes(category.name))
    .map((category) => category.id);
  await saveSetting(write, {
    type: 'printer',
    id,
    festivalId,
    isArchived: false,
    name,
    columnCount: 42,
    codePage: 'cp858',
    language: 'de',
    hasStatusReplies: true,
    categoryIds,
    paperOnlyCategoryIds: [],
    ...stored,
    host,
    port,
  });
}

/** Starts the demo club's printers on loopback. They show each slip on the console. */
export async function startDemoPrinters(context: ServerContext): Promise<FakePrinter[]> {
  const demoUser = await findCredential(context.db, demoAccounts[0]?.email ?? '');
  if (!demoUser) return [];

  const printers: FakePrinter[] = [];
  for (const [name, categoryNames] of Object.entries(CATEGORY_NAMES_BY_PRINTER)) {
    const printer = await new FakePrinter().start();
    printer.onSlip = ({ text }): void => console.log(`\nPrinter ${name}:\n${text}\n`);
    await runClubWrite(context, { clubId: demoUser.clubId }, (write) =>
      saveDemoPrinter(write, name, categoryNames, printer),
    );
    printers.push(printer);
  }
  return printers;
}
