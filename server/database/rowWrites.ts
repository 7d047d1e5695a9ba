import { sql, type Insertable, type RawBuilder } from 'kysely';
import { PREPARED } from './preparedStatements';
import { getSqlName, joinColumns } from './sqlNames';
import type { Tables } from './tables';

export type Row<Table extends keyof Tables> = Insertable<Tables[Table]>;
export type Column<Table extends keyof Tables> = keyof Tables[Table] & string;

/** A statement, or `null` if there are no rows to write. All rows of a statement have the same keys. */
export type RowWrite = RawBuilder<unknown> | null;

function renameKeys(row: object): Record<string, unknown> {
  const renamed: Record<string, unknown> = {};
  for (const [key, value] of Object.entries(row)) renamed[getSqlName(key)] = value;
  return renamed;
}

/** Passes all rows as one JSON parameter, because a statement takes at most 65,535 parameters. */
function buildPlainInsert(table: keyof Tables, rows: object[]): RawBuilder<unknown> {
  const columns = joinColumns(Object.keys(rows[0] ?? {}));
  const tableName = sql.raw(getSqlName(table));
  return sql`${PREPARED} insert into ${tableName} (${columns})
    select ${columns} from json_populate_recordset(null::${tableName}, ${JSON.stringify(rows.map(renameKeys))})`;
}

/** Inserts `rows`, and skips those whose primary key exists. */
export function buildInsert<Table extends keyof Tables>(table: Table, rows: Row<Table>[]): RowWrite {
  return rows.length === 0 ? null : sql`${buildPlainInsert(table, rows)} on conflict do nothing`;
}

/** Inserts `rows`, and overwrites those whose `keyColumns` exist. */
export function buildUpsert<Table extends keyof Tables>(
  table: Table,
  keyColumns: Column<Table>[],
  rows: Row<Table>[],
): RowWrite {
  if (rows.length === 0) return null;
  const columns = Object.keys(rows[0] ?? {});
  return sql`${buildPlainInsert(table, rows)} on conflict (${joinColumns(keyColumns)})
    do update set (${joinColumns(columns)}) = row(${joinColumns(columns, 'excluded.')})`;
}

/** Inserts `rows`. If a primary key exists, adds `sumColumns` to the stored row. */
export function buildIncrement<Table extends keyof Tables>(
  table: Table,
  sumColumns: readonly Column<Table>[],
  rows: Row<Table>[],
): RowWrite {
  if (rows.length === 0) return null;
  const tableName = getSqlName(table);
  const sums = sumColumns.map((column) => `${tableName}.${getSqlName(column)} + excluded.${getSqlName(column)}`);
  return sql`${buildPlainInsert(table, rows)} on conflict on constraint ${sql.raw(`${tableName}_pkey`)}
    do update set (${joinColumns([...sumColumns])}) = row(${sql.raw(sums.join(', '))})`;
}
