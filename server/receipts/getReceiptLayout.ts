import type { Language } from '@wimpel/domain/accounts/authSchemas';
import { getSignatureState, type SignatureStatus } from '@wimpel/domain/fiscal/signatureStatus';
import { buildReceiptLayout, type ReceiptLayout } from '@wimpel/domain/receipts/buildReceiptLayout';
import type { FestivalScope } from '../database/tables';
import { lookUpSignature } from '../fiscal/signatureQueries';
import { HttpError } from '../http/HttpError';
import { getSetting } from '../settings/settingQueries';
import { loadReceiptsWithReversals } from './receiptQueries';

export interface CompleteReceipt {
  layout: ReceiptLayout;
  /** While it is `signing`, the layout changes within `SIGNING_TIMEOUT_MS`. */
  signatureStatus: SignatureStatus;
}

/** Returns the receipt's layout with its signature or outage mark. Throws 404 if the festival has no such receipt. */
export async function getReceiptLayout(
  scope: FestivalScope,
  receiptId: string,
  language: Language,
  nowMs: number,
): Promise<CompleteReceipt> {
  const receipt = (await loadReceiptsWithReversals(scope, [receiptId])).find(({ id }) => id === receiptId);
  if (!receipt) throw new HttpError('notFound', `receipt ${receiptId} does not exist`);
  const festival = await getSetting(scope, 'festival', scope.festivalId);
  const state = getSignatureState(festival, receipt.createdAt, await lookUpSignature(scope, receiptId), nowMs);
  return { layout: buildReceiptLayout(receipt, language, state), signatureStatus: state.status };
}
