import {
  credentialRequestSchema,
  deletionRequestSchema,
  nameRequestSchema,
  passwordChangeRequestSchema,
} from '@wimpel/domain/accounts/profileSchemas';
import { confirmPasswordIfSet } from '../accounts/confirmPassword';
import { LIMIT_PER_IP_ADDRESS } from '../accounts/rateLimits';
import type { ServerContext } from '../context';
import { getUser } from '../http/access';
import type { HttpApp } from '../http/createHttpApp';
import { deleteAccount } from './deleteAccount';
import { changePassword, renameUser, setCredential } from './editProfile';

export function registerProfileRoutes(app: HttpApp, context: ServerContext): void {
  const config = { access: 'signedIn', rateLimit: LIMIT_PER_IP_ADDRESS } as const;

  app.get('/legal-links', { config: { access: 'public' } }, () => context.legalLinks);

  app.put('/me/name', { config, schema: { body: nameRequestSchema } }, async (request, reply) => {
    await renameUser(context, getUser(request), request.body.displayName);
    return reply.status(204).send();
  });

  app.put('/me/credential', { config, schema: { body: credentialRequestSchema } }, async (request, reply) => {
    await setCredential(context, getUser(request), request.body);
    return reply.status(204).send();
  });

  app.put('/me/password', { config, schema: { body: passwordChangeRequestSchema } }, (request) =>
    changePassword(context, getUser(request), request.body),
  );

  app.post('/me/deletion', { config, schema: { body: deletionRequestSchema } }, async (request, reply) => {
    await confirmPasswordIfSet(getUser(request), request.body.password);
    await deleteAccount(context, getUser(request));
    return reply.status(204).send();
  });
}
