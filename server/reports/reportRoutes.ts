import { idSchema } from '@wimpel/domain/common/schemas';
import { dayFilterSchema } from '@wimpel/domain/reports/reportScope';
import type { ServerContext } from '../context';
import { getMember, getUser } from '../http/access';
import type { HttpApp } from '../http/createHttpApp';
import { getOrderLinePage } from './getOrderLinePage';
import { getOverview } from './getOverview';
import { getWaitingTimes } from './getWaitingTimes';
import { listCostYears } from './listCostYears';
import { listFestivalFigures } from './listFestivalFigures';
import { runReportRead } from './runReportRead';

const schema = { querystring: dayFilterSchema };
const orderLineQuerySchema = dayFilterSchema.safeExtend({ afterId: idSchema.optional() });

function registerFestivalReportRoutes(app: HttpApp, context: ServerContext): void {
  const config = { access: { permission: 'administer' } } as const;

  app.get('/festivals/:festivalId/reports/overview', { config, schema }, (request) =>
    runReportRead(context, getMember(request), request.query, getOverview),
  );
  app.get('/festivals/:festivalId/reports/waiting', { config, schema }, (request) =>
    runReportRead(context, getMember(request), request.query, getWaitingTimes),
  );
  app.get(
    '/festivals/:festivalId/reports/order-lines',
    { config, schema: { querystring: orderLineQuerySchema } },
    (request) => {
      const member = getMember(request);
      const { afterId, ...filter } = request.query;
      return runReportRead(context, member, filter, (read) => getOrderLinePage(read, member.festival, afterId));
    },
  );
}

function registerClubReportRoutes(app: HttpApp, context: ServerContext): void {
  const config = { access: 'clubAdmin' } as const;

  app.get('/reports/overview', { config, schema }, (request) =>
    runReportRead(context, getUser(request), request.query, getOverview),
  );
  app.get('/reports/waiting', { config, schema }, (request) =>
    runReportRead(context, getUser(request), request.query, getWaitingTimes),
  );
  app.get('/reports/festivals', { config }, (request) =>
    runReportRead(context, getUser(request), {}, listFestivalFigures),
  );
  app.get('/reports/cost-development', { config }, (request) =>
    runReportRead(context, getUser(request), {}, listCostYears),
  );
}

export function registerReportRoutes(app: HttpApp, context: ServerContext): void {
  registerFestivalReportRoutes(app, context);
  registerClubReportRoutes(app, context);
}
