import { pick } from 'es-toolkit';
import { RuleError } from '../common/RuleError';
import type { CreateId } from '../common/schemas';
import type { ShiftOpening } from '../shifts/shiftRecords';
import {
  addMovement,
  EMPTY_SHIFT_TOTALS,
  isCashMovement,
  subtractMovement,
  type ShiftTotals,
} from '../shifts/shiftTotals';
import type { ImmutableRecord, Stamped, StampedRecord } from '../sync/records';
import { SOFTWARE_VERSION } from './softwareVersion';

/** What a register needs to know of all its earlier operations in order to write the next one. */
export interface RegisterState {
  lastReceiptNumber: number;
  /** The newest shift, open or closed. */
  lastShift: Pick<ShiftOpening, 'id' | 'number'> | null;
  openShift: Stamped<ShiftOpening> | null;
  /** The totals of `lastShift`. */
  shiftTotals: ShiftTotals;
}

export interface RegisterContext {
  register: RegisterState;
  createId: CreateId;
}

export const INITIAL_REGISTER_STATE: RegisterState = {
  lastReceiptNumber: 0,
  lastShift: null,
  openShift: null,
  shiftTotals: EMPTY_SHIFT_TOTALS,
};

/** Returns the state after a record that this register wrote. */
export function applyToRegister(state: RegisterState, record: StampedRecord): RegisterState {
  switch (record.type) {
    case 'shiftOpening':
      return {
        ...state,
        lastShift: pick(record, ['id', 'number']),
        openShift: record,
        shiftTotals: EMPTY_SHIFT_TOTALS,
      };
    case 'shiftClosing':
      return record.shift.id === state.openShift?.id ? { ...state, openShift: null } : state;
    case 'receipt':
      return { ...state, lastReceiptNumber: record.number, shiftTotals: addMovement(state.shiftTotals, record) };
    case 'cashBookEntry':
      return { ...state, shiftTotals: addMovement(state.shiftTotals, record) };
    default:
      return state;
  }
}

/**
 * Applies what only a node can tell the register: refused records leave the totals, and a shift that was
 * closed on another device is no longer open. Receipt and shift numbers stay used.
 */
export function reconcileRegister(
  state: RegisterState,
  refusedRecords: ImmutableRecord[],
  remotelyClosedShiftIds: string[],
): RegisterState {
  const { openShift } = state;
  if (!openShift) return state;
  if (remotelyClosedShiftIds.includes(openShift.id)) return { ...state, openShift: null };

  const refused = refusedRecords.filter(isCashMovement).filter((movement) => movement.shiftId === openShift.id);
  return refused.length === 0 ? state : { ...state, shiftTotals: refused.reduce(subtractMovement, state.shiftTotals) };
}

/** Throws if the register has an open shift. */
export function createShiftOpening(floatCents: number, { register, createId }: RegisterContext): ShiftOpening {
  if (register.openShift) throw new RuleError('shiftAlreadyOpen', `shift ${register.openShift.id} is open`);
  const number = (register.lastShift?.number ?? 0) + 1;
  return { type: 'shiftOpening', id: createId(), number, floatCents, softwareVersion: SOFTWARE_VERSION };
}

/** Returns the shift for a cash movement, and the record that opens it without a float if none is open. */
export function ensureOpenShift(context: RegisterContext): { shiftId: string; records: ShiftOpening[] } {
  if (context.register.openShift) return { shiftId: context.register.openShift.id, records: [] };
  const opening = createShiftOpening(0, context);
  return { shiftId: opening.id, records: [opening] };
}

/** Returns the short name that people see. Registers are created offline, so they cannot be numbered. */
export function getRegisterCode(registerId: string): string {
  return registerId.slice(-5).toUpperCase();
}
