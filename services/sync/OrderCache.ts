import { compareStrings } from '@wimpel/domain/common/compareStrings';
import { deriveOrderState } from '@wimpel/domain/orders/deriveOrderState';
import { isOrderComplete, isOrderExpired, type OrderState } from '@wimpel/domain/orders/orderState';
import type { OrderBundle, StampedRecord } from '@wimpel/domain/sync/records';
import { uniqBy } from 'es-toolkit';
import { filterKeys, readManyJson } from '@/services/storage/jsonStorage';
import type { KeyValueStorage } from '@/types/adapters';
import { DirtyKeys } from './DirtyKeys';

/** Complete orders are kept only so that a recent tick can be undone and a recent payment reversed. */
const MAX_COMPLETE_ORDERS = 100;

interface CachedOrder extends OrderBundle {
  state: OrderState | null;
}

/** The node's copy of a record replaces the device's own, which lacks `receivedAt`. */
function isAlreadyCached(record: StampedRecord, cachedRecords: StampedRecord[]): boolean {
  return cachedRecords.some(
    (cached) => cached.id === record.id && (cached.receivedAt !== null || record.receivedAt === null),
  );
}

/** The festival's open orders: the union of the node's records and this device's own. */
export class OrderCache {
  private readonly orders = new Map<string, CachedOrder>();
  private readonly keyPrefix: string;
  private readonly dirtyOrderIds: DirtyKeys;

  constructor(
    private readonly storage: KeyValueStorage,
    cacheKeyPrefix: string,
  ) {
    this.keyPrefix = `${cacheKeyPrefix}order/`;
    this.dirtyOrderIds = new DirtyKeys(storage, this.keyPrefix);
  }

  async load(allKeys: readonly string[]): Promise<void> {
    for (const bundle of await readManyJson<OrderBundle>(this.storage, filterKeys(allKeys, this.keyPrefix))) {
      this.orders.set(bundle.orderId, { ...bundle, state: deriveOrderState(bundle.records) });
    }
  }

  listStates(): OrderState[] {
    return [...this.orders.values()].map((order) => order.state).filter((state) => state !== null);
  }

  merge(bundles: OrderBundle[]): void {
    for (const { orderId, records } of bundles) {
      const cachedRecords = this.orders.get(orderId)?.records ?? [];
      const newRecords = records.filter((record) => !isAlreadyCached(record, cachedRecords));
      if (newRecords.length > 0)
        this.setRecords(
          orderId,
          uniqBy([...newRecords, ...cachedRecords], (record) => record.id),
        );
    }
  }

  /** Complete orders are removed too, because the node of the snapshot may lack the records that completed them. */
  replace(bundles: OrderBundle[]): void {
    for (const orderId of this.orders.keys()) this.remove(orderId);
    for (const { orderId, records } of bundles) this.setRecords(orderId, records);
  }

  /** Removes this device's records of operations that the node refused. */
  removeOperations(operationIds: Set<string>): void {
    if (operationIds.size === 0) return;
    for (const { orderId, records } of this.orders.values()) {
      const keptRecords = records.filter(
        (record) => record.receivedAt !== null || !operationIds.has(record.operationId),
      );
      if (keptRecords.length < records.length) this.setRecords(orderId, keptRecords);
    }
  }

  /** Removes expired orders and all but the newest complete ones, except for `queuedOrderIds`. */
  prune(nowMs: number, queuedOrderIds: Set<string>): void {
    const surplusStates = new Set(
      this.listStates()
        .filter(isOrderComplete)
        .sort((left, right) => compareStrings(right.lastRecordAt, left.lastRecordAt))
        .slice(MAX_COMPLETE_ORDERS),
    );
    for (const { orderId, state } of this.orders.values()) {
      const isObsolete = !state || isOrderExpired(state, nowMs) || surplusStates.has(state);
      if (isObsolete && !queuedOrderIds.has(orderId)) this.remove(orderId);
    }
  }

  save(): Promise<void> {
    return this.dirtyOrderIds.flush((orderId): OrderBundle | undefined => {
      const order = this.orders.get(orderId);
      return order && { orderId, records: order.records };
    });
  }

  private setRecords(orderId: string, records: StampedRecord[]): void {
    this.orders.set(orderId, { orderId, records, state: deriveOrderState(records) });
    this.dirtyOrderIds.add(orderId);
  }

  private remove(orderId: string): void {
    this.orders.delete(orderId);
    this.dirtyOrderIds.add(orderId);
  }
}
