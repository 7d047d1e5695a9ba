import type { Setting } from '@wimpel/domain/settings/setting';
import { DEVICE_SETTING_TYPES } from '@wimpel/domain/sync/isSettingVisible';
import type { OrderBundle } from '@wimpel/domain/sync/records';
import { dropWhile } from 'es-toolkit';
import type { FestivalScope } from '../database/tables';
import { listOpenOrderIds, loadOrderBundles } from '../orders/orderQueries';
import { listSettingsPage } from '../settings/settingQueries';
import type { SnapshotPosition } from './cursor';

const SETTINGS_PAGE_SIZE = 1000;
const ORDERS_PAGE_SIZE = 200;
const ORDERS_SECTION = 'orders';
const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

export interface SnapshotPage {
  settings: Setting[];
  orders: OrderBundle[];
  next: SnapshotPosition | null;
}

/** Pages through each setting type and then the open orders. `start` is `null` for the first page. */
export async function readSnapshotPage(
  scope: FestivalScope,
  start: SnapshotPosition | null,
  nowMs: number,
): Promise<SnapshotPage> {
  const getAfterId = (section: string): string => (start?.section === section ? start.afterId : LOWEST_ID);
  const settings: Setting[] = [];

  for (const type of dropWhile(DEVICE_SETTING_TYPES, (section) => start !== null && section !== start.section)) {
    settings.push(...(await listSettingsPage(scope, type, getAfterId(type), SETTINGS_PAGE_SIZE - settings.length)));
    const lastOfFullPage = settings[SETTINGS_PAGE_SIZE - 1];
    if (lastOfFullPage) return { settings, orders: [], next: { section: type, afterId: lastOfFullPage.id } };
  }

  const orderIds = await listOpenOrderIds(scope, nowMs, getAfterId(ORDERS_SECTION), ORDERS_PAGE_SIZE);
  const lastIdOfFullPage = orderIds[ORDERS_PAGE_SIZE - 1];
  return {
    settings,
    orders: await loadOrderBundles(scope, orderIds),
    next: lastIdOfFullPage ? { section: ORDERS_SECTION, afterId: lastIdOfFullPage } : null,
  };
}
