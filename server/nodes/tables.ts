import type { Generated } from 'kysely';
import type { LogPosition } from '../changes/changeQueries';

export interface CloudLink {
  clubId: string;
  nodeId: string;
  url: string;
  publicKey: string;
  isUnpaired: boolean;
}

/** What this node knows of its replication with the node `nodeId`. */
export interface PeerStateRow {
  clubId: string;
  nodeId: string;
  /** `null` until the peer has loaded this node's log once. Before that, no device is sent there. */
  url: string | null;
  /** How far this node has merged the peer's log. */
  received: LogPosition | null;
  /** How far the peer last reported to have merged this node's log. */
  confirmed: LogPosition | null;
  backlogCount: Generated<number>;
  lastContactAt: string | null;
  /** When this node last held all of the peer's log. */
  caughtUpAt: string | null;
}

export interface NodeTables {
  nodeIdentity: { id: string };
  pairingCodes: { clubId: string; codeHash: string; expiresAt: string; redeemedByKey: string | null };
  cloudLink: CloudLink;
  peerStates: PeerStateRow;
}
