import type { FestivalEvent } from '@wimpel/domain/sync/events';
import type { PullResponse } from '@wimpel/domain/sync/protocol';
import { getOrderIds } from '@wimpel/domain/sync/records';
import { Mutex } from 'async-mutex';
import { compact } from 'es-toolkit';
import type { ApiClient } from '@/services/api/ApiClient';
import { isApiError } from '@/services/api/errors';
import { FestivalApi } from '@/services/api/FestivalApi';
import { pullChanges, saveServingFilter } from '@/services/api/syncApi';
import type { NodeDirectory } from '@/services/nodes/NodeDirectory';
import type { NodeSelector } from '@/services/nodes/NodeSelector';
import { StorageError } from '@/services/storage/StorageError';
import type { ConnectionStatus } from '@/types/festivalView';
import type { FestivalReplica } from './FestivalReplica';
import type { NodeClock } from './NodeClock';
import { findUnsentFilter } from './servingFilterSync';
import type { Uploader } from './Uploader';

interface SyncServices {
  api: ApiClient;
  uploader: Uploader;
  clock: NodeClock;
  nodes: NodeDirectory;
  nodeSelector: NodeSelector;
}

function getFailureStatus(error: unknown): ConnectionStatus {
  if (error instanceof StorageError) return 'storageFull';
  return isApiError(error, 'forbidden', 'notFound') ? 'forbidden' : 'offline';
}

/** Exchanges a replica's data with the node. It has no timers: `SyncScheduler` decides when. */
export class FestivalSync {
  private readonly mutex = new Mutex();
  /** After a start, a failure or a switch, the node that answers may hold less than the last one acknowledged. */
  private wasInterrupted = true;
  private lastSwitchCount = 0;

  constructor(
    private readonly replica: FestivalReplica,
    private readonly services: SyncServices,
  ) {}

  /** Pushes the queue, then pulls until the replica is current. Sets the connection status, and rethrows a failure. */
  synchronize(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        const { switchCount } = this.services.nodeSelector;
        await this.push(this.wasInterrupted || switchCount !== this.lastSwitchCount);
        this.lastSwitchCount = switchCount;
        await this.pull();
        this.pruneOrders();
        await this.replica.cache.save();
        this.wasInterrupted = false;
        this.replica.setConnection('online');
      } catch (error) {
        this.wasInterrupted = true;
        this.replica.applyOwnOperations();
        this.replica.setConnection(getFailureStatus(error));
        throw error;
      }
    });
  }

  /** An event at or below the checkpoint is stale and could bring back an order that was pruned. */
  applyEvent({ payload }: FestivalEvent): void {
    const { checkpoint, orders } = this.replica.cache;
    if (!checkpoint || payload.version <= checkpoint.version || payload.orders.length === 0) return;
    orders.merge(payload.orders);
    this.replica.updateView();
  }

  private async push(verifiesUploaded: boolean): Promise<void> {
    const { replica, services } = this;
    // Start-up skips acknowledged operations, so their orders are stored first. A full storage must not
    // block the upload; the save at the end of `synchronize` reports it.
    await Promise.allSettled([replica.cache.save()]);
    await services.uploader.uploadClub(replica.identity.clubId, {
      verifiesUploaded,
      onProgress: () => replica.updateView(),
    });
    replica.applyOwnOperations();

    const unsentFilter = findUnsentFilter(replica);
    if (!unsentFilter) return;
    try {
      replica.mergeSettings([
        await saveServingFilter(new FestivalApi(services.api, replica.identity.festivalId), unsentFilter),
      ]);
    } catch (error) {
      // Only the pull can tell a lost membership from one that has not reached this node.
      if (!isApiError(error, 'forbidden', 'notFound')) throw error;
    }
  }

  private async pull(): Promise<void> {
    const { cache, identity } = this.replica;
    try {
      if (cache.checkpoint?.userId !== identity.userId) await this.pullSnapshot();
      await this.pullLog();
    } catch (error) {
      if (!isApiError(error, 'unknownCursor')) throw error;
      await cache.clearCheckpoint();
      await this.push(true);
      await this.pullSnapshot();
      await this.pullLog();
    }
  }

  private async pullSnapshot(): Promise<void> {
    const { replica } = this;
    await replica.cache.clearCheckpoint();
    let lastPage = await this.pullPage(undefined);
    const pages = [lastPage];
    while (lastPage.hasMore) {
      lastPage = await this.pullPage(lastPage.cursor);
      pages.push(lastPage);
    }

    const unsentSettings = compact([findUnsentFilter(replica)]);
    replica.cache.settings.replace(pages.flatMap((page) => page.settings));
    replica.cache.settings.merge(unsentSettings);
    replica.cache.orders.replace(pages.flatMap((page) => page.orders));
    replica.applyOwnOperations();
    this.setCheckpoint(lastPage);
  }

  private async pullLog(): Promise<void> {
    const { cache } = this.replica;
    let page: PullResponse;
    do {
      page = await this.pullPage(cache.checkpoint?.cursor);
      cache.settings.merge(page.settings);
      cache.orders.merge(page.orders);
      this.setCheckpoint(page);
    } while (page.hasMore);
  }

  private async pullPage(since: string | undefined): Promise<PullResponse> {
    const { api, clock, nodes } = this.services;
    const register = this.replica.registers.getActiveRegister(this.replica.identity);
    const { festivalId, registerId, deviceId } = register.identity;
    const sentAtMs = clock.now();
    const { body: page, serverUrl } = await pullChanges(api, { festivalId, registerId, deviceId, since });
    await clock.adjust(page.nodeTime, sentAtMs);
    await register.applyAcknowledgement(page.acknowledged);
    await nodes.applyReport(page.nodes, serverUrl);
    return page;
  }

  private setCheckpoint({ cursor, version, totals }: PullResponse): void {
    const { cache, identity, view } = this.replica;
    cache.checkpoint = { cursor, version, userId: identity.userId, totals: totals ?? view.totals };
    this.replica.updateView();
  }

  /** Runs only after a pull has corrected the clock, because no later pull returns a pruned order that is unchanged. */
  private pruneOrders(): void {
    const queuedOrderIds = new Set(this.replica.listQueuedRecords().flatMap(getOrderIds));
    this.replica.cache.orders.prune(this.services.clock.now(), queuedOrderIds);
  }
}
