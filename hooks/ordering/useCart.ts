import { calculateLineTotal } from '@wimpel/domain/orders/calculateLineTotal';
import { countUnits, type Cart } from '@wimpel/domain/orders/cart';
import { createDraftLines, type DraftLine } from '@wimpel/domain/orders/createOrder';
import { sumBy } from 'es-toolkit';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAppContext } from '@/contexts/AppContext';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useMenu } from '@/hooks/festival/useFestivalView';
import { useReportError } from '@/hooks/useReportError';
import { getCartUnits, updateCart } from '@/stores/cartStore';

interface CartSummary {
  units: Cart;
  lines: DraftLine[];
  totalCents: number;
  /** The units whose article sold out after they were added. */
  soldOutCount: number;
}

export function useCart(tableNo: number): CartSummary {
  const units = useStore(useFestivalContext().cartStore, (state) => getCartUnits(state, tableNo));
  const menu = useMenu();
  const lines = createDraftLines(units, menu);
  return {
    units,
    lines,
    totalCents: sumBy(lines, (line) => calculateLineTotal(line, line.qty)),
    soldOutCount: units.filter((unit) => menu.itemsById[unit.articleId]?.isSoldOut).length,
  };
}

/** Renders again only when the count of `articleIds` changes. */
export function useCartCount(tableNo: number, articleIds: string[]): number {
  return useStore(useFestivalContext().cartStore, (state) => countUnits(getCartUnits(state, tableNo), articleIds));
}

export function useUpdateCart(tableNo: number): (update: (units: Cart) => Cart) => void {
  const { adapters } = useAppContext();
  const { cartStore } = useFestivalContext();
  const reportError = useReportError();

  return useCallback(
    (update) => {
      try {
        updateCart(cartStore, tableNo, update, adapters.createId);
        adapters.playHaptic('tap');
      } catch (error) {
        reportError(error);
      }
    },
    [adapters, cartStore, reportError, tableNo],
  );
}
