import type { Receipt } from '@wimpel/domain/receipts/receipt';
import { getOverpaidQuantities, type ReceiptDetails } from '@wimpel/domain/receipts/receiptDetails';
import { findReversals } from '@wimpel/domain/receipts/reversedQuantities';
import { getOrderIds, sortRecords } from '@wimpel/domain/sync/records';
import { uniqBy } from 'es-toolkit';
import { useShallow } from 'zustand/react/shallow';
import { useLiveQuery, useOwnLogQuery, type CombinedQuery } from '@/hooks/festival/festivalQueries';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { fetchReceipt } from '@/services/api/cashApi';
import { findOwnReceipts } from '@/services/history/ownHistory';

/** Finds a receipt among the cached orders, in the device's own log or on the node, with the reversals of all three. */
export function useReceipt(receiptId: string): CombinedQuery<ReceiptDetails> {
  const orders = useFestivalView(
    useShallow((view) => view.orders.filter((order) => order.receipts.some(({ id }) => id === receiptId))),
  );
  const cachedReceipts = orders.flatMap((order) => order.receipts);
  // A reversal of only the deposit returns names no order, so the cached orders would not contain it.
  const isFullyCached = cachedReceipts.some(
    (cached) =>
      cached.id === receiptId && cached.depositReturns.length === 0 && getOrderIds(cached).length === orders.length,
  );
  const logged = useOwnLogQuery(
    ['receipt', receiptId],
    (replica) => findOwnReceipts(replica, receiptId),
    !isFullyCached,
  );
  const remote = useLiveQuery(['receipt', receiptId], (api) => fetchReceipt(api, receiptId), !isFullyCached);

  const remoteReceipts = remote.data ? [remote.data.receipt, ...remote.data.reversals] : [];
  const receipts = sortRecords(uniqBy([...remoteReceipts, ...cachedReceipts, ...(logged.data ?? [])], ({ id }) => id));
  const receipt = receipts.find(({ id }) => id === receiptId);
  const overpaidQtyByLineId = {
    ...remote.data?.overpaidQtyByLineId,
    ...getOverpaidQuantities(orders.flatMap((order) => order.lines)),
  };

  return {
    data: receipt && { receipt, reversals: findReversals(receipt, receipts), overpaidQtyByLineId },
    error: logged.isPending ? null : remote.error,
    refetch: remote.refetch,
  };
}

/** Returns the receipt that this register issued last, while its order is cached. */
export function useLastReceipt(): Receipt | undefined {
  return useFestivalView(({ orders, registerId, register }) =>
    orders
      .flatMap((order) => order.receipts)
      .find((receipt) => receipt.registerId === registerId && receipt.number === register.lastReceiptNumber),
  );
}
