import { Client, escapeIdentifier, escapeLiteral } from 'pg';

const TABLE_NAMES_QUERY = `select tablename from pg_tables
  where schemaname = 'public' and tablename not like 'kysely%' and tablename <> 'socket_io_attachments'`;

export async function withClient(databaseUrl, run) {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return await run(client);
  } finally {
    await client.end();
  }
}

/** Returns the rows of every table by its SQL name, from one consistent snapshot. */
export function backUpDatabase({ databaseUrl }) {
  return withClient(databaseUrl, async (client) => {
    const tableNames = (await client.query(TABLE_NAMES_QUERY)).rows.map((row) => escapeIdentifier(row.tablename));
    const columns = tableNames.map(
      (name) => `(select coalesce(json_agg(source_row), '[]') from ${name} source_row) as ${name}`,
    );
    return (await client.query(`select ${columns.join(', ')}`)).rows[0];
  });
}

/** Has the effect of `pg_restore`, in one transaction and fast enough to run many times per test. */
export function restoreDatabase({ databaseUrl }, backup) {
  const deletions = [];
  const insertions = [];
  for (const [index, [tableName, rows]] of Object.entries(backup).entries()) {
    const name = escapeIdentifier(tableName);
    const source = `json_populate_recordset(null::${name}, ${escapeLiteral(JSON.stringify(rows))})`;
    deletions.push(`step_${index} as (delete from ${name})`);
    insertions.push(`step_${index} as (insert into ${name} select * from ${source})`);
  }
  // The lock waits for the server's background writes, which would otherwise deadlock with the deletions.
  return withClient(databaseUrl, (client) =>
    client.query(`lock table club_versions in exclusive mode;
      with ${deletions.join(', ')} select; with ${insertions.join(', ')} select`),
  );
}
