import { declarationRequestSchema } from '@wimpel/domain/allergens/declaration';
import { runFestivalWrite } from '../changes/runFestivalWrite';
import type { ServerContext } from '../context';
import { getMember } from '../http/access';
import type { HttpApp } from '../http/createHttpApp';
import { itemParamsSchema } from '../http/paramsSchemas';
import { registerArchiveRoute } from '../settings/registerArchiveRoute';
import { getSetting } from '../settings/settingQueries';
import { saveFormEdit } from '../settings/writeSettings';

export function registerAllergenRoutes(app: HttpApp, context: ServerContext): void {
  const config = { access: { permission: 'administer' } } as const;
  const path = '/festivals/:festivalId/articles/:id/declaration';

  app.put(path, { config, schema: { params: itemParamsSchema, body: declarationRequestSchema } }, (request) =>
    runFestivalWrite(context, getMember(request), async (write) => {
      const { id, festivalId } = await getSetting(write, 'article', request.params.id);
      const { expectedUpdatedAt, ...fields } = request.body;
      return saveFormEdit(
        write,
        { ...fields, type: 'declaration', id, festivalId, isArchived: false },
        expectedUpdatedAt,
      );
    }),
  );

  registerArchiveRoute(app, context, { ...config, path, type: 'declaration' });
}
