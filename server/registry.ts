import { registerAuthRoutes } from './accounts/authRoutes';
import { sendResetCodeJob } from './accounts/passwordReset';
import type { ServerContext } from './context';
import { registerFestivalRoutes } from './festivals/festivalRoutes';
import type { HttpApp } from './http/createHttpApp';
import type { Job } from './jobs/defineJob';
import { registerMenuRoutes } from './menu/menuRoutes';
import { registerHealthRoute } from './nodes/healthRoute';
import { registerServingRoutes } from './serving/servingRoutes';
import { registerCashRoutes } from './shifts/cashRoutes';
import { registerSyncRoutes } from './sync/syncRoutes';
import { registerVoucherRoutes } from './vouchers/voucherRoutes';

export const ROUTE_REGISTRARS: ((app: HttpApp, context: ServerContext) => void)[] = [
  registerHealthRoute,
  registerAuthRoutes,
  registerFestivalRoutes,
  registerMenuRoutes,
  registerServingRoutes,
  registerSyncRoutes,
  registerCashRoutes,
  registerVoucherRoutes,
];

export const JOBS: Job[] = [sendResetCodeJob];
