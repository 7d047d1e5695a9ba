import { historyQuerySchema } from '@wimpel/domain/history/historyEntry';
import type { ServerContext } from '../context';
import { getHistoryPage } from '../history/getHistoryPage';
import { getMember } from '../http/access';
import type { HttpApp } from '../http/createHttpApp';
import { itemParamsSchema } from '../http/paramsSchemas';
import { getReceiptDetails } from '../receipts/receiptQueries';
import { listReviewItems } from '../review/listReviewItems';
import { assertCashAccess } from './assertCashAccess';
import { getClosingChecklist } from './getClosingChecklist';
import { getShiftSummary, listShifts } from './shiftQueries';

export function registerCashRoutes(app: HttpApp, context: ServerContext): void {
  const sellers = { access: { permission: 'takeCash' } } as const;
  const cashiers = { access: { permission: 'manageCash' } } as const;
  const admins = { access: { permission: 'administer' } } as const;

  app.get('/festivals/:festivalId/shifts', { config: cashiers }, (request) => listShifts(getMember(request)));

  app.get(
    '/festivals/:festivalId/shifts/:id',
    { config: sellers, schema: { params: itemParamsSchema } },
    async (request) => {
      const summary = await getShiftSummary(getMember(request), request.params.id);
      assertCashAccess(getMember(request), summary.shift.userId);
      return summary;
    },
  );

  app.get('/festivals/:festivalId/receipts/:id', { config: sellers, schema: { params: itemParamsSchema } }, (request) =>
    getReceiptDetails(getMember(request), request.params.id),
  );

  app.get(
    '/festivals/:festivalId/history',
    { config: sellers, schema: { querystring: historyQuerySchema } },
    (request) => {
      assertCashAccess(getMember(request), request.query.authorId ?? null);
      return getHistoryPage(getMember(request), request.query);
    },
  );

  app.get('/festivals/:festivalId/review-items', { config: cashiers }, (request) =>
    listReviewItems(getMember(request)),
  );

  app.get('/festivals/:festivalId/closing-checklist', { config: admins }, (request) =>
    getClosingChecklist(getMember(request), context.clock.now()),
  );
}
