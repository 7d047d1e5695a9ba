import { z } from 'zod';
import { roleSchema, type Role } from '../accounts/permissions';
import { idSchema } from '../common/schemas';

export const MAX_FORMER_MEMBERS = 500;

/** The roles that are granted per festival and without a password. */
export const helperRoleSchema = roleSchema.exclude(['admin']);

export const rolesRequestSchema = z.object({
  roles: z.array(helperRoleSchema).min(1).max(helperRoleSchema.options.length),
});
export const addMembersRequestSchema = z.object({ userIds: z.array(idSchema).min(1).max(MAX_FORMER_MEMBERS) });

export type HelperRole = z.infer<typeof helperRoleSchema>;
export type RolesRequest = z.infer<typeof rolesRequestSchema>;

export interface TeamMember {
  userId: string;
  displayName: string;
  /** `null` for a volunteer who has set no e-mail address and password. */
  email: string | null;
  roles: Role[];
}

/** A helper of another festival, with the name of the latest such festival and the roles there. */
export interface FormerMember extends Omit<TeamMember, 'email'> {
  festivalName: string;
}

export function isAdmin(member: Pick<TeamMember, 'roles'>): boolean {
  return member.roles.includes('admin');
}
