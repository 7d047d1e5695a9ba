import type { Permission } from '../accounts/permissions';
import type { ModuleName } from '../festivals/festival';
import type { Receipt } from '../receipts/receipt';
import type { ImmutableRecord } from './records';

export interface RecordRequirements {
  /** `null` if only a node may write the record. */
  permission: Permission | null;
  modules: ModuleName[];
}

interface ReceiptOwner {
  authorId: string | null;
  shiftId: string | undefined;
}

/** A waiter may reverse only their own receipts of the open shift. */
export function getReversalPermission(original: ReceiptOwner, reversing: ReceiptOwner): Permission {
  return original.authorId === reversing.authorId && original.shiftId === reversing.shiftId ? 'takeCash' : 'manageCash';
}

function getDepositModules(lines: { depositCents: number }[]): ModuleName[] {
  return lines.some((line) => line.depositCents > 0) ? ['deposit'] : [];
}

function getReceiptRequirements(receipt: Receipt, authorId: string): RecordRequirements {
  // A reversal repeats its original, so it needs none of the original's modules.
  if (receipt.reversal) {
    return { permission: getReversalPermission(receipt.reversal, { authorId, shiftId: receipt.shiftId }), modules: [] };
  }
  const voucherModules: ModuleName[] = receipt.promotionId ? ['vouchers'] : [];
  // A receipt without lines is a deposit return outside a bill.
  const permission = receipt.lines.length > 0 ? 'takeCash' : 'manageCash';
  return { permission, modules: [...voucherModules, ...getDepositModules(receipt.depositReturns)] };
}

/** Returns what the user `authorId` needs in order to write `record` on a device, as one of `operationRecords`. */
export function getRecordRequirements(
  record: ImmutableRecord,
  authorId: string,
  operationRecords: ImmutableRecord[],
): RecordRequirements {
  switch (record.type) {
    case 'order':
      return { permission: record.source === 'staff' ? 'takeOrders' : null, modules: getDepositModules(record.lines) };
    case 'lineReplacement':
    case 'tableMove':
      return { permission: 'takeOrders', modules: [] };
    case 'orderHold':
    case 'orderRelease':
      return { permission: null, modules: [] };
    case 'cancellation':
      return { permission: record.kind === 'writeOff' ? 'manageCash' : 'takeOrders', modules: [] };
    case 'delivery': {
      const isCounterSale = operationRecords.some(({ type, id }) => type === 'order' && id === record.orderId);
      return { permission: isCounterSale ? 'takeOrders' : 'serveOrders', modules: [] };
    }
    case 'deliveryUndo':
      return { permission: 'serveOrders', modules: [] };
    case 'stockMovement':
      return { permission: 'administer', modules: ['stock'] };
    case 'slip':
    case 'slipResult':
      return { permission: null, modules: ['printing'] };
    case 'receipt':
      return getReceiptRequirements(record, authorId);
    case 'fiscalSignature':
      return { permission: null, modules: [] };
    case 'shiftOpening':
      return { permission: 'takeCash', modules: [] };
    case 'shiftClosing':
      return { permission: record.isRemote ? 'manageCash' : 'takeCash', modules: [] };
    case 'guestOrderCopy':
    case 'cashBookEntry':
    case 'review':
      return { permission: 'manageCash', modules: [] };
  }
}
