import { MINUTE_MS, toTimestamp } from '@wimpel/domain/common/time';
import { canStartFestival } from '@wimpel/domain/fiscal/fiscalMode';
import type { ServerContext } from '../context';
import type { FestivalScope } from '../database/tables';
import type { SalesSettings } from '../festivals/salesSettings';
import { findPeer, isOnSiteNodeLinked } from '../nodes/peerQueries';
import { isFreeLimitReached } from '../plans/planQueries';

/** A running app makes contact several times within this period. */
const STAFF_CONTACT_TIMEOUT_MS = MINUTE_MS;

async function hasStaffContact({ db, clubId, festivalId }: FestivalScope, nowMs: number): Promise<boolean> {
  const contact = await db
    .selectFrom('deviceContacts')
    .select('deviceId')
    .where((builder) => builder.and({ clubId, festivalId }))
    .where('lastContactAt', '>', toTimestamp(nowMs - STAFF_CONTACT_TIMEOUT_MS))
    .limit(1)
    .executeTakeFirst();
  return contact !== undefined;
}

/** False on the cloud node of a hybrid club that hears from neither the on-site node nor a device. */
async function canReachStaff(context: ServerContext, scope: FestivalScope): Promise<boolean> {
  if (!(await findPeer(context, scope.clubId))) return true;
  return (await isOnSiteNodeLinked(context, scope.clubId)) || hasStaffContact(scope, context.clock.now());
}

/** Decides for both the guest page and the order route whether guests can order. */
export async function isOrderingOpen(
  context: ServerContext,
  scope: FestivalScope,
  { club, festival, plans }: SalesSettings,
): Promise<boolean> {
  if (!festival.modules.qr || festival.status === 'closed') return false;
  if (festival.status === 'planned' && !canStartFestival(festival, club)) return false;
  if (await isFreeLimitReached(scope, plans, context.clock.now())) return false;
  return canReachStaff(context, scope);
}
