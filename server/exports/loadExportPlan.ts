import type { Club } from '@wimpel/domain/accounts/accountSettings';
import type { Festival } from '@wimpel/domain/festivals/festival';
import type { ExportQuery } from '@wimpel/domain/fiscal/exportOverview';
import type { ShiftSummary } from '@wimpel/domain/shifts/shiftSummary';
import { partition } from 'es-toolkit';
import { sql } from 'kysely';
import type { FestivalScope } from '../database/tables';
import { HttpError } from '../http/HttpError';
import { getSetting } from '../settings/settingQueries';
import { listShiftSummaries } from '../shifts/shiftQueries';
import { assignClosings, type Closing, type RecordKey } from './assignClosings';

const PAGE_SIZE = 2000;

/** What an export contains. Records are immutable, so it stays valid while sales continue. */
export interface ExportPlan extends FestivalScope {
  club: Club;
  festival: Festival;
  closings: Closing[];
  openShifts: ShiftSummary[];
}

/** The history has one indexed row per order, cancellation and cash movement. */
export async function listRecordKeys({ db, clubId, festivalId }: FestivalScope): Promise<RecordKey[]> {
  const keys: RecordKey[] = [];
  for (;;) {
    const last = keys.at(-1);
    const page = await db
      .selectFrom('historyEntries')
      .select(['id', 'kind', 'registerId', 'authorId', 'createdAt', 'shiftId', 'receiptNumber'])
      .where((builder) => builder.and({ clubId, festivalId }))
      .$if(last !== undefined, (query) =>
        query.where(sql<boolean>`(created_at, id) > (${last?.createdAt}, ${last?.id})`),
      )
      .orderBy('createdAt')
      .orderBy('id')
      .limit(PAGE_SIZE)
      .execute();
    keys.push(...page);
    if (page.length < PAGE_SIZE) return keys;
  }
}

export function loadExportPlan({ db, clubId, festivalId }: FestivalScope): Promise<ExportPlan> {
  // One snapshot, so that each shift's totals match its records.
  const transaction = db.transaction().setIsolationLevel('repeatable read');
  return transaction.execute(async (snapshot) => {
    const scope = { db: snapshot, clubId, festivalId };
    const allClosings = assignClosings(festivalId, await listShiftSummaries(scope), await listRecordKeys(scope));
    const [open, closings] = partition(allClosings, ({ summary }) => summary?.closing === null);
    return {
      db,
      clubId,
      festivalId,
      club: await getSetting(scope, 'club', clubId),
      festival: await getSetting(scope, 'festival', festivalId),
      closings,
      openShifts: open.flatMap(({ summary }) => summary ?? []),
    };
  });
}

/** Throws 409, naming the open shifts, unless there are none or the request omits them. */
export function assertShiftsClosed({ openShifts }: ExportPlan, query: ExportQuery): void {
  if (openShifts.length === 0 || query.openShifts === 'omit') return;
  const shiftIds = openShifts.map(({ shift }) => shift.id).join(', ');
  throw new HttpError('shiftsOpen', `shifts ${shiftIds} are open; close them or pass openShifts=omit`);
}

/** The name of an export's file says if it lacks open shifts. */
export function getExportTitle({ festival, openShifts }: ExportPlan): string {
  return openShifts.length > 0 ? `Teilexport ${festival.name}` : festival.name;
}
