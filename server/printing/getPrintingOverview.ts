import { deriveDigitalSlips } from '@wimpel/domain/printing/createSlipDrafts';
import type { Slip } from '@wimpel/domain/printing/deriveSlip';
import type { PrintingOverview } from '@wimpel/domain/printing/printProtocol';
import { orderBy } from 'es-toolkit';
import { isAnyOf } from '../database/isAnyOf';
import type { FestivalScope } from '../database/tables';
import { loadOrderBundles } from '../orders/orderQueries';
import { listFestivalSettings } from '../settings/settingQueries';
import { listFailedSlips, selectSlips } from './slipQueries';

const RECENT_SLIP_COUNT = 50;

async function listRecentDigitalSlips(scope: FestivalScope): Promise<Slip[]> {
  const { db, clubId, festivalId } = scope;
  const orders = await db
    .selectFrom('orders')
    .select('id')
    .where((builder) => builder.and({ clubId, festivalId }))
    .orderBy('createdAt', 'desc')
    .limit(RECENT_SLIP_COUNT)
    .execute();
  const orderIds = orders.map((order) => order.id);
  const paperSlips = await selectSlips(scope).where(isAnyOf('orderId', orderIds)).execute();
  return (await loadOrderBundles(scope, orderIds)).flatMap((bundle) => deriveDigitalSlips(bundle, paperSlips));
}

async function loadLastSlips(scope: FestivalScope): Promise<Record<string, Slip>> {
  const lastSlipByPrinterId: Record<string, Slip> = {};
  for (const { id } of await listFestivalSettings(scope, 'printer')) {
    const slip = await selectSlips(scope)
      .where('printerId', '=', id)
      .where((builder) => builder('state', '=', 'printed').or('cause', '<>', 'expired'))
      .limit(1)
      .executeTakeFirst();
    if (slip) lastSlipByPrinterId[id] = slip;
  }
  return lastSlipByPrinterId;
}

export async function getPrintingOverview(scope: FestivalScope): Promise<PrintingOverview> {
  const paperSlips = await selectSlips(scope).limit(RECENT_SLIP_COUNT).execute();
  const slips = [...paperSlips, ...(await listRecentDigitalSlips(scope))];
  return {
    lastSlipByPrinterId: await loadLastSlips(scope),
    failedSlips: await listFailedSlips(scope),
    recentSlips: orderBy(slips, ['requestedAt', 'id'], ['desc']).slice(0, RECENT_SLIP_COUNT),
  };
}
