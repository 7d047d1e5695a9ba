import type { CreateId } from '@wimpel/domain/common/schemas';
import type { Cart } from '@wimpel/domain/orders/cart';
import type { StoreApi } from 'zustand';
import type { KeyValueStorage } from '@/types/adapters';
import { loadPersistedStore } from './loadPersistedStore';

export interface TableCart {
  /** The `actionId` under which the cart is sent. */
  id: string;
  tableNo: number;
  units: Cart;
}

export interface CartState {
  carts: TableCart[];
}

export type CartStore = StoreApi<CartState>;

const EMPTY_CART: Cart = [];

/** Drops carts that `wasSent`, which remain if the app ended between storing an order and clearing its cart. */
export async function loadCartStore(
  storage: KeyValueStorage,
  key: string,
  wasSent: (cartId: string) => boolean,
): Promise<CartStore> {
  const store = await loadPersistedStore<CartState>(storage, key, { carts: [] });
  store.setState(({ carts }) => ({ carts: carts.filter((cart) => !wasSent(cart.id)) }));
  return store;
}

export function findTableCart({ carts }: CartState, tableNo: number): TableCart | undefined {
  return carts.find((cart) => cart.tableNo === tableNo);
}

export function getCartUnits(state: CartState, tableNo: number): Cart {
  return findTableCart(state, tableNo)?.units ?? EMPTY_CART;
}

export function removeCart(store: CartStore, cartId: string): void {
  store.setState(({ carts }) => ({ carts: carts.filter((cart) => cart.id !== cartId) }));
}

/** A cart that becomes empty is removed, so the table's next cart gets a new id. */
export function updateCart(store: CartStore, tableNo: number, update: (units: Cart) => Cart, createId: CreateId): void {
  store.setState((state) => {
    const units = update(getCartUnits(state, tableNo));
    const otherCarts = state.carts.filter((cart) => cart.tableNo !== tableNo);
    if (units.length === 0) return { carts: otherCarts };
    return { carts: [...otherCarts, { id: findTableCart(state, tableNo)?.id ?? createId(), tableNo, units }] };
  });
}
