// The caller `removed` is a former cashier of the festival, and `otherClub` is the admin of another club.

const ADMIN = ['admin'];
const CASHIERS = ['admin', 'cashier'];
const SELLERS = ['admin', 'cashier', 'waiter'];
const MEMBERS = ['admin', 'cashier', 'waiter', 'counter'];
/** For a route that names no festival and acts on the caller's own club. */
const ANY_CLUB_ADMIN = ['admin', 'otherClub'];
const SIGNED_IN = [...MEMBERS, 'removed', 'otherClub'];
const EVERYONE = [...SIGNED_IN, 'anonymous'];

/** Who may call each route. Written by hand, so that a wrong `config.access` fails the test. */
export const EXPECTED_CALLERS = {
  'GET /health': EVERYONE,
  'GET /legal-links': EVERYONE,

  'POST /auth/register': EVERYONE,
  'POST /auth/login': EVERYONE,
  'POST /auth/refresh': EVERYONE,
  'POST /auth/forgot': EVERYONE,
  'POST /auth/reset': EVERYONE,

  'GET /guest/:clubId/:festivalId': EVERYONE,
  'GET /guest-assets/*': EVERYONE,
  'GET /guest/:clubId/:festivalId/menu': EVERYONE,
  'GET /guest/:clubId/:festivalId/orders/:token': EVERYONE,
  'PUT /guest/:clubId/:festivalId/orders/:token': EVERYONE,
  'GET /receipts/:clubId/:receiptId': EVERYONE,
  'GET /receipts/:clubId/:receiptId/pdf': EVERYONE,

  'GET /join': EVERYONE,
  'POST /auth/invitation': EVERYONE,
  'POST /auth/join': EVERYONE,
  'POST /auth/join-as-admin': EVERYONE,
  'POST /auth/rejoin': EVERYONE,

  'GET /me': SIGNED_IN,
  'PUT /me/name': SIGNED_IN,
  'PUT /me/credential': SIGNED_IN,
  'PUT /me/password': SIGNED_IN,
  'POST /me/roles': SIGNED_IN,
  'POST /me/deletion': SIGNED_IN,
  'GET /delete-account': EVERYONE,
  'POST /delete-account': EVERYONE,
  'POST /delete-account/code': EVERYONE,

  'GET /festivals': SIGNED_IN,
  'POST /festivals': ANY_CLUB_ADMIN,
  'PUT /club': ANY_CLUB_ADMIN,
  'PUT /festivals/:festivalId/status': ADMIN,
  'PUT /festivals/:festivalId/details': ADMIN,
  'PUT /festivals/:festivalId/modules': ADMIN,
  'POST /festivals/:festivalId/template': ADMIN,

  'GET /stores': ANY_CLUB_ADMIN,
  'POST /purchases': ANY_CLUB_ADMIN,
  'PUT /festivals/:festivalId/unlock': ADMIN,
  'POST /stores/apple/notifications': EVERYONE,

  'PUT /festivals/:festivalId/categories/:id': ADMIN,
  'PUT /festivals/:festivalId/clusters/:id': ADMIN,
  'PUT /festivals/:festivalId/articles/:id': ADMIN,
  'PUT /festivals/:festivalId/categories/:id/archived': ADMIN,
  'PUT /festivals/:festivalId/clusters/:id/archived': ADMIN,
  'PUT /festivals/:festivalId/articles/:id/archived': ADMIN,
  'PUT /festivals/:festivalId/menu-orders/:id': ADMIN,
  'PUT /festivals/:festivalId/articles/:id/sold-out': ['admin', 'cashier', 'counter'],

  'GET /festivals/:festivalId/members': ADMIN,
  'GET /festivals/:festivalId/former-members': ADMIN,
  'POST /festivals/:festivalId/members': ADMIN,
  'DELETE /festivals/:festivalId/members/:id': ADMIN,
  'PUT /festivals/:festivalId/members/:id/roles': ADMIN,
  'POST /festivals/:festivalId/members/:id/sign-out': ADMIN,
  'POST /festivals/:festivalId/members/:id/promotion': ADMIN,
  'POST /festivals/:festivalId/members/:id/rejoin-code': ADMIN,
  'GET /festivals/:festivalId/invitations': ADMIN,
  'DELETE /festivals/:festivalId/invitations/:id': ADMIN,
  'POST /festivals/:festivalId/join-codes': ADMIN,
  'POST /festivals/:festivalId/admin-invitations': ADMIN,

  'GET /festivals/:festivalId/shifts': CASHIERS,
  'GET /festivals/:festivalId/shifts/:id': SELLERS,
  'GET /festivals/:festivalId/receipts/:id': SELLERS,
  // A waiter must name their own `authorId`.
  'GET /festivals/:festivalId/history': CASHIERS,
  'GET /festivals/:festivalId/review-items': CASHIERS,
  'GET /festivals/:festivalId/closing-checklist': ADMIN,
  'PUT /festivals/:festivalId/promotions/:id': ADMIN,

  'GET /festivals/:festivalId/receipts/:id/signature': SELLERS,
  'PUT /festivals/:festivalId/fiscal/mode': ADMIN,
  'PUT /festivals/:festivalId/fiscal/connection': ADMIN,
  'PUT /festivals/:festivalId/fiscal/outage-causes/:id': ADMIN,
  'GET /festivals/:festivalId/fiscal/registers': ADMIN,
  'GET /festivals/:festivalId/fiscal/summary': ADMIN,
  'GET /festivals/:festivalId/fiscal/receipts': ADMIN,
  'GET /festivals/:festivalId/fiscal/outages': ADMIN,
  'PUT /festivals/:festivalId/datev-settings': ADMIN,
  'GET /festivals/:festivalId/exports': ADMIN,
  'GET /festivals/:festivalId/exports/dsfinvk': ADMIN,
  'GET /festivals/:festivalId/exports/datev': ADMIN,

  'PUT /festivals/:festivalId/articles/:id/recipe': ADMIN,
  'PUT /festivals/:festivalId/articles/:id/declaration': ADMIN,
  'PUT /festivals/:festivalId/ingredients/:id': ADMIN,
  'PUT /festivals/:festivalId/expenses/:id': ADMIN,
  'GET /festivals/:festivalId/own-consumption': ADMIN,
  'DELETE /festivals/:festivalId/articles/:id/declaration': ADMIN,
  'DELETE /festivals/:festivalId/expenses/:id': ADMIN,
  'DELETE /festivals/:festivalId/ingredients/:id': ADMIN,
  'GET /festivals/:festivalId/ingredients/:id/movements': ADMIN,

  'PUT /festivals/:festivalId/printers/:id': ADMIN,
  'DELETE /festivals/:festivalId/printers/:id': ADMIN,
  'GET /festivals/:festivalId/printing': ADMIN,
  'POST /festivals/:festivalId/slips': SELLERS,
  'POST /festivals/:festivalId/slips/:id/reprint': SELLERS,
  'POST /festivals/:festivalId/slips/:id/resolution': SELLERS,
  'POST /festivals/:festivalId/print-claims': ['admin', 'cashier', 'counter'],
  'POST /festivals/:festivalId/print-attempts': ['admin', 'cashier', 'counter'],

  'GET /festivals/:festivalId/connection': ADMIN,
  'POST /nodes/pairing-code': ANY_CLUB_ADMIN,
  'POST /nodes/unpair': ANY_CLUB_ADMIN,
  'POST /nodes/pair': EVERYONE,
  'POST /nodes/adopt': EVERYONE,
  // Only a paired node, never a user.
  'POST /nodes/exchange': [],

  'PUT /festivals/:festivalId/serving-filter': MEMBERS,
  'GET /festivals/:festivalId/reports/overview': ADMIN,
  'GET /festivals/:festivalId/reports/waiting': ADMIN,
  'GET /festivals/:festivalId/reports/order-lines': ADMIN,
  'GET /reports/overview': ANY_CLUB_ADMIN,
  'GET /reports/waiting': ANY_CLUB_ADMIN,
  'GET /reports/festivals': ANY_CLUB_ADMIN,
  'GET /reports/cost-development': ANY_CLUB_ADMIN,
  'POST /sync/push': MEMBERS,
  'GET /sync/pull': MEMBERS,
};
