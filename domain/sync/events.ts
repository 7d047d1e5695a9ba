import { getOrderIds, type ImmutableRecord, type OrderBundle, type RecordType } from './records';

export const ORDER_EVENT_NAMES = ['order:created', 'order:updated', 'line:delivered'] as const;

export type OrderEventName = (typeof ORDER_EVENT_NAMES)[number];

export interface EventPayload {
  /** The club version after the commit. */
  version: number;
  /** All records of each changed order. Empty unless the event is one of `ORDER_EVENT_NAMES`. */
  orders: OrderBundle[];
}

export interface FestivalEvent {
  name: OrderEventName | 'backlog:booked' | 'needed:changed' | 'settings:changed' | 'slip:failed';
  payload: EventPayload;
}

/** The events that a device answers with a pull. */
export const PULL_EVENT_NAMES: FestivalEvent['name'][] = ['backlog:booked', 'settings:changed', 'slip:failed'];

/** A larger booking is a backlog. Its events would send every device up to three copies of what it pulls anyway. */
const MAX_ANNOUNCED_RECORDS = 50;

const TYPES_THAT_CHANGE_NEEDED: RecordType[] = ['order', 'lineReplacement', 'delivery', 'deliveryUndo', 'cancellation'];

function getEventName(record: ImmutableRecord): OrderEventName {
  if (record.type === 'order') return 'order:created';
  return record.type === 'delivery' ? 'line:delivered' : 'order:updated';
}

function createBundleEvents(newRecords: ImmutableRecord[], bundles: OrderBundle[], version: number): FestivalEvent[] {
  if (bundles.length > 0 && newRecords.length > MAX_ANNOUNCED_RECORDS) {
    return [{ name: 'backlog:booked', payload: { version, orders: [] } }];
  }
  const events: FestivalEvent[] = [];
  for (const name of ORDER_EVENT_NAMES) {
    const orderIds = new Set(newRecords.filter((record) => getEventName(record) === name).flatMap(getOrderIds));
    const orders = bundles.filter((bundle) => orderIds.has(bundle.orderId));
    if (orders.length > 0) events.push({ name, payload: { version, orders } });
  }
  return events;
}

/** Returns the events that announce `newRecords` of one festival. */
export function createOrderEvents(
  newRecords: ImmutableRecord[],
  bundles: OrderBundle[],
  version: number,
): FestivalEvent[] {
  const events = createBundleEvents(newRecords, bundles, version);
  if (newRecords.some((record) => TYPES_THAT_CHANGE_NEEDED.includes(record.type))) {
    events.push({ name: 'needed:changed', payload: { version, orders: [] } });
  }
  if (newRecords.some((record) => record.type === 'slipResult' && record.outcome === 'failed')) {
    events.push({ name: 'slip:failed', payload: { version, orders: [] } });
  }
  return events;
}
