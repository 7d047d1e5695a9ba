import { NIL } from 'uuid';
import { DAY_MS, MINUTE_MS, toTimestamp } from '../common/time';
import { getBusinessDay } from '../shifts/getBusinessDay';
import type { RecordStamp } from '../sync/records';
import type { TotalFact } from './measures';

/** Every UTC offset is a multiple of this, so no slot spans two local hours, whatever the time zone and cutoff. */
const SLOT_MS = 15 * MINUTE_MS;

/** Stands for an `authorId` of `null`, which a primary key cannot hold. */
export const NO_AUTHOR_ID = NIL;

export function getSlotStart(timestamp: string): string {
  return toTimestamp(Math.floor(Date.parse(timestamp) / SLOT_MS) * SLOT_MS);
}

export function getTotalKey({ createdAt, authorId }: RecordStamp): TotalFact['key'] {
  return { slotStart: getSlotStart(createdAt), userId: authorId ?? NO_AUTHOR_ID };
}

/** Inverts `getBusinessDay` by binary search, because daylight saving can skip or repeat `cutoffHour`. */
export function getBusinessDayStart(day: string, timeZone: string, cutoffHour: number): string {
  let lowIndex = (Date.parse(day) - DAY_MS) / SLOT_MS;
  let highIndex = (Date.parse(day) + DAY_MS) / SLOT_MS;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (getBusinessDay(toTimestamp(middleIndex * SLOT_MS), timeZone, cutoffHour) < day) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return toTimestamp(lowIndex * SLOT_MS);
}
