import type { LineState } from '@wimpel/domain/orders/orderState';
import { listTableLines } from '@wimpel/domain/orders/tables';
import { useShallow } from 'zustand/react/shallow';
import { useFestivalView } from '@/hooks/festival/useFestivalView';

export function useTableLines(tableNo: number): LineState[] {
  return useFestivalView(useShallow((view) => listTableLines(view.orders, tableNo)));
}
