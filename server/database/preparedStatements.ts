import { createHash } from 'node:crypto';
import { memoize } from 'es-toolkit';
import { sql } from 'kysely';

const MARKER = '/* prepared */';

/**
 * Add this SQL comment to a frequent statement, and each connection parses and plans it only once.
 *
 * - It must not read a table that grows with the sales: a plan from when the table was small would scan all of it.
 * - It must name its result columns: `select *` fails on that connection after a migration adds a column.
 * - Its text must not depend on its values, because a connection keeps every text.
 */
export const PREPARED = sql.raw(MARKER);

const hashText = memoize((text: string) => createHash('sha256').update(text).digest('base64url'));

/** `pg` prepares the statements that have a name. */
export function getStatementName(text: string): string | undefined {
  return text.includes(MARKER) ? hashText(text) : undefined;
}
