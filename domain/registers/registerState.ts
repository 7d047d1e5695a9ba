import type { CreateId } from '../common/schemas';
import type { ShiftOpening } from '../shifts/shiftRecords';
import type { Stamped, StampedRecord } from '../sync/records';

/** What a register needs to know of all its earlier operations in order to write the next one. */
export interface RegisterState {
  lastReceiptNumber: number;
  openShift: Stamped<ShiftOpening> | null;
}

export interface RegisterContext {
  register: RegisterState;
  createId: CreateId;
}

export const INITIAL_REGISTER_STATE: RegisterState = { lastReceiptNumber: 0, openShift: null };

/** Returns the state after a record that this register wrote. */
export function applyToRegister(state: RegisterState, record: StampedRecord): RegisterState {
  switch (record.type) {
    case 'shiftOpening':
      return { ...state, openShift: record };
    case 'receipt':
      return { ...state, lastReceiptNumber: record.number };
    default:
      return state;
  }
}

/** Returns the shift for a cash movement, and the record that opens it without a float if none is open. */
export function ensureOpenShift({ register, createId }: RegisterContext): { shiftId: string; records: ShiftOpening[] } {
  if (register.openShift) return { shiftId: register.openShift.id, records: [] };
  const shiftId = createId();
  return { shiftId, records: [{ type: 'shiftOpening', id: shiftId, floatCents: 0 }] };
}

/** Returns the short name that people see. Registers are created offline, so they cannot be numbered. */
export function getRegisterCode(registerId: string): string {
  return registerId.slice(0, 5).toUpperCase();
}
