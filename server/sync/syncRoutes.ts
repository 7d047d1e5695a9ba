import { getPushStatus, pullQuerySchema, pushRequestSchema, type PullResponse } from '@wimpel/domain/sync/protocol';
import type { ServerContext } from '../context';
import { getMember } from '../http/access';
import type { HttpApp } from '../http/createHttpApp';
import { listClubNodes } from '../nodes/peerQueries';
import { pullChanges } from './pullChanges';
import { pushOperations } from './pushOperations';
import { recordDeviceContact } from './recordDeviceContact';

export function registerSyncRoutes(app: HttpApp, context: ServerContext): void {
  const config = { access: { permission: 'viewFestival' } } as const;

  app.post('/sync/push', { config, schema: { body: pushRequestSchema } }, async (request, reply) => {
    const response = await pushOperations(context, getMember(request), request.body);
    return reply.status(getPushStatus(response.results)).send(response);
  });

  app.get(
    '/sync/pull',
    { config: { ...config, defersUnknownMembers: true }, schema: { querystring: pullQuerySchema } },
    async (request): Promise<PullResponse> => {
      const member = getMember(request);
      await context.bookingQueue.waitForBookings(member);
      const nowMs = context.clock.now();
      if (request.query.deviceId) await recordDeviceContact(member, request.query.deviceId, nowMs);
      const changes = await pullChanges(member, request.query, nowMs);
      return { ...changes, nodes: await listClubNodes(context, member.clubId) };
    },
  );
}
