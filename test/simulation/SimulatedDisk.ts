import { parseRegisterKey } from '@/services/sync/storageKeys';
import { SimulatedFault } from './SimulatedFault';

/** The map behind a device's storage. It can crash the app during a write, and it notes every stored operation. */
export class SimulatedDisk extends Map {
  /** By id. Unlike the stored values, the app cannot remove or overwrite these. */
  persistedOperations = new Map();
  /** `{ writeCount, isWritePersisted }`: the write at which the app dies, and whether it still reaches the disk. */
  plannedCrash = null;
  hasCrashed = false;
  lastKey = '';

  set(key, value) {
    this.applyWrite(key, () => {
      super.set(key, value);
      if (!key.includes('/entry/')) return;
      const { operation } = JSON.parse(value);
      this.persistedOperations.set(operation.id, { ...operation, registerId: parseRegisterKey(key).registerId });
    });
  }

  delete(key) {
    this.applyWrite(key, () => super.delete(key));
  }

  applyWrite(key, write) {
    if (this.hasCrashed) throw new SimulatedFault('app is not running');
    // The number of settings buckets depends on ids that the seed does not control, so a run of them counts once.
    const isFurtherBucket = [this.lastKey, key].every((written) => written.includes('/settings/'));
    this.lastKey = key;
    if (this.plannedCrash && !isFurtherBucket) this.plannedCrash.writeCount -= 1;
    if (this.plannedCrash?.writeCount !== 0) return write();

    if (this.plannedCrash.isWritePersisted) write();
    this.hasCrashed = true;
    throw new SimulatedFault('crash during a storage write');
  }

  clearCrash() {
    this.plannedCrash = null;
    this.hasCrashed = false;
  }
}
