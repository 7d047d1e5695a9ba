import { promotionRequestSchema } from '@wimpel/domain/vouchers/promotion';
import { runFestivalWrite } from '../changes/runFestivalWrite';
import type { ServerContext } from '../context';
import { getMember } from '../http/access';
import type { HttpApp } from '../http/createHttpApp';
import { itemParamsSchema } from '../http/paramsSchemas';
import { savePromotion } from './savePromotion';

export function registerVoucherRoutes(app: HttpApp, context: ServerContext): void {
  app.put(
    '/festivals/:festivalId/promotions/:id',
    {
      config: { access: { permission: 'administer', module: 'vouchers' } },
      schema: { params: itemParamsSchema, body: promotionRequestSchema },
    },
    (request) =>
      runFestivalWrite(context, getMember(request), (write) => savePromotion(write, request.params.id, request.body)),
  );
}
