import { purchaseRequestSchema, storeNameSchema, unlockRequestSchema } from '@wimpel/domain/plans/entitlement';
import { z } from 'zod';
import { runFestivalWrite } from '../changes/runFestivalWrite';
import type { ServerContext } from '../context';
import { getMember, getUser } from '../http/access';
import type { HttpApp } from '../http/createHttpApp';
import { HttpError } from '../http/HttpError';
import { festivalParamsSchema } from '../http/paramsSchemas';
import { redeemPurchase } from './redeemPurchase';
import { refundPurchase } from './refundPurchase';
import { unlockFestival } from './unlockFestival';

const notificationSchema = z.object({ signedPayload: z.string().max(100_000) });

export function registerPlanRoutes(app: HttpApp, context: ServerContext): void {
  app.get('/stores', { config: { access: 'clubAdmin' } }, async () =>
    storeNameSchema.options.filter((store) => context.purchaseVerifiers[store]),
  );

  app.post('/purchases', { config: { access: 'clubAdmin' }, schema: { body: purchaseRequestSchema } }, (request) =>
    redeemPurchase(context, getUser(request).clubId, request.body),
  );

  app.put(
    '/festivals/:festivalId/unlock',
    {
      config: { access: { permission: 'administer' } },
      schema: { params: festivalParamsSchema, body: unlockRequestSchema },
    },
    (request) =>
      runFestivalWrite(context, getMember(request), (write) => unlockFestival(write, request.body.entitlementId)),
  );

  // Apple's signature authenticates the request.
  app.post(
    '/stores/apple/notifications',
    { config: { access: 'public' }, schema: { body: notificationSchema } },
    async (request) => {
      const readRefundNotification = context.purchaseVerifiers.apple?.readRefundNotification;
      if (!readRefundNotification)
        throw new HttpError('storeUnavailable', 'this node has no credentials for store apple');
      const transactionId = await readRefundNotification(request.body.signedPayload);
      if (transactionId) await refundPurchase(context, 'apple', transactionId);
      return {};
    },
  );
}
