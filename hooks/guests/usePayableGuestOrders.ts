import { listPayableGuestOrders } from '@wimpel/domain/guests/unpaidGuestOrders';
import type { OrderState } from '@wimpel/domain/orders/orderState';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { useNow } from '@/hooks/useNow';

export function usePayableGuestOrders(): OrderState[] {
  const orders = useFestivalView((view) => view.orders);
  return listPayableGuestOrders(orders, useNow());
}
