import { PULL_EVENT_NAMES, type FestivalEvent } from '@wimpel/domain/sync/events';
import { ApiError, ConnectionError } from '@/services/api/errors';
import type { TokenStore } from '@/services/api/TokenStore';
import type { NodeSelector } from '@/services/nodes/NodeSelector';
import type { CoreAdapters, RealtimeConnection } from '@/types/adapters';
import type { FestivalReplica } from './FestivalReplica';
import type { FestivalSync } from './FestivalSync';

const POLL_INTERVAL_MS = 3000;
const MONITOR_INTERVAL_MS = 1000;
const SLOW_THRESHOLD_MS = 1500;

interface SchedulerServices {
  adapters: Pick<CoreAdapters, 'connectRealtime'>;
  nodeSelector: NodeSelector;
  tokenStore: TokenStore;
}

/** Keeps a replica current while the app is open: by socket events, on request, and by polling as the health check. */
export class SyncScheduler {
  private realtime: RealtimeConnection | null = null;
  private pollTimer: ReturnType<typeof setTimeout> | undefined;
  private stopMonitoring: (() => void) | null = null;
  private isSyncing = false;
  private isSyncRequested = false;

  constructor(
    private readonly replica: FestivalReplica,
    private readonly sync: FestivalSync,
    private readonly services: SchedulerServices,
  ) {}

  start(): void {
    this.stopMonitoring = this.monitorNodes();
    this.connectToActiveNode();
  }

  stop(): void {
    const { realtime } = this;
    this.realtime = null;
    this.stopMonitoring?.();
    realtime?.close();
    clearTimeout(this.pollTimer);
  }

  /** Synchronizes now, or once more after the run in progress. */
  requestSync(): void {
    this.isSyncRequested = true;
    if (this.realtime && !this.isSyncing) void this.runRequestedSyncs();
  }

  private connectToActiveNode(): void {
    const { adapters, tokenStore, nodeSelector } = this.services;
    const serverUrl = nodeSelector.activeUrl;
    this.realtime?.close();
    this.realtime = adapters.connectRealtime({
      serverUrl,
      festivalId: this.replica.identity.festivalId,
      // The socket reconnects by itself, possibly to another computer that now has this address.
      async getAccessToken() {
        const target = await nodeSelector.selectTarget();
        if (target.serverUrl !== serverUrl) throw new ConnectionError(`${serverUrl} is not the active node`);
        return (await tokenStore.getTokens()).accessToken;
      },
      onConnectionChange: () => this.requestSync(),
      onEvent: (event) => this.handleEvent(event),
    });
    this.requestSync();
  }

  /** Follows the active node until the returned function is called. */
  private monitorNodes(): () => void {
    const { nodeSelector } = this.services;
    let connectedUrl = nodeSelector.activeUrl;
    let runningCheck: Promise<void> | null = null;
    const timer = setInterval(() => {
      runningCheck ??= nodeSelector.monitorOnSiteNode().finally(() => (runningCheck = null));
    }, MONITOR_INTERVAL_MS);
    const unsubscribe = nodeSelector.subscribe(() => {
      if (nodeSelector.activeUrl === connectedUrl) return;
      connectedUrl = nodeSelector.activeUrl;
      this.connectToActiveNode();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  private handleEvent(event: FestivalEvent): void {
    if (PULL_EVENT_NAMES.includes(event.name)) this.requestSync();
    else this.sync.applyEvent(event);
  }

  private async runRequestedSyncs(): Promise<void> {
    this.isSyncing = true;
    clearTimeout(this.pollTimer);
    while (this.isSyncRequested && this.realtime) {
      this.isSyncRequested = false;
      await this.runSync();
    }
    this.isSyncing = false;
    if (this.realtime) this.pollTimer = setTimeout(() => this.requestSync(), POLL_INTERVAL_MS);
  }

  private async runSync(): Promise<void> {
    const slowTimer = setTimeout(() => this.reportSlowConnection(), SLOW_THRESHOLD_MS);
    try {
      await this.sync.synchronize();
      this.realtime?.resume();
    } catch (error) {
      // The connection status shows the failure, and the next poll retries.
      if (!(error instanceof ConnectionError || error instanceof ApiError)) console.warn('sync failed', error);
    } finally {
      clearTimeout(slowTimer);
    }
  }

  private reportSlowConnection(): void {
    if (['connecting', 'online'].includes(this.replica.connection)) this.replica.setConnection('slow');
  }
}
