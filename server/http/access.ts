import { getActiveRoles, type Permission } from '@wimpel/domain/accounts/permissions';
import type { ModuleName } from '@wimpel/domain/festivals/festival';
import { isModuleEnabled } from '@wimpel/domain/festivals/modules';
import type { FastifyRequest } from 'fastify';
import { authenticateUser, authorizeMember, type AuthenticatedUser, type Member } from '../accounts/authentication';
import type { ServerContext } from '../context';
import { authenticateNode } from '../nodes/nodeTokens';
import type { Peer } from '../nodes/peerQueries';
import { deferUnknownMember } from '../nodes/replicationLag';
import type { HttpApp } from './createHttpApp';
import { HttpError } from './HttpError';
import { festivalParamsSchema } from './paramsSchemas';

/** Who may call a route. The object form applies to the festival that the request names. */
export type Access =
  'public' | 'signedIn' | 'clubAdmin' | 'pairedNode' | { permission: Permission; module?: ModuleName };

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    /** In a hybrid club, a membership that this node has never seen gets 503 rather than 403 or 404. */
    defersUnknownMembers?: boolean;
  }
}

/** Returns the caller of a route whose access is not `public`. */
export function getUser(request: FastifyRequest): AuthenticatedUser {
  return request.getDecorator<AuthenticatedUser>('user');
}

/** Returns the caller of a route whose access names a permission. */
export function getMember(request: FastifyRequest): Member {
  return request.getDecorator<Member>('member');
}

/** Returns the caller of a route whose access is `pairedNode`. */
export function getPeer(request: FastifyRequest): Peer {
  return request.getDecorator<Peer>('peer');
}

export function getBearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
}

function getFestivalId(request: FastifyRequest): string {
  const payload = request.method === 'GET' ? request.query : request.body;
  const parsed = festivalParamsSchema.safeParse(
    request.routeOptions.url?.includes(':festivalId') ? request.params : payload,
  );
  if (!parsed.success) throw new HttpError('invalidInput', 'festivalId must be a UUID', 'festivalId');
  return parsed.data.festivalId;
}

async function checkAccess(context: ServerContext, request: FastifyRequest): Promise<void> {
  const { access, defersUnknownMembers } = request.routeOptions.config;
  if (access === 'public' || access === 'pairedNode' || request.is404) return;
  if (!access) throw new Error(`route ${request.routeOptions.url} has no config.access`);

  const user = await authenticateUser(context, getBearerToken(request), 'access');
  request.setDecorator('user', user);
  if (access === 'clubAdmin' && !getActiveRoles(user.grants, null).includes('admin')) {
    throw new HttpError('forbidden', `userId ${user.userId} is not an admin of the club`);
  }
  if (typeof access === 'string') return;

  if (defersUnknownMembers) await deferUnknownMember(context, user, getFestivalId(request));
  const member = await authorizeMember(user, getFestivalId(request), access.permission);
  if (!isModuleEnabled(member.festival, access.module)) {
    throw new HttpError('moduleDisabled', `module ${access.module} is disabled`);
  }
  request.setDecorator('member', member);
}

/** Checks each route's `config.access` before its input is validated. A route without one serves nobody. */
export function enforceAccess(app: HttpApp, context: ServerContext): void {
  app.decorateRequest('user', null);
  app.decorateRequest('member', null);
  app.decorateRequest('peer', null);
  // Nodes may send large bodies, so they are authenticated before the body is read.
  app.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.access !== 'pairedNode') return;
    request.setDecorator('peer', await authenticateNode(context, getBearerToken(request)));
  });
  app.addHook('preValidation', (request) => checkAccess(context, request));
}
