import { createContext, use } from 'react';
import type { StoreApi } from 'zustand';
import type { Client, FestivalServices } from '@/services/Client';
import type { MemberIdentity } from '@/services/sync/buildFestivalView';
import { getCacheKeyPrefix } from '@/services/sync/storageKeys';
import { loadCartStore, type CartStore } from '@/stores/cartStore';
import { createMirrorStore } from '@/stores/createMirrorStore';
import type { FestivalView } from '@/types/festivalView';

export interface FestivalContextValue extends FestivalServices, MemberIdentity {
  viewStore: StoreApi<FestivalView>;
  cartStore: CartStore;
}

export const FestivalContext = createContext<FestivalContextValue | null>(null);

export async function loadFestivalContext(client: Client, identity: MemberIdentity): Promise<FestivalContextValue> {
  const services = await client.openFestival(identity);
  const { replica } = services;
  const cartKey = `${getCacheKeyPrefix(identity)}carts/${identity.userId}`;
  return {
    ...services,
    ...identity,
    viewStore: createMirrorStore(replica, () => replica.view),
    cartStore: await loadCartStore(client.adapters.storage, cartKey, (cartId) => replica.hasAction(cartId)),
  };
}

export function useFestivalContext(): FestivalContextValue {
  const value = use(FestivalContext);
  if (!value) throw new Error('useFestivalContext must be called inside FestivalContext');
  return value;
}
