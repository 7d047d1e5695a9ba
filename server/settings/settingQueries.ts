import type { SettingOf, SettingType } from '@wimpel/domain/settings/setting';
import { sql, type RawBuilder } from 'kysely';
import { isAnyOf } from '../database/isAnyOf';
import { PREPARED } from '../database/preparedStatements';
import { joinColumns } from '../database/sqlNames';
import type { ClubScope, FestivalScope } from '../database/tables';
import { HttpError } from '../http/HttpError';
import { listSettingColumns, TABLE_BY_SETTING_TYPE } from './tables';

async function selectSettings<Type extends SettingType>(
  { db, clubId }: ClubScope,
  type: Type,
  condition: RawBuilder<unknown>,
  limit: number | null = null,
): Promise<SettingOf<Type>[]> {
  const { rows } = await sql<object>`${PREPARED}
    select ${joinColumns(listSettingColumns(type))} from ${sql.table(TABLE_BY_SETTING_TYPE[type])}
    where club_id = ${clubId} and ${condition} order by id limit ${limit}`.execute(db);
  return rows.map((row) => ({ ...row, type }) as SettingOf<Type>);
}

function belongsToFestival(festivalId: string): RawBuilder<unknown> {
  return sql`(festival_id = ${festivalId} or festival_id is null)`;
}

export function findSettings<Type extends SettingType>(
  scope: ClubScope,
  type: Type,
  ids: string[],
): Promise<SettingOf<Type>[]> {
  return selectSettings(scope, type, isAnyOf('id', ids));
}

export async function findSetting<Type extends SettingType>(
  scope: ClubScope,
  type: Type,
  id: string,
): Promise<SettingOf<Type> | undefined> {
  const [setting] = await selectSettings(scope, type, sql`id = ${id}`);
  return setting;
}

/** Returns an unarchived setting of the festival or the whole club. Throws 404, naming `field`, if there is none. */
export async function getSetting<Type extends SettingType>(
  scope: ClubScope & { festivalId?: string },
  type: Type,
  id: string,
  field = 'id',
): Promise<SettingOf<Type>> {
  const setting = await findSetting(scope, type, id);
  if (!setting || setting.isArchived || (setting.festivalId !== null && setting.festivalId !== scope.festivalId)) {
    throw new HttpError('notFound', `${field}: ${type} ${id} does not exist`, field);
  }
  return setting;
}

/** Returns the club's unarchived settings of one type, across all festivals. */
export function listClubSettings<Type extends SettingType>(scope: ClubScope, type: Type): Promise<SettingOf<Type>[]> {
  return selectSettings(scope, type, sql`not is_archived`);
}

export function listClubSettingsWithArchived<Type extends SettingType>(
  scope: ClubScope,
  type: Type,
): Promise<SettingOf<Type>[]> {
  return selectSettings(scope, type, sql`true`);
}

/** Returns the unarchived settings of one type that apply to the festival, club-wide ones included. */
export function listFestivalSettings<Type extends SettingType>(
  scope: FestivalScope,
  type: Type,
): Promise<SettingOf<Type>[]> {
  return selectSettings(scope, type, sql`${belongsToFestival(scope.festivalId)} and not is_archived`);
}

/** Like `listFestivalSettings`, but paged by id and with archived settings. */
export function listSettingsPage<Type extends SettingType>(
  scope: FestivalScope,
  type: Type,
  afterId: string,
  limit: number,
): Promise<SettingOf<Type>[]> {
  return selectSettings(scope, type, sql`${belongsToFestival(scope.festivalId)} and id > ${afterId}`, limit);
}
