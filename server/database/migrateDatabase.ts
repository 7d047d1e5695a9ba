import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './tables';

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

/** Applies the pending files of `migrations/` in name order, in one transaction under a lock. */
export async function migrateDatabase(db: Database): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
}
