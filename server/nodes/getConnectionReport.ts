import type { ConnectionReport, NodeStatus } from '@wimpel/domain/nodes/nodes';
import { countOwnChangesAfter } from '../changes/changeQueries';
import type { ServerContext } from '../context';
import type { FestivalScope } from '../database/tables';
import { listDeviceContacts } from './deviceContacts';
import { findPeer, findPeerState, isLinked } from './peerQueries';

export async function getConnectionReport(context: ServerContext, scope: FestivalScope): Promise<ConnectionReport> {
  const { db, nodeKind, clock } = context;
  const isCloud = nodeKind === 'cloud';
  const report = { answeredBy: nodeKind, devices: await listDeviceContacts(scope, { festivalId: scope.festivalId }) };
  const ownStatus: NodeStatus = { kind: nodeKind, isReachable: true, lastContactAt: null, backlogCount: 0 };
  const peer = await findPeer(context, scope.clubId);
  if (!peer) return { ...report, mode: isCloud ? 'cloud' : 'local', nodes: [ownStatus] };

  const state = await findPeerState(db, peer);
  ownStatus.backlogCount = await countOwnChangesAfter(scope, state?.confirmed ?? null);
  const peerStatus: NodeStatus = {
    kind: isCloud ? 'onSite' : 'cloud',
    isReachable: isLinked(state, clock.now()),
    lastContactAt: state?.lastContactAt ?? null,
    backlogCount: state?.backlogCount ?? 0,
  };
  return { ...report, mode: 'hybrid', nodes: isCloud ? [peerStatus, ownStatus] : [ownStatus, peerStatus] };
}
