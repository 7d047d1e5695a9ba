import type { LegalLinks } from '@wimpel/domain/accounts/profileSchemas';
import type { Clock } from '@wimpel/domain/common/time';
import type { NodeKind } from '@wimpel/domain/nodes/nodes';
import type { FastifyBaseLogger, LogLevel } from 'fastify';
import type { Database } from './database/tables';
import type { CreateFiscalSigner } from './fiscal/FiscalSigner';
import type { Mailer } from './mail/Mailer';
import type { AddressPolicy } from './nodes/addressPolicy';
import type { NodeIdentity } from './nodes/loadNodeIdentity';
import type { PurchaseVerifiers } from './plans/PurchaseVerifier';
import type { PrintDispatcher } from './printing/PrintDispatcher';
import type { Realtime } from './realtime/createRealtime';
import type { BookingQueue } from './sync/BookingQueue';

/** Everything that touches the outside. Entry points decide what is passed. */
export interface ServerDependencies {
  nodeKind: NodeKind;
  /** `null` uses the address in the local network. Features read `getPublicUrl`. */
  configuredUrl: string | null;
  /** The addresses or CIDR ranges whose `X-Forwarded-For` header is believed. */
  trustedProxies: string[];
  databaseUrl: string;
  /** The token signing key and the hashes of one-time codes are derived from it. */
  secret: string;
  logLevel: LogLevel;
  clock: Clock;
  /** `null` on an on-site node without SMTP. */
  mailer: Mailer | null;
  /** Purchases are unavailable in a store that has none. */
  purchaseVerifiers: PurchaseVerifiers;
  createFiscalSigner: CreateFiscalSigner;
  /** How an on-site node reaches the cloud. */
  fetchCloud: (url: string, init: RequestInit) => Promise<Response>;
  resolveAllowedAddress: AddressPolicy;
  legalLinks: LegalLinks;
  /** Holds the built guest page. */
  guestPageDirectory: string;
}

export interface ServerContext extends ServerDependencies {
  db: Database;
  node: NodeIdentity;
  /** Returns the origin at which devices and guests reach this node. */
  getPublicUrl: () => string;
  realtime: Realtime;
  bookingQueue: BookingQueue;
  printDispatcher: PrintDispatcher;
  log: FastifyBaseLogger;
}
