import type { KnownNode, NodeKind } from '@wimpel/domain/nodes/nodes';
import { compact } from 'es-toolkit';
import { ConnectionError } from '@/services/api/errors';
import { ChangeNotifier } from '@/services/ChangeNotifier';
import type { CoreAdapters } from '@/types/adapters';
import { FailbackPolicy } from './FailbackPolicy';
import type { NodeDirectory } from './NodeDirectory';
import { NodeVerifier } from './NodeVerifier';

/** A node that passes its health check is left once this many requests in a row have failed. */
const MAX_FAILURE_COUNT = 3;

export interface NodeTarget {
  serverUrl: string;
  /** Aborted when the device gives the node up, so that no request keeps waiting for it. */
  signal?: AbortSignal;
}

/** Chooses the node for each request: the on-site node while it works, otherwise the cloud. It has no timers. */
export class NodeSelector extends ChangeNotifier {
  /** Changes whenever another node may answer than before. */
  switchCount = 0;
  private preferredKind: NodeKind = 'onSite';
  private failureCount = 0;
  private onSiteRequests = new AbortController();
  private readonly failback = new FailbackPolicy();
  private readonly verifier: NodeVerifier;

  constructor(
    private readonly adapters: Pick<CoreAdapters, 'fetch' | 'clock' | 'serverUrl'>,
    private readonly directory: NodeDirectory,
  ) {
    super();
    this.verifier = new NodeVerifier(adapters, directory);
    directory.subscribe(() => this.announceSwitch());
  }

  get activeNode(): KnownNode | undefined {
    return this.directory.findNode(this.preferredKind) ?? this.directory.knownNodes[0];
  }

  get activeUrl(): string {
    return this.activeNode?.url ?? this.adapters.serverUrl;
  }

  /** Throws a `ConnectionError` if no known node answers under its own id. */
  async selectTarget(): Promise<NodeTarget> {
    const { activeNode } = this;
    if (!activeNode) return { serverUrl: this.adapters.serverUrl };

    const otherNode = this.directory.knownNodes.find((node) => node !== activeNode);
    const candidates = this.failureCount < MAX_FAILURE_COUNT ? [activeNode, otherNode] : [otherNode, activeNode];
    for (const node of compact(candidates)) {
      if (!(await this.verifier.verifyNode(node))) continue;
      if (node !== activeNode) this.switchTo(node.kind);
      return { serverUrl: node.url, signal: node.kind === 'onSite' ? this.onSiteRequests.signal : undefined };
    }
    throw new ConnectionError('no known node passed its health check');
  }

  /** Throws a `ConnectionError` if the cloud is unreachable or does not serve the club. */
  async selectCloudTarget(): Promise<NodeTarget> {
    if (!this.activeNode) return { serverUrl: this.adapters.serverUrl };
    const cloud = this.directory.findNode('cloud');
    if (!cloud || !(await this.verifier.verifyNode(cloud))) throw new ConnectionError('no cloud node is reachable');
    return { serverUrl: cloud.url };
  }

  recordSuccess({ serverUrl }: NodeTarget): void {
    if (serverUrl === this.activeUrl) this.failureCount = 0;
  }

  /** `isConclusive`: the node itself said that it cannot serve this device. */
  recordFailure({ serverUrl }: NodeTarget, { isConclusive }: { isConclusive: boolean }): void {
    if (serverUrl !== this.activeUrl) return;
    this.verifier.clearResults();
    this.failureCount = isConclusive ? MAX_FAILURE_COUNT : this.failureCount + 1;
  }

  /** Call about once a second. Leaves an on-site node that hangs, and returns to one that has recovered. */
  async monitorOnSiteNode(): Promise<void> {
    const onSite = this.directory.findNode('onSite');
    const cloud = this.directory.findNode('cloud');
    if (!onSite || !cloud) return;

    const isHealthy = await this.verifier.checkNode(onSite);
    this.failback.recordCheck(isHealthy);
    if (this.preferredKind === 'cloud') {
      if (this.failback.allowsFailback) this.switchTo('onSite');
    } else if (!isHealthy && (await this.verifier.checkNode(cloud))) {
      this.switchTo('cloud');
    }
  }

  private switchTo(kind: NodeKind): void {
    if (kind === this.preferredKind) return;
    this.preferredKind = kind;
    if (kind === 'cloud') {
      this.failback.recordFailover();
      this.onSiteRequests.abort();
      this.onSiteRequests = new AbortController();
    }
    this.announceSwitch();
  }

  private announceSwitch(): void {
    this.failureCount = 0;
    this.switchCount += 1;
    this.notifyListeners();
  }
}
