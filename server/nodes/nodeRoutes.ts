import { MINUTE_MS } from '@wimpel/domain/common/time';
import { adoptRequestSchema, pairingPasswordSchema, pairRequestSchema } from '@wimpel/domain/nodes/pairing';
import { exchangeMessageSchema } from '@wimpel/domain/nodes/replication';
import { confirmPassword } from '../accounts/confirmPassword';
import { issueTokens } from '../accounts/signIn';
import type { ServerContext } from '../context';
import { getMember, getPeer, getUser } from '../http/access';
import type { HttpApp } from '../http/createHttpApp';
import { festivalParamsSchema } from '../http/paramsSchemas';
import { getConnectionReport } from './getConnectionReport';
import { acceptPairing, adoptClub, unpairNode } from './pairing/cloudPairing';
import { createPairingCode } from './pairing/pairingCodes';
import { answerExchange } from './replication/exchangeChanges';

const PAIRING_RATE_LIMIT = { max: 30, timeWindow: MINUTE_MS };

/** Holds a page whose only operation is a refused push of the maximum size, escaped as JSON text. */
const EXCHANGE_BODY_LIMIT_BYTES = 8_000_000;

const PASSWORD_ROUTE_OPTIONS = {
  config: { access: 'clubAdmin', rateLimit: PAIRING_RATE_LIMIT },
  schema: { body: pairingPasswordSchema },
} as const;

function registerCloudRoutes(app: HttpApp, context: ServerContext): void {
  const config = { access: 'public', rateLimit: PAIRING_RATE_LIMIT } as const;

  app.post('/nodes/pair', { config, schema: { body: pairRequestSchema } }, (request) =>
    acceptPairing(context, request.body),
  );

  app.post('/nodes/adopt', { config, schema: { body: adoptRequestSchema } }, (request) =>
    adoptClub(context, request.body),
  );

  app.post(
    '/nodes/exchange',
    { config: { access: 'pairedNode' }, bodyLimit: EXCHANGE_BODY_LIMIT_BYTES, schema: { body: exchangeMessageSchema } },
    (request) => answerExchange(context, getPeer(request), request.body),
  );

  // Returns new tokens, because the admin's own may stem from the node that is no longer trusted.
  app.post('/nodes/unpair', PASSWORD_ROUTE_OPTIONS, async (request) => {
    const user = getUser(request);
    await confirmPassword(user, request.body.password);
    const tokens = await issueTokens(context, user);
    await unpairNode(context, user.clubId);
    return tokens;
  });
}

export function registerNodeRoutes(app: HttpApp, context: ServerContext): void {
  app.get(
    '/festivals/:festivalId/connection',
    { config: { access: { permission: 'administer' } }, schema: { params: festivalParamsSchema } },
    (request) => getConnectionReport(context, getMember(request)),
  );

  app.post('/nodes/pairing-code', PASSWORD_ROUTE_OPTIONS, async (request) => {
    const user = getUser(request);
    await confirmPassword(user, request.body.password);
    return createPairingCode(context, user.clubId);
  });

  if (context.nodeKind === 'cloud') registerCloudRoutes(app, context);
}
