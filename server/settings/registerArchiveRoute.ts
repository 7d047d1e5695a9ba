import type { SettingType } from '@wimpel/domain/settings/setting';
import { runFestivalWrite } from '../changes/runFestivalWrite';
import type { ServerContext } from '../context';
import { getMember, type Access } from '../http/access';
import type { HttpApp } from '../http/createHttpApp';
import { HttpError } from '../http/HttpError';
import { itemParamsSchema } from '../http/paramsSchemas';
import { findSetting } from './settingQueries';
import { saveSetting } from './writeSettings';

interface ArchiveRoute {
  /** Contains `:festivalId` and `:id`. */
  path: string;
  type: SettingType;
  access: Exclude<Access, string>;
}

/** Registers a `DELETE` route that archives a setting and returns it. A request may be repeated. */
export function registerArchiveRoute(app: HttpApp, context: ServerContext, { path, type, access }: ArchiveRoute): void {
  app.delete(path, { config: { access }, schema: { params: itemParamsSchema } }, (request) =>
    runFestivalWrite(context, getMember(request), async (write) => {
      const setting = await findSetting(write, type, request.params.id);
      if (!setting || (setting.festivalId !== null && setting.festivalId !== write.festivalId)) {
        throw new HttpError('notFound', `id: ${type} ${request.params.id} does not exist`, 'id');
      }
      return setting.isArchived ? setting : saveSetting(write, { ...setting, isArchived: true });
    }),
  );
}
