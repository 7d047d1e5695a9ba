import { registerAuthRoutes } from './accounts/authRoutes';
import { sendResetCodeJob } from './accounts/passwordReset';
import { registerAllergenRoutes } from './allergens/allergenRoutes';
import type { ServerContext } from './context';
import { registerExpenseRoutes } from './expenses/expenseRoutes';
import { registerFestivalRoutes } from './festivals/festivalRoutes';
import type { HttpApp } from './http/createHttpApp';
import type { Job } from './jobs/defineJob';
import { registerMenuRoutes } from './menu/menuRoutes';
import { registerHealthRoute } from './nodes/healthRoute';
import { registerServingRoutes } from './serving/servingRoutes';
import { registerStockRoutes } from './stock/stockRoutes';
import { registerSyncRoutes } from './sync/syncRoutes';

export const ROUTE_REGISTRARS: ((app: HttpApp, context: ServerContext) => void)[] = [
  registerHealthRoute,
  registerAuthRoutes,
  registerFestivalRoutes,
  registerMenuRoutes,
  registerServingRoutes,
  registerStockRoutes,
  registerExpenseRoutes,
  registerAllergenRoutes,
  registerSyncRoutes,
];

export const JOBS: Job[] = [sendResetCodeJob];
