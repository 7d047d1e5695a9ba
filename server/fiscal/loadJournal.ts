import type { Signature } from '@wimpel/domain/fiscal/fiscalSignature';
import type { FiscalTransaction } from '@wimpel/domain/fiscal/fiscalTransaction';
import { isFiscalRecord, listTransactions, type FiscalRecord } from '@wimpel/domain/fiscal/listTransactions';
import { getProcessType } from '@wimpel/domain/fiscal/processData';
import type { StampedRecord } from '@wimpel/domain/sync/records';
import { sql } from 'kysely';
import type { FestivalScope } from '../database/tables';
import { loadOrderedLines, type OrderedLines } from './loadOrderedLines';
import { loadSignatures } from './signatureQueries';

export interface JournalEntry {
  record: FiscalRecord;
  transaction: FiscalTransaction;
  signature: Signature | undefined;
}

export interface Journal extends OrderedLines {
  entries: JournalEntry[];
}

async function loadRecords({ db, clubId, festivalId }: FestivalScope, ids: string[]): Promise<FiscalRecord[]> {
  const { rows } = await sql<{ body: StampedRecord }>`
    select body from unnest(${ids}::uuid[]) with ordinality as requested (id, position)
    cross join lateral (
      select body from records where id = requested.id and club_id = ${clubId} and festival_id = ${festivalId}
      offset 0
    ) as stored
    order by position`.execute(db.withoutPlugins());
  return rows.map((row) => row.body).filter(isFiscalRecord);
}

/**
 * Returns the transactions of `recordIds` in that sequence, with their signatures. Signing and both exports read
 * through it, so they agree. `isSmallBusiness` applies to orders that have no signature.
 */
export async function loadJournal(
  scope: FestivalScope,
  recordIds: string[],
  isSmallBusiness: boolean,
): Promise<Journal> {
  const [records, signatures] = await Promise.all([loadRecords(scope, recordIds), loadSignatures(scope, recordIds)]);
  const orderedLines = await loadOrderedLines(scope, records);
  const signaturesByKey = new Map(
    signatures.map((signature) => [signature.recordId + signature.processType, signature]),
  );
  const findSignature = (record: FiscalRecord, processType: Signature['processType']): Signature | undefined =>
    signaturesByKey.get(record.id + processType);

  const entries = records.flatMap((record) => {
    const transactions = listTransactions(record, {
      isSmallBusiness: findSignature(record, 'Kassenbeleg-V1')?.isSmallBusiness ?? isSmallBusiness,
      findLine: (lineId) => orderedLines.linesById.get(lineId),
    });
    return transactions.map((transaction) => ({
      record,
      transaction,
      signature: findSignature(record, getProcessType(transaction)),
    }));
  });
  return { ...orderedLines, entries };
}

/** A faster `loadJournal` without signatures, for cash movements only. Their records hold all that they need. */
export async function loadCashJournal(
  scope: FestivalScope,
  recordIds: string[],
  isSmallBusiness: boolean,
): Promise<Journal> {
  const entries = (await loadRecords(scope, recordIds)).flatMap((record) =>
    listTransactions(record, { isSmallBusiness, findLine: () => undefined }).map((transaction) => ({
      record,
      transaction,
      signature: undefined,
    })),
  );
  return { entries, linesById: new Map(), visitIdsByOrderId: new Map() };
}
