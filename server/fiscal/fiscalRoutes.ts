import { fiscalModeRequestSchema } from '@wimpel/domain/fiscal/fiscalMode';
import { connectionRequestSchema, outageCauseRequestSchema } from '@wimpel/domain/fiscal/fiscalSettings';
import { affectedReceiptsQuerySchema } from '@wimpel/domain/fiscal/signatureReport';
import { runFestivalWrite } from '../changes/runFestivalWrite';
import type { ServerContext } from '../context';
import { setFiscalMode } from '../festivals/editFestival';
import { getMember } from '../http/access';
import type { HttpApp } from '../http/createHttpApp';
import { itemParamsSchema } from '../http/paramsSchemas';
import { connectModule } from './connectModule';
import { listRegisters } from './listRegisters';
import { getOutageLog, recordOutageCause } from './outageLog';
import { lookUpSignature } from './signatureQueries';
import { getSignatureSummary, listAffectedReceipts } from './signatureReport';

/** No route needs the module, because signatures and outages stay visible after it is switched off. */
export function registerFiscalRoutes(app: HttpApp, context: ServerContext): void {
  const config = { access: { permission: 'administer' } } as const;
  const root = '/festivals/:festivalId/fiscal';

  // Open to all who take cash, because a table's bill also leads to the receipts of other waiters.
  app.get(
    '/festivals/:festivalId/receipts/:id/signature',
    { config: { access: { permission: 'takeCash' } }, schema: { params: itemParamsSchema } },
    (request) => lookUpSignature(getMember(request), request.params.id),
  );

  app.put(`${root}/mode`, { config, schema: { body: fiscalModeRequestSchema } }, (request) =>
    runFestivalWrite(context, getMember(request), (write) => setFiscalMode(write, request.body.mode)),
  );

  app.put(`${root}/connection`, { config, schema: { body: connectionRequestSchema } }, (request) =>
    connectModule(context, getMember(request), request.body.url),
  );

  app.get(`${root}/registers`, { config }, (request) => listRegisters(getMember(request)));

  app.get(`${root}/summary`, { config }, (request) => getSignatureSummary(getMember(request), context.clock.now()));

  app.get(`${root}/receipts`, { config, schema: { querystring: affectedReceiptsQuerySchema } }, (request) =>
    listAffectedReceipts(getMember(request), request.query, context.clock.now()),
  );

  app.get(`${root}/outages`, { config }, (request) => getOutageLog(getMember(request)));

  app.put(
    `${root}/outage-causes/:id`,
    { config, schema: { params: itemParamsSchema, body: outageCauseRequestSchema } },
    (request) => {
      const member = getMember(request);
      const fields = { id: request.params.id, text: request.body.text, authorId: member.userId };
      return runFestivalWrite(context, member, (write) => recordOutageCause(write, fields));
    },
  );
}
