import { registerAuthRoutes } from './accounts/authRoutes';
import { sendResetCodeJob } from './accounts/passwordReset';
import { registerClubRoutes } from './clubs/clubRoutes';
import { registerAllergenRoutes } from './allergens/allergenRoutes';
import type { ServerContext } from './context';
import { registerExpenseRoutes } from './expenses/expenseRoutes';
import { registerExportRoutes } from './exports/exportRoutes';
import { registerFestivalRoutes } from './festivals/festivalRoutes';
import { registerFiscalRoutes } from './fiscal/fiscalRoutes';
import { registerDigitalReceiptRoutes } from './guests/digitalReceiptRoutes';
import { registerGuestOrderRoutes } from './guests/guestOrderRoutes';
import { registerGuestPageRoutes } from './guests/guestPageRoutes';
import type { HttpApp } from './http/createHttpApp';
import type { Job } from './jobs/defineJob';
import { registerMenuRoutes } from './menu/menuRoutes';
import { registerHealthRoute } from './nodes/healthRoute';
import { registerPlanRoutes } from './plans/planRoutes';
import { consumePurchaseJob, pollRefundsJob } from './plans/purchaseJobs';
import { registerDeletionPageRoutes } from './profile/deletionPageRoutes';
import { registerProfileRoutes } from './profile/profileRoutes';
import { registerNodeRoutes } from './nodes/nodeRoutes';
import { registerReportRoutes } from './reports/reportRoutes';
import { registerPrintingRoutes } from './printing/printingRoutes';
import { registerServingRoutes } from './serving/servingRoutes';
import { registerCashRoutes } from './shifts/cashRoutes';
import { registerStockRoutes } from './stock/stockRoutes';
import { registerSyncRoutes } from './sync/syncRoutes';
import { registerInvitationRoutes } from './team/invitationRoutes';
import { registerJoinRoutes } from './team/joinRoutes';
import { registerMemberRoutes } from './team/memberRoutes';
import { sendInvitationJob } from './team/sendInvitationJob';
import { registerVoucherRoutes } from './vouchers/voucherRoutes';

export const ROUTE_REGISTRARS: ((app: HttpApp, context: ServerContext) => void)[] = [
  registerHealthRoute,
  registerNodeRoutes,
  registerAuthRoutes,
  registerClubRoutes,
  registerProfileRoutes,
  registerDeletionPageRoutes,
  registerMemberRoutes,
  registerInvitationRoutes,
  registerJoinRoutes,
  registerFestivalRoutes,
  registerPlanRoutes,
  registerMenuRoutes,
  registerServingRoutes,
  registerPrintingRoutes,
  registerGuestPageRoutes,
  registerGuestOrderRoutes,
  registerDigitalReceiptRoutes,
  registerStockRoutes,
  registerExpenseRoutes,
  registerAllergenRoutes,
  registerSyncRoutes,
  registerCashRoutes,
  registerFiscalRoutes,
  registerExportRoutes,
  registerVoucherRoutes,
  registerReportRoutes,
];

export const JOBS: Job[] = [sendResetCodeJob, sendInvitationJob, consumePurchaseJob, pollRefundsJob];
