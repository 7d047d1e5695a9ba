import type { ShiftListItem } from './shiftSummary';

export interface UnreachableDevice {
  deviceId: string;
  userId: string;
  lastContactAt: string;
}

/** The response of `GET /festivals/:festivalId/closing-checklist`. Devices know the open tables themselves. */
export interface ClosingChecklist {
  openShifts: ShiftListItem[];
  /** The devices that may hold unsent sales. */
  unreachableDevices: UnreachableDevice[];
  unreviewedCount: number;
  /** The receipts that have neither a signature nor a recorded cause. */
  unexplainedCount: number;
}
