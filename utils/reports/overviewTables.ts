import { costGroupSchema } from '@wimpel/domain/expenses/expense';
import { formatDate } from '@wimpel/domain/formatting/formatDates';
import {
  calculateAverageBill,
  calculateNetRevenue,
  calculateResult,
  listPaymentTypes,
  listVatRows,
  sumArticles,
  sumOtherExpenses,
} from '@wimpel/domain/reports/figures';
import { groupHoursByDay } from '@wimpel/domain/reports/hours';
import type { Costs, Overview } from '@wimpel/domain/reports/report';
import { toCountCell, toMoneyCell, type NumberCell, type ReportTable } from '@wimpel/domain/reports/reportTable';
import type { ReportWording } from '@/types/reportWording';
import { describeHour } from './describeTimes';

export type FigureRow = [string, NumberCell];
type FigureTable = Omit<ReportTable, 'rows'> & { rows: FigureRow[] };

export function listResultRows(revenueCents: number, costs: Costs, { t }: ReportWording): FigureRow[] {
  return [
    [t('reports.labels.grossRevenue'), toMoneyCell(revenueCents)],
    [t('reports.labels.goodsCost'), toMoneyCell(costs.goodsCostCents)],
    [t('reports.labels.otherExpenses'), toMoneyCell(sumOtherExpenses(costs))],
    [t('reports.labels.result'), toMoneyCell(calculateResult(revenueCents, costs))],
  ];
}

/** Returns the tables of single figures. They have the same rows for every overview. */
export function buildFigureTables({ totals, costs, articles }: Overview, wording: ReportWording): FigureTable[] {
  const { t } = wording;
  const columns = [t('reports.labels.figure'), t('reports.labels.value')];
  const summaryRows: FigureRow[] = [
    [t('reports.labels.grossRevenue'), toMoneyCell(totals.revenueCents)],
    [t('reports.labels.netRevenue'), toMoneyCell(calculateNetRevenue(totals))],
    [t('reports.labels.orders'), toCountCell(totals.orderCount)],
    [t('reports.labels.bills'), toCountCell(totals.billCount)],
    [t('reports.labels.averageBill'), toMoneyCell(calculateAverageBill(totals))],
  ];
  const apartRows: FigureRow[] = [
    [t('reports.labels.tips'), toMoneyCell(totals.tipCents)],
    [t('reports.labels.depositTaken'), toMoneyCell(totals.depositTakenCents)],
    [t('reports.labels.depositReturned'), toMoneyCell(totals.depositReturnedCents)],
    [t('reports.labels.discounts'), toMoneyCell(totals.discountCents)],
    [t('reports.labels.cancellations'), toMoneyCell(totals.cancelledCents)],
    [t('reports.labels.reversals'), toMoneyCell(totals.reversedCents)],
    [t('reports.labels.writtenOff'), toMoneyCell(totals.writtenOffCents)],
    [t('reports.labels.ownUseCost'), toMoneyCell(sumArticles(articles).ownUseCostCents)],
  ];
  const resultRows = listResultRows(totals.revenueCents, costs, wording);
  return [
    { title: t('reports.tables.summary'), columns, rows: summaryRows },
    { title: t('reports.tables.result'), columns, rows: resultRows, note: t('reports.notes.result') },
    { title: t('reports.tables.apart'), columns, rows: apartRows },
  ];
}

export function buildExpenseTable({ costs }: Overview, { t }: ReportWording): ReportTable {
  return {
    title: t('reports.tables.expenses'),
    columns: [t('expenses.costGroup'), t('reports.labels.amount')],
    rows: costGroupSchema.options
      .filter((group) => costs.expenseCentsByGroup[group] > 0)
      .map((group) => [t(`expenses.costGroups.${group}`), toMoneyCell(costs.expenseCentsByGroup[group])]),
  };
}

export function buildVatTable({ totals }: Overview, { t }: ReportWording): ReportTable {
  return {
    title: t('reports.tables.vat'),
    columns: (['rate', 'gross', 'net', 'vat', 'receiptVat'] as const).map((key) => t(`reports.labels.${key}`)),
    mainColumnIndex: 3,
    rows: listVatRows(totals).map(({ rate, grossCents, vatCents, receiptVatCents }) => [
      t('reports.vatRate', { rate }),
      ...[grossCents, grossCents - vatCents, vatCents, receiptVatCents].map(toMoneyCell),
    ]),
  };
}

export function buildPaymentTable({ totals }: Overview, { t }: ReportWording): ReportTable {
  return {
    title: t('reports.tables.paymentTypes'),
    columns: [t('reports.labels.paymentType'), t('reports.labels.bills'), t('reports.labels.amount')],
    rows: listPaymentTypes(totals).map((row) => [
      t(`reports.${row.type}`),
      toCountCell(row.billCount),
      toMoneyCell(row.amountCents),
    ]),
    note: t('reports.notes.paymentTypes'),
  };
}

export function buildDayTable({ hours }: Overview, { t, language }: ReportWording): ReportTable {
  return {
    title: t('reports.tables.days'),
    columns: [t('reports.labels.day'), t('reports.labels.revenue')],
    rows: groupHoursByDay(hours).map((day) => [formatDate(day.businessDay, language), toMoneyCell(day.revenueCents)]),
  };
}

export function buildHourTable({ hours, timeZone }: Overview, { t, language }: ReportWording): ReportTable {
  return {
    title: t('reports.tables.hours'),
    columns: (['day', 'hour', 'peak', 'revenue'] as const).map((key) => t(`reports.labels.${key}`)),
    rows: hours.map((hour) => [
      formatDate(hour.businessDay, language),
      describeHour(hour, timeZone),
      hour.isPeak ? t('reports.yes') : '',
      toMoneyCell(hour.revenueCents),
    ]),
  };
}
