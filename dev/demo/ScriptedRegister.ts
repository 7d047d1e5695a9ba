import type { Role } from '@wimpel/domain/accounts/permissions';
import { toTimestamp } from '@wimpel/domain/common/time';
import { createOrder } from '@wimpel/domain/orders/createOrder';
import { deriveOrderState } from '@wimpel/domain/orders/deriveOrderState';
import { createDelivery } from '@wimpel/domain/orders/lineActions';
import type { OrderState } from '@wimpel/domain/orders/orderState';
import { createPayment, type PaymentInput } from '@wimpel/domain/receipts/createPayment';
import {
  applyToRegister,
  INITIAL_REGISTER_STATE,
  type RegisterContext,
  type RegisterState,
} from '@wimpel/domain/registers/registerState';
import { stampRecords, type Operation } from '@wimpel/domain/sync/operation';
import type { PushRequest } from '@wimpel/domain/sync/protocol';
import type { ImmutableRecord, StampedRecord } from '@wimpel/domain/sync/records';
import { v7 as createUuid } from 'uuid';
import { createSeedLines, type LineSeed } from './createSeedLines';
import type { SeededFestival } from './seedClub';

/** Writes operations as a device does, but at given times and without storage. For demo data, tests and benchmarks. */
export class ScriptedRegister {
  readonly registerId: string = createUuid();
  readonly deviceId: string = createUuid();
  state: RegisterState = INITIAL_REGISTER_STATE;
  private sequence = 0;
  private readonly operations: Operation[] = [];

  constructor(
    readonly seeded: SeededFestival,
    readonly role: Role,
  ) {}

  write(timeMs: number, buildRecords: (context: RegisterContext) => ImmutableRecord[]): StampedRecord[] {
    const records = buildRecords({ register: this.state, createId: createUuid });
    this.sequence += 1;
    const operation: Operation = {
      id: createUuid(),
      sequence: this.sequence,
      authorId: this.seeded.userIds[this.role],
      createdAt: toTimestamp(timeMs),
      knownRoles: [this.role],
      knownFestivalUpdatedAt: this.seeded.festival.updatedAt,
      records,
    };
    this.operations.push(operation);
    const stampedRecords = stampRecords(operation, this.registerId, operation.createdAt);
    this.state = stampedRecords.reduce(applyToRegister, this.state);
    return stampedRecords;
  }

  takeOrder(timeMs: number, tableNo: number, seeds: LineSeed[]): OrderState {
    const lines = createSeedLines(this.seeded.menu, seeds);
    const state = deriveOrderState(
      this.write(timeMs, ({ createId }) => [createOrder({ tableNo, lines, tableLines: [] }, createId)]),
    );
    if (!state) throw new Error('operation contains no order record');
    return state;
  }

  deliverOrder(timeMs: number, { lines }: OrderState): StampedRecord[] {
    return this.write(timeMs, ({ createId }) => lines.map((line) => createDelivery({ line, qty: line.qty }, createId)));
  }

  payOrder(timeMs: number, { order, lines }: OrderState, overrides: Partial<PaymentInput> = {}): StampedRecord[] {
    const selections = lines.map((line) => ({ line, qty: line.unpaidQty }));
    const input = { club: this.seeded.club, tableNo: order.tableNo, selections, tipCents: 0, cashGivenCents: null };
    return this.write(timeMs, (context) => createPayment({ ...input, ...overrides }, context));
  }

  /** Returns a push of the operations written since the last call. */
  takePush(): Omit<PushRequest, 'operations'> & { operations: Operation[] } {
    const { registerId, deviceId, seeded } = this;
    return { festivalId: seeded.festivalId, registerId, deviceId, operations: this.operations.splice(0) };
  }
}
