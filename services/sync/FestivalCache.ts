import type { PullResponse } from '@wimpel/domain/sync/protocol';
import type { FestivalTotals } from '@wimpel/domain/sync/totals';
import { Mutex } from 'async-mutex';
import { readJson, writeJson } from '@/services/storage/jsonStorage';
import type { KeyValueStorage } from '@/types/adapters';
import { OrderCache } from './OrderCache';
import { SettingsCache } from './SettingsCache';

export interface Checkpoint extends Pick<PullResponse, 'cursor' | 'version'> {
  /** Pulls are filtered by user, so another user starts from a snapshot. */
  userId: string;
  totals: FestivalTotals;
}

/** What the device has pulled of one festival. A crash while it is saved leaves no checkpoint, which leads to a snapshot. */
export class FestivalCache {
  readonly settings: SettingsCache;
  readonly orders: OrderCache;
  checkpoint: Checkpoint | null = null;
  private storedCheckpoint: Checkpoint | null = null;
  private readonly checkpointKey: string;
  private readonly saveMutex = new Mutex();

  constructor(
    private readonly storage: KeyValueStorage,
    keyPrefix: string,
  ) {
    this.settings = new SettingsCache(storage, keyPrefix);
    this.orders = new OrderCache(storage, keyPrefix);
    this.checkpointKey = `${keyPrefix}checkpoint`;
  }

  async load(): Promise<void> {
    const allKeys = await this.storage.getAllKeys();
    await Promise.all([this.settings.load(allKeys), this.orders.load(allKeys)]);
    this.storedCheckpoint = await readJson<Checkpoint>(this.storage, this.checkpointKey);
    this.checkpoint = this.storedCheckpoint;
  }

  /** Call before replacing the data, so that a crash in between leads to another snapshot. */
  async clearCheckpoint(): Promise<void> {
    this.checkpoint = null;
    await this.removeStoredCheckpoint();
  }

  save(): Promise<void> {
    return this.saveMutex.runExclusive(async () => {
      const { checkpoint } = this;
      const hasNewCursor = checkpoint !== null && checkpoint.cursor !== this.storedCheckpoint?.cursor;
      if (hasNewCursor) await this.removeStoredCheckpoint();
      await this.settings.save();
      await this.orders.save();
      if (!hasNewCursor) return;
      await writeJson(this.storage, this.checkpointKey, checkpoint);
      this.storedCheckpoint = checkpoint;
    });
  }

  private async removeStoredCheckpoint(): Promise<void> {
    await this.storage.removeItem(this.checkpointKey);
    this.storedCheckpoint = null;
  }
}
