import { z } from 'zod';
import { knownNodeSchema } from '../nodes/nodes';
import { invitationCodeSchema } from './invitation';

const MAX_NODES = 2;

/** Reads `kind,nodeId,url;kind,nodeId,url`, which gives a coarser QR code than JSON. */
function splitNodes(text: string): unknown {
  return text
    .split(';')
    .filter(Boolean)
    .map((node) => {
      const [kind, nodeId, url] = node.split(',');
      return { kind, nodeId, url };
    });
}

const joinQuerySchema = z.object({
  code: invitationCodeSchema,
  nodes: z.string().default('').transform(splitNodes).pipe(z.array(knownNodeSchema).max(MAX_NODES)),
});

export type JoinLink = z.infer<typeof joinQuerySchema>;

function formatQuery({ code, nodes }: JoinLink): string {
  const nodesText = nodes.map(({ kind, nodeId, url }) => [kind, nodeId, url].join(',')).join(';');
  return new URLSearchParams({ code, nodes: nodesText }).toString();
}

/** Returns the address of the join page. It prefers the cloud node, which is reachable outside the festival Wi-Fi. */
export function formatWebLink(link: JoinLink): string {
  const node = link.nodes.find(({ kind }) => kind === 'cloud') ?? link.nodes[0];
  if (!node) throw new RangeError('link.nodes is empty');
  return `${node.url}/join?${formatQuery(link)}`;
}

export function formatAppLink(link: JoinLink): string {
  return `wimpel://join?${formatQuery(link)}`;
}

/** Reads the query parameters of either link. Returns `null` if they are invalid. */
export function parseJoinQuery(query: unknown): JoinLink | null {
  return joinQuerySchema.safeParse(query).data ?? null;
}

/** Reads either link, or a typed code, which has no nodes. Returns `null` for any other text. */
export function parseJoinText(text: string): JoinLink | null {
  const [, query] = text.trim().split('/join?');
  return parseJoinQuery(query ? Object.fromEntries(new URLSearchParams(query)) : { code: text });
}
