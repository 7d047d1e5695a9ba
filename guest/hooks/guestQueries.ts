import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { GuestMenu } from '@wimpel/domain/guests/guestMenu';
import type { GuestOrderRequest } from '@wimpel/domain/guests/guestOrderRequest';
import { MENU_POLL_INTERVAL_MS, ORDER_POLL_INTERVAL_MS } from '@wimpel/domain/guests/guestLimits';
import type { GuestOrderSummary } from '@wimpel/domain/guests/summarizeGuestOrder';
import { fetchMenu, fetchOrder, getRefusalCode, submitOrder } from '../services/guestApi';
import { storeSubmittedOrder } from '../stores/guestStore';
import { replaceWithOrder } from './useRoute';

/** A finished order can still change: a late payment beats the expiry, and a tick can be undone. */
const FINISHED_ORDER_POLL_INTERVAL_MS = 60_000;

interface Submission {
  token: string;
  request: GuestOrderRequest;
}

export function useGuestMenu(): UseQueryResult<GuestMenu> {
  return useQuery({ queryKey: ['menu'], queryFn: fetchMenu, refetchInterval: MENU_POLL_INTERVAL_MS });
}

export function useGuestOrder(token: string): UseQueryResult<GuestOrderSummary> {
  return useQuery({
    queryKey: ['order', token],
    queryFn: () => fetchOrder(token),
    refetchInterval({ state: { data: order } }) {
      const isInProgress = !order || order.status === 'awaitingPayment' || order.status === 'preparing';
      return isInProgress ? ORDER_POLL_INTERVAL_MS : FINISHED_ORDER_POLL_INTERVAL_MS;
    },
  });
}

export function useSubmitOrder(): UseMutationResult<GuestOrderSummary, Error, Submission> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ token, request }) => submitOrder(token, request),
    onSuccess(order, { token }) {
      queryClient.setQueryData(['order', token], order);
      replaceWithOrder(token);
      storeSubmittedOrder(token);
    },
    async onError(error) {
      // The current menu shows the cause of a refusal: a new price, a sold-out article or closed ordering.
      if (getRefusalCode(error)) await queryClient.invalidateQueries({ queryKey: ['menu'] });
    },
  });
}
