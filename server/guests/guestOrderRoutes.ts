import { idSchema } from '@wimpel/domain/common/schemas';
import { getGuestOrderId } from '@wimpel/domain/guests/createGuestOrder';
import { GUEST_LIMITS } from '@wimpel/domain/guests/guestLimits';
import { guestOrderRequestSchema } from '@wimpel/domain/guests/guestOrderRequest';
import { summarizeGuestOrder, type GuestOrderSummary } from '@wimpel/domain/guests/summarizeGuestOrder';
import { limitAsync } from 'es-toolkit';
import type { ServerContext } from '../context';
import type { FestivalColumns, FestivalScope } from '../database/tables';
import type { HttpApp } from '../http/createHttpApp';
import { HttpError } from '../http/HttpError';
import { festivalParamsSchema } from '../http/paramsSchemas';
import { findOrderState } from './guestOrderQueries';
import { loadGuestMenu } from './loadGuestMenu';
import { READ_CONFIG, SUBMIT_CONFIG } from './publicRouteConfigs';
import { submitGuestOrder } from './submitGuestOrder';

const ORDER_PATH = '/guest/:clubId/:festivalId/orders/:token';

/** A burst of guests waits in memory, so that it occupies neither the connection pool nor the club's lock queue. */
const MAX_CONCURRENT_SUBMISSIONS = 2;

const menuParamsSchema = festivalParamsSchema.extend({ clubId: idSchema });
const orderParamsSchema = menuParamsSchema.extend({ token: idSchema });

export function registerGuestOrderRoutes(app: HttpApp, context: ServerContext): void {
  const submitQueued = limitAsync(submitGuestOrder, MAX_CONCURRENT_SUBMISSIONS);

  function getScope({ clubId, festivalId }: FestivalColumns): FestivalScope {
    return { db: context.db, clubId, festivalId };
  }

  async function loadSummary(scope: FestivalScope, orderId: string): Promise<GuestOrderSummary> {
    const state = await findOrderState(scope, orderId);
    if (!state) throw new HttpError('notFound', 'token matches no order', 'token');
    return summarizeGuestOrder(state, scope.clubId, context.clock.now());
  }

  app.get(
    '/guest/:clubId/:festivalId/menu',
    { config: READ_CONFIG, compress: { encodings: ['gzip'] }, schema: { params: menuParamsSchema } },
    async ({ params }, reply) => {
      reply.header('cache-control', 'no-store');
      await context.bookingQueue.waitForBookings(params);
      return loadGuestMenu(context, getScope(params));
    },
  );

  app.get(ORDER_PATH, { config: READ_CONFIG, schema: { params: orderParamsSchema } }, async ({ params }, reply) => {
    reply.header('cache-control', 'no-store');
    await context.bookingQueue.waitForBookings(params);
    return loadSummary(getScope(params), getGuestOrderId(context.node.id, params.festivalId, params.token));
  });

  app.put(
    ORDER_PATH,
    {
      config: SUBMIT_CONFIG,
      bodyLimit: GUEST_LIMITS.requestBytes,
      schema: { params: orderParamsSchema, body: guestOrderRequestSchema },
    },
    async ({ params, body }) => {
      const orderId = getGuestOrderId(context.node.id, params.festivalId, params.token);
      await submitQueued(context, getScope(params), orderId, body);
      return loadSummary(getScope(params), orderId);
    },
  );
}
