import { priceCart, type PricedCartLine } from '@wimpel/domain/guests/guestCart';
import { listGuestMenuItems, type GuestMenu } from '@wimpel/domain/guests/guestMenu';
import { useGuestStore } from '../stores/guestStore';

export function usePricedCart(menu: GuestMenu): PricedCartLine[] {
  const lines = useGuestStore((state) => state.cartLines);
  return priceCart(lines, listGuestMenuItems(menu.categories));
}
