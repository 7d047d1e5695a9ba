import { randomUUID } from 'node:crypto';
import { CLUB_DEFAULTS } from '@wimpel/domain/accounts/accountSettings';
import { toTimestamp } from '@wimpel/domain/common/time';
import { activateEntitlement } from '@wimpel/domain/plans/activateEntitlement';
import { getCalendarDay } from '@wimpel/domain/plans/calendarDays';
import { createEntitlement } from '@wimpel/domain/plans/createEntitlement';
import { FREE_ORDERS_PER_DAY } from '@wimpel/domain/plans/freeTier';
import { getUnlockFields } from '@wimpel/domain/plans/unlock';
import { filterRecords } from '@wimpel/domain/sync/records';

const getDay = (timeMs = Date.now()) => getCalendarDay(timeMs, CLUB_DEFAULTS.timeZone);

/** The free tier of one club on the fake server. It grants every purchase. */
export class FakePlans {
  constructor(club) {
    this.club = club;
  }

  get entitlements() {
    return this.club.listSettings('entitlement');
  }

  getUnlockFields(festivalId) {
    return getUnlockFields(this.entitlements, festivalId, getDay());
  }

  getUsage(festivalId, day = getDay()) {
    if (this.getUnlockFields(festivalId).unlock !== 'none') return null;
    const orders = this.listRecords('order', ({ createdAt }) => getDay(Date.parse(createdAt)) === day);
    return { day, orderIds: orders.map(({ id }) => id), adminIds: [this.club.account.userId] };
  }

  redeemPurchase({ plan }) {
    const purchase = { id: randomUUID(), plan, purchasedAt: toTimestamp(Date.now()) };
    return this.club.saveSetting(createEntitlement(purchase, this.entitlements, getDay()));
  }

  unlockFestival(festivalId, entitlementId) {
    const { entitlements } = this;
    const { updatedAt: _updatedAt, ...entitlement } = entitlements.find(({ id }) => id === entitlementId);
    for (const { orderId } of this.listRecords('orderHold', (operation) => operation.festivalId === festivalId)) {
      this.bookNodeRecord(festivalId, { type: 'orderRelease', orderId });
    }
    return this.club.saveSetting(activateEntitlement(entitlement, { entitlements, festivalId, today: getDay() }));
  }

  /** Returns whether the order of `operation` was held. */
  holdIfOverLimit({ festivalId, createdAt, records }) {
    const [order] = filterRecords(records, 'order');
    const usage = order && this.getUsage(festivalId, getDay(Date.parse(createdAt)));
    if (!usage || usage.orderIds.length < FREE_ORDERS_PER_DAY) return false;
    this.bookNodeRecord(festivalId, { type: 'orderHold', orderId: order.id });
    return true;
  }

  listRecords(type, isIncluded) {
    return [...this.club.operations.values()].filter(isIncluded).flatMap(({ records }) => filterRecords(records, type));
  }

  bookNodeRecord(festivalId, record) {
    const now = toTimestamp(Date.now());
    const stamp = { registerId: this.club.nodeId, authorId: null, createdAt: now, receivedAt: now };
    this.club.bookOperation({ ...stamp, id: randomUUID(), festivalId, records: [{ ...record, id: randomUUID() }] });
  }
}
