import { v5 as createNameBasedUuid } from 'uuid';
import type { StoreName } from './entitlement';

const PURCHASE_NAMESPACE = '6b0f6a0e-3d55-4c0b-9a57-2f1c8e7d4b19';

/** Derived, so that a purchase which is submitted again names the same entitlement. */
export function getPurchaseId(store: StoreName, transactionId: string): string {
  return createNameBasedUuid(`${store}/${transactionId}`, PURCHASE_NAMESPACE);
}
