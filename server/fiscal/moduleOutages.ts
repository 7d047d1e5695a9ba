import { randomUUID } from 'node:crypto';
import { toTimestamp } from '@wimpel/domain/common/time';
import type { FiscalOutage } from '@wimpel/domain/fiscal/fiscalSettings';
import type { ModuleFailure, Outage } from '@wimpel/domain/fiscal/fiscalSignature';
import type { NotNull } from 'kysely';
import type { FestivalWrite } from '../changes/runFestivalWrite';
import type { FestivalScope } from '../database/tables';
import { getSetting } from '../settings/settingQueries';
import { saveSetting } from '../settings/writeSettings';

type OpenOutage = Pick<FiscalOutage, 'id' | 'startedAt'>;

/** There are several only if more than one node has signed for the festival. */
function listOpenOutages({ db, clubId, festivalId }: FestivalScope): Promise<OpenOutage[]> {
  return db
    .selectFrom('fiscalOutages')
    .select(['id', 'startedAt'])
    .where((builder) => builder.and({ clubId, festivalId, isArchived: false }))
    .where('endedAt', 'is', null)
    .execute();
}

export async function findOpenOutage(scope: FestivalScope): Promise<OpenOutage | undefined> {
  return (await listOpenOutages(scope))[0];
}

export function findLastEndedOutage({ db, clubId, festivalId }: FestivalScope): Promise<Outage | undefined> {
  return db
    .selectFrom('fiscalOutages')
    .select(['reason', 'startedAt', 'endedAt'])
    .where((builder) => builder.and({ clubId, festivalId }))
    .where('endedAt', 'is not', null)
    .orderBy('endedAt', 'desc')
    .limit(1)
    .$narrowType<{ endedAt: NotNull }>()
    .executeTakeFirst();
}

export function startOutage(write: FestivalWrite, reason: ModuleFailure, startedAt: string): Promise<FiscalOutage> {
  const key = { type: 'fiscalOutage', id: randomUUID(), festivalId: write.festivalId } as const;
  return saveSetting(write, { ...key, isArchived: false, reason, startedAt, endedAt: null });
}

export async function endOutages(write: FestivalWrite, nowMs: number): Promise<void> {
  for (const { id, startedAt } of await listOpenOutages(write)) {
    const endedAt = toTimestamp(Math.max(nowMs, Date.parse(startedAt)));
    await saveSetting(write, { ...(await getSetting(write, 'fiscalOutage', id)), endedAt });
  }
}
