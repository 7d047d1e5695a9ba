import {
  adminJoinRequestSchema,
  codeRequestSchema,
  joinRequestSchema,
  rejoinRequestSchema,
} from '@wimpel/domain/team/invitationRequests';
import { LIMIT_PER_IP_ADDRESS } from '../accounts/rateLimits';
import type { ServerContext } from '../context';
import { getUser } from '../http/access';
import type { HttpApp } from '../http/createHttpApp';
import { previewInvitation } from './invitationQueries';
import { sendJoinPage } from './joinPage';
import { addRoleByCode, joinAsAdmin, joinAsHelper, rejoinAsHelper } from './redeemInvitations';

export function registerJoinRoutes(app: HttpApp, context: ServerContext): void {
  const config = { access: 'public', rateLimit: LIMIT_PER_IP_ADDRESS } as const;

  // The URL contains the code, so the request is not logged.
  app.get('/join', { config, logLevel: 'error' }, (request, reply) => sendJoinPage(context, request.query, reply));

  app.post('/auth/invitation', { config, schema: { body: codeRequestSchema } }, (request) =>
    previewInvitation(context, request.body.code),
  );

  app.post('/auth/join', { config, schema: { body: joinRequestSchema } }, (request) =>
    joinAsHelper(context, request.body),
  );

  app.post('/auth/join-as-admin', { config, schema: { body: adminJoinRequestSchema } }, (request) =>
    joinAsAdmin(context, request.body),
  );

  app.post('/auth/rejoin', { config, schema: { body: rejoinRequestSchema } }, (request) =>
    rejoinAsHelper(context, request.body),
  );

  app.post(
    '/me/roles',
    { config: { ...config, access: 'signedIn' }, schema: { body: codeRequestSchema } },
    async (request, reply) => {
      await addRoleByCode(context, getUser(request), request.body.code);
      return reply.status(204).send();
    },
  );
}
