import { formatWebLink } from '@wimpel/domain/team/joinLink';
import { useKnownNodes } from '@/hooks/nodes/useNodes';

/** Returns the join link for `code`, or `null` until the node addresses are known. */
export function useJoinUrl(code: string): string | null {
  const nodes = useKnownNodes();
  return nodes.length > 0 ? formatWebLink({ code, nodes }) : null;
}
