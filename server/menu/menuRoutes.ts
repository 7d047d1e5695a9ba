import { articleRequestSchema, categoryRequestSchema, clusterRequestSchema } from '@wimpel/domain/menu/menuSettings';
import { runFestivalWrite } from '../changes/runFestivalWrite';
import type { ServerContext } from '../context';
import { getMember } from '../http/access';
import type { HttpApp } from '../http/createHttpApp';
import { itemParamsSchema } from '../http/paramsSchemas';
import { saveArticle, saveCategory, saveCluster } from './saveMenuEntries';

export function registerMenuRoutes(app: HttpApp, context: ServerContext): void {
  const config = { access: { permission: 'administer' } } as const;

  app.put(
    '/festivals/:festivalId/categories/:id',
    { config, schema: { params: itemParamsSchema, body: categoryRequestSchema } },
    (request) =>
      runFestivalWrite(context, getMember(request), (write) => saveCategory(write, request.params.id, request.body)),
  );

  app.put(
    '/festivals/:festivalId/clusters/:id',
    { config, schema: { params: itemParamsSchema, body: clusterRequestSchema } },
    (request) =>
      runFestivalWrite(context, getMember(request), (write) => saveCluster(write, request.params.id, request.body)),
  );

  app.put(
    '/festivals/:festivalId/articles/:id',
    { config, schema: { params: itemParamsSchema, body: articleRequestSchema } },
    (request) =>
      runFestivalWrite(context, getMember(request), (write) => saveArticle(write, request.params.id, request.body)),
  );
}
