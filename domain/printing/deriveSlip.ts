import { filterRecords, sortRecords, type StampedRecord } from '../sync/records';
import { isKitchenContent, type FailureCause, type SlipRecord, type SlipResult } from './slipRecords';

export interface Slip extends Pick<SlipRecord, 'userId' | 'isCopy' | 'requestedAt' | 'issuedAt' | 'content'> {
  id: string;
  /** The order of the first line, or `null` for a document. */
  orderId: string | null;
  /** `null` for the lines of categories without a printer. */
  printerId: string | null;
  state: 'pending' | 'printed' | 'failed' | 'digital';
  attempts: number;
  cause: FailureCause | null;
  /** The printer took the data and did not report that it printed. */
  isUnconfirmed: boolean;
  isResolved: boolean;
}

/** If nodes disagree, the first of these outcomes that either of them recorded decides. */
const STATES_BY_PRECEDENCE: [SlipResult['outcome'], Slip['state']][] = [
  ['printed', 'printed'],
  ['unconfirmed', 'printed'],
  ['skipped', 'digital'],
  ['failed', 'failed'],
];

/** Derives one slip from its records, in any sequence. Returns `null` until a slip record has arrived. */
export function deriveSlip(slipRecords: StampedRecord[]): Slip | null {
  const records = sortRecords(slipRecords);
  const [record] = filterRecords(records, 'slip');
  if (!record) return null;

  const { slipId, printerId, userId, requestedAt, issuedAt, content } = record;
  const results = filterRecords(records, 'slipResult');
  const [decisive] = STATES_BY_PRECEDENCE.flatMap(([outcome, state]) =>
    results.filter((result) => result.outcome === outcome).map((result) => ({ ...result, state })),
  );
  return {
    id: slipId,
    orderId: isKitchenContent(content) ? (content.lines[0]?.orderId ?? null) : null,
    printerId,
    userId,
    requestedAt,
    issuedAt,
    content,
    isCopy: record.isCopy || results.some((result) => result.mayHavePrinted),
    state: decisive?.state ?? 'pending',
    attempts: decisive?.attempts ?? 0,
    cause: decisive?.cause ?? null,
    isUnconfirmed: decisive?.outcome === 'unconfirmed',
    // The admin watches a test print's result, so its failure needs no notice.
    isResolved: content.kind === 'test' || results.some((result) => result.outcome === 'resolved'),
  };
}

export function isOpenFailure(slip: Slip): boolean {
  return slip.state === 'failed' && !slip.isResolved;
}
