import type { FiscalRegister, RegisterList } from '@wimpel/domain/fiscal/signatureReport';
import { sql } from 'kysely';
import type { FestivalScope } from '../database/tables';
import { listFestivalSettings } from '../settings/settingQueries';

/** Lists the registers that took orders or cash. Guest orders form one, as in `getFiscalRegisterId`. */
export async function listRegisters(scope: FestivalScope): Promise<RegisterList> {
  const { db, clubId, festivalId } = scope;
  const { rows: registers } = await sql<FiscalRegister>`
    select case when author_id is null then festival_id else register_id end as register_id,
      (array_agg(author_id order by created_at))[1] as user_id,
      min(created_at) as first_used_at, max(created_at) as last_used_at
    from history_entries where club_id = ${clubId} and festival_id = ${festivalId}
    group by 1 order by first_used_at`.execute(db);
  const modules = await listFestivalSettings(scope, 'fiscalModule');
  return { registers, tseSerials: modules.map((module) => module.tseSerial) };
}
