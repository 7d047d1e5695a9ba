import type { Database } from '../database/tables';
import { findCloudLink } from './peerQueries';

/** Returns the one club of an on-site node. In a transaction, it locks out a concurrent registration or pairing. */
export async function findHeldClubId(db: Database): Promise<string | null> {
  await db.selectFrom('nodeIdentity').select('id').forUpdate().execute();
  const holder = (await findCloudLink(db)) ?? (await db.selectFrom('clubs').select('clubId').executeTakeFirst());
  return holder?.clubId ?? null;
}
