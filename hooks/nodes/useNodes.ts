import type { KnownNode } from '@wimpel/domain/nodes/nodes';
import { useCallback, useSyncExternalStore } from 'react';
import { useAppContext } from '@/contexts/AppContext';
import { connectToAddress } from '@/services/nodes/connectToAddress';

export function useKnownNodes(): KnownNode[] {
  const { nodes } = useAppContext().client;
  const subscribe = useCallback((listener: () => void) => nodes.subscribe(listener), [nodes]);
  return useSyncExternalStore(subscribe, () => nodes.knownNodes);
}

export function useOnSiteNode(): KnownNode | undefined {
  return useKnownNodes().find((node) => node.kind === 'onSite');
}

/** Returns the function that connects this device to a scanned or typed address. */
export function useConnectToAddress(): (text: string) => Promise<void> {
  const { client } = useAppContext();
  return (text) => connectToAddress(client, text);
}
