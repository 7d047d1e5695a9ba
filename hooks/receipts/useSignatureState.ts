import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '@wimpel/domain/common/time';
import {
  getSignatureState,
  SIGNING_TIMEOUT_MS,
  type SignatureLookup,
  type SignatureState,
} from '@wimpel/domain/fiscal/signatureStatus';
import { isSigningRequired } from '@wimpel/domain/fiscal/signingPeriods';
import { SETTLED_ORDER_RETENTION_MS } from '@wimpel/domain/orders/orderState';
import type { Receipt } from '@wimpel/domain/receipts/receipt';
import type { Stamped } from '@wimpel/domain/sync/records';
import { useEffect, useState } from 'react';
import { useAppContext } from '@/contexts/AppContext';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useFestival, useFestivalView } from '@/hooks/festival/useFestivalView';
import { fetchSignature } from '@/services/api/fiscalApi';

const POLL_INTERVAL_MS = SECOND_MS;
/** No node has a receipt that is still queued, so it cannot have a signature. */
const QUEUED_LOOKUP: SignatureLookup = { signature: null, isModuleDown: false };

/** Returns the node's time, which it keeps current until `deadlineMs` has passed. */
function useNowUntil(deadlineMs: number): number {
  const { clock } = useAppContext().client;
  const [nowMs, setNowMs] = useState(() => clock.now());
  const isTicking = nowMs <= deadlineMs;
  useEffect(() => {
    if (!isTicking) return;
    const timer = setInterval(() => setNowMs(clock.now()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, isTicking]);
  return nowMs;
}

/** Asks the node for the signature while the receipt is on the screen and has none. Pulls carry no signatures. */
export function useSignatureState({ id, operationId, createdAt }: Stamped<Receipt>): {
  signatureState: SignatureState;
  isLoading: boolean;
} {
  const { api, festivalId } = useFestivalContext();
  const festival = useFestival();
  const isRequired = isSigningRequired(festival, createdAt);
  const isQueued = useFestivalView((view) => view.queue.some((operation) => operation.id === operationId));
  const nowMs = useNowUntil(isRequired ? Date.parse(createdAt) + SIGNING_TIMEOUT_MS : 0);
  const { data, isFetched } = useQuery({
    queryKey: [festivalId, 'signature', id],
    queryFn: () => fetchSignature(api, id),
    enabled: useIsFocused() && isRequired && !isQueued,
    refetchInterval: ({ state }) => (state.data?.signature ? false : POLL_INTERVAL_MS),
    gcTime: isRequired ? SETTLED_ORDER_RETENTION_MS : 0,
  });

  const signatureState = getSignatureState(festival, createdAt, data ?? (isQueued ? QUEUED_LOOKUP : undefined), nowMs);
  return { signatureState, isLoading: signatureState.status === 'unknown' && !isFetched };
}
