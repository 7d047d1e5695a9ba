import { randomUUID } from 'node:crypto';
import { connect } from 'node:net';
import { SECOND_MS } from '@wimpel/domain/common/time';
import type { AttemptResult } from '@wimpel/domain/printing/printProtocol';
import { createSlipPrinter } from '@wimpel/domain/printing/SlipPrinter';
import { delay, withTimeout } from 'es-toolkit';
import { runFestivalWrite } from '../changes/runFestivalWrite';
import type { ServerContext } from '../context';
import { findSetting } from '../settings/settingQueries';
import { claimJob, isPaperNeeded } from './claimJob';
import { abortJob, resetClaimTimeout } from './jobQueue';
import { isWaitingForPeer } from './nodeResponsibility';
import { reportAttempt, RETRY_DELAY_MS } from './reportAttempt';
import { getSlip } from './slipQueries';
import type { QueuedJob } from './tables';

export const CLAIM_TIMEOUT_MS = 10 * SECOND_MS;
const LOOKUP_TIMEOUT_MS = 2 * SECOND_MS;
const UNREACHABLE: AttemptResult = { outcome: 'failed', cause: 'unreachable', mayHavePrinted: false };

const slipPrinter = createSlipPrinter((address) => connect({ ...address, noDelay: true }));

/** Returns the printer's IP address, or `null` if its name does not resolve or this node must not connect to it. */
async function findAllowedAddress(context: ServerContext, { clubId, printerId }: QueuedJob): Promise<string | null> {
  const printer = await findSetting({ db: context.db, clubId }, 'printer', printerId);
  if (!printer) return null;
  return withTimeout(() => context.resolveAllowedAddress(printer.host), LOOKUP_TIMEOUT_MS).catch(() => null);
}

/** Takes the next step for the first job of a queue. Returns false if the job waits for someone else. */
export async function processJob(context: ServerContext, job: QueuedJob): Promise<boolean> {
  const waitDurationMs = context.clock.now() - Date.parse(job.availableAt);
  if (await isWaitingForPeer(context, job)) {
    // If the link fails, relaying devices still need time to claim the job.
    if (waitDurationMs > CLAIM_TIMEOUT_MS / 2) {
      await runFestivalWrite(context, job, (write) => resetClaimTimeout(write.db, job, context.clock.now()));
    }
    return false;
  }

  const address = await findAllowedAddress(context, job);
  if (address === null && context.nodeKind === 'cloud') {
    if (waitDurationMs < CLAIM_TIMEOUT_MS) return false;
    const scope = { db: context.db, clubId: job.clubId, festivalId: job.festivalId };
    const isNeeded = await isPaperNeeded(scope, await getSlip(scope, job.slipId), context.clock.now());
    await abortJob(context, job, isNeeded ? 'unclaimed' : null);
    return true;
  }

  const claimed = await claimJob(context, job, randomUUID());
  if (!claimed) return true;
  const result = address === null ? UNREACHABLE : await slipPrinter.print({ ...claimed, host: address });
  await reportAttempt(context, job, { slipId: claimed.slipId, leaseId: claimed.leaseId, result });
  if (result.outcome === 'failed') await delay(RETRY_DELAY_MS);
  return true;
}
