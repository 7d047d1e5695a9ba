import type { KnownNode } from '@wimpel/domain/nodes/nodes';
import type { CoreAdapters } from '@/types/adapters';
import { fetchHealth } from './fetchHealth';
import type { NodeDirectory } from './NodeDirectory';

/** With a check every second, a hung node is noticed within 3.5 s. */
const FAILOVER_TIMEOUT_MS = 2500;

/** In another Wi-Fi a local address belongs to someone else, so a passed check expires. */
const ON_SITE_VALIDITY_MS = 5000;

function formatKey({ nodeId, url }: KnownNode): string {
  return `${nodeId} ${url}`;
}

/** Checks that the expected node answers at an address, before a token or password is sent there. */
export class NodeVerifier {
  private readonly verifiedAtMs = new Map<string, number>();

  constructor(
    private readonly adapters: Pick<CoreAdapters, 'fetch' | 'clock' | 'serverUrl'>,
    private readonly directory: NodeDirectory,
  ) {}

  /** Like `checkNode`, but relies on a recent check. */
  async verifyNode(node: KnownNode): Promise<boolean> {
    // TLS vouches for the built-in address, and without a second node there is nothing to choose.
    if (node.url === this.adapters.serverUrl && this.directory.knownNodes.length === 1) return true;
    const verifiedAtMs = this.verifiedAtMs.get(formatKey(node));
    if (verifiedAtMs === undefined) return this.checkNode(node);
    const isRecent = Math.abs(this.adapters.clock.now() - verifiedAtMs) < ON_SITE_VALIDITY_MS;
    return node.kind === 'cloud' || isRecent || this.checkNode(node);
  }

  async checkNode(node: KnownNode): Promise<boolean> {
    const hasFallback = node.kind === 'onSite' && this.directory.findNode('cloud') !== undefined;
    const health = await fetchHealth(this.adapters.fetch, node.url, hasFallback ? FAILOVER_TIMEOUT_MS : undefined);
    const isHealthy = health?.nodeId === node.nodeId;
    if (isHealthy) this.verifiedAtMs.set(formatKey(node), this.adapters.clock.now());
    else this.verifiedAtMs.delete(formatKey(node));
    return isHealthy;
  }

  clearResults(): void {
    this.verifiedAtMs.clear();
  }
}
