import { exchangeMessageSchema, type ChangePage, type ExchangeMessage } from '@wimpel/domain/nodes/replication';
import { isEqual, keyBy } from 'es-toolkit';
import type { ServerContext } from '../../context';
import { HttpError } from '../../http/HttpError';
import { signNodeToken } from '../nodeTokens';
import { findCloudLink, findPeerState, type Peer } from '../peerQueries';
import { postToCloud } from '../postToCloud';
import type { CloudLink } from '../tables';
import { buildMessage, mergeMessage, recordExchange } from './exchangeMessages';

/** The peer certainly holds what it sent in this very request, so sending it back would only double the traffic. */
function omitEchoedOperations(page: ChangePage, peerPage: ChangePage): ChangePage {
  const peerOperations = keyBy(peerPage.operations, (operation) => operation.id);
  return {
    ...page,
    operations: page.operations.filter((operation) => !isEqual(operation, peerOperations[operation.id])),
  };
}

/** The cloud's half of an exchange. */
export async function answerExchange(
  context: ServerContext,
  peer: Peer,
  incoming: ExchangeMessage,
): Promise<ExchangeMessage> {
  await mergeMessage(context, peer, incoming);
  const outgoing = await buildMessage(context, peer, incoming.received);
  await recordExchange(context, peer, { incoming, outgoing });
  return { ...outgoing, page: omitEchoedOperations(outgoing.page, incoming.page) };
}

async function sendMessage(
  { db, node, fetchCloud }: ServerContext,
  link: CloudLink,
  body: ExchangeMessage,
  signal?: AbortSignal,
): Promise<ExchangeMessage> {
  try {
    const token = await signNodeToken(node, link);
    return exchangeMessageSchema.parse(
      await postToCloud(fetchCloud, { url: `${link.url}/nodes/exchange`, body, token, signal }),
    );
  } catch (error) {
    if (error instanceof HttpError && error.code === 'nodeUnpaired') {
      await db.updateTable('cloudLink').set({ isUnpaired: true }).execute();
    }
    throw error;
  }
}

/** The on-site node's half: sends one page and merges one. Returns whether more is waiting on either side. */
export async function exchangeChanges(context: ServerContext, signal?: AbortSignal): Promise<boolean> {
  const link = await findCloudLink(context.db);
  if (!link || link.isUnpaired) return false;

  const state = await findPeerState(context.db, link);
  const outgoing = await buildMessage(context, link, state?.confirmed ?? null);
  const incoming = await sendMessage(context, link, outgoing, signal);
  await mergeMessage(context, link, incoming);
  await recordExchange(context, link, { incoming, outgoing });

  const wasPageSkipped = !isEqual(incoming.received, outgoing.page.until);
  return outgoing.page.hasMore || incoming.page.hasMore || wasPageSkipped;
}
