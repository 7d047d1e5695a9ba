import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { FastifyBaseLogger } from 'fastify';
import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import { createWorkerLogger } from '../jobs/createWorkerLogger';
import type { DatabaseConnection } from './connectDatabase';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../migrations');

function createMigration(fileName: string): Migration {
  return {
    async up(db): Promise<void> {
      await sql.raw(await readFile(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8')).execute(db);
    },
  };
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).filter((fileName) => fileName.endsWith('.sql'));
  return Object.fromEntries(fileNames.map((fileName) => [fileName, createMigration(fileName)]));
}

/** Applies the pending files of `migrations/` in name order, then graphile-worker's. Processes that start together take turns. */
export async function migrateDatabase(
  { db, pool }: DatabaseConnection,
  log: Pick<FastifyBaseLogger, 'warn' | 'debug'>,
): Promise<void> {
  await db.transaction().execute(async (lockHolder) => {
    await sql`select pg_advisory_xact_lock(hashtext('wimpel migrations'))`.execute(lockHolder);
    const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
    if (error) throw error;
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(log) });
  });
}
