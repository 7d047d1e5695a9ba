import { registerAuthRoutes } from './accounts/authRoutes';
import { sendResetCodeJob } from './accounts/passwordReset';
import type { ServerContext } from './context';
import { registerFestivalRoutes } from './festivals/festivalRoutes';
import type { HttpApp } from './http/createHttpApp';
import type { Job } from './jobs/defineJob';
import { registerMenuRoutes } from './menu/menuRoutes';
import { registerHealthRoute } from './nodes/healthRoute';
import { registerNodeRoutes } from './nodes/nodeRoutes';
import { registerServingRoutes } from './serving/servingRoutes';
import { registerSyncRoutes } from './sync/syncRoutes';

export const ROUTE_REGISTRARS: ((app: HttpApp, context: ServerContext) => void)[] = [
  registerHealthRoute,
  registerNodeRoutes,
  registerAuthRoutes,
  registerFestivalRoutes,
  registerMenuRoutes,
  registerServingRoutes,
  registerSyncRoutes,
];

export const JOBS: Job[] = [sendResetCodeJob];
