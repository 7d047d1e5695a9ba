import { randomUUID } from 'node:crypto';
import { SECOND_MS, toTimestamp } from '@wimpel/domain/common/time';
import type { AttemptReport, AttemptResult } from '@wimpel/domain/printing/printProtocol';
import { createPaperDeliveries } from '@wimpel/domain/printing/slipDeliveries';
import { MAX_PRINT_ATTEMPTS, type SlipResult } from '@wimpel/domain/printing/slipRecords';
import { runFestivalWrite, type FestivalWrite } from '../changes/runFestivalWrite';
import type { ServerContext } from '../context';
import type { FestivalColumns } from '../database/tables';
import { findSetting } from '../settings/settingQueries';
import { writeNodeRecords } from '../sync/writeNodeRecords';
import { createUnprintedResult, resetClaimTimeout } from './jobQueue';
import { findSlipOrder, getSlip } from './slipQueries';
import type { QueuedJob } from './tables';

export const RETRY_DELAY_MS = 0.75 * SECOND_MS;

/** Paper is a fact, so it is recorded even if the lease has ended or the slip has failed in the meantime. */
async function recordSuccess(
  write: FestivalWrite,
  fields: Pick<SlipResult, 'slipId' | 'outcome' | 'attempts'>,
): Promise<void> {
  const slip = await getSlip(write, fields.slipId);
  if (slip.state === 'printed') return;

  const printer = slip.printerId === null ? undefined : await findSetting(write, 'printer', slip.printerId);
  const categoryIds = printer?.paperOnlyCategoryIds ?? [];
  const order = categoryIds.length > 0 ? await findSlipOrder(write, slip) : null;
  await writeNodeRecords(write, [
    { ...fields, type: 'slipResult', id: randomUUID(), cause: null, mayHavePrinted: true },
    ...createPaperDeliveries(slip.content, order, categoryIds, randomUUID),
  ]);
}

/** A printer's fault counts for every slip in its queue, so that the last waiter hears of it as soon as the first. */
async function recordFailure(
  write: FestivalWrite,
  job: QueuedJob,
  { cause, mayHavePrinted }: Extract<AttemptResult, { outcome: 'failed' }>,
): Promise<void> {
  const { clubId, festivalId, printerId, slipId } = job;
  await write.db
    .updateTable('printJobs')
    .set({
      leaseId: null,
      availableAt: toTimestamp(write.context.clock.now() + RETRY_DELAY_MS),
      mayHavePrinted: job.mayHavePrinted || mayHavePrinted,
    })
    .where((builder) => builder.and({ clubId, slipId }))
    .execute();
  const queuedJobs = await write.db
    .updateTable('printJobs')
    .set((builder) => ({ failureCount: builder('failureCount', '+', 1) }))
    .where((builder) => builder.and({ clubId, festivalId, printerId }))
    .$if(cause === 'unprintable', (query) => query.where('slipId', '=', slipId))
    .returningAll()
    .execute();

  const results = queuedJobs
    .filter(({ failureCount }) => failureCount >= MAX_PRINT_ATTEMPTS)
    .map((failedJob) => createUnprintedResult(failedJob, cause));
  if (results.length > 0) await writeNodeRecords(write, results);
}

/** Records the result of a node's or a relaying device's attempt. A report may be repeated. */
export function reportAttempt(
  context: ServerContext,
  { clubId, festivalId }: FestivalColumns,
  { slipId, leaseId, result }: AttemptReport,
): Promise<void> {
  return runFestivalWrite(context, { clubId, festivalId }, async (write) => {
    const job = await write.db
      .selectFrom('printJobs')
      .selectAll()
      .where((builder) => builder.and({ clubId, festivalId, slipId }))
      .forUpdate()
      .executeTakeFirst();
    if (job) await resetClaimTimeout(write.db, job, context.clock.now());

    if (result.outcome !== 'failed') {
      await recordSuccess(write, { slipId, outcome: result.outcome, attempts: (job?.failureCount ?? 0) + 1 });
    } else if (job?.leaseId === leaseId) {
      await recordFailure(write, job, result);
    }
  });
}
