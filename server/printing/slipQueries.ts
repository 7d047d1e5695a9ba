import { deriveOrderState } from '@wimpel/domain/orders/deriveOrderState';
import type { OrderState } from '@wimpel/domain/orders/orderState';
import type { Slip } from '@wimpel/domain/printing/deriveSlip';
import type { SelectQueryBuilder } from 'kysely';
import type { FestivalScope, Tables } from '../database/tables';
import { HttpError } from '../http/HttpError';
import { loadOrderBundles } from '../orders/orderQueries';

const MAX_FAILED_SLIPS = 50;

/** Selects the festival's slips, newest first. */
export function selectSlips({ db, clubId, festivalId }: FestivalScope): SelectQueryBuilder<Tables, 'slips', Slip> {
  return db
    .selectFrom('slips')
    .select(['id', 'orderId', 'printerId', 'userId', 'requestedAt', 'issuedAt', 'content', 'isCopy'])
    .select(['state', 'attempts', 'cause', 'isUnconfirmed', 'isResolved'])
    .where((builder) => builder.and({ clubId, festivalId }))
    .orderBy('requestedAt', 'desc');
}

/** Throws 404 if the festival has no such slip. */
export function getSlip(scope: FestivalScope, id: string): Promise<Slip> {
  return selectSlips(scope)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new HttpError('notFound', `slip ${id} does not exist`));
}

/** Returns the newest unresolved failures, of one user or of everyone. Resolving them brings up older ones. */
export function listFailedSlips(scope: FestivalScope, userId?: string): Promise<Slip[]> {
  return selectSlips(scope)
    .where((builder) => builder.and({ state: 'failed', isResolved: false, userId }))
    .limit(MAX_FAILED_SLIPS)
    .execute();
}

export async function findSlipOrder(scope: FestivalScope, { orderId }: Slip): Promise<OrderState | null> {
  const [bundle] = await loadOrderBundles(scope, orderId ? [orderId] : []);
  return deriveOrderState(bundle?.records ?? []);
}
