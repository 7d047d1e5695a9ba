import { clubRequestSchema } from '@wimpel/domain/clubs/clubRequest';
import { runClubWrite } from '../changes/runClubWrite';
import type { ServerContext } from '../context';
import { getUser } from '../http/access';
import type { HttpApp } from '../http/createHttpApp';
import { getSetting } from '../settings/settingQueries';
import { saveFormEdit } from '../settings/writeSettings';

export function registerClubRoutes(app: HttpApp, context: ServerContext): void {
  app.put('/club', { config: { access: 'clubAdmin' }, schema: { body: clubRequestSchema } }, (request) =>
    runClubWrite(context, getUser(request), async (write) => {
      const { expectedUpdatedAt, ...fields } = request.body;
      const club = await getSetting(write, 'club', write.clubId);
      return saveFormEdit(write, { ...club, ...fields }, expectedUpdatedAt);
    }),
  );
}
