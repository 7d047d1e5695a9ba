import { randomUUID } from 'node:crypto';
import { LIMITS } from '@wimpel/domain/common/limits';
import type { ChangePage } from '@wimpel/domain/nodes/replication';
import { isUnlockedAt } from '@wimpel/domain/plans/freeTier';
import { chunk, uniq } from 'es-toolkit';
import type { ClubWrite } from '../changes/runClubWrite';
import { isAnyOf } from '../database/isAnyOf';
import { writeNodeRecords } from '../sync/writeNodeRecords';
import { loadClubPlans } from './planQueries';

/** Sends the over-limit orders of the club's unlocked festivals to boards and printers. */
export async function releaseHeldOrders(write: ClubWrite): Promise<void> {
  const { db, clubId, context } = write;
  const plans = await loadClubPlans(write);
  const unlockedIds = uniq(plans.entitlements.flatMap(({ festivalIds }) => festivalIds)).filter((festivalId) =>
    isUnlockedAt(plans, festivalId, context.clock.now()),
  );
  const heldOrders = await db
    .selectFrom('orders')
    .select(['id', 'festivalId'])
    .where((builder) => builder.and({ clubId, isOverLimit: true }))
    .where(isAnyOf('festivalId', unlockedIds))
    .execute();

  for (const festivalId of unlockedIds) {
    const orders = heldOrders.filter((order) => order.festivalId === festivalId);
    for (const batch of chunk(orders, LIMITS.recordsPerOperation)) {
      await writeNodeRecords(
        { ...write, festivalId },
        batch.map((order) => ({ type: 'orderRelease', id: randomUUID(), orderId: order.id })),
      );
    }
  }
}

/** Replication can bring an unlock for an order that is held here, or a hold for a festival that is unlocked here. */
export async function releaseOrdersAfterMerge(write: ClubWrite, { settings, operations }: ChangePage): Promise<void> {
  const hasEntitlement = settings.some(({ type }) => type === 'entitlement');
  const hasHold = operations.some(({ records }) => records.some(({ type }) => type === 'orderHold'));
  if (hasEntitlement || hasHold) await releaseHeldOrders(write);
}
