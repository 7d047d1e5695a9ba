import { RuleError } from '@wimpel/domain/common/RuleError';
import { knownNodeSchema, knownNodesSchema, type KnownNode, type NodeKind } from '@wimpel/domain/nodes/nodes';
import { isEqual } from 'es-toolkit';
import { ChangeNotifier } from '@/services/ChangeNotifier';
import { readJson, writeJson } from '@/services/storage/jsonStorage';
import type { KeyValueStorage } from '@/types/adapters';

const NODES_KEY = 'nodes';

interface StoredDirectory {
  nodes: KnownNode[];
  /** By node id. A computer with several networks can report another URL than the one that works here. */
  reportedUrls: Record<string, string>;
}

const EMPTY_DIRECTORY: StoredDirectory = { nodes: [], reportedUrls: {} };

/** The nodes that serve this device. It outlasts a sign-out, so the next helper signs in without internet too. */
export class NodeDirectory extends ChangeNotifier {
  private stored = EMPTY_DIRECTORY;

  constructor(private readonly storage: KeyValueStorage) {
    super();
  }

  async load(): Promise<void> {
    this.stored = (await readJson<StoredDirectory>(this.storage, NODES_KEY)) ?? EMPTY_DIRECTORY;
  }

  /** Empty until the first pull or scan. The device then uses the address that the app was built with. */
  get knownNodes(): KnownNode[] {
    return this.stored.nodes;
  }

  findNode(kind: NodeKind): KnownNode | undefined {
    return this.knownNodes.find((node) => node.kind === kind);
  }

  /** Replaces the known nodes, such as with those of a scanned link before sign-in. Throws a `RuleError` for an invalid list. */
  async adoptNodes(nodes: unknown): Promise<void> {
    const parsed = knownNodesSchema.safeParse(nodes);
    if (!parsed.success) throw new RuleError('invalidAddress', parsed.error.message);
    await this.save({ nodes: parsed.data, reportedUrls: {} });
  }

  setNodeUrl(nodeId: string, url: string): Promise<void> {
    return this.save({
      ...this.stored,
      nodes: this.knownNodes.map((node) => (node.nodeId === nodeId ? { ...node, url } : node)),
    });
  }

  clearNodes(): Promise<void> {
    return this.save(EMPTY_DIRECTORY);
  }

  /** Follows the list that the node at `workingUrl` sent. A known URL stays until its node reports a new one. */
  async applyReport(report: KnownNode[], workingUrl: string): Promise<void> {
    const reportedNodes = report.filter((node) => knownNodeSchema.safeParse(node).success);
    if (reportedNodes.length === 0) return;

    const nodes = reportedNodes.map((reported) => {
      if (this.knownNodes.length === 0 && reported === report[0]) return { ...reported, url: workingUrl };
      const known = this.knownNodes.find((node) => node.nodeId === reported.nodeId);
      const hasMoved = (this.stored.reportedUrls[reported.nodeId] ?? known?.url) !== reported.url;
      return known && (known.url === workingUrl || !hasMoved) ? known : reported;
    });
    await this.save({ nodes, reportedUrls: Object.fromEntries(reportedNodes.map((node) => [node.nodeId, node.url])) });
  }

  /** Updates memory first, so that a full storage does not keep the device from its nodes. */
  private async save(directory: StoredDirectory): Promise<void> {
    if (isEqual(directory, this.stored)) return;
    this.stored = directory;
    this.notifyListeners();
    await writeJson(this.storage, NODES_KEY, directory);
  }
}
