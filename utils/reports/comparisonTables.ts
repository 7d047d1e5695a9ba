import { alignArticles, alignHours, type Comparison } from '@wimpel/domain/reports/comparison';
import { calculateChangePercent } from '@wimpel/domain/reports/figures';
import {
  toChangeCell,
  toCountCell,
  toMoneyCell,
  type NumberCell,
  type ReportTable,
} from '@wimpel/domain/reports/reportTable';
import { sum, uniqBy, unzip, zip } from 'es-toolkit';
import type { ReportWording } from '@/types/reportWording';
import { describeFestivalDay, describeHourIndex } from './describeTimes';
import { buildFigureTables } from './overviewTables';

function appendChange(cells: NumberCell[]): NumberCell[] {
  return [...cells, toChangeCell(calculateChangePercent(cells[0]?.value ?? null, cells[1]?.value ?? null))];
}

function listValueColumns(comparison: Comparison, { t }: ReportWording): string[] {
  return [...comparison.map(({ name }) => name), t('reports.labels.change')];
}

export function buildComparedHourTable(comparison: Comparison, wording: ReportWording): ReportTable {
  const { t } = wording;
  return {
    title: t('reports.tables.comparedHours'),
    columns: [t('reports.labels.day'), t('reports.labels.hour'), ...listValueColumns(comparison, wording)],
    rows: alignHours(comparison.map((side) => side.festivalHours)).flatMap(
      ({ festivalDay, hours }): ReportTable['rows'] =>
        hours.map(({ hourIndex, revenuesCents }) => [
          describeFestivalDay(festivalDay, t),
          describeHourIndex(hourIndex),
          ...appendChange(revenuesCents.map(toMoneyCell)),
        ]),
    ),
  };
}

export function buildComparisonTables(comparison: Comparison, wording: ReportWording): ReportTable[] {
  const { t } = wording;
  const columns = listValueColumns(comparison, wording);
  const [figures = [], baseFigures = []] = comparison.map((side) =>
    uniqBy(
      buildFigureTables(side, wording).flatMap((table) => table.rows),
      ([label]) => label,
    ),
  );
  return [
    {
      title: t('reports.tables.comparedFigures'),
      columns: [t('reports.labels.figure'), ...columns],
      rows: zip(figures, baseFigures)
        .filter(([[, cell], [, baseCell]]) => cell.value || baseCell.value)
        .map(([[label, cell], [, baseCell]]) => [label, ...appendChange([cell, baseCell])]),
    },
    {
      title: t('reports.tables.comparedDays'),
      columns: [t('reports.labels.day'), ...columns],
      rows: alignHours(comparison.map((side) => side.festivalHours)).map(({ festivalDay, hours }) => [
        describeFestivalDay(festivalDay, t),
        ...appendChange(unzip(hours.map((hour) => hour.revenuesCents)).map((cents) => toMoneyCell(sum(cents)))),
      ]),
    },
    {
      title: t('reports.tables.comparedArticles'),
      columns: [
        t('reports.labels.article'),
        ...columns,
        ...comparison.map(({ name }) => t('reports.labels.quantityOf', { name })),
      ],
      mainColumnIndex: 3,
      rows: alignArticles(comparison.map((side) => side.articles)).map(({ name, sums }) => [
        name ?? t('reports.unknown'),
        ...appendChange(sums.map((side) => toMoneyCell(side.revenueCents))),
        ...sums.map((side) => toCountCell(side.soldQty)),
      ]),
    },
  ];
}
