import type { Operation } from '@wimpel/domain/sync/operation';
import { filterRecords } from '@wimpel/domain/sync/records';
import type { TFunction } from 'i18next';
import type { IconName } from '@/components/ui/Icon';
import { formatQuantities } from '@/utils/formatQuantities';

interface OperationDescription {
  icon: IconName;
  title: string;
  details?: string;
}

/** Names an operation after its main record. */
export function describeOperation(
  { records }: Operation,
  t: TFunction,
  formatMoney: (cents: number) => string,
): OperationDescription {
  const [order] = filterRecords(records, 'order');
  if (order)
    return {
      icon: 'restaurant',
      title: t('sync.orderForTable', { tableNo: order.tableNo }),
      details: formatQuantities(order.lines),
    };

  const [receipt] = filterRecords(records, 'receipt');
  if (receipt) {
    return {
      icon: 'receipt',
      title: `${t('sync.recordTypes.receipt')} ${receipt.number}`,
      details: formatMoney(receipt.totalCents + receipt.tipCents),
    };
  }
  const [change] = filterRecords(records, 'lineReplacement');
  const record = change ?? records.find(({ type }) => type !== 'shiftOpening');
  return {
    icon: 'document-text',
    title: t(`sync.recordTypes.${record?.type ?? 'shiftOpening'}`),
    details: record && 'reason' in record ? record.reason : undefined,
  };
}
