import {
  forgotRequestSchema,
  loginRequestSchema,
  refreshRequestSchema,
  registerRequestSchema,
  resetRequestSchema,
  type TokenPair,
} from '@wimpel/domain/accounts/authSchemas';
import { HOUR_MS, MINUTE_MS } from '@wimpel/domain/common/time';
import type { ServerContext } from '../context';
import { getUser } from '../http/access';
import type { HttpApp } from '../http/createHttpApp';
import { HttpError } from '../http/HttpError';
import { authenticateUser } from './authentication';
import { getAccount } from './getAccount';
import { hashCode } from './hashCode';
import { resetPassword, sendResetCodeJob } from './passwordReset';
import { createEmailLimit, LIMIT_PER_IP_ADDRESS } from './rateLimits';
import { registerClub } from './registerClub';
import { issueTokens, signIn } from './signIn';
import { signToken } from './tokens';

export function registerAuthRoutes(app: HttpApp, context: ServerContext): void {
  app.post(
    '/auth/register',
    { config: { access: 'public', rateLimit: LIMIT_PER_IP_ADDRESS }, schema: { body: registerRequestSchema } },
    async (request) => issueTokens(context, await registerClub(context, request.body)),
  );

  app.post(
    '/auth/login',
    { config: { access: 'public', rateLimit: createEmailLimit(20, MINUTE_MS) }, schema: { body: loginRequestSchema } },
    (request) => signIn(context, request.body),
  );

  app.post(
    '/auth/refresh',
    { config: { access: 'public' }, schema: { body: refreshRequestSchema } },
    async ({ body: { refreshToken } }): Promise<TokenPair> => {
      const user = await authenticateUser(context, refreshToken, 'refresh');
      return { accessToken: await signToken(context, user, 'access'), refreshToken };
    },
  );

  app.post(
    '/auth/forgot',
    { config: { access: 'public', rateLimit: createEmailLimit(5, HOUR_MS) }, schema: { body: forgotRequestSchema } },
    async (request, reply) => {
      if (!context.mailer)
        throw new HttpError('mailUnavailable', 'this node has no SMTP_URL; use `npm run reset-code`');
      // The key lets `deleteAccount` remove a failed job, whose payload holds the address.
      const jobKey = hashCode(context.secret, request.body.email);
      await sendResetCodeJob.enqueue(context.db, request.body, { jobKey });
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/reset',
    { config: { access: 'public', rateLimit: LIMIT_PER_IP_ADDRESS }, schema: { body: resetRequestSchema } },
    async (request, reply) => {
      await resetPassword(context, request.body);
      return reply.status(204).send();
    },
  );

  app.get('/me', { config: { access: 'signedIn' } }, (request) => getAccount(getUser(request)));
}
