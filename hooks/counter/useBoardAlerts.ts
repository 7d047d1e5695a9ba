import { useIsFocused } from '@react-navigation/native';
import type { BoardGroup } from '@wimpel/domain/serving/buildBoard';
import { useEffect, useRef } from 'react';
import { useAppContext } from '@/contexts/AppContext';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { usePreferences } from '@/hooks/usePreferences';

/** While the board is shown, keeps the screen awake and plays a sound when a new line appears on it. */
export function useBoardAlerts(board: BoardGroup[]): void {
  const { adapters } = useAppContext();
  const [{ isSoundEnabled }] = usePreferences();
  const isFocused = useIsFocused();
  const orders = useFestivalView((view) => view.orders);
  // Holds the lines outside the filter too, so that changing the filter or undoing a tick stays silent.
  const knownLineIds = useRef<Set<string> | null>(null);

  useEffect(() => (isFocused ? adapters.keepScreenAwake() : undefined), [adapters, isFocused]);

  useEffect(() => {
    const previousIds = knownLineIds.current;
    const releasedOrders = orders.filter((order) => !order.isHeld);
    knownLineIds.current = new Set(releasedOrders.flatMap((order) => order.lines.map((line) => line.id)));
    const hasNewLine =
      previousIds !== null && board.some((group) => group.lines.some((line) => !previousIds.has(line.id)));
    if (hasNewLine && isFocused && isSoundEnabled) adapters.playNewOrderSound();
  }, [adapters, board, isFocused, isSoundEnabled, orders]);
}
