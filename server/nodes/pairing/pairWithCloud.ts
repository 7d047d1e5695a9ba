import {
  pairResponseSchema,
  type AdoptRequest,
  type NodeKey,
  type PairRequest,
  type PairResponse,
} from '@wimpel/domain/nodes/pairing';
import type { ServerContext } from '../../context';
import type { ClubScope } from '../../database/tables';
import { upsertRows } from '../../database/writeRows';
import { getSetting, listClubSettings } from '../../settings/settingQueries';
import { findHeldClubId } from '../findHeldClubId';
import { postToCloud } from '../postToCloud';
import { encodePublicKey } from '../publicKeys';
import { redeemPairingCode } from './pairingCodes';

export type PairingContext = Pick<ServerContext, 'db' | 'node' | 'clock' | 'secret' | 'fetchCloud'>;

async function buildAdoptRequest(scope: ClubScope, nodeKey: NodeKey): Promise<AdoptRequest> {
  const credentials = await listClubSettings(scope, 'credential');
  return {
    ...nodeKey,
    club: await getSetting(scope, 'club', scope.clubId),
    credentials: credentials.filter((credential) => credential.email !== null),
  };
}

/**
 * Pairs this on-site node. With a code from the cloud it receives that club; with a code that it issued
 * itself, the cloud adopts its club. A running server notices the link and starts to replicate.
 */
export function pairWithCloud(context: PairingContext, cloudUrl: string, code: string): Promise<PairResponse> {
  const nodeKey = { nodeId: context.node.id, publicKey: encodePublicKey(context.node.publicKey) };

  return context.db.transaction().execute(async (db) => {
    const heldClubId = await findHeldClubId(db);
    const localClubId = await redeemPairingCode({ ...context, db }, code, nodeKey.publicKey);
    const request = localClubId
      ? { url: `${cloudUrl}/nodes/adopt`, body: await buildAdoptRequest({ db, clubId: localClubId }, nodeKey) }
      : { url: `${cloudUrl}/nodes/pair`, body: { ...nodeKey, code, clubId: heldClubId } satisfies PairRequest };
    const response = pairResponseSchema.parse(await postToCloud(context.fetchCloud, request));

    const { clubId, nodeId, publicKey } = response;
    await upsertRows(db, 'cloudLink', ['clubId'], [{ clubId, nodeId, publicKey, url: cloudUrl, isUnpaired: false }]);
    return response;
  });
}
