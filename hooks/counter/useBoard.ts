import { buildBoard, type BoardGroup } from '@wimpel/domain/serving/buildBoard';
import { useMemo } from 'react';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { useServingFilter } from './useServingFilter';

export function useBoard(): BoardGroup[] {
  const orders = useFestivalView((view) => view.orders);
  const { filter } = useServingFilter();
  return useMemo(() => buildBoard(orders, filter), [orders, filter]);
}
