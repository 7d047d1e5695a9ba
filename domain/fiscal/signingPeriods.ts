import { chunk } from 'es-toolkit';
import type { Festival } from '../festivals/festival';

const MIN_TIMESTAMP = '1000-01-01T00:00:00.000Z';
export const MAX_TIMESTAMP = '3000-01-01T00:00:00.000Z';

/** Includes both bounds. */
export interface Period {
  startedAt: string;
  endedAt: string;
}

export function isInPeriod(timestamp: string, { startedAt, endedAt }: Period): boolean {
  return startedAt <= timestamp && timestamp <= endedAt;
}

/** Returns the periods in which the fiscal module was switched on. */
export function listSigningPeriods({ modules, fiscalSwitchedAt }: Festival): Period[] {
  const wasInitiallyOn = fiscalSwitchedAt.length % 2 === 0 ? modules.fiscal : !modules.fiscal;
  const bounds = wasInitiallyOn ? [MIN_TIMESTAMP, ...fiscalSwitchedAt] : fiscalSwitchedAt;
  return chunk(bounds, 2).map(([startedAt = MIN_TIMESTAMP, endedAt = MAX_TIMESTAMP]) => ({ startedAt, endedAt }));
}

export function hasSigningPeriods(festival: Festival): boolean {
  return listSigningPeriods(festival).length > 0;
}

/** The time of a record decides, so switching the module never changes what earlier receipts show. */
export function isSigningRequired(festival: Festival, createdAt: string): boolean {
  return listSigningPeriods(festival).some((period) => isInPeriod(createdAt, period));
}
