import type { AdoptRequest, NodeKey, PairRequest, PairResponse } from '@wimpel/domain/nodes/pairing';
import { sql } from 'kysely';
import { runClubWrite, type ClubWrite } from '../../changes/runClubWrite';
import type { ServerContext } from '../../context';
import { HttpError } from '../../http/HttpError';
import { getSetting, listClubSettings } from '../../settings/settingQueries';
import { saveSetting } from '../../settings/writeSettings';
import { findPeer } from '../peerQueries';
import { encodePublicKey } from '../publicKeys';
import { mergePeerSettings } from '../replication/mergePeerSettings';
import { redeemPairingCode } from './pairingCodes';

async function archivePairings(write: ClubWrite): Promise<void> {
  for (const pairing of await listClubSettings(write, 'nodePairing')) {
    await saveSetting(write, { ...pairing, isArchived: true });
    write.afterCommit(() => write.context.realtime.disconnectClub(write.clubId));
  }
  await write.db.deleteFrom('peerStates').where('clubId', '=', write.clubId).execute();
}

async function describePairing(write: ClubWrite): Promise<PairResponse> {
  const { node } = write.context;
  const club = await getSetting(write, 'club', write.clubId);
  return { nodeId: node.id, publicKey: encodePublicKey(node.publicKey), clubId: club.id, clubName: club.name };
}

/** A club has one on-site node, because two would both print every slip. */
async function replacePairing(write: ClubWrite, { nodeId, publicKey }: NodeKey): Promise<PairResponse> {
  const { node } = write.context;
  if (nodeId === node.id) throw new HttpError('invalidInput', 'nodeId is the id of the cloud node', 'nodeId');

  await archivePairings(write);
  await saveSetting(write, { type: 'nodePairing', id: nodeId, festivalId: null, isArchived: false, publicKey });
  return describePairing(write);
}

/** Pairs an on-site node with the club whose admin created the code. */
export async function acceptPairing(context: ServerContext, request: PairRequest): Promise<PairResponse> {
  const clubId = await redeemPairingCode(context, request.code, request.publicKey);
  if (!clubId) throw new HttpError('invalidPairingCode', 'code is wrong, used or expired', 'code');
  if (request.clubId !== null && request.clubId !== clubId) {
    throw new HttpError('nodeHasClub', `code does not belong to clubId ${request.clubId}`);
  }
  return runClubWrite(context, { clubId }, (write) => replacePairing(write, request));
}

async function checkEmailsAreFree({ db, clubId }: ClubWrite, { credentials }: AdoptRequest): Promise<void> {
  const emails = credentials.flatMap((credential) => credential.email ?? []);
  const taken = await db
    .selectFrom('credentials')
    .select('email')
    .where(sql<boolean>`email = any(${emails})`)
    .where('clubId', '<>', clubId)
    .limit(1)
    .executeTakeFirst();
  if (taken) throw new HttpError('emailTaken', `${taken.email} already has an account in the cloud`);
}

/** Creates a club that was registered on site. Like a registration it is open to anyone, so it never touches an existing club. */
export function adoptClub(context: ServerContext, request: AdoptRequest): Promise<PairResponse> {
  const clubId = request.club.id;
  return runClubWrite(context, { clubId }, async (write) => {
    const { db } = write;
    const { version } = await db
      .selectFrom('clubVersions')
      .select('version')
      .where('clubId', '=', clubId)
      .executeTakeFirstOrThrow();
    const peer = await findPeer({ ...context, db }, clubId);
    const isRepeated = peer?.nodeId === request.nodeId && peer.publicKey === request.publicKey;
    if (isRepeated) return describePairing(write);
    if (version > 0) throw new HttpError('clubExists', `clubId ${clubId} already exists in the cloud`);

    await checkEmailsAreFree(write, request);
    await mergePeerSettings(write, [request.club, ...request.credentials]);
    return replacePairing(write, request);
  });
}

/** Ends replication with the club's on-site node and invalidates every sign-in made there. */
export function unpairNode(context: ServerContext, clubId: string): Promise<void> {
  return runClubWrite(context, { clubId }, async (write) => {
    await archivePairings(write);
    await write.db.deleteFrom('pairingCodes').where('clubId', '=', clubId).execute();
  });
}
