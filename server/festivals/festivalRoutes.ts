import {
  createFestivalRequestSchema,
  editFestivalRequestSchema,
  festivalStatusRequestSchema,
  festivalTemplateSchema,
  moduleRequestSchema,
} from '@wimpel/domain/festivals/festival';
import { authorizeMember } from '../accounts/authentication';
import { runClubWrite } from '../changes/runClubWrite';
import { runFestivalWrite } from '../changes/runFestivalWrite';
import type { ServerContext } from '../context';
import { getMember, getUser } from '../http/access';
import type { HttpApp } from '../http/createHttpApp';
import { festivalParamsSchema } from '../http/paramsSchemas';
import { applyTemplate } from './applyTemplate';
import { createFestival } from './createFestival';
import { editFestival, switchModule } from './editFestival';
import { listFestivals } from './listFestivals';
import { setFestivalStatus } from './setFestivalStatus';

export function registerFestivalRoutes(app: HttpApp, context: ServerContext): void {
  app.get('/festivals', { config: { access: 'signedIn' } }, (request) =>
    listFestivals(getUser(request), context.clock.now()),
  );

  app.post(
    '/festivals',
    { config: { access: 'clubAdmin' }, schema: { body: createFestivalRequestSchema } },
    (request) => runClubWrite(context, getUser(request), (write) => createFestival(write, request.body)),
  );

  const config = { access: { permission: 'administer' } } as const;
  const params = festivalParamsSchema;

  app.put(
    '/festivals/:festivalId/details',
    { config, schema: { params, body: editFestivalRequestSchema } },
    (request) => runFestivalWrite(context, getMember(request), (write) => editFestival(write, request.body)),
  );

  app.put(
    '/festivals/:festivalId/status',
    { config, schema: { params, body: festivalStatusRequestSchema } },
    (request) =>
      runFestivalWrite(context, getMember(request), (write) => setFestivalStatus(write, request.body.status)),
  );

  app.put('/festivals/:festivalId/modules', { config, schema: { params, body: moduleRequestSchema } }, (request) =>
    runFestivalWrite(context, getMember(request), (write) => switchModule(write, request.body)),
  );

  app.post(
    '/festivals/:festivalId/template',
    { config, schema: { params, body: festivalTemplateSchema } },
    async (request) => {
      const template = request.body;
      if (template.type === 'copy') await authorizeMember(getUser(request), template.sourceFestivalId, 'administer');
      return runFestivalWrite(context, getMember(request), (write) => applyTemplate(write, template));
    },
  );
}
