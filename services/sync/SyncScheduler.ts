import type { FestivalEvent } from '@wimpel/domain/sync/events';
import { ApiError, ConnectionError } from '@/services/api/errors';
import type { TokenStore } from '@/services/api/TokenStore';
import type { CoreAdapters, RealtimeConnection } from '@/types/adapters';
import type { FestivalReplica } from './FestivalReplica';
import type { FestivalSync } from './FestivalSync';

const POLL_INTERVAL_MS = 3000;
const SLOW_THRESHOLD_MS = 1500;

interface SchedulerServices {
  adapters: Pick<CoreAdapters, 'connectRealtime' | 'serverUrl'>;
  tokenStore: TokenStore;
}

/** Keeps a replica current while the app is open: by socket events, on request, and by polling as the health check. */
export class SyncScheduler {
  private realtime: RealtimeConnection | null = null;
  private pollTimer: ReturnType<typeof setTimeout> | undefined;
  private isSyncing = false;
  private isSyncRequested = false;

  constructor(
    private readonly replica: FestivalReplica,
    private readonly sync: FestivalSync,
    private readonly services: SchedulerServices,
  ) {}

  start(): void {
    const { adapters, tokenStore } = this.services;
    this.realtime = adapters.connectRealtime({
      serverUrl: adapters.serverUrl,
      festivalId: this.replica.identity.festivalId,
      getAccessToken: async () => (await tokenStore.getTokens()).accessToken,
      onConnectionChange: () => this.requestSync(),
      onEvent: (event) => this.handleEvent(event),
    });
    this.requestSync();
  }

  stop(): void {
    const { realtime } = this;
    this.realtime = null;
    realtime?.close();
    clearTimeout(this.pollTimer);
  }

  /** Synchronizes now, or once more after the run in progress. */
  requestSync(): void {
    this.isSyncRequested = true;
    if (this.realtime && !this.isSyncing) void this.runRequestedSyncs();
  }

  private handleEvent(event: FestivalEvent): void {
    if (event.name === 'settings:changed') this.requestSync();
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
