import formBody from '@fastify/formbody';
import { loginRequestSchema } from '@wimpel/domain/accounts/authSchemas';
import { HOUR_MS } from '@wimpel/domain/common/time';
import { codeRequestSchema } from '@wimpel/domain/team/invitationRequests';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { findCredential } from '../accounts/accountQueries';
import { verifyPassword } from '../accounts/passwords';
import { createEmailLimit, LIMIT_PER_IP_ADDRESS } from '../accounts/rateLimits';
import type { UserKey } from '../accounts/signIn';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/createHttpApp';
import { HttpError } from '../http/HttpError';
import { getPageLanguage, sendPage } from '../pages/sendPage';
import { getUsableInvitation, locateInvitation } from '../team/invitationQueries';
import { getRejoiningUserId } from '../team/redeemInvitations';
import { deleteAccount } from './deleteAccount';
import { createDeletedPage, createDeletionPage, type DeletionProblem } from './deletionPage';

const typedEmailSchema = z.object({ email: z.string() });

function getProblem(statusCode: number, typedEmail: string | undefined): DeletionProblem {
  if (statusCode >= 500) return 'internal';
  if (statusCode === 429) return 'rateLimited';
  return typedEmail === undefined ? 'code' : 'credentials';
}

/** The web page on which an account is deleted without the app, as Google Play requires. */
export function registerDeletionPageRoutes(app: HttpApp, context: ServerContext): void {
  function sendFailure(
    { statusCode = 500, stack }: FastifyError,
    request: FastifyRequest,
    reply: FastifyReply,
  ): FastifyReply {
    if (statusCode >= 500) request.log.error({ stack }, 'request failed');
    const email = typedEmailSchema.safeParse(request.body).data?.email;
    const page = createDeletionPage(getPageLanguage(request), getProblem(statusCode, email), email);
    return sendPage(context, reply.status(statusCode), page);
  }

  async function completeDeletion(user: UserKey, reply: FastifyReply): Promise<FastifyReply> {
    await deleteAccount(context, user);
    return sendPage(context, reply, createDeletedPage(getPageLanguage(reply.request)));
  }

  // A plugin, so that form bodies and HTML errors apply to these routes only.
  void app.register(async (pages: HttpApp) => {
    await pages.register(formBody);
    pages.setErrorHandler(sendFailure);

    pages.get('/delete-account', { config: { access: 'public' } }, (request, reply) =>
      sendPage(context, reply, createDeletionPage(getPageLanguage(request))),
    );

    pages.post(
      '/delete-account',
      { config: { access: 'public', rateLimit: createEmailLimit(10, HOUR_MS) }, schema: { body: loginRequestSchema } },
      async ({ body }, reply) => {
        const credential = await findCredential(context.db, body.email);
        const isPasswordValid = await verifyPassword(credential?.passwordHash, body.password);
        if (!credential || !isPasswordValid) throw new HttpError('wrongPassword', 'email or password is wrong');
        return completeDeletion(credential, reply);
      },
    );

    pages.post(
      '/delete-account/code',
      { config: { access: 'public', rateLimit: LIMIT_PER_IP_ADDRESS }, schema: { body: codeRequestSchema } },
      async ({ body }, reply) => {
        const { id, ...scope } = await locateInvitation(context.db, body.code);
        const userId = await getRejoiningUserId(scope, await getUsableInvitation(scope, id, context.clock.now()));
        return completeDeletion({ clubId: scope.clubId, userId }, reply);
      },
    );
  });
}
