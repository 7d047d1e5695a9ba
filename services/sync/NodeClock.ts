import { SECOND_MS, type Clock } from '@wimpel/domain/common/time';
import { readJson, writeJson } from '@/services/storage/jsonStorage';
import type { KeyValueStorage } from '@/types/adapters';

const OFFSET_KEY = 'clockOffsetMs';
const TOLERANCE_MS = SECOND_MS;

/** The device clock plus the last measured offset to the node. */
export class NodeClock implements Clock {
  private offsetMs = 0;

  constructor(
    private readonly deviceClock: Clock,
    private readonly storage: KeyValueStorage,
  ) {}

  async load(): Promise<void> {
    this.offsetMs = (await readJson<number>(this.storage, OFFSET_KEY)) ?? 0;
  }

  now(): number {
    return this.deviceClock.now() + this.offsetMs;
  }

  /** Corrects the offset unless `nodeTime` lies between the request's start, `sentAtMs`, and now. */
  async adjust(nodeTime: string, sentAtMs: number): Promise<void> {
    const halfRoundTripMs = (this.now() - sentAtMs) / 2;
    const errorMs = Math.round(Date.parse(nodeTime) - sentAtMs - halfRoundTripMs);
    if (Math.abs(errorMs) <= halfRoundTripMs + TOLERANCE_MS) return;
    this.offsetMs += errorMs;
    await writeJson(this.storage, OFFSET_KEY, this.offsetMs);
  }
}
