import type { Language } from '@wimpel/domain/accounts/authSchemas';
import type { ClubScope } from '../database/tables';
import { getReceiptLayout, type CompleteReceipt } from '../receipts/getReceiptLayout';

/** Returns what both the receipt's page and its PDF show, or `null` if the receipt has not reached this node. */
export async function loadReceiptLayout(
  scope: ClubScope,
  receiptId: string,
  language: Language,
  nowMs: number,
): Promise<CompleteReceipt | null> {
  const receipt = await scope.db
    .selectFrom('receipts')
    .select('festivalId')
    .where((builder) => builder.and({ clubId: scope.clubId, id: receiptId }))
    .executeTakeFirst();
  if (!receipt) return null;
  return getReceiptLayout({ ...scope, ...receipt }, receiptId, language, nowMs);
}
