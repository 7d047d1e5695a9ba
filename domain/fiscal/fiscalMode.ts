import { z } from 'zod';
import type { Club } from '../accounts/accountSettings';
import { RuleError } from '../common/RuleError';
import type { Festival } from '../festivals/festival';
import type { ImmutableRecord } from '../sync/records';

export const fiscalModeSchema = z.enum(['off', 'on', 'mandatory']);
export const fiscalModeRequestSchema = z.object({ mode: fiscalModeSchema });

export type FiscalMode = z.infer<typeof fiscalModeSchema>;

export function getFiscalMode({ modules, isFiscalMandatory }: Festival): FiscalMode {
  if (!modules.fiscal) return 'off';
  return isFiscalMandatory ? 'mandatory' : 'on';
}

export function hasTaxDetails({ address, taxNumber }: Club): boolean {
  return address !== null && taxNumber !== null;
}

/** Returns whether the module has passed a connection test and the club has its tax details. */
export function isFiscalSetupComplete(festival: Festival, club: Club): boolean {
  return festival.signingNodeId !== null && hasTaxDetails(club);
}

export function canStartFestival(festival: Festival, club: Club): boolean {
  return getFiscalMode(festival) !== 'mandatory' || isFiscalSetupComplete(festival, club);
}

/**
 * Throws if `records` hold an order that would start a festival which cannot start. Only the device calls it,
 * before it writes. A node books such an order, because its cash may have moved.
 */
export function assertOrderCanStartFestival(records: ImmutableRecord[], festival: Festival, club: Club): void {
  if (festival.status !== 'planned' || canStartFestival(festival, club)) return;
  if (records.some((record) => record.type === 'order')) {
    throw new RuleError('fiscalNotReady', `festival ${festival.id} needs a tested fiscal module and tax details`);
  }
}
