import { parseNodeAddress } from '@wimpel/domain/nodes/addresses';
import { ApiError, ConnectionError } from '@/services/api/errors';
import type { Client } from '@/services/Client';
import { fetchHealth } from './fetchHealth';

/** Uses the node at a scanned or typed address. While signed in, only a known node is accepted, because it receives the token. */
export async function connectToAddress({ adapters, nodes, session }: Client, text: string): Promise<void> {
  const url = parseNodeAddress(text);
  const health = await fetchHealth(adapters.fetch, url);
  if (!health) throw new ConnectionError(`no node answers at ${url}`);

  const { nodeId, kind } = health;
  if (nodes.knownNodes.some((node) => node.nodeId === nodeId)) {
    await nodes.setNodeUrl(nodeId, url);
  } else if (session.current.account) {
    throw new ApiError({ code: 'wrongNode', message: `nodeId ${nodeId} does not serve the signed-in club` });
  } else {
    await nodes.adoptNodes([{ nodeId, kind, url }]);
  }
}
