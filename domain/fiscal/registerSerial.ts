import type { RecordStamp, StampedRecord } from '../sync/records';

export const REGISTER_SERIAL_PREFIX = 'WIMPEL-';
/** The UUID without its timestamp. The serial then fits one line of a narrow receipt. */
const SERIAL_DIGIT_COUNT = 20;

/** Returns the serial for receipts, the module and the tax office. Its digits end with the register code. */
export function getRegisterSerial(registerId: string): string {
  return REGISTER_SERIAL_PREFIX + registerId.replaceAll('-', '').slice(-SERIAL_DIGIT_COUNT).toUpperCase();
}

/** A node serves many festivals, so the guest orders that it writes form one register per festival. */
export function getFiscalRegisterId(stamp: Pick<RecordStamp, 'registerId' | 'authorId'>, festivalId: string): string {
  return stamp.authorId === null ? festivalId : stamp.registerId;
}

/** A closing is signed for the register of its shift, whichever device wrote it. */
export function getSigningSerial(record: StampedRecord, festivalId: string): string {
  return getRegisterSerial(
    record.type === 'shiftClosing' ? record.shift.registerId : getFiscalRegisterId(record, festivalId),
  );
}
