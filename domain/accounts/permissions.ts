import { z } from 'zod';

export const roleSchema = z.enum(['admin', 'waiter', 'counter', 'cashier']);
export type Role = z.infer<typeof roleSchema>;

/** The roles that hold each permission. Screens and server both read this table. */
const ROLES_BY_PERMISSION = {
  viewFestival: ['counter', 'waiter', 'cashier', 'admin'],
  serveOrders: ['counter', 'cashier', 'admin'],
  takeOrders: ['waiter', 'cashier', 'admin'],
  takeCash: ['waiter', 'cashier', 'admin'],
  manageCash: ['cashier', 'admin'],
  administer: ['admin'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export interface GrantScope {
  festivalId: string | null;
  role: Role;
  isArchived: boolean;
}

export function hasPermission(roles: readonly Role[], permission: Permission): boolean {
  return ROLES_BY_PERMISSION[permission].some((role) => roles.includes(role));
}

/** Returns the roles that `grants` give or once gave at the festival, in a fixed order. */
export function getGrantedRoles(grants: GrantScope[], festivalId: string | null): Role[] {
  const festivalGrants = grants.filter((grant) => grant.festivalId === null || grant.festivalId === festivalId);
  return roleSchema.options.filter((role) => festivalGrants.some((grant) => grant.role === role));
}

/** Returns the unrevoked roles at the festival, or the club-wide roles if `festivalId` is `null`. */
export function getActiveRoles(grants: GrantScope[], festivalId: string | null): Role[] {
  return getGrantedRoles(
    grants.filter((grant) => !grant.isArchived),
    festivalId,
  );
}
