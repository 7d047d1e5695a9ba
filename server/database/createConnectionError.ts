import { DatabaseError } from 'pg';
import { StartupError } from '../process/StartupError';

/** Explains a failed connection without revealing the password in `databaseUrl`. */
export function createConnectionError(databaseUrl: string, cause: unknown): StartupError {
  const { host } = new URL(databaseUrl);
  const message =
    cause instanceof DatabaseError
      ? `PostgreSQL at ${host} refused the connection: ${cause.message}. Create the login as described in README.md, or set DATABASE_URL to an existing one.`
      : `PostgreSQL is not reachable at ${host}. Start it, or set DATABASE_URL to a running server.`;
  return new StartupError(message, { cause });
}
