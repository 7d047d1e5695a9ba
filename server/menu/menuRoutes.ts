import {
  archivedRequestSchema,
  articleRequestSchema,
  categoryRequestSchema,
  clusterRequestSchema,
  COLLECTION_BY_ENTRY_TYPE,
  menuOrderRequestSchema,
  soldOutRequestSchema,
} from '@wimpel/domain/menu/menuSettings';
import { runFestivalWrite } from '../changes/runFestivalWrite';
import type { ServerContext } from '../context';
import { getMember } from '../http/access';
import type { HttpApp } from '../http/createHttpApp';
import { itemParamsSchema } from '../http/paramsSchemas';
import { saveArticle, saveCategory, saveCluster } from './saveMenuEntries';
import { saveMenuOrder } from './saveMenuOrder';
import { setArchived } from './setArchived';
import { setSoldOut } from './setSoldOut';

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

  for (const type of ['category', 'cluster', 'article'] as const) {
    app.put(
      `/festivals/:festivalId/${COLLECTION_BY_ENTRY_TYPE[type]}/:id/archived`,
      { config, schema: { params: itemParamsSchema, body: archivedRequestSchema } },
      (request) =>
        runFestivalWrite(context, getMember(request), (write) =>
          setArchived(write, { type, id: request.params.id, ...request.body }),
        ),
    );
  }

  app.put(
    '/festivals/:festivalId/menu-orders/:id',
    { config, schema: { params: itemParamsSchema, body: menuOrderRequestSchema } },
    (request) =>
      runFestivalWrite(context, getMember(request), (write) => saveMenuOrder(write, request.params.id, request.body)),
  );

  app.put(
    '/festivals/:festivalId/articles/:id/sold-out',
    {
      config: { access: { permission: 'serveOrders' } },
      schema: { params: itemParamsSchema, body: soldOutRequestSchema },
    },
    (request) =>
      runFestivalWrite(context, getMember(request), (write) =>
        setSoldOut(write, request.params.id, request.body.isSoldOut),
      ),
  );
}
