import { expenseRequestSchema } from '@wimpel/domain/expenses/expense';
import { runFestivalWrite } from '../changes/runFestivalWrite';
import type { ServerContext } from '../context';
import { getMember } from '../http/access';
import type { HttpApp } from '../http/createHttpApp';
import { itemParamsSchema } from '../http/paramsSchemas';
import { registerArchiveRoute } from '../settings/registerArchiveRoute';
import { saveFormEdit } from '../settings/writeSettings';

export function registerExpenseRoutes(app: HttpApp, context: ServerContext): void {
  const config = { access: { permission: 'administer' } } as const;
  const path = '/festivals/:festivalId/expenses/:id';

  app.put(path, { config, schema: { params: itemParamsSchema, body: expenseRequestSchema } }, (request) => {
    const { expectedUpdatedAt, ...fields } = request.body;
    return runFestivalWrite(context, getMember(request), (write) =>
      saveFormEdit(write, { ...fields, ...request.params, type: 'expense', isArchived: false }, expectedUpdatedAt),
    );
  });

  registerArchiveRoute(app, context, { ...config, path, type: 'expense' });
}
