import type { Signature } from '@wimpel/domain/fiscal/fiscalSignature';
import type { FiscalTransaction } from '@wimpel/domain/fiscal/fiscalTransaction';
import { isFiscalRecord, listTransactions, type FiscalRecord } from '@wimpel/domain/fiscal/listTransactions';
import { getProcessType } from '@wimpel/domain/fiscal/processData';
import type { StampedRecord } from '@wimpel/domain/sync/records';
import { groupBy } from 'es-toolkit';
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
    order by position`.execute(db);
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
  const [records, allSignatures] = await Promise.all([loadRecords(scope, recordIds), loadSignatures(scope, recordIds)]);
  const orderedLines = await loadOrderedLines(scope, records);
  const signaturesByRecordId = groupBy(allSignatures, (signature) => signature.recordId);

  const entries = records.flatMap((record) => {
    const signatures = signaturesByRecordId[record.id] ?? [];
    const transactions = listTransactions(record, {
      isSmallBusiness: signatures.at(-1)?.isSmallBusiness ?? isSmallBusiness,
      findLine: (lineId) => orderedLines.linesById.get(lineId),
    });
    return transactions.map((transaction) => ({
      record,
      transaction,
      signature: signatures.find(({ processType }) => processType === getProcessType(transaction)),
    }));
  });
  return { ...orderedLines, entries };
}
