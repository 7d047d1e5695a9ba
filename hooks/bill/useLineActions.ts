import { getLineKey, type LineOptions } from '@wimpel/domain/orders/cart';
import { getVatRate } from '@wimpel/domain/orders/createOrder';
import { createCancellation, createLineChange, createTableMove } from '@wimpel/domain/orders/lineActions';
import type { Cancellation } from '@wimpel/domain/orders/orderRecords';
import type { LineSelection, LineState } from '@wimpel/domain/orders/orderState';
import { refreshLine, refreshSelections } from '@wimpel/domain/orders/tables';
import { useTranslation } from 'react-i18next';
import { useCommit } from '@/hooks/festival/useCommit';

interface LineActions {
  cancelLines: (selections: LineSelection[], details: Pick<Cancellation, 'kind' | 'reason'>) => Promise<unknown>;
  moveLines: (lines: LineState[], toTableNo: number) => Promise<unknown>;
  changeLine: (line: LineState, changes: LineOptions & { qty: number }) => Promise<unknown>;
}

export function useLineActions(): LineActions {
  const { t } = useTranslation();
  const commit = useCommit();

  return {
    cancelLines: (selections, details) =>
      commit(({ orders, createId }) =>
        refreshSelections(selections, orders).map((selection) => createCancellation(selection, details, createId)),
      ),

    moveLines: (lines, toTableNo) =>
      commit(({ orders, createId }) =>
        lines.map((line) => createTableMove(refreshLine(line, orders), toTableNo, createId)),
      ),

    changeLine: (shownLine, changes) =>
      commit(({ orders, menu, createId, createdAt }) => {
        const line = refreshLine(shownLine, orders);
        if (changes.qty === line.unpaidQty && getLineKey({ ...line, ...changes }) === getLineKey(line)) return [];
        const article = menu.itemsById[line.articleId]?.article;
        const vatRate =
          article && changes.takeAway !== line.takeAway ? getVatRate(article, changes.takeAway) : line.vatRate;
        return createLineChange(
          { line, ...changes, vatRate, reason: t('bill.changeReason'), changedAt: createdAt },
          createId,
        );
      }),
  };
}
