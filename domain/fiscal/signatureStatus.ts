import { SECOND_MS, toTimestamp } from '../common/time';
import type { Festival } from '../festivals/festival';
import type { RecordStamp } from '../sync/records';
import type { Outage, Signature } from './fiscalSignature';
import { isSigningRequired } from './signingPeriods';

/** A record without a signature after this long is unsigned, and its signature will be late. */
export const SIGNING_TIMEOUT_MS = 10 * SECOND_MS;

/** `unknown`: a device has uploaded the receipt and cannot ask for its signature. */
export type SignatureStatus = 'disabled' | 'signing' | 'unsigned' | 'signed' | 'signedLate' | 'unknown';

/** The response of `GET /festivals/:festivalId/receipts/:id/signature`. */
export interface SignatureLookup {
  signature: Signature | null;
  isModuleDown: boolean;
}

export interface SignatureState {
  status: SignatureStatus;
  signature: Signature | null;
}

export const SIGNING_DISABLED: SignatureState = { status: 'disabled', signature: null };

function isOverdue(createdAt: string, nowMs: number): boolean {
  return nowMs - Date.parse(createdAt) > SIGNING_TIMEOUT_MS;
}

/** `lookup` is undefined if no node has answered. */
export function getSignatureState(
  festival: Festival,
  createdAt: string,
  lookup: SignatureLookup | undefined,
  nowMs: number,
): SignatureState {
  const signature = lookup?.signature ?? null;
  if (signature) return { status: signature.outage ? 'signedLate' : 'signed', signature };
  if (!isSigningRequired(festival, createdAt)) return SIGNING_DISABLED;
  if (!lookup?.isModuleDown && !isOverdue(createdAt, nowMs)) return { status: 'signing', signature };
  return { status: lookup ? 'unsigned' : 'unknown', signature };
}

/** Returns the outage that makes a signature at `nowMs` late, or `null` if it is on time. */
export function findDelayingOutage(
  { createdAt, receivedAt }: Pick<RecordStamp, 'createdAt' | 'receivedAt'>,
  lastModuleOutage: Outage | undefined,
  nowMs: number,
): Outage | null {
  if (receivedAt && isOverdue(createdAt, Date.parse(receivedAt))) {
    return { reason: 'deviceOffline', startedAt: createdAt, endedAt: receivedAt };
  }
  if (lastModuleOutage && createdAt <= lastModuleOutage.endedAt) return lastModuleOutage;
  if (isOverdue(createdAt, nowMs)) return { reason: 'nodeDelayed', startedAt: createdAt, endedAt: toTimestamp(nowMs) };
  return null;
}
