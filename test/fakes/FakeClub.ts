import { randomUUID } from 'node:crypto';
import { CLUB_DEFAULTS } from '@wimpel/domain/accounts/accountSettings';
import { toTimestamp } from '@wimpel/domain/common/time';
import { deriveOrderState } from '@wimpel/domain/orders/deriveOrderState';
import { isOrderComplete, isOrderExpired } from '@wimpel/domain/orders/orderState';
import { getNextUpdatedAt } from '@wimpel/domain/settings/settingVersion';
import { admitOperations } from '@wimpel/domain/sync/admitOperations';
import { createOrderEvents } from '@wimpel/domain/sync/events';
import { stampRecords } from '@wimpel/domain/sync/operation';
import { EMPTY_ACKNOWLEDGEMENT } from '@wimpel/domain/sync/protocol';
import { getOrderIds, groupIntoBundles } from '@wimpel/domain/sync/records';
import { EMPTY_TOTALS } from '@wimpel/domain/sync/totals';
import { sortBy } from 'es-toolkit';
import { FakePlans } from './FakePlans';

export class FakeHttpError extends Error {
  constructor(code, field) {
    super(code);
    Object.assign(this, { code, field });
  }
}

function isOpen({ records }) {
  const state = deriveOrderState(records);
  return state && !isOrderComplete(state) && !isOrderExpired(state, Date.now());
}

/** One club's data on the fake server. */
export class FakeClub {
  tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
  settings = new Map();
  operations = new Map();
  changes = [];
  plans = new FakePlans(this);

  constructor({ email, password, clubName }, { nodeId, emitter }) {
    const [clubId, userId] = [randomUUID(), randomUUID()];
    Object.assign(this, { password, nodeId, emitter });
    this.account = { clubId, userId, clubName, email, displayName: 'Martina', isClubAdmin: true, isLastAdmin: true };
    this.saveSetting({ ...CLUB_DEFAULTS, type: 'club', id: clubId, name: clubName });
    this.saveSetting({ type: 'user', id: userId, displayName: 'Martina' });
    this.saveSetting({ type: 'roleGrant', id: randomUUID(), userId, role: 'admin' });
  }

  listSettings(type) {
    return [...this.settings.values()].filter((setting) => setting.type === type);
  }

  hasFestival(festivalId) {
    return this.settings.has(`festival/${festivalId}`);
  }

  saveSetting(draft) {
    const key = `${draft.type}/${draft.id}`;
    const updatedAt = getNextUpdatedAt(Date.now(), this.settings.get(key));
    const setting = { festivalId: null, isArchived: false, updatedAt, nodeId: this.nodeId, ...draft };
    this.settings.set(key, setting);
    this.changes.push({ id: randomUUID(), settingKey: key, orderIds: [] });
    this.emitter.emit(setting.festivalId, {
      name: 'settings:changed',
      payload: { version: this.changes.length, orders: [] },
    });
    return setting;
  }

  push(request) {
    if (!this.hasFestival(request.festivalId)) throw new FakeHttpError('notFound', 'festivalId');
    const operations = admitOperations(request, {
      festival: this.settings.get(`festival/${request.festivalId}`),
      uploadedBy: this.account.userId,
      getGrants: (userId) => this.listSettings('roleGrant').filter((grant) => grant.userId === userId),
      nowMs: Date.now(),
    });
    const results = operations.map((operation) => {
      const isKnown = this.operations.has(operation.id);
      const isOverLimit = !isKnown && this.plans.holdIfOverLimit(operation);
      if (!isKnown) this.bookOperation(operation);
      const { refusal, flags } = this.operations.get(operation.id);
      return { operationId: operation.id, isKnown, refusal, flags, ...(isOverLimit && { isOverLimit }) };
    });
    return { results, acknowledged: this.getAcknowledgement(request.registerId) };
  }

  pull({ festivalId, since, registerId }) {
    if (!this.hasFestival(festivalId)) throw new FakeHttpError('notFound', 'festivalId');
    const cursorIndex = this.changes.findIndex((change) => change.id === since);
    if (since && cursorIndex === -1) throw new FakeHttpError('unknownCursor', 'since');

    const changes = this.changes.slice(cursorIndex + 1);
    const isChanged = ({ orderId }) => changes.some((change) => change.orderIds.includes(orderId));
    const changedSettings = new Set(changes.flatMap((change) => this.settings.get(change.settingKey) ?? []));
    return {
      cursor: this.changes.at(-1).id,
      version: this.changes.length,
      hasMore: false,
      totals: changes.length > 0 ? { ...EMPTY_TOTALS, freeTier: this.plans.getUsage(festivalId) } : null,
      nodeTime: toTimestamp(Date.now()),
      acknowledged: this.getAcknowledgement(registerId),
      settings: [...changedSettings].filter((setting) => [null, festivalId].includes(setting.festivalId)),
      orders: this.listBundles(festivalId).filter(since ? isChanged : isOpen),
    };
  }

  bookOperation(operation) {
    this.operations.set(operation.id, operation);
    this.changes.push({ id: randomUUID(), orderIds: operation.records.flatMap(getOrderIds) });
    for (const event of createOrderEvents(
      operation.records,
      this.listBundles(operation.festivalId),
      this.changes.length,
    )) {
      this.emitter.emit(operation.festivalId, event);
    }
  }

  listBundles(festivalId) {
    const operations = [...this.operations.values()].filter((operation) => operation.festivalId === festivalId);
    return groupIntoBundles(
      operations.flatMap((operation) => stampRecords(operation, operation.registerId, operation.receivedAt)),
    );
  }

  getAcknowledgement(registerId) {
    const operations = [...this.operations.values()].filter((operation) => operation.registerId === registerId);
    const last = sortBy(operations, ['sequence']).findLast((operation, index) => operation.sequence === index + 1);
    return last ? { sequence: last.sequence, operationId: last.id } : EMPTY_ACKNOWLEDGEMENT;
  }
}
