import { formatWebLink } from '@wimpel/domain/team/joinLink';
import { useJoinNodes } from './useJoinNodes';

/** Returns the join link for `code`, or `null` until the node addresses are known. */
export function useJoinUrl(code: string): string | null {
  const nodes = useJoinNodes();
  return nodes.length > 0 ? formatWebLink({ code, nodes }) : null;
}
