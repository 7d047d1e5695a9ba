import { getPushStatus, pullQuerySchema, pushRequestSchema } from '@wimpel/domain/sync/protocol';
import type { ServerContext } from '../context';
import { getMember } from '../http/access';
import type { HttpApp } from '../http/createHttpApp';
import { createBookingQueue } from './createBookingQueue';
import { pullChanges } from './pullChanges';
import { pushOperations } from './pushOperations';
import { recordDeviceContact } from './recordDeviceContact';

export function registerSyncRoutes(app: HttpApp, context: ServerContext): void {
  const config = { access: { permission: 'viewFestival' } } as const;
  const enqueueBooking = createBookingQueue(context);

  app.post('/sync/push', { config, schema: { body: pushRequestSchema } }, async (request, reply) => {
    const response = await pushOperations(enqueueBooking, getMember(request), request.body, context.clock.now());
    return reply.status(getPushStatus(response.results)).send(response);
  });

  app.get('/sync/pull', { config, schema: { querystring: pullQuerySchema } }, async (request) => {
    const member = getMember(request);
    const nowMs = context.clock.now();
    if (request.query.deviceId) await recordDeviceContact(member, request.query.deviceId, nowMs);
    return pullChanges(member, request.query, nowMs);
  });
}
