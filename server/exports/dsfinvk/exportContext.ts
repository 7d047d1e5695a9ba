import type { FiscalOutage, OutageCause } from '@wimpel/domain/fiscal/fiscalSettings';
import { orderBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { FestivalScope } from '../../database/tables';
import { listClubSettings, listFestivalSettings } from '../../settings/settingQueries';
import { createTimeFormatter, type TimeFormatter } from '../createTimeFormatter';
import type { ExportPlan } from '../loadExportPlan';

/** What all closings of one export share. */
export interface ExportContext extends ExportPlan {
  formatTime: TimeFormatter;
  /** Lacks the users who deleted their account. */
  userNamesById: Map<string, string>;
  certificatesBySerial: Map<string, string>;
  outages: FiscalOutage[];
  /** Oldest first. */
  causes: OutageCause[];
  unpaidGuestOrderIds: Set<string>;
}

async function listUnpaidGuestOrderIds({ db, clubId, festivalId }: FestivalScope): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from history_entries as entries
    where club_id = ${clubId} and festival_id = ${festivalId} and author_id is null and kind = 'order'
      and not exists (
        select from order_records join receipts on receipts.id = record_id and receipts.club_id = ${clubId}
        where order_id = entries.id and order_records.club_id = ${clubId} offset 0
      )`.execute(db);
  return rows.map((row) => row.id);
}

export async function loadExportContext(plan: ExportPlan): Promise<ExportContext> {
  const users = await listClubSettings(plan, 'user');
  const modules = await listFestivalSettings(plan, 'fiscalModule');
  return {
    ...plan,
    formatTime: createTimeFormatter(plan.club.timeZone),
    userNamesById: new Map(users.map((user) => [user.id, user.displayName])),
    certificatesBySerial: new Map(modules.map((module) => [module.tseSerial, module.certificate])),
    outages: await listFestivalSettings(plan, 'fiscalOutage'),
    causes: orderBy(await listFestivalSettings(plan, 'outageCause'), ['endedAt'], ['asc']),
    unpaidGuestOrderIds: new Set(await listUnpaidGuestOrderIds(plan)),
  };
}
