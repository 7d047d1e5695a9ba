import { randomInt } from 'node:crypto';
import { createShortCode, normalizeShortCode } from '@wimpel/domain/common/shortCodes';
import { MINUTE_MS, toTimestamp } from '@wimpel/domain/common/time';
import { PAIRING_CODE_LENGTH, PAIRING_CODE_VALIDITY_MINUTES, type PairingCode } from '@wimpel/domain/nodes/pairing';
import { hashCode } from '../../accounts/hashCode';
import type { ServerContext } from '../../context';
import { upsertRows } from '../../database/writeRows';

type CodeContext = Pick<ServerContext, 'db' | 'clock' | 'secret'>;

/** Stores and returns a code, which replaces the club's earlier one. */
export async function createPairingCode({ db, clock, secret }: CodeContext, clubId: string): Promise<PairingCode> {
  const code = createShortCode(PAIRING_CODE_LENGTH, randomInt);
  const expiresAt = toTimestamp(clock.now() + PAIRING_CODE_VALIDITY_MINUTES * MINUTE_MS);
  await upsertRows(
    db,
    'pairingCodes',
    ['clubId'],
    [{ clubId, codeHash: hashCode(secret, code), expiresAt, redeemedByKey: null }],
  );
  return { code, expiresAt };
}

/** Returns the club of a valid `code`, or `null`. Only the first node may use it again, as after a lost response. */
export async function redeemPairingCode(
  { db, clock, secret }: CodeContext,
  code: string,
  publicKey: string,
): Promise<string | null> {
  const redeemed = await db
    .updateTable('pairingCodes')
    .set({ redeemedByKey: publicKey })
    .where('codeHash', '=', hashCode(secret, normalizeShortCode(code)))
    .where('expiresAt', '>', toTimestamp(clock.now()))
    .where((builder) => builder('redeemedByKey', 'is', null).or('redeemedByKey', '=', publicKey))
    .returning('clubId')
    .executeTakeFirst();
  return redeemed?.clubId ?? null;
}
