import type { Festival } from '@wimpel/domain/festivals/festival';
import type { DayFilter } from '@wimpel/domain/reports/reportScope';
import type { ServerContext } from '../context';
import type { ClubScope } from '../database/tables';
import { getSetting, listClubSettings } from '../settings/settingQueries';

/** A read-only snapshot, so that the figures of one response agree while sales arrive. */
export interface ReportRead extends ClubScope {
  festivals: Festival[];
  filter: DayFilter;
  timeZone: string;
  nowMs: number;
}

/** Runs `read` for `festival`, or for all of the club's festivals if there is none. */
export function runReportRead<Result>(
  context: ServerContext,
  { clubId, festival }: { clubId: string; festival?: Festival },
  filter: DayFilter,
  read: (read: ReportRead) => Promise<Result>,
): Promise<Result> {
  const transaction = context.db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
  return transaction.execute(async (db) => {
    const { timeZone } = await getSetting({ db, clubId }, 'club', clubId);
    const festivals = festival ? [festival] : await listClubSettings({ db, clubId }, 'festival');
    return read({ db, clubId, festivals, filter, timeZone, nowMs: context.clock.now() });
  });
}
