import { MINUTE_MS, toTimestamp } from '@wimpel/domain/common/time';
import type { Festival } from '@wimpel/domain/festivals/festival';
import { canStartFestival } from '@wimpel/domain/fiscal/fiscalMode';
import type { ServerContext } from '../context';
import type { FestivalScope } from '../database/tables';
import { findPeer, isOnSiteNodeLinked } from '../nodes/peerQueries';
import { isFreeLimitReached } from '../plans/planQueries';
import { getSetting } from '../settings/settingQueries';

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
  festival: Festival,
): Promise<boolean> {
  if (!festival.modules.qr || festival.status === 'closed') return false;
  if (!canStartFestival(festival, await getSetting(scope, 'club', scope.clubId)) && festival.status === 'planned')
    return false;
  if (await isFreeLimitReached(scope, context.clock.now())) return false;
  return canReachStaff(context, scope);
}
