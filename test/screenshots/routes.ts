import { readdirSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../support/runExpoCommand';

/** These wait for a server response, so each has a loading, an error and an offline state. */
export const SERVER_ROUTES = [
  '/account/delete',
  '/admin/close',
  '/admin/connection',
  '/admin/fiscal-registers',
  '/admin/own-consumption',
  '/admin/plan',
  '/admin/printers',
  '/admin/printers/slips',
  '/admin/stock/[ingredientId]',
  '/admin/team',
  '/admin/team/[userId]',
  '/admin/team/former',
  '/admin/team/invite',
  '/festivals',
  '/history',
  '/join',
  '/receipt/[receiptId]',
  '/receipt/[receiptId]/reverse',
  '/reports',
  '/reports/exports',
  '/reports/signatures',
  '/review',
  '/shifts',
  '/shifts/[shiftId]',
  '/shifts/[shiftId]/close',
];

/** These render from the device's own data. A response adds at most a detail to them. */
export const DEVICE_ROUTES = [
  '/',
  '/+not-found',
  '/account',
  '/admin',
  '/admin/allergens',
  '/admin/allergens/[articleId]',
  '/admin/archive',
  '/admin/articles',
  '/admin/articles/[articleId]',
  '/admin/categories',
  '/admin/categories/[categoryId]',
  '/admin/club',
  '/admin/clusters/[clusterId]',
  '/admin/expenses',
  '/admin/festival',
  '/admin/fiscal',
  '/admin/menu-order/[parentId]',
  '/admin/modules',
  '/admin/printers/[printerId]',
  '/admin/printers/new',
  '/admin/recipes',
  '/admin/recipes/[articleId]',
  '/admin/status',
  '/admin/stock',
  '/admin/table-cards',
  '/admin/team/invite-admin',
  '/admin/vouchers',
  '/admin/vouchers/[promotionId]',
  '/admin/vouchers/[promotionId]/edit',
  '/admin/vouchers/new',
  '/auth/forgot-password',
  '/auth/register',
  '/auth/reset-password',
  '/auth/sign-in',
  '/cash',
  '/connect',
  '/counter',
  '/counter-articles',
  '/festivals/new',
  '/guest-orders',
  '/guest-orders/[orderId]',
  '/print-failures',
  '/queue',
  '/reports/datev',
  '/sold-out',
  '/table/[tableNo]',
  '/table/[tableNo]/bill',
];

/** Returns the URL pattern of each screen file in app/. */
export function discoverRoutes() {
  return readdirSync(path.join(ROOT_DIRECTORY, 'app'), { recursive: true })
    .filter((file) => file.endsWith('.tsx') && path.basename(file) !== '_layout.tsx')
    .map((file) => file.replace(/\.tsx$/, '').split(path.sep))
    .map((segments) => `/${segments.filter((segment) => segment !== 'index' && !segment.startsWith('(')).join('/')}`);
}
