import { randomUUID } from 'node:crypto';
import { clearInterval, setInterval } from 'node:timers';
import { SECOND_MS } from '@wimpel/domain/common/time';
import { sql, type RawBuilder } from 'kysely';
import type { FestivalScope } from '../database/tables';

const LEASE_DURATION_MS = 5 * SECOND_MS;
const RENEWAL_INTERVAL_MS = SECOND_MS;

function addToNow(durationMs: number): RawBuilder<string> {
  return sql`now() + ${durationMs} * interval '1 millisecond'`;
}

/**
 * Lets one process at a time sign for a festival. The lease of a killed process expires within seconds, whereas
 * graphile-worker would keep its queue locked for hours.
 */
export class SigningLease {
  isHeld = false;
  private readonly leaseId = randomUUID();
  private renewalTimer: NodeJS.Timeout | undefined;

  constructor(private readonly scope: FestivalScope) {}

  async acquire(): Promise<boolean> {
    const { db, clubId, festivalId } = this.scope;
    const lease = { leaseId: this.leaseId, leasedUntil: addToNow(LEASE_DURATION_MS) };
    const { numInsertedOrUpdatedRows } = await db
      .insertInto('signingStates')
      .values({ ...lease, clubId, festivalId })
      .onConflict((conflict) =>
        conflict
          .columns(['festivalId', 'clubId'])
          .doUpdateSet(lease)
          .where('signingStates.leasedUntil', '<=', addToNow(0)),
      )
      .executeTakeFirstOrThrow();
    this.isHeld = Number(numInsertedOrUpdatedRows) === 1;
    if (this.isHeld) this.renewalTimer = setInterval(() => void this.renew(), RENEWAL_INTERVAL_MS);
    return this.isHeld;
  }

  /** No process can acquire the lease for `delayMs`. */
  async release(delayMs: number): Promise<void> {
    clearInterval(this.renewalTimer);
    await this.updateLease(null, delayMs);
  }

  private async renew(): Promise<void> {
    // If the database does not answer, another process may take over, so the lease counts as lost.
    this.isHeld = await this.updateLease(this.leaseId, LEASE_DURATION_MS).catch(() => false);
  }

  private async updateLease(leaseId: string | null, durationMs: number): Promise<boolean> {
    const { db, clubId, festivalId } = this.scope;
    const { numUpdatedRows } = await db
      .updateTable('signingStates')
      .set({ leaseId, leasedUntil: addToNow(durationMs) })
      .where((builder) => builder.and({ clubId, festivalId, leaseId: this.leaseId }))
      .executeTakeFirstOrThrow();
    return Number(numUpdatedRows) === 1;
  }
}
