import { getServingFilterId, servingFilterRequestSchema } from '@wimpel/domain/serving/servingFilter';
import { runFestivalWrite } from '../changes/runFestivalWrite';
import type { ServerContext } from '../context';
import { getMember } from '../http/access';
import type { HttpApp } from '../http/createHttpApp';
import { festivalParamsSchema } from '../http/paramsSchemas';
import { getSetting } from '../settings/settingQueries';
import { mergeVersionedSettings } from '../settings/writeSettings';

export function registerServingRoutes(app: HttpApp, context: ServerContext): void {
  app.put(
    '/festivals/:festivalId/serving-filter',
    {
      config: { access: { permission: 'viewFestival' } },
      schema: { params: festivalParamsSchema, body: servingFilterRequestSchema },
    },
    (request) => {
      const member = getMember(request);
      const { festivalId, userId } = member;
      const id = getServingFilterId(festivalId, userId);
      return runFestivalWrite(context, member, async (write) => {
        await mergeVersionedSettings(write, [
          {
            ...request.body,
            type: 'servingFilter',
            id,
            festivalId,
            userId,
            isArchived: false,
            nodeId: context.node.id,
          },
        ]);
        return getSetting(write, 'servingFilter', id);
      });
    },
  );
}
