import { memoize, snakeCase } from 'es-toolkit';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import type { Database, Tables } from './tables';

type Row<Table extends keyof Tables> = Insertable<Tables[Table]>;
type Column<Table extends keyof Tables> = keyof Tables[Table] & string;

const getSqlName = memoize((name: string) => snakeCase(name));

function joinColumns(columns: string[], prefix = ''): RawBuilder<unknown> {
  return sql.raw(columns.map((column) => `${prefix}"${getSqlName(column)}"`).join(', '));
}

function renameKeys(row: object): Record<string, unknown> {
  const renamed: Record<string, unknown> = {};
  for (const [key, value] of Object.entries(row)) renamed[getSqlName(key)] = value;
  return renamed;
}

/** Passes all rows as one JSON parameter, because a statement takes at most 65,535 parameters. */
function buildInsert(table: keyof Tables, rows: object[]): RawBuilder<unknown> {
  const columns = joinColumns(Object.keys(rows[0] ?? {}));
  const tableName = sql.raw(getSqlName(table));
  return sql`insert into ${tableName} (${columns})
    select ${columns} from json_populate_recordset(null::${tableName}, ${JSON.stringify(rows.map(renameKeys))})`;
}

/** Inserts `rows`, which all have the same keys, and skips those whose primary key exists. */
export async function insertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: Row<Table>[],
): Promise<void> {
  if (rows.length === 0) return;
  await sql`${buildInsert(table, rows)} on conflict do nothing`.execute(db);
}

/** Like `insertRows`, and returns the `id` of each row that was not skipped. */
export async function insertNewRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: (Row<Table> & { id: string })[],
): Promise<Set<string>> {
  if (rows.length === 0) return new Set();
  const result = await sql<{ id: string }>`${buildInsert(table, rows)} on conflict do nothing returning id`.execute(db);
  return new Set(result.rows.map((row) => row.id));
}

/** Inserts `rows`, which all have the same keys, and overwrites those whose `keyColumns` exist. */
export async function upsertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  keyColumns: Column<Table>[],
  rows: Row<Table>[],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0] ?? {});
  await sql`${buildInsert(table, rows)} on conflict (${joinColumns(keyColumns)})
    do update set (${joinColumns(columns)}) = row(${joinColumns(columns, 'excluded.')})`.execute(db);
}

/** Inserts `rows`, which all have the same keys. If a primary key exists, adds `sumColumns` to the stored row. */
export async function incrementRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  sumColumns: readonly Column<Table>[],
  rows: Row<Table>[],
): Promise<void> {
  if (rows.length === 0) return;
  const tableName = getSqlName(table);
  const sums = sumColumns.map((column) => `${tableName}.${getSqlName(column)} + excluded.${getSqlName(column)}`);
  await sql`${buildInsert(table, rows)} on conflict on constraint ${sql.raw(`${tableName}_pkey`)}
    do update set (${joinColumns([...sumColumns])}) = row(${sql.raw(sums.join(', '))})`.execute(db);
}
