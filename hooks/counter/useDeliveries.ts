import { createDelivery, createDeliveryUndo } from '@wimpel/domain/orders/lineActions';
import type { Delivery } from '@wimpel/domain/orders/orderRecords';
import type { LineSelection } from '@wimpel/domain/orders/orderState';
import { refreshSelections } from '@wimpel/domain/orders/tables';
import { filterRecords } from '@wimpel/domain/sync/records';
import { differenceBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useCommit } from '@/hooks/festival/useCommit';
import { useReportError } from '@/hooks/useReportError';

const MAX_UNDO_STEPS = 20;

export interface DeliveryActions {
  deliverLines: (selections: LineSelection[]) => void;
  undoDeliveries: (deliveries: Delivery[]) => void;
}

interface DeliveryState {
  /** Keeps its identity, so that it does not make cards render again. */
  actions: DeliveryActions;
  /** The deliveries of this device's last tick that was not undone. */
  lastTick: Delivery[] | undefined;
}

export function useDeliveries(): DeliveryState {
  const commit = useCommit();
  const reportError = useReportError();
  const [ticks, setTicks] = useState<Delivery[][]>([]);

  const actions = useMemo((): DeliveryActions => {
    async function commitDeliveries(selections: LineSelection[]): Promise<void> {
      const records = await commit(({ orders, createId }) =>
        refreshSelections(selections, orders)
          .filter(({ line }) => line.pendingQty > 0)
          .map(({ line, qty }) => createDelivery({ line, qty: Math.min(qty, line.pendingQty) }, createId)),
      );
      if (records.length > 0)
        setTicks((current) => [...current, filterRecords(records, 'delivery')].slice(-MAX_UNDO_STEPS));
    }

    async function commitUndo(deliveries: Delivery[]): Promise<void> {
      await commit(({ createId }) => deliveries.map((delivery) => createDeliveryUndo(delivery, createId)));
      setTicks((current) =>
        current.map((tick) => differenceBy(tick, deliveries, ({ id }) => id)).filter((tick) => tick.length > 0),
      );
    }

    return {
      deliverLines: (selections) => void commitDeliveries(selections).catch(reportError),
      undoDeliveries: (deliveries) => void commitUndo(deliveries).catch(reportError),
    };
  }, [commit, reportError]);

  return { actions, lastTick: ticks.at(-1) };
}
