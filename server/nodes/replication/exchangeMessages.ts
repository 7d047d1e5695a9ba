import { SECOND_MS, toTimestamp } from '@wimpel/domain/common/time';
import type { ChangePage, ExchangeMessage } from '@wimpel/domain/nodes/replication';
import { groupBy, isEqual } from 'es-toolkit';
import { countOwnChangesAfter, type LogPosition } from '../../changes/changeQueries';
import { runClubWrite } from '../../changes/runClubWrite';
import type { ServerContext } from '../../context';
import { releaseOrdersAfterMerge } from '../../plans/releaseHeldOrders';
import { bookOperations } from '../../sync/bookOperations';
import { listDeviceContacts, mergeDeviceContacts } from '../deviceContacts';
import { findPeerState, updatePeerState, type Peer } from '../peerQueries';
import { mergePeerSettings } from './mergePeerSettings';
import { readChangePage } from './readChangePage';

/** Covers the contacts that were recorded while the previous exchange was under way. */
const CONTACT_OVERLAP_MS = 5 * SECOND_MS;

/**
 * The page includes what the peer itself once sent. The peer skips what it holds, and so a node that was
 * restored from a backup gets its own lost changes back by the ordinary rule.
 */
export async function buildMessage(
  context: ServerContext,
  peer: Peer,
  position: LogPosition | null,
): Promise<ExchangeMessage> {
  const scope = { db: context.db, clubId: peer.clubId };
  const state = await findPeerState(context.db, peer);
  const page = await readChangePage(scope, context.nodeKind, position);
  const since = state?.lastContactAt ? toTimestamp(Date.parse(state.lastContactAt) - CONTACT_OVERLAP_MS) : undefined;
  return {
    url: context.getPublicUrl(),
    received: state?.received ?? null,
    page,
    backlogCount: page.hasMore ? await countOwnChangesAfter(scope, page.until) : 0,
    deviceContacts: await listDeviceContacts(scope, { since }),
  };
}

/** Skips a page that would leave a gap. The next message tells the peer where to continue. */
async function mergePage(context: ServerContext, peer: Peer, page: ChangePage): Promise<void> {
  if (isEqual(page.after, page.until)) return;
  await runClubWrite(context, { clubId: peer.clubId, sourceNodeId: peer.nodeId }, async (write) => {
    const state = await findPeerState(write.db, peer);
    if (page.after !== null && !isEqual(page.after, state?.received)) return;

    await mergePeerSettings(write, page.settings);
    for (const [festivalId, operations] of Object.entries(
      groupBy(page.operations, (operation) => operation.festivalId),
    )) {
      await bookOperations({ ...write, festivalId }, operations);
    }
    await releaseOrdersAfterMerge(write, page);
    await updatePeerState(write.db, peer, { received: page.until });
  });
}

export async function mergeMessage(context: ServerContext, peer: Peer, message: ExchangeMessage): Promise<void> {
  await mergePage(context, peer, message.page);
  await mergeDeviceContacts({ db: context.db, clubId: peer.clubId }, message.deviceContacts);
}

/** Stores what a completed exchange has shown about the peer. */
export async function recordExchange(
  { db, clock }: ServerContext,
  peer: Peer,
  { incoming, outgoing }: Record<'incoming' | 'outgoing', ExchangeMessage>,
): Promise<void> {
  const now = toTimestamp(clock.now());
  const state = await findPeerState(db, peer);
  const isCaughtUp = !incoming.page.hasMore && isEqual(state?.received, incoming.page.until);
  await updatePeerState(db, peer, {
    confirmed: incoming.received,
    backlogCount: incoming.backlogCount,
    lastContactAt: now,
    ...(isCaughtUp && { caughtUpAt: now }),
    ...(!outgoing.page.hasMore && incoming.received && { url: incoming.url }),
  });
}
