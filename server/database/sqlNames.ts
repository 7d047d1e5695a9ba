import { memoize, snakeCase } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';

export const getSqlName = memoize((name: string) => snakeCase(name));

/** `columns` become SQL text, so they must come from the code and never from a request. */
export function joinColumns(columns: string[], prefix = ''): RawBuilder<unknown> {
  return sql.raw(columns.map((column) => `${prefix}"${getSqlName(column)}"`).join(', '));
}
