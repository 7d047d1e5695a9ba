import { isLocalHost } from '@wimpel/domain/nodes/addresses';
import type { KnownNode } from '@wimpel/domain/nodes/nodes';
import type { Client } from '@/services/Client';

/**
 * Uses the nodes that a join link names. Anyone can send a link, and passwords and tokens go to these nodes. So a
 * signed-in device keeps its own, and a link never names a public server other than the one the app was built with.
 */
export async function adoptLinkedNodes({ adapters, nodes, session }: Client, linkedNodes: KnownNode[]): Promise<void> {
  const trustedNodes = linkedNodes.filter(
    ({ url }) => url === adapters.serverUrl || isLocalHost(new URL(url).hostname),
  );
  if (!session.current.account && trustedNodes.length > 0) await nodes.adoptNodes(trustedNodes);
}
