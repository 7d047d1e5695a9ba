import type { Receipt } from '@wimpel/domain/receipts/receipt';
import { getOverpaidQuantities, type ReceiptDetails } from '@wimpel/domain/receipts/receiptDetails';
import { findReversals } from '@wimpel/domain/receipts/reversedQuantities';
import { getOrderIds, sortRecords, type Stamped } from '@wimpel/domain/sync/records';
import { uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { Member } from '../accounts/authentication';
import { isAnyOf } from '../database/isAnyOf';
import type { FestivalScope } from '../database/tables';
import { HttpError } from '../http/HttpError';
import { assertCashAccess } from '../shifts/assertCashAccess';

/** Returns the receipts with `receiptIds` and all their reversals, oldest first. */
export async function loadReceiptsWithReversals(
  { db, clubId, festivalId }: FestivalScope,
  receiptIds: string[],
): Promise<Stamped<Receipt>[]> {
  if (receiptIds.length === 0) return [];
  // `offset 0` keeps one index probe per id, also while the table statistics are stale.
  const { rows } = await sql<{ body: Stamped<Receipt> }>`
    select (select body from records where id = related.id and club_id = ${clubId}) as body
    from unnest(${uniq(receiptIds)}::uuid[]) as requested (id)
    cross join lateral (
      select id, club_id, festival_id from receipts where id = requested.id
      union all
      select id, club_id, festival_id from receipts where reversed_receipt_id = requested.id
      offset 0
    ) as related
    where related.club_id = ${clubId} and related.festival_id = ${festivalId}`.execute(db);
  return sortRecords(rows.map((row) => row.body));
}

export async function getReceiptDetails(member: Member, receiptId: string): Promise<ReceiptDetails> {
  const related = await loadReceiptsWithReversals(member, [receiptId]);
  const receipt = related.find(({ id }) => id === receiptId);
  if (!receipt) throw new HttpError('notFound', `receipt ${receiptId} does not exist`);
  assertCashAccess(member, receipt.authorId);

  const lines = await member.db
    .selectFrom('orderLines')
    .select(['id', 'qty', 'paidQty'])
    .where('clubId', '=', member.clubId)
    .where('festivalId', '=', member.festivalId)
    .where(isAnyOf('orderId', getOrderIds(receipt)))
    .execute();
  return { receipt, reversals: findReversals(receipt, related), overpaidQtyByLineId: getOverpaidQuantities(lines) };
}
