import { readdirSync } from 'node:fs';
import path from 'node:path';
import { isUnpaidGuestOrder } from '@wimpel/domain/orders/orderState';
import { createTestGuest } from '../support/testGuest';

export const SIGNED_OUT_ROUTES = [
  '/auth/forgot-password',
  '/auth/register',
  '/auth/reset-password',
  '/auth/sign-in',
  '/connect',
  '/join',
];

export const CLUB_ROUTES = ['/account', '/account/delete', '/festivals', '/festivals/new'];

export const FESTIVAL_ROUTES = [
  '/',
  '/admin',
  '/admin/allergens',
  '/admin/allergens/[articleId]',
  '/admin/archive',
  '/admin/articles',
  '/admin/articles/[articleId]',
  '/admin/categories',
  '/admin/categories/[categoryId]',
  '/admin/close',
  '/admin/club',
  '/admin/clusters/[clusterId]',
  '/admin/connection',
  '/admin/expenses',
  '/admin/festival',
  '/admin/fiscal',
  '/admin/fiscal-registers',
  '/admin/menu-order/[parentId]',
  '/admin/modules',
  '/admin/own-consumption',
  '/admin/plan',
  '/admin/printers',
  '/admin/printers/[printerId]',
  '/admin/printers/new',
  '/admin/printers/slips',
  '/admin/recipes',
  '/admin/recipes/[articleId]',
  '/admin/status',
  '/admin/stock',
  '/admin/stock/[ingredientId]',
  '/admin/table-cards',
  '/admin/team',
  '/admin/team/[userId]',
  '/admin/team/former',
  '/admin/team/invite',
  '/admin/team/invite-admin',
  '/admin/vouchers',
  '/admin/vouchers/[promotionId]',
  '/admin/vouchers/[promotionId]/edit',
  '/admin/vouchers/new',
  '/cash',
  '/counter',
  '/counter-articles',
  '/guest-orders',
  '/guest-orders/[orderId]',
  '/history',
  '/print-failures',
  '/queue',
  '/receipt/[receiptId]',
  '/receipt/[receiptId]/reverse',
  '/reports',
  '/reports/datev',
  '/reports/exports',
  '/reports/signatures',
  '/review',
  '/shifts',
  '/shifts/[shiftId]',
  '/shifts/[shiftId]/close',
  '/sold-out',
  '/table/[tableNo]',
  '/table/[tableNo]/bill',
];

/** Returns the URL pattern of each screen in `app/`. */
export function discoverRoutes() {
  return readdirSync(path.join(__dirname, '../../app'), { recursive: true })
    .filter((filePath) => filePath.endsWith('.tsx') && !/^[_+]/.test(path.basename(filePath)))
    .map((filePath) => {
      const segments = filePath.replace(/\.tsx$/, '').split(path.sep);
      return `/${segments.filter((segment) => segment !== 'index' && !segment.startsWith('(')).join('/')}`;
    });
}

/** Adds a receipt, an open table and a guest order to the demo festival, and returns a value for each parameter. */
export async function createRouteParameters(server, device) {
  const { settings, menu } = device.view;
  const getFirstId = (type) => Object.keys(settings[type])[0];
  const item = menu.items.find(({ label }) => label === 'Currywurst');
  const tableNo = 77;

  await device.takeOrder(tableNo, [[2, item.label]]);
  const receipt = await device.payTable(tableNo);
  await device.takeOrder(tableNo, [[1, item.label]]);
  await createTestGuest(server, { ...device.services.replica.identity, menu }).submitOrder([[1, item.label]]);
  await device.sync();

  return {
    articleId: item.id,
    categoryId: item.category.id,
    clusterId: getFirstId('cluster'),
    ingredientId: getFirstId('ingredient'),
    orderId: device.view.orders.find(isUnpaidGuestOrder).order.id,
    parentId: item.category.id,
    printerId: getFirstId('printer'),
    promotionId: getFirstId('promotion'),
    receiptId: receipt.id,
    shiftId: device.view.register.openShift.id,
    tableNo,
    userId: getFirstId('user'),
  };
}
