import type { Language } from '@wimpel/domain/accounts/authSchemas';
import { buildReceiptLayout, type ReceiptLayout, type ReceiptRow } from '@wimpel/domain/receipts/buildReceiptLayout';
import type { ClubScope } from '../database/tables';

/** A receipt's layout, with the fields that only a signed receipt has. */
export type DigitalReceiptLayout = ReceiptLayout & { fiscalRows?: ReceiptRow[]; qrCode?: string | null };

/** Returns what both the receipt's page and its PDF show, or `null` if the receipt has not reached this node. */
export async function loadReceiptLayout(
  { db, clubId }: ClubScope,
  receiptId: string,
  language: Language,
): Promise<DigitalReceiptLayout | null> {
  const record = await db
    .selectFrom('records')
    .select('body')
    .where((builder) => builder.and({ clubId, id: receiptId }))
    .executeTakeFirst();
  return record?.body.type === 'receipt' ? buildReceiptLayout(record.body, language) : null;
}
