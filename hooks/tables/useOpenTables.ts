import { listOpenTables, type OpenTable } from '@wimpel/domain/orders/tables';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useFestivalView } from '@/hooks/festival/useFestivalView';

export interface TableSummary extends OpenTable {
  /** This device holds a cart for the table that was not sent. */
  hasCart: boolean;
  isMine: boolean;
}

export function useOpenTables(): TableSummary[] {
  const { cartStore, userId } = useFestivalContext();
  const orders = useFestivalView((view) => view.orders);
  const cartTableNos = useStore(
    cartStore,
    useShallow((state) => new Set(state.carts.map((cart) => cart.tableNo))),
  );

  return useMemo(() => {
    const openTables = listOpenTables(orders);
    const cartOnlyTables = [...cartTableNos]
      .filter((tableNo) => !openTables.some((table) => table.tableNo === tableNo))
      .map((tableNo): OpenTable => ({ tableNo, dueCents: 0, pendingSince: null, lines: [] }));

    return [...openTables, ...cartOnlyTables]
      .sort((left, right) => left.tableNo - right.tableNo)
      .map((table) => {
        const hasCart = cartTableNos.has(table.tableNo);
        return { ...table, hasCart, isMine: hasCart || table.lines.some((line) => line.authorId === userId) };
      });
  }, [orders, cartTableNos, userId]);
}
