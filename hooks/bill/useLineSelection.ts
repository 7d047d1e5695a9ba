import type { LineSelection, LineState } from '@wimpel/domain/orders/orderState';
import { useState } from 'react';

export interface LineSelectionState {
  selections: LineSelection[];
  isAllSelected: boolean;
  getSelectedQty: (line: LineState) => number;
  setSelectedQty: (line: LineState, qty: number) => void;
  toggleAll: () => void;
}

/**
 * Starts with everything selected, or with the lines of `authorId` if it is given. After the first manual
 * choice, lines that arrive later stay unselected.
 */
export function useLineSelection(dueLines: LineState[], authorId?: string): LineSelectionState {
  const [qtyByLineId, setQtyByLineId] = useState<Record<string, number> | 'all'>(() =>
    authorId === undefined
      ? 'all'
      : Object.fromEntries(
          dueLines.filter((line) => line.authorId === authorId).map((line) => [line.id, line.unpaidQty]),
        ),
  );
  const getSelectedQty = (line: LineState): number =>
    qtyByLineId === 'all' ? line.unpaidQty : Math.min(qtyByLineId[line.id] ?? 0, line.unpaidQty);
  const selections = dueLines.map((line) => ({ line, qty: getSelectedQty(line) })).filter(({ qty }) => qty > 0);
  const isAllSelected = dueLines.every((line) => getSelectedQty(line) === line.unpaidQty);

  return {
    selections,
    isAllSelected,
    getSelectedQty,
    setSelectedQty: ({ id }, qty) =>
      setQtyByLineId({
        ...Object.fromEntries(selections.map((selection) => [selection.line.id, selection.qty])),
        [id]: qty,
      }),
    toggleAll: () => setQtyByLineId(isAllSelected ? {} : 'all'),
  };
}
