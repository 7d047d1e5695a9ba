import { RuleError } from '@wimpel/domain/common/RuleError';
import { createDraftLines, createOrder } from '@wimpel/domain/orders/createOrder';
import { createOrderDeliveries } from '@wimpel/domain/orders/createOrderDeliveries';
import { listTableLines } from '@wimpel/domain/orders/tables';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useCommit } from '@/hooks/festival/useCommit';
import { useCounterSale } from '@/hooks/tables/useCounterSale';
import { findTableCart, removeCart } from '@/stores/cartStore';

/** Returns the function that stores the table's cart as an order. The cart stays if that fails or the free limit blocks it. */
export function useSendCart(tableNo: number): () => Promise<'sent' | 'blocked'> {
  const { cartStore } = useFestivalContext();
  const commit = useCommit();
  const counterSale = useCounterSale();
  const isDelivered = counterSale?.tableNo === tableNo && counterSale.isDelivered;

  return async () => {
    const cart = findTableCart(cartStore.getState(), tableNo);
    if (!cart) return 'sent';

    try {
      await commit(({ menu, orders, createId }) => {
        const order = createOrder(
          { tableNo, lines: createDraftLines(cart.units, menu), tableLines: listTableLines(orders, tableNo) },
          createId,
        );
        return isDelivered ? [order, ...createOrderDeliveries(order, createId)] : [order];
      }, cart.id);
    } catch (error) {
      if (error instanceof RuleError && error.code === 'freeLimitReached') return 'blocked';
      throw error;
    }
    removeCart(cartStore, cart.id);
    return 'sent';
  };
}
