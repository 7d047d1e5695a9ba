import { printerRequestSchema } from '@wimpel/domain/printing/printer';
import {
  attemptReportSchema,
  claimRequestSchema,
  printRequestSchema,
  reprintRequestSchema,
  type ClaimResponse,
} from '@wimpel/domain/printing/printProtocol';
import { runFestivalWrite } from '../changes/runFestivalWrite';
import type { ServerContext } from '../context';
import { getMember } from '../http/access';
import type { HttpApp } from '../http/createHttpApp';
import { itemParamsSchema } from '../http/paramsSchemas';
import { registerArchiveRoute } from '../settings/registerArchiveRoute';
import { claimRelayJob } from './claimJob';
import { getPrintingOverview } from './getPrintingOverview';
import { reportAttempt } from './reportAttempt';
import { savePrinter } from './savePrinter';
import { assertDocumentAccess, getManagedSlip, printDocument, reprintSlip, resolveSlip } from './slipRequests';

function registerPrinterRoutes(app: HttpApp, context: ServerContext): void {
  const config = { access: { permission: 'administer', module: 'printing' } } as const;
  const path = '/festivals/:festivalId/printers/:id';

  app.put(path, { config, schema: { params: itemParamsSchema, body: printerRequestSchema } }, (request) =>
    runFestivalWrite(context, getMember(request), (write) => savePrinter(write, request.params.id, request.body)),
  );
  registerArchiveRoute(app, context, { ...config, path, type: 'printer' });
  app.get('/festivals/:festivalId/printing', { config }, (request) => getPrintingOverview(getMember(request)));
}

function registerSlipRoutes(app: HttpApp, context: ServerContext): void {
  const config = { access: { permission: 'takeOrders', module: 'printing' } } as const;

  app.post('/festivals/:festivalId/slips', { config, schema: { body: printRequestSchema } }, async (request, reply) => {
    const member = getMember(request);
    await assertDocumentAccess(member, request.body.content);
    await runFestivalWrite(context, member, (write) => printDocument(write, member.userId, request.body));
    return reply.status(204).send();
  });

  app.post(
    '/festivals/:festivalId/slips/:id/reprint',
    { config, schema: { params: itemParamsSchema, body: reprintRequestSchema } },
    async (request, reply) => {
      const member = getMember(request);
      await runFestivalWrite(context, member, async (write) =>
        reprintSlip(write, await getManagedSlip(write, member, request.params.id), request.body),
      );
      return reply.status(204).send();
    },
  );

  app.post(
    '/festivals/:festivalId/slips/:id/resolution',
    { config, schema: { params: itemParamsSchema } },
    async (request, reply) => {
      const member = getMember(request);
      await runFestivalWrite(context, member, async (write) =>
        resolveSlip(write, await getManagedSlip(write, member, request.params.id)),
      );
      return reply.status(204).send();
    },
  );
}

function registerRelayRoutes(app: HttpApp, context: ServerContext): void {
  const config = { access: { permission: 'serveOrders', module: 'printing' } } as const;

  app.post(
    '/festivals/:festivalId/print-claims',
    { config, schema: { body: claimRequestSchema } },
    async (request): Promise<ClaimResponse> => ({
      job: await claimRelayJob(context, getMember(request), request.body.leaseId),
    }),
  );

  app.post(
    '/festivals/:festivalId/print-attempts',
    { config, schema: { body: attemptReportSchema } },
    async (request, reply) => {
      await reportAttempt(context, getMember(request), request.body);
      return reply.status(204).send();
    },
  );
}

export function registerPrintingRoutes(app: HttpApp, context: ServerContext): void {
  registerPrinterRoutes(app, context);
  registerSlipRoutes(app, context);
  registerRelayRoutes(app, context);
}
