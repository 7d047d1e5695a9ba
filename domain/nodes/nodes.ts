import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/schemas';
import type { Festival } from '../festivals/festival';
import { nodeUrlSchema } from './addresses';

export const nodeKindSchema = z.enum(['cloud', 'onSite']);
export const knownNodeSchema = z.object({ nodeId: idSchema, kind: nodeKindSchema, url: nodeUrlSchema });

/** The nodes that serve one club: at most one of each kind. */
export const knownNodesSchema = z
  .array(knownNodeSchema)
  .min(1)
  .refine((nodes) => new Set(nodes.map((node) => node.kind)).size === nodes.length);

export const healthResponseSchema = z.object({ status: z.literal('ok'), nodeId: idSchema, kind: nodeKindSchema });

export const deviceContactSchema = z.object({
  festivalId: idSchema,
  deviceId: idSchema,
  userId: idSchema,
  lastContactAt: timestampSchema,
});

export type NodeKind = z.infer<typeof nodeKindSchema>;
export type KnownNode = z.infer<typeof knownNodeSchema>;
export type HealthResponse = z.infer<typeof healthResponseSchema>;
export type DeviceContact = z.infer<typeof deviceContactSchema>;

export interface NodeStatus {
  kind: NodeKind;
  /** The node is the one that answered, or is linked to it. */
  isReachable: boolean;
  lastContactAt: string | null;
  /** The node's changes that the other node lacks, as far as the answering node knows. */
  backlogCount: number;
}

/** The response of `GET /festivals/:festivalId/connection`. */
export interface ConnectionReport {
  /** How the club operates, which can differ from what the festival was planned with. */
  mode: Festival['mode'];
  answeredBy: NodeKind;
  nodes: NodeStatus[];
  devices: DeviceContact[];
}
