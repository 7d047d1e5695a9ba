import { canStartFestival } from '@wimpel/domain/fiscal/fiscalMode';
import { getNextUpdatedAt } from '@wimpel/domain/settings/settingVersion';
import { mergeVersionedSettings } from '../settings/writeSettings';
import type { Booking } from '../sync/Booking';
import { findSalesSettings } from './salesSettings';

/** Activates a planned festival when it receives an order. One that cannot start keeps the order and stays planned. */
export async function activateFestival(booking: Booking): Promise<void> {
  if (!booking.records.some((record) => record.type === 'order')) return;
  const settings = await findSalesSettings(booking, booking.getSettingsRevision());
  if (!settings) return;
  const { festival, club } = settings;
  if (festival.status !== 'planned' || !canStartFestival(festival, club)) return;

  // The earliest possible version, so that an admin's concurrent edit on the other node wins.
  const updatedAt = getNextUpdatedAt(0, festival);
  await mergeVersionedSettings(booking, [
    { ...festival, status: 'active', updatedAt, nodeId: booking.context.node.id },
  ]);
}
