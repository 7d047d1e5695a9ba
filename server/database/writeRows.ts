import { compact } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import { buildInsert, buildUpsert, type Column, type Row, type RowWrite } from './rowWrites';
import type { Database, Tables } from './tables';

function combineWrites(mainWrite: RawBuilder<unknown>, otherWrites: RowWrite[]): RawBuilder<unknown> {
  const steps = compact(otherWrites).map((write, index) => sql`${sql.raw(`step_${index}`)} as (${write})`);
  return steps.length === 0 ? mainWrite : sql`with ${sql.join(steps)} ${mainWrite}`;
}

/**
 * Runs `writes` as one statement, because a round trip costs more than a small write.
 * They do not see each other's rows, so each must write another table.
 */
export async function executeWrites(db: Database, writes: RowWrite[]): Promise<void> {
  const [firstWrite, ...otherWrites] = compact(writes);
  if (firstWrite) await combineWrites(firstWrite, otherWrites).execute(db);
}

/** Inserts `rows`, which all have the same keys, and skips those whose primary key exists. */
export function insertRows<Table extends keyof Tables>(db: Database, table: Table, rows: Row<Table>[]): Promise<void> {
  return executeWrites(db, [buildInsert(table, rows)]);
}

/** Like `insertRows`, and returns the `id` of each row that was not skipped. `otherWrites` share the statement. */
export async function insertNewRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: (Row<Table> & { id: string })[],
  otherWrites: RowWrite[],
): Promise<Set<string>> {
  const insert = buildInsert(table, rows);
  if (!insert) {
    await executeWrites(db, otherWrites);
    return new Set();
  }
  const result = await sql<{ id: string }>`${combineWrites(insert, otherWrites)} returning id`.execute(db);
  return new Set(result.rows.map((row) => row.id));
}

/** Inserts `rows`, which all have the same keys, and overwrites those whose `keyColumns` exist. */
export function upsertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  keyColumns: Column<Table>[],
  rows: Row<Table>[],
): Promise<void> {
  return executeWrites(db, [buildUpsert(table, keyColumns, rows)]);
}
