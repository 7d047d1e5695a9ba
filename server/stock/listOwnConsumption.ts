import type { OwnConsumptionEntry } from '@wimpel/domain/stock/ownConsumption';
import { sql } from 'kysely';
import type { FestivalScope } from '../database/tables';

/** Sums the festival's uncancelled own consumption by author and article, highest cost first. */
export async function listOwnConsumption({ db, clubId, festivalId }: FestivalScope): Promise<OwnConsumptionEntry[]> {
  const { rows } = await sql<OwnConsumptionEntry>`
    select author_id as user_id, name,
      sum(qty - cancelled_qty) as qty,
      coalesce(sum((qty - cancelled_qty) * unit_cost_cents), 0) as cost_cents,
      coalesce(sum(qty - cancelled_qty) filter (where unit_cost_cents is null), 0) as uncosted_qty
    from order_lines
    where club_id = ${clubId} and festival_id = ${festivalId} and own_use and qty > cancelled_qty
    group by author_id, name
    order by cost_cents desc, name, author_id`.execute(db);
  return rows;
}
