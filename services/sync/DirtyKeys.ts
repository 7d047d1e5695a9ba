import { writeManyJson } from '@/services/storage/jsonStorage';
import type { KeyValueStorage } from '@/types/adapters';

/** Tracks which values of a cache differ from those stored under `keyPrefix`. */
export class DirtyKeys {
  private readonly keys = new Set<string>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {}

  add(key: string): void {
    this.keys.add(key);
  }

  /** Stores the value of each dirty key. A value of `undefined` removes the key. */
  async flush(getValue: (key: string) => unknown): Promise<void> {
    const keys = [...this.keys];
    this.keys.clear();
    try {
      await writeManyJson(
        this.storage,
        keys.map((key) => [this.keyPrefix + key, getValue(key)]),
      );
    } catch (error) {
      for (const key of keys) this.keys.add(key);
      throw error;
    }
  }
}
