import { createFestivalRequestSchema } from '@wimpel/domain/festivals/festival';
import { runClubWrite } from '../changes/runClubWrite';
import type { ServerContext } from '../context';
import { getUser } from '../http/access';
import type { HttpApp } from '../http/createHttpApp';
import { createFestival } from './createFestival';
import { listFestivals } from './listFestivals';

export function registerFestivalRoutes(app: HttpApp, context: ServerContext): void {
  app.get('/festivals', { config: { access: 'signedIn' } }, (request) => listFestivals(getUser(request)));

  app.post(
    '/festivals',
    { config: { access: 'clubAdmin' }, schema: { body: createFestivalRequestSchema } },
    (request) => runClubWrite(context, getUser(request), (write) => createFestival(write, request.body)),
  );
}
