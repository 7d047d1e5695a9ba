import type { Setting } from '@wimpel/domain/settings/setting';
import {
  createSettingsIndex,
  listIndexedSettings,
  mergeSettings,
  type SettingsIndex,
} from '@wimpel/domain/settings/settingsIndex';
import { filterKeys, readManyJson } from '@/services/storage/jsonStorage';
import type { KeyValueStorage } from '@/types/adapters';
import { DirtyKeys } from './DirtyKeys';

/** Sixteen buckets keep each stored value small, even with the largest menu. Only the end of an id is random. */
function getBucket(setting: Setting): string {
  return setting.id.slice(-1);
}

export class SettingsCache {
  index: SettingsIndex = createSettingsIndex();
  private readonly keyPrefix: string;
  private readonly dirtyBuckets: DirtyKeys;

  constructor(
    private readonly storage: KeyValueStorage,
    cacheKeyPrefix: string,
  ) {
    this.keyPrefix = `${cacheKeyPrefix}settings/`;
    this.dirtyBuckets = new DirtyKeys(storage, this.keyPrefix);
  }

  async load(allKeys: readonly string[]): Promise<void> {
    const buckets = await readManyJson<Setting[]>(this.storage, filterKeys(allKeys, this.keyPrefix));
    this.index = mergeSettings(createSettingsIndex(), buckets.flat());
  }

  merge(settings: Setting[]): void {
    this.index = mergeSettings(this.index, settings);
    for (const setting of settings) this.dirtyBuckets.add(getBucket(setting));
  }

  replace(settings: Setting[]): void {
    for (const setting of listIndexedSettings(this.index)) this.dirtyBuckets.add(getBucket(setting));
    this.index = createSettingsIndex();
    this.merge(settings);
  }

  save(): Promise<void> {
    return this.dirtyBuckets.flush((bucket) =>
      listIndexedSettings(this.index).filter((setting) => getBucket(setting) === bucket),
    );
  }
}
