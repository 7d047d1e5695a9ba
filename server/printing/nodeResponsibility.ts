import { SECOND_MS, toTimestamp } from '@wimpel/domain/common/time';
import type { ServerContext } from '../context';
import { findCloudLink, findPeer, findPeerState, isLinked, isOnSiteNodeLinked } from '../nodes/peerQueries';
import type { QueuedJob } from './tables';

/** An operation that a device first sent to the other node arrives at least this long after it was written. */
const MIN_FAILOVER_DELAY_MS = SECOND_MS;
/** How long a returning on-site node waits for the cloud before it prints without the cloud's results. */
const CATCH_UP_TIMEOUT_MS = 5 * SECOND_MS;

interface Responsibility {
  printingNodeId: string;
  /** An operation written before this time may have been printed by the other node. */
  possibleCopyUntil: string | null;
}

/** Inside a transaction, pass `{ ...context, db: write.db }`. */
export async function getResponsibility(context: ServerContext, clubId: string): Promise<Responsibility> {
  const peer = await findPeer(context, clubId);
  if (!peer) return { printingNodeId: context.node.id, possibleCopyUntil: null };

  const nowMs = context.clock.now();
  if (isLinked(await findPeerState(context.db, peer), nowMs)) {
    return { printingNodeId: context.nodeKind === 'cloud' ? peer.nodeId : context.node.id, possibleCopyUntil: null };
  }
  return { printingNodeId: context.node.id, possibleCopyUntil: toTimestamp(nowMs - MIN_FAILOVER_DELAY_MS) };
}

/** The cloud leaves every job to a linked on-site node. That node first fetches the results of the jobs that it took over. */
export async function isWaitingForPeer(context: ServerContext, { clubId, takenOverAt }: QueuedJob): Promise<boolean> {
  if (context.nodeKind === 'cloud') return isOnSiteNodeLinked(context, clubId);
  if (takenOverAt === null) return false;

  const peer = await findPeer(context, clubId);
  if (!peer) return false;
  const state = await findPeerState(context.db, peer);
  if ((state?.caughtUpAt ?? '') >= takenOverAt) return false;
  const nowMs = context.clock.now();
  return isLinked(state, nowMs) || nowMs - Date.parse(takenOverAt) < CATCH_UP_TIMEOUT_MS;
}

/** Call at start-up. The cloud may have printed this on-site node's pending slips while it was down. */
export async function takeOverStoredJobs({ db, clock }: ServerContext): Promise<void> {
  const link = await findCloudLink(db);
  if (!link || link.isUnpaired) return;
  await db
    .updateTable('printJobs')
    .set({ takenOverAt: toTimestamp(clock.now()) })
    .where('clubId', '=', link.clubId)
    .execute();
}
