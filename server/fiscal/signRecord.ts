import { randomUUID } from 'node:crypto';
import { MAX_ABANDONED_TRANSACTIONS, type SignedContent } from '@wimpel/domain/fiscal/fiscalSignature';
import { formatProcessData, getProcessType } from '@wimpel/domain/fiscal/processData';
import { getSigningSerial } from '@wimpel/domain/fiscal/registerSerial';
import { findDelayingOutage } from '@wimpel/domain/fiscal/signatureStatus';
import { runFestivalWrite } from '../changes/runFestivalWrite';
import type { ServerContext } from '../context';
import { writeNodeRecords } from '../sync/writeNodeRecords';
import type { FiscalSigner } from './FiscalSigner';
import { loadJournal, type JournalEntry } from './loadJournal';
import { endOutages, findLastEndedOutage } from './moduleOutages';
import { saveModule } from './saveModule';
import { dequeueRecord, saveStartedTransactions, type QueuedRecord, type SigningScope } from './signingQueue';

export function getSignedContent({ record, transaction }: JournalEntry, festivalId: string): SignedContent {
  return {
    registerSerial: getSigningSerial(record, festivalId),
    processType: getProcessType(transaction),
    processData: formatProcessData(transaction),
  };
}

/** Signs the record's next transaction. No database transaction is open while the module works. */
export async function signRecord(
  context: ServerContext,
  scope: SigningScope,
  signer: FiscalSigner,
  { recordId, startedTransactions }: QueuedRecord,
): Promise<void> {
  const { isSmallBusiness } = scope.club;
  const { entries } = await loadJournal(scope, [recordId], isSmallBusiness);
  const [entry, nextEntry] = entries.filter(({ signature }) => !signature);
  if (!entry) return dequeueRecord(scope, recordId);

  const content = getSignedContent(entry, scope.festivalId);
  const { certificate, ...tseValues } = await signer.sign({
    ...content,
    recordId,
    startedTransaction: startedTransactions.at(-1) ?? null,
    onStarted: (started) =>
      saveStartedTransactions(scope, recordId, [...startedTransactions, started].slice(-MAX_ABANDONED_TRANSACTIONS)),
  });

  await runFestivalWrite(context, scope, async (write) => {
    const nowMs = context.clock.now();
    await endOutages(write, nowMs);
    await saveModule(write, { tseSerial: tseValues.tseSerial, certificate });
    await writeNodeRecords(write, [
      {
        ...content,
        ...tseValues,
        type: 'fiscalSignature',
        id: randomUUID(),
        recordId,
        isSmallBusiness,
        outage: findDelayingOutage(entry.record, await findLastEndedOutage(write), nowMs),
        abandonedTransactionNumbers: startedTransactions
          .map((started) => started.transactionNumber)
          .filter((number) => number !== tseValues.transactionNumber),
      },
    ]);
    await (nextEntry ? saveStartedTransactions(write, recordId, []) : dequeueRecord(write, recordId));
  });
}
