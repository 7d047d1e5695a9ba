import { PREPARED } from '../database/preparedStatements';
import type { ClubScope } from '../database/tables';
import { HttpError } from '../http/HttpError';
import type { ChangeRow } from './tables';

/** Identifies an entry of one node's change log. */
export type LogPosition = Pick<ChangeRow, 'version' | 'id'>;

/** Throws 404 if this node does not hold the club. */
export async function getSettingsRevision({ db, clubId }: ClubScope): Promise<string> {
  const { settingsRevision } = await db
    .selectFrom('clubVersions')
    .select('settingsRevision')
    .where('clubId', '=', clubId)
    .modifyEnd(PREPARED)
    .executeTakeFirstOrThrow(() => new HttpError('notFound', `clubId: club ${clubId} does not exist`, 'clubId'));
  return settingsRevision;
}

export function getLogHead({ db, clubId }: ClubScope): Promise<LogPosition> {
  return db
    .selectFrom('changes')
    .select(['version', 'id'])
    .where('clubId', '=', clubId)
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
}

/** Returns up to `limit` changes after `position`, or `null` if this node's log does not contain `position`. */
export async function listChangesAfter(
  { db, clubId }: ClubScope,
  position: LogPosition,
  limit: number,
): Promise<ChangeRow[] | null> {
  const [first, ...following] = await db
    .selectFrom('changes')
    .selectAll()
    .where('clubId', '=', clubId)
    .where('version', '>=', position.version)
    .where('version', '<=', position.version + limit)
    .orderBy('version')
    .execute();
  return first?.id === position.id ? following : null;
}

export function listFirstChanges({ db, clubId }: ClubScope, limit: number): Promise<ChangeRow[]> {
  return db.selectFrom('changes').selectAll().where('clubId', '=', clubId).orderBy('version').limit(limit).execute();
}

/** Counts the changes after `position` that entered at this node. */
export async function countOwnChangesAfter({ db, clubId }: ClubScope, position: LogPosition | null): Promise<number> {
  const { changeCount } = await db
    .selectFrom('changes')
    .select((builder) => builder.fn.countAll<number>().as('changeCount'))
    .where('clubId', '=', clubId)
    .where('version', '>', position?.version ?? 0)
    .where('sourceNodeId', 'is', null)
    .executeTakeFirstOrThrow();
  return changeCount;
}
