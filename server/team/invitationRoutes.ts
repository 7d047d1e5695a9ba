import type { RateLimitOptions } from '@fastify/rate-limit';
import { HOUR_MS } from '@wimpel/domain/common/time';
import { adminInvitationRequestSchema, joinCodeRequestSchema } from '@wimpel/domain/team/invitationRequests';
import { confirmPassword } from '../accounts/confirmPassword';
import { runFestivalWrite } from '../changes/runFestivalWrite';
import type { ServerContext } from '../context';
import { getMember } from '../http/access';
import type { HttpApp } from '../http/createHttpApp';
import { itemParamsSchema } from '../http/paramsSchemas';
import { archiveInvitations } from './archiveInvitations';
import { listOpenInvitations } from './invitationQueries';
import { inviteAdmin, issueJoinCode, issueRejoinCode } from './issueInvitations';

const MAIL_LIMIT_PER_CLUB: RateLimitOptions = {
  max: 20,
  timeWindow: HOUR_MS,
  hook: 'preHandler',
  keyGenerator: (request) => getMember(request).clubId,
};

export function registerInvitationRoutes(app: HttpApp, context: ServerContext): void {
  const config = { access: { permission: 'administer' } } as const;

  app.get('/festivals/:festivalId/invitations', { config }, (request) =>
    listOpenInvitations(getMember(request), context.clock.now()),
  );

  app.post('/festivals/:festivalId/join-codes', { config, schema: { body: joinCodeRequestSchema } }, (request) => {
    const admin = getMember(request);
    return runFestivalWrite(context, admin, (write) => issueJoinCode(write, admin.userId, request.body));
  });

  app.post(
    '/festivals/:festivalId/members/:id/rejoin-code',
    { config, schema: { params: itemParamsSchema } },
    (request) => {
      const admin = getMember(request);
      return runFestivalWrite(context, admin, (write) => issueRejoinCode(write, admin.userId, request.params.id));
    },
  );

  app.post(
    '/festivals/:festivalId/admin-invitations',
    { config: { ...config, rateLimit: MAIL_LIMIT_PER_CLUB }, schema: { body: adminInvitationRequestSchema } },
    async (request) => {
      const admin = getMember(request);
      await confirmPassword(admin, request.body.password);
      return runFestivalWrite(context, admin, (write) => inviteAdmin(write, admin.userId, request.body));
    },
  );

  app.delete(
    '/festivals/:festivalId/invitations/:id',
    { config, schema: { params: itemParamsSchema } },
    async (request, reply) => {
      await runFestivalWrite(context, getMember(request), (write) =>
        archiveInvitations(write, ({ id }) => id === request.params.id),
      );
      return reply.status(204).send();
    },
  );
}
