import { DAY_MS, MINUTE_MS, SECOND_MS, toTimestamp } from '@wimpel/domain/common/time';
import { getLogHead } from '../changes/changeQueries';
import { runFestivalWrite } from '../changes/runFestivalWrite';
import type { ServerContext } from '../context';
import type { FestivalColumns, FestivalScope } from '../database/tables';
import { findSetting, getSetting } from '../settings/settingQueries';
import { ModuleError } from './FiscalSigner';
import { findOpenOutage, startOutage } from './moduleOutages';
import { enqueueNewRecords, findNextRecord } from './signingQueue';
import { signRecord } from './signRecord';

/** The next run reads the settings again and finds the records that arrived meanwhile. */
const MAX_SIGNATURES_PER_RUN = 100;
const RETRY_DELAY_MS = 2 * SECOND_MS;
/** For a module that has been down for more than a day, as after a festival. */
const LONG_OUTAGE_RETRY_DELAY_MS = MINUTE_MS / 2;

/** Starts an outage unless one is open, and returns the delay before the next attempt. */
async function recordFailure(
  context: ServerContext,
  scope: FestivalScope,
  { reason, message }: ModuleError,
  attemptMs: number,
): Promise<number> {
  const outage = await findOpenOutage(scope);
  if (outage) return attemptMs - Date.parse(outage.startedAt) > DAY_MS ? LONG_OUTAGE_RETRY_DELAY_MS : RETRY_DELAY_MS;

  context.log.warn({ festivalId: scope.festivalId, reason }, `fiscal module failed: ${message}`);
  await runFestivalWrite(context, scope, (write) => startOutage(write, reason, toTimestamp(attemptMs)));
  return RETRY_DELAY_MS;
}

/**
 * Signs the festival's unsigned records, oldest first, until the module fails. Returns the delay before the next
 * run in milliseconds. The caller ensures that only one run per festival is active.
 */
export async function signPendingRecords(
  context: ServerContext,
  { clubId, festivalId }: FestivalColumns,
  canContinue: () => boolean = () => true,
): Promise<number> {
  const festivalScope = { db: context.db, clubId, festivalId };
  // Read first, so that the festival version is at least as new as every change that is scanned with it.
  const head = await getLogHead(festivalScope);
  const festival = await getSetting(festivalScope, 'festival', festivalId);
  const scope = { ...festivalScope, festival, club: await getSetting(festivalScope, 'club', clubId) };
  const connection = festival.signingNodeId ? await findSetting(scope, 'fiscalConnection', festivalId) : undefined;
  const signer = context.createFiscalSigner(connection?.url ?? null);
  await enqueueNewRecords(scope, head.version);

  for (let count = 0; count < MAX_SIGNATURES_PER_RUN && canContinue(); count += 1) {
    const queued = await findNextRecord(scope);
    if (!queued) break;
    const attemptMs = context.clock.now();
    try {
      await signRecord(context, scope, signer, queued);
    } catch (error) {
      if (error instanceof ModuleError) return recordFailure(context, scope, error, attemptMs);
      throw error;
    }
  }
  return 0;
}
