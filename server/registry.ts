import { registerAuthRoutes } from './accounts/authRoutes';
import { sendResetCodeJob } from './accounts/passwordReset';
import { registerClubRoutes } from './clubs/clubRoutes';
import type { ServerContext } from './context';
import { registerFestivalRoutes } from './festivals/festivalRoutes';
import type { HttpApp } from './http/createHttpApp';
import type { Job } from './jobs/defineJob';
import { registerMenuRoutes } from './menu/menuRoutes';
import { registerHealthRoute } from './nodes/healthRoute';
import { registerDeletionPageRoutes } from './profile/deletionPageRoutes';
import { registerProfileRoutes } from './profile/profileRoutes';
import { registerServingRoutes } from './serving/servingRoutes';
import { registerCashRoutes } from './shifts/cashRoutes';
import { registerSyncRoutes } from './sync/syncRoutes';
import { registerInvitationRoutes } from './team/invitationRoutes';
import { registerJoinRoutes } from './team/joinRoutes';
import { registerMemberRoutes } from './team/memberRoutes';
import { sendInvitationJob } from './team/sendInvitationJob';
import { registerVoucherRoutes } from './vouchers/voucherRoutes';

export const ROUTE_REGISTRARS: ((app: HttpApp, context: ServerContext) => void)[] = [
  registerHealthRoute,
  registerAuthRoutes,
  registerClubRoutes,
  registerProfileRoutes,
  registerDeletionPageRoutes,
  registerMemberRoutes,
  registerInvitationRoutes,
  registerJoinRoutes,
  registerFestivalRoutes,
  registerMenuRoutes,
  registerServingRoutes,
  registerSyncRoutes,
  registerCashRoutes,
  registerVoucherRoutes,
];

export const JOBS: Job[] = [sendResetCodeJob, sendInvitationJob];
