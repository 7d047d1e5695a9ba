import { getActiveRoles, roleSchema, type Role } from '@wimpel/domain/accounts/permissions';
import { MAX_FORMER_MEMBERS, type FormerMember, type TeamMember } from '@wimpel/domain/team/members';
import { intersection } from 'es-toolkit';
import { sql } from 'kysely';
import type { FestivalScope } from '../database/tables';
import { HttpError } from '../http/HttpError';
import { findSetting, getSetting } from '../settings/settingQueries';
import { listActiveGrants } from './roleGrants';

/** Sorts the roles and drops duplicates, which arise when both nodes grant the same role. */
function normalizeRoles<Member extends { roles: Role[] }>(member: Member): Member {
  return { ...member, roles: intersection(roleSchema.options, member.roles) };
}

/** Returns the festival's helpers and the club's admins. */
export async function listTeamMembers({ db, clubId, festivalId }: FestivalScope): Promise<TeamMember[]> {
  const { rows } = await sql<TeamMember>`
    select users.id as user_id, display_name, email, array_agg(role) as roles
    from role_grants grants
    join users on (users.club_id, users.id) = (grants.club_id, grants.user_id)
    left join credentials on (credentials.club_id, credentials.id) = (users.club_id, users.id)
    where grants.club_id = ${clubId} and not grants.is_archived and not users.is_archived
      and (grants.festival_id = ${festivalId} or grants.festival_id is null)
    group by users.id, display_name, email
    order by lower(display_name), users.id`.execute(db);
  return rows.map(normalizeRoles);
}

/** Throws 404 unless the user has a role at the festival. */
export async function getTeamMember(scope: FestivalScope, userId: string): Promise<TeamMember> {
  const { displayName } = await getSetting(scope, 'user', userId);
  const roles = getActiveRoles(await listActiveGrants(scope, userId), scope.festivalId);
  if (roles.length === 0) throw new HttpError('notFound', `userId ${userId} has no role at the festival`, 'id');
  const credential = await findSetting(scope, 'credential', userId);
  return { userId, displayName, roles, email: credential?.email ?? null };
}

/** Returns the helpers of the club's other festivals who have no role at this one, latest festival first. */
export async function listFormerMembers({ db, clubId, festivalId }: FestivalScope): Promise<FormerMember[]> {
  const { rows } = await sql<FormerMember>`
    with grants as (select * from role_grants where club_id = ${clubId} and not is_archived),
    latest as (
      select distinct on (user_id) user_id, festivals.name as festival_name, start_date, array_agg(role) as roles
      from grants join festivals on (festivals.club_id, festivals.id) = (grants.club_id, grants.festival_id)
      where user_id not in (select user_id from grants where festival_id = ${festivalId} or festival_id is null)
      group by user_id, festivals.club_id, festivals.id
      order by user_id, start_date desc, festivals.id
    )
    select user_id, display_name, festival_name, roles
    from latest join users on users.club_id = ${clubId} and users.id = user_id and not users.is_archived
    order by start_date desc, lower(display_name), user_id
    limit ${MAX_FORMER_MEMBERS}`.execute(db);
  return rows.map(normalizeRoles);
}
