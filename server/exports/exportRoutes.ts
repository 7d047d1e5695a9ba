import { Readable } from 'node:stream';
import { datevRequestSchema } from '@wimpel/domain/fiscal/datevSettings';
import { exportQuerySchema, type ExportOverview } from '@wimpel/domain/fiscal/exportOverview';
import { sumBy } from 'es-toolkit';
import { runClubWrite } from '../changes/runClubWrite';
import type { ServerContext } from '../context';
import type { FestivalScope } from '../database/tables';
import { getMember } from '../http/access';
import type { HttpApp } from '../http/createHttpApp';
import { saveFormEdit } from '../settings/writeSettings';
import { listShifts } from '../shifts/shiftQueries';
import { createDatevExport } from './datev/createDatevExport';
import { listBookings, listUsedAccounts } from './datev/listBookings';
import { createDsfinvkExport } from './dsfinvk/createDsfinvkExport';
import { assertShiftsClosed, loadExportPlan } from './loadExportPlan';

const CREATORS_BY_FORMAT = { dsfinvk: createDsfinvkExport, datev: createDatevExport };

async function getExportOverview(scope: FestivalScope): Promise<ExportOverview> {
  const plan = await loadExportPlan(scope);
  const bookings = await listBookings(plan);
  return {
    openShifts: (await listShifts(scope)).filter((shift) => shift.closedAt === null),
    closingCount: plan.closings.length,
    bookingCount: bookings.length,
    cashCents: sumBy(bookings, (booking) => booking.amountCents),
    usedAccounts: listUsedAccounts(bookings),
  };
}

export function registerExportRoutes(app: HttpApp, context: ServerContext): void {
  const config = { access: { permission: 'administer' } } as const;
  const root = '/festivals/:festivalId/exports';

  app.get(root, { config }, (request) => getExportOverview(getMember(request)));

  app.put('/festivals/:festivalId/datev-settings', { config, schema: { body: datevRequestSchema } }, (request) =>
    runClubWrite(context, getMember(request), (write) => {
      const { expectedUpdatedAt, ...fields } = request.body;
      const key = { type: 'datevSettings', id: write.clubId, festivalId: null } as const;
      return saveFormEdit(write, { ...fields, ...key, isArchived: false }, expectedUpdatedAt);
    }),
  );

  for (const [format, createExport] of Object.entries(CREATORS_BY_FORMAT)) {
    app.get(`${root}/${format}`, { config, schema: { querystring: exportQuerySchema } }, async (request, reply) => {
      const plan = await loadExportPlan(getMember(request));
      assertShiftsClosed(plan, request.query);
      const { fileName, contentType, content } = await createExport(plan, context.clock.now());
      // A stream that fails after its first bytes aborts the response and never reaches the error handler.
      if (content instanceof Readable) content.on('error', ({ stack }) => request.log.warn({ stack }, 'export failed'));
      return reply
        .type(contentType)
        .header('cache-control', 'no-store')
        .header('content-disposition', `attachment; filename="${fileName}"`)
        .header('access-control-expose-headers', 'content-disposition')
        .send(content);
    });
  }
}
