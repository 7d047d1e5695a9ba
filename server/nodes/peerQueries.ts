import { SECOND_MS, toTimestamp } from '@wimpel/domain/common/time';
import type { KnownNode } from '@wimpel/domain/nodes/nodes';
import type { Insertable, Selectable } from 'kysely';
import type { ServerContext } from '../context';
import { PREPARED } from '../database/preparedStatements';
import type { Database } from '../database/tables';
import { upsertRows } from '../database/writeRows';
import type { CloudLink, PeerStateRow } from './tables';

/** Nodes exchange changes every second. After this long without an exchange, the link counts as down. */
const LINK_TIMEOUT_MS = 15 * SECOND_MS;

export type PeerState = Selectable<PeerStateRow>;

/** The other node of a hybrid club. */
export interface Peer {
  clubId: string;
  nodeId: string;
  publicKey: string;
}

type PeerContext = Pick<ServerContext, 'db' | 'nodeKind' | 'clock'>;

export function findCloudLink(db: Database): Promise<CloudLink | undefined> {
  return db
    .selectFrom('cloudLink')
    .select(['clubId', 'nodeId', 'url', 'publicKey', 'isUnpaired'])
    .modifyEnd(PREPARED)
    .executeTakeFirst();
}

/** Returns the node that this node is paired with for the club. */
export async function findPeer({ db, nodeKind }: PeerContext, clubId: string): Promise<Peer | undefined> {
  if (nodeKind === 'onSite') {
    const link = await findCloudLink(db);
    return link?.clubId === clubId && !link.isUnpaired ? link : undefined;
  }
  return db
    .selectFrom('nodePairings')
    .select(['clubId', 'id as nodeId', 'publicKey'])
    .where('clubId', '=', clubId)
    .where('isArchived', '=', false)
    .modifyEnd(PREPARED)
    .executeTakeFirst();
}

export function findPeerState(db: Database, { clubId, nodeId }: Peer): Promise<PeerState | undefined> {
  return db
    .selectFrom('peerStates')
    .selectAll()
    .where('clubId', '=', clubId)
    .where('nodeId', '=', nodeId)
    .executeTakeFirst();
}

export function updatePeerState(
  db: Database,
  { clubId, nodeId }: Peer,
  fields: Omit<Insertable<PeerStateRow>, 'clubId' | 'nodeId'>,
): Promise<void> {
  return upsertRows(db, 'peerStates', ['clubId', 'nodeId'], [{ ...fields, clubId, nodeId }]);
}

export function isLinked(state: PeerState | undefined, nowMs: number): boolean {
  return (state?.lastContactAt ?? '') > toTimestamp(nowMs - LINK_TIMEOUT_MS);
}

/** True on the on-site node itself. Inside a transaction, pass `{ ...context, db: write.db }`. */
export async function isOnSiteNodeLinked(context: PeerContext, clubId: string): Promise<boolean> {
  if (context.nodeKind === 'onSite') return true;
  const peer = await findPeer(context, clubId);
  return isLinked(peer && (await findPeerState(context.db, peer)), context.clock.now());
}

/** Returns the nodes that the club's devices should use, starting with this one. An unpaired node names only the cloud. */
export async function listClubNodes(context: ServerContext, clubId: string): Promise<KnownNode[]> {
  const ownNode: KnownNode = { nodeId: context.node.id, kind: context.nodeKind, url: context.getPublicUrl() };
  if (context.nodeKind === 'onSite') {
    const link = await findCloudLink(context.db);
    if (!link) return [ownNode];
    const cloud: KnownNode = { nodeId: link.nodeId, kind: 'cloud', url: link.url };
    return link.isUnpaired ? [cloud] : [ownNode, cloud];
  }
  const peer = await findPeer(context, clubId);
  const state = peer && (await findPeerState(context.db, peer));
  return state?.url ? [ownNode, { nodeId: state.nodeId, kind: 'onSite', url: state.url }] : [ownNode];
}
