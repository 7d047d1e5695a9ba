import { createConnectionError } from '@wimpel/server/database/createConnectionError';
import { Client, escapeIdentifier } from 'pg';

export const DEV_DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/wimpel_dev';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: name }).href;
}

async function runOnServer(databaseUrl: string, run: (client: Client) => Promise<unknown>): Promise<void> {
  const client = new Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect().catch((error: unknown) => {
    throw createConnectionError(databaseUrl, error);
  });
  try {
    await run(client);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return runOnServer(databaseUrl, async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0)
      await client.query(`create database ${escapeIdentifier(name)} encoding 'UTF8' template template0`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnServer(databaseUrl, (client) =>
    client.query(`drop database if exists ${escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`),
  );
}
