import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import fastifyStatic from '@fastify/static';
import { LIMITS } from '@wimpel/domain/common/limits';
import {
  fastify,
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ServerDependencies } from '../context';
import { handleError } from './handleError';
import { HttpError } from './HttpError';

export type HttpApp = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Devices, nodes and guests call these every few seconds. */
const POLLED_ROUTES = [
  '/health',
  '/sync/pull',
  '/nodes/exchange',
  '/festivals/:festivalId/print-claims',
  '/guest/:clubId/:festivalId/orders/:token',
];

/** Logs the route's pattern and never the URL, headers or body, which can hold codes and tokens. */
async function logResponse(request: FastifyRequest, { statusCode, elapsedTime }: FastifyReply): Promise<void> {
  const route = request.routeOptions.url ?? 'unknown';
  const level = statusCode < 400 && POLLED_ROUTES.includes(route) ? 'debug' : 'info';
  request.log[level](
    { method: request.method, route, statusCode, clientAddress: request.ip, durationMs: Math.round(elapsedTime) },
    'request completed',
  );
}

/** `close` ends only idle connections. One whose request finishes later would stay open until its keep-alive timeout. */
function closeConnectionsOnShutdown(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}

export async function createHttpApp({ logLevel, trustedProxies }: ServerDependencies): Promise<HttpApp> {
  const app = fastify({
    logger: { level: logLevel },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies,
    bodyLimit: LIMITS.pushBytes,
  });
  app.addHook('onResponse', logResponse);
  closeConnectionsOnShutdown(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request) => {
    throw new HttpError('notFound', `no ${request.method} route matches the path`);
  });

  await app.register(helmet);
  // Any origin is safe: requests carry bearer tokens and never cookies.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: 3600 });
  await app.register(rateLimit, { global: false });
  await app.register(compress, { global: false });
  // Adds only `reply.sendFile`, because every route must declare its access.
  await app.register(fastifyStatic, { serve: false, preCompressed: true });
  return app.withTypeProvider<ZodTypeProvider>();
}
