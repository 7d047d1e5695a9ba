import { createShortCode } from '../common/shortCodes';
import type { NodeKind } from '../nodes/nodes';

/** Two nodes that are cut off from each other never issue the same code. */
const PREFIX_BY_NODE_KIND: Record<NodeKind, string> = { cloud: 'W', onSite: 'F' };
const RANDOM_LENGTH = 4;

export function createGuestCode(nodeKind: NodeKind, getRandomInt: (max: number) => number): string {
  return PREFIX_BY_NODE_KIND[nodeKind] + createShortCode(RANDOM_LENGTH, getRandomInt);
}

/** Formats `W7K2M` as `W-7K2M`. */
export function formatGuestCode(code: string): string {
  return `${code.charAt(0)}-${code.slice(1)}`;
}
