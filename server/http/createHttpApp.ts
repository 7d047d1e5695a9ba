import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { LIMITS } from '@wimpel/domain/common/limits';
import {
  fastify,
  type FastifyBaseLogger,
  type FastifyInstance,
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

export async function createHttpApp({ logLevel }: ServerDependencies): Promise<HttpApp> {
  const app = fastify({ logger: { level: logLevel }, bodyLimit: LIMITS.pushBytes });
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
  return app.withTypeProvider<ZodTypeProvider>();
}
