import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { PREPARED } from '../database/preparedStatements';
import { buildInsert } from '../database/rowWrites';
import type { ClubScope } from '../database/tables';
import { executeWrites } from '../database/writeRows';
import type { Change, ClubVersion } from './tables';

/** A transaction that holds the club's write lock. */
export interface ClubWrite extends ClubScope {
  context: ServerContext;
  /** The node whose changes are being merged, or `null` for a local write. */
  sourceNodeId: string | null;
  logChange: (change: Change) => void;
  /** Returns the club's `settingsRevision`, including this transaction's changes. */
  getSettingsRevision: () => string;
  /** `callback` receives the club version that the commit reached. */
  afterCommit: (callback: (version: number) => void) => void;
}

/** Locks the club's version row, creating it if needed. */
function lockClubVersion({ db, clubId }: ClubScope): Promise<ClubVersion> {
  return db
    .insertInto('clubVersions')
    .values({ clubId, version: 0, settingsRevision: randomUUID() })
    .onConflict((conflict) => conflict.column('clubId').doUpdateSet({ clubId }))
    .returning(['version', 'settingsRevision'])
    .modifyEnd(PREPARED)
    .executeTakeFirstOrThrow();
}

/** Runs `write` in a transaction and appends its changes to the club's log. Every write of club data uses it. */
export async function runClubWrite<Result>(
  context: ServerContext,
  { clubId, sourceNodeId = null }: { clubId: string; sourceNodeId?: string | null },
  write: (write: ClubWrite) => Promise<Result>,
): Promise<Result> {
  const changes: Change[] = [];
  const callbacks: ((version: number) => void)[] = [];

  const committed = await context.db.transaction().execute(async (db) => {
    const base = await lockClubVersion({ db, clubId });
    let { settingsRevision } = base;
    const result = await write({
      db,
      clubId,
      context,
      sourceNodeId,
      logChange(change) {
        changes.push(change);
        if (change.entityType !== 'operation') settingsRevision = randomUUID();
      },
      getSettingsRevision: () => settingsRevision,
      afterCommit: (callback) => callbacks.push(callback),
    });

    const version = base.version + changes.length;
    const rows = changes.map((change, index) => ({
      clubId,
      version: base.version + index + 1,
      id: randomUUID(),
      sourceNodeId,
      ...change,
    }));
    await executeWrites(db, [
      buildInsert('changes', rows),
      sql`update club_versions set version = ${version}, settings_revision = ${settingsRevision} where club_id = ${clubId}`,
    ]);
    return { result, version };
  });

  for (const callback of callbacks) callback(committed.version);
  return committed.result;
}
