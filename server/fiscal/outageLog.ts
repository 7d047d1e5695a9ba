import { toTimestamp } from '@wimpel/domain/common/time';
import type { OutageCause } from '@wimpel/domain/fiscal/fiscalSettings';
import { delayReasonSchema } from '@wimpel/domain/fiscal/fiscalSignature';
import type { OutageLog, OutageLogEntry } from '@wimpel/domain/fiscal/signatureReport';
import { orderBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { FestivalWrite } from '../changes/runFestivalWrite';
import type { FestivalScope } from '../database/tables';
import { findSetting, getSetting, listFestivalSettings } from '../settings/settingQueries';
import { saveSetting } from '../settings/writeSettings';
import { selectSignableRecords } from './signatureReport';

const MAX_LISTED_OUTAGES = 1000;

/** Lists the module's outages, and the overlapping delays of late signatures merged into one entry each. */
export async function getOutageLog(scope: FestivalScope): Promise<OutageLog> {
  const { db, clubId, festivalId } = scope;
  const { rows } = await sql<OutageLogEntry>`
    with delays as (
      select outage ->> 'reason' as reason,
        case when outage ->> 'reason' = 'deviceOffline' then
          (select register_id from history_entries where id = record_id and club_id = ${clubId})
        end as register_id,
        tstzrange((outage ->> 'startedAt')::timestamptz, (outage ->> 'endedAt')::timestamptz, '[]') as period
      from fiscal_signatures
      where club_id = ${clubId} and festival_id = ${festivalId} and outage is not null
        and outage ->> 'reason' = any(${delayReasonSchema.options}::text[])
    ), merged_delays as (
      select reason, register_id, unnest(range_agg(period)) as period from delays group by reason, register_id
    )
    select reason, register_id, lower(period) as started_at, upper(period) as ended_at from merged_delays
    union all
    select reason, null, started_at, ended_at from fiscal_outages where club_id = ${clubId} and festival_id = ${festivalId}
    order by started_at desc limit ${MAX_LISTED_OUTAGES + 1}`.execute(db);
  return {
    outages: rows.slice(0, MAX_LISTED_OUTAGES),
    hasMore: rows.length > MAX_LISTED_OUTAGES,
    causes: orderBy(await listFestivalSettings(scope, 'outageCause'), ['endedAt'], ['desc']),
  };
}

/** Records a cause for the records that are unsigned now. A repeated request returns the stored cause. */
export async function recordOutageCause(
  write: FestivalWrite,
  fields: Pick<OutageCause, 'id' | 'text' | 'authorId'>,
): Promise<OutageCause> {
  const { db, festivalId, context } = write;
  const existing = await findSetting(write, 'outageCause', fields.id);
  if (existing?.festivalId === festivalId) return existing;

  const festival = await getSetting(write, 'festival', festivalId);
  const now = toTimestamp(context.clock.now());
  const period = await db
    .selectFrom(selectSignableRecords({ ...write, festival }).as('signable'))
    .select([
      sql<string>`least(min(created_at), ${now})`.as('startedAt'),
      sql<string>`greatest(max(created_at), ${now})`.as('endedAt'),
    ])
    .where(sql<boolean>`signed_at is null`)
    .executeTakeFirstOrThrow();
  return saveSetting(write, { ...fields, ...period, type: 'outageCause', festivalId, isArchived: false });
}
