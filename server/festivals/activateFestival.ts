import { canStartFestival } from '@wimpel/domain/fiscal/fiscalMode';
import { getNextUpdatedAt } from '@wimpel/domain/settings/settingVersion';
import { findSetting } from '../settings/settingQueries';
import { mergeVersionedSettings } from '../settings/writeSettings';
import type { Booking } from '../sync/Booking';

/** Activates a planned festival when it receives an order. One that cannot start keeps the order and stays planned. */
export async function activateFestival(booking: Booking): Promise<void> {
  if (!booking.records.some((record) => record.type === 'order')) return;
  const festival = await findSetting(booking, 'festival', booking.festivalId);
  if (festival?.status !== 'planned') return;
  const club = await findSetting(booking, 'club', booking.clubId);
  if (!club || !canStartFestival(festival, club)) return;

  // The earliest possible version, so that an admin's concurrent edit on the other node wins.
  const updatedAt = getNextUpdatedAt(0, festival);
  await mergeVersionedSettings(booking, [
    { ...festival, status: 'active', updatedAt, nodeId: booking.context.node.id },
  ]);
}
