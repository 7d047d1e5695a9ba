import type { OrderLinePage } from '@wimpel/domain/reports/report';
import { toCountCell, toMoneyCell, type ReportTable, type TableRow } from '@wimpel/domain/reports/reportTable';
import type { ReportWording } from '@/types/reportWording';

const COLUMN_KEYS = [
  'festival',
  'day',
  'orderedAt',
  'deliveredAt',
  'person',
  'category',
  'article',
  'table',
  'qty',
  'paidQty',
  'cancelledQty',
  'unitPrice',
  'deposit',
  'unitCost',
  'discounts',
  'revenue',
  'takeAway',
  'ownUse',
  'note',
  'cancelReason',
  'orderId',
] as const;

export function buildOrderLineTable(
  { festivalName, lines }: Omit<OrderLinePage, 'nextAfterId'>,
  { t, getUserName }: ReportWording,
): ReportTable {
  return {
    title: t('reports.tables.lines'),
    columns: COLUMN_KEYS.map((key) => t(`reports.labels.${key}`)),
    rows: lines.map((line): TableRow => [
      festivalName,
      line.businessDay,
      line.localOrderedAt,
      line.localDeliveredAt ?? '',
      getUserName(line.authorId),
      line.categoryName,
      line.name,
      ...[line.tableNo, line.qty, line.paidQty, line.cancelledQty].map(toCountCell),
      ...[line.unitPriceCents, line.depositCents, line.unitCostCents, line.discountCents, line.revenueCents].map(
        toMoneyCell,
      ),
      ...[line.takeAway, line.ownUse].map((isSet) => (isSet ? t('reports.yes') : '')),
      line.note ?? '',
      line.cancelReason ?? '',
      line.orderId,
    ]),
  };
}
