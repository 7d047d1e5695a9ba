import type { Signature } from '@wimpel/domain/fiscal/fiscalSignature';
import type { SignatureLookup } from '@wimpel/domain/fiscal/signatureStatus';
import { sql } from 'kysely';
import type { FestivalScope } from '../database/tables';
import { findOpenOutage } from './moduleOutages';

export async function loadSignatures(
  { db, clubId, festivalId }: FestivalScope,
  recordIds: string[],
): Promise<Signature[]> {
  if (recordIds.length === 0) return [];
  // `offset 0` keeps one index probe per id, also while the table statistics are stale.
  const { rows } = await sql<Signature>`
    select signatures.* from unnest(${recordIds}::uuid[]) as requested (id)
    cross join lateral (
      select * from fiscal_signatures
      where record_id = requested.id and club_id = ${clubId} and festival_id = ${festivalId}
      offset 0
    ) as signatures`.execute(db);
  return rows;
}

export async function lookUpSignature(scope: FestivalScope, receiptId: string): Promise<SignatureLookup> {
  const isModuleDown = (await findOpenOutage(scope)) !== undefined;
  const [signature = null] = await loadSignatures(scope, [receiptId]);
  return { signature, isModuleDown };
}
