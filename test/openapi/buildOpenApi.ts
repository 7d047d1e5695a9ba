import path from 'node:path';
import swagger from '@fastify/swagger';
import { API_ERROR_STATUS } from '@wimpel/domain/common/apiErrors';
import { createHttpApp } from '@wimpel/server/http/createHttpApp';
import { ROUTE_REGISTRARS } from '@wimpel/server/registry';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { createDevDependencies } from '@/dev/server/createDevDependencies';
import { DEV_DATABASE_URL } from '@/dev/server/databases';
import { version } from '@/package.json';

export const OPENAPI_PATH = path.join(__dirname, '../../docs/openapi.json');

const COMPONENTS = {
  securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
  responses: {
    Error: {
      description: 'An error. The HTML pages and the push statuses in api.md have other bodies.',
      content: { 'application/json': { schema: { $ref: '#/components/schemas/ApiError' } } },
    },
  },
  schemas: {
    ApiError: {
      type: 'object',
      required: ['code', 'message'],
      properties: {
        code: { type: 'string', enum: Object.keys(API_ERROR_STATUS) },
        message: { type: 'string' },
        field: { type: 'string' },
      },
    },
  },
};

/** No route declares a response schema, and the plugin's default would claim status 200 for all. */
const RESPONSES = {
  '2XX': { description: 'Success' },
  default: { $ref: '#/components/responses/Error' },
};

function describeAccess(access) {
  if (typeof access === 'string') return `Access: ${access}.`;
  return `Permission: ${access.permission}.${access.module ? ` Module: ${access.module}.` : ''}`;
}

function describeRoute(input) {
  const { schema, url } = jsonSchemaTransform(input);
  const { access } = input.route.config;
  const security = access === 'public' ? [] : [{ bearerToken: [] }];
  return { url, schema: { ...schema, description: describeAccess(access), security } };
}

/** Describes the routes of a cloud node. No handler runs, so it needs no database. */
export async function buildOpenApi() {
  const dependencies = createDevDependencies(DEV_DATABASE_URL);
  const app = await createHttpApp(dependencies);
  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Wimpel', version }, components: COMPONENTS },
    transform: describeRoute,
  });
  for (const registerRoutes of ROUTE_REGISTRARS) registerRoutes(app, dependencies);
  await app.ready();
  const document = app.swagger();
  await app.close();
  for (const operation of Object.values(document.paths).flatMap(Object.values)) operation.responses = RESPONSES;
  return document;
}
