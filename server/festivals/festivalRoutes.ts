import { createFestivalRequestSchema, festivalStatusRequestSchema } from '@wimpel/domain/festivals/festival';
import { runClubWrite } from '../changes/runClubWrite';
import { runFestivalWrite } from '../changes/runFestivalWrite';
import type { ServerContext } from '../context';
import { getMember, getUser } from '../http/access';
import type { HttpApp } from '../http/createHttpApp';
import { festivalParamsSchema } from '../http/paramsSchemas';
import { createFestival } from './createFestival';
import { listFestivals } from './listFestivals';
import { setFestivalStatus } from './setFestivalStatus';

export function registerFestivalRoutes(app: HttpApp, context: ServerContext): void {
  app.get('/festivals', { config: { access: 'signedIn' } }, (request) => listFestivals(getUser(request)));

  app.post(
    '/festivals',
    { config: { access: 'clubAdmin' }, schema: { body: createFestivalRequestSchema } },
    (request) => runClubWrite(context, getUser(request), (write) => createFestival(write, request.body)),
  );

  app.put(
    '/festivals/:festivalId/status',
    {
      config: { access: { permission: 'administer' } },
      schema: { params: festivalParamsSchema, body: festivalStatusRequestSchema },
    },
    (request) =>
      runFestivalWrite(context, getMember(request), (write) => setFestivalStatus(write, request.body.status)),
  );
}
