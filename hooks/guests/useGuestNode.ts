import type { KnownNode, NodeKind } from '@wimpel/domain/nodes/nodes';
import { useState } from 'react';
import { useAppContext } from '@/contexts/AppContext';
import { useKnownNodes } from '@/hooks/nodes/useNodes';

export interface GuestNodeChoice extends Pick<KnownNode, 'kind' | 'url'> {
  hasAlternative: boolean;
  selectKind: (kind: NodeKind) => void;
}

/** The node that a link for guests points to. The cloud is the default, because guests reach it without the Wi-Fi. */
export function useGuestNode(): GuestNodeChoice {
  const { serverUrl } = useAppContext().adapters;
  const nodes = useKnownNodes();
  const [selectedKind, selectKind] = useState<NodeKind>('cloud');
  const node = nodes.find(({ kind }) => kind === selectedKind) ?? nodes[0];
  return { kind: node?.kind ?? 'cloud', url: node?.url ?? serverUrl, hasAlternative: nodes.length > 1, selectKind };
}
