import { movementCursorSchema } from '@wimpel/domain/stock/stockMovement';
import { ingredientRequestSchema, recipeRequestSchema } from '@wimpel/domain/stock/stockSettings';
import { runFestivalWrite } from '../changes/runFestivalWrite';
import type { ServerContext } from '../context';
import { getMember } from '../http/access';
import type { HttpApp } from '../http/createHttpApp';
import { festivalParamsSchema, itemParamsSchema } from '../http/paramsSchemas';
import { registerArchiveRoute } from '../settings/registerArchiveRoute';
import { listOwnConsumption } from './listOwnConsumption';
import { saveIngredient } from './saveIngredient';
import { saveRecipe } from './saveRecipe';
import { listMovements } from './stockQueries';

export function registerStockRoutes(app: HttpApp, context: ServerContext): void {
  const config = { access: { permission: 'administer', module: 'stock' } } as const;
  const ingredientPath = '/festivals/:festivalId/ingredients/:id';

  app.put(ingredientPath, { config, schema: { params: itemParamsSchema, body: ingredientRequestSchema } }, (request) =>
    runFestivalWrite(context, getMember(request), (write) => saveIngredient(write, request.params.id, request.body)),
  );

  registerArchiveRoute(app, context, { ...config, path: ingredientPath, type: 'ingredient' });

  app.get(
    `${ingredientPath}/movements`,
    { config, schema: { params: itemParamsSchema, querystring: movementCursorSchema } },
    (request) => listMovements(getMember(request), request.params.id, request.query),
  );

  app.put(
    '/festivals/:festivalId/articles/:id/recipe',
    { config, schema: { params: itemParamsSchema, body: recipeRequestSchema } },
    (request) =>
      runFestivalWrite(context, getMember(request), (write) => saveRecipe(write, request.params.id, request.body)),
  );

  app.get('/festivals/:festivalId/own-consumption', { config, schema: { params: festivalParamsSchema } }, (request) =>
    listOwnConsumption(getMember(request)),
  );
}
