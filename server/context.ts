import type { LegalLinks } from '@wimpel/domain/accounts/profileSchemas';
import type { Clock } from '@wimpel/domain/common/time';
import type { FastifyBaseLogger, LogLevel } from 'fastify';
import type { Database } from './database/tables';
import type { Mailer } from './mail/Mailer';
import type { NodeIdentity } from './nodes/loadNodeIdentity';
import type { Realtime } from './realtime/createRealtime';

/** Everything that touches the outside. Entry points decide what is passed. */
export interface ServerDependencies {
  databaseUrl: string;
  /** The token signing key and the hashes of one-time codes are derived from it. */
  secret: string;
  logLevel: LogLevel;
  clock: Clock;
  mailer: Mailer;
  legalLinks: LegalLinks;
}

export interface ServerContext extends ServerDependencies {
  db: Database;
  node: NodeIdentity;
  realtime: Realtime;
  log: FastifyBaseLogger;
}
