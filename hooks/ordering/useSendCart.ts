import { createDraftLines, createOrder } from '@wimpel/domain/orders/createOrder';
import { listTableLines } from '@wimpel/domain/orders/tables';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useCommit } from '@/hooks/festival/useCommit';
import { findTableCart, removeCart } from '@/stores/cartStore';

/** Returns the function that stores the table's cart as an order. The cart stays if that fails. */
export function useSendCart(tableNo: number): () => Promise<void> {
  const { cartStore } = useFestivalContext();
  const commit = useCommit();

  return async () => {
    const cart = findTableCart(cartStore.getState(), tableNo);
    if (!cart) return;
    await commit(
      ({ menu, orders, createId }) => [
        createOrder(
          { tableNo, lines: createDraftLines(cart.units, menu), tableLines: listTableLines(orders, tableNo) },
          createId,
        ),
      ],
      cart.id,
    );
    removeCart(cartStore, cart.id);
  };
}
