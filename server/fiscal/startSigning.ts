import { SECOND_MS } from '@wimpel/domain/common/time';
import { delay, noop } from 'es-toolkit';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { FestivalColumns } from '../database/tables';
import { SigningLease } from './SigningLease';
import { SCAN_PAGE_SIZE } from './signingQueue';
import { signPendingRecords } from './signPendingRecords';

const POLL_INTERVAL_MS = SECOND_MS / 2;
const ERROR_DELAY_MS = 5 * SECOND_MS;
const MAX_CONCURRENT_RUNS = 50;

/**
 * Returns this node's festivals that have queued records or unscanned changes and that no process is working on.
 * Until a connection test names the signing node, the node that last edited the festival logs the outage.
 */
async function listDueFestivals({ db, node }: ServerContext, limit: number): Promise<FestivalColumns[]> {
  const { rows } = await sql<FestivalColumns>`
    select festivals.club_id, festivals.id as festival_id from festivals
    join club_versions on club_versions.club_id = festivals.club_id
    left join signing_states as state on state.festival_id = festivals.id and state.club_id = festivals.club_id
    where (modules ->> 'fiscal' = 'true' or fiscal_switched_at <> '{}') and not is_archived
      and coalesce(signing_node_id, node_id) = ${node.id}
      and (state.festival_id is null or leased_until <= now() and (
        club_versions.version > scanned_version + ${SCAN_PAGE_SIZE}
        or exists (select from signing_queue where festival_id = festivals.id and club_id = festivals.club_id offset 0)
        or exists (
          select from changes
          where club_id = festivals.club_id and version > scanned_version and festival_id = festivals.id
            and version <= scanned_version + ${SCAN_PAGE_SIZE}
        )
      ))
    order by leased_until nulls first limit ${limit}`.execute(db);
  return rows;
}

function logFailure({ log }: ServerContext, error: unknown): void {
  log.warn({ reason: String(error) }, 'signing failed');
}

async function runWithLease(context: ServerContext, festival: FestivalColumns, signal: AbortSignal): Promise<void> {
  const lease = new SigningLease({ ...festival, db: context.db });
  if (!(await lease.acquire())) return;
  let delayMs = ERROR_DELAY_MS;
  try {
    delayMs = await signPendingRecords(context, festival, () => lease.isHeld && !signal.aborted);
  } finally {
    await lease.release(delayMs);
  }
}

async function signUntilAborted(context: ServerContext, signal: AbortSignal): Promise<void> {
  // Runs are not awaited, so that one club's slow module delays no other club.
  const runs = new Set<Promise<unknown>>();
  while (!signal.aborted) {
    let delayMs = POLL_INTERVAL_MS;
    try {
      for (const festival of await listDueFestivals(context, MAX_CONCURRENT_RUNS - runs.size)) {
        const run: Promise<unknown> = runWithLease(context, festival, signal)
          .catch((error: unknown) => logFailure(context, error))
          .finally(() => runs.delete(run));
        runs.add(run);
      }
    } catch (error) {
      logFailure(context, error);
      delayMs = ERROR_DELAY_MS;
    }
    await delay(delayMs, { signal }).catch(noop);
  }
  await Promise.all(runs);
}

/** Signs in the background. Returns the function that stops it once the running signatures are stored. */
export function startSigning(context: ServerContext): () => Promise<void> {
  const controller = new AbortController();
  const finished = signUntilAborted(context, controller.signal);
  return () => {
    controller.abort();
    return finished;
  };
}
