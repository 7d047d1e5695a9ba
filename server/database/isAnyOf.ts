import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** A `where` condition like `in`, but with one parameter, and valid for an empty list. */
export function isAnyOf(column: string, ids: readonly string[]): RawBuilder<SqlBool> {
  return sql<SqlBool>`${sql.ref(column)} = any(${ids}::uuid[])`;
}
