import { costGroupSchema } from '@wimpel/domain/expenses/expense';
import { alignArticles } from '@wimpel/domain/reports/comparison';
import {
  calculateAveragePrice,
  calculateChangePercent,
  calculateUnitMargin,
  sumArticles,
} from '@wimpel/domain/reports/figures';
import type { ArticleSums } from '@wimpel/domain/reports/measures';
import type { CostYear } from '@wimpel/domain/reports/report';
import { toChangeCell, toMoneyCell, type ReportTable } from '@wimpel/domain/reports/reportTable';
import { getUnitSymbol } from '@wimpel/domain/stock/quantity';
import { groupBy, isNotNil, sortBy, uniqBy } from 'es-toolkit';
import type { ReportWording } from '@/types/reportWording';
import { listResultRows } from './overviewTables';

/** A label, and one amount per year. */
type Series = [string, (number | null)[]];

export function describeYear({ year, isRunning }: CostYear, { t }: ReportWording): string {
  return isRunning ? t('reports.runningYear', { year }) : String(year);
}

/** The change runs from the first to the last value whose year is comparable. */
function buildRows(series: Series[], isComparable: (yearIndex: number) => boolean = () => true): ReportTable['rows'] {
  return series
    .filter(([, values]) => values.some(Boolean))
    .map(([label, values]) => {
      const [first = null, ...later] = values.filter((_value, index) => isComparable(index)).filter(isNotNil);
      return [label, ...values.map(toMoneyCell), toChangeCell(calculateChangePercent(later.at(-1) ?? null, first))];
    });
}

function listResultSeries(years: CostYear[], wording: ReportWording): Series[] {
  const rows = years.flatMap(({ articles, costs }) =>
    listResultRows(sumArticles(articles).revenueCents, costs, wording),
  );
  return Object.entries(groupBy(rows, ([label]) => label)).map(([label, group]) => [
    label,
    group.map(([, cell]) => cell.value),
  ]);
}

function listIngredientSeries(years: CostYear[], { language }: ReportWording): Series[] {
  const ingredients = uniqBy(
    years.flatMap((year) => year.ingredients),
    ({ id }) => id,
  );
  return sortBy(ingredients, ['name']).map(({ id, name, unit }) => [
    `${name} (1 ${getUnitSymbol(unit, language)})`,
    years.map((year) => year.ingredients.find((ingredient) => ingredient.id === id)?.costCentsPerUnit ?? null),
  ]);
}

export function buildCostTables(years: CostYear[], wording: ReportWording): ReportTable[] {
  const { t } = wording;
  const listColumns = (label: string): string[] => [
    label,
    ...years.map((year) => describeYear(year, wording)),
    t('reports.labels.change'),
  ];
  const isComplete = (yearIndex: number): boolean => !years[yearIndex]?.isRunning;
  // The latest year goes first, so that it supplies the names.
  const articles = alignArticles(years.map((year) => year.articles).reverse());
  const listArticleSeries = (getValue: (sums: ArticleSums) => number | null): Series[] =>
    articles.map(({ name, sums }) => [name ?? t('reports.unknown'), sums.map(getValue).reverse()]);
  const expenseSeries = costGroupSchema.options.map((group): Series => [
    t(`expenses.costGroups.${group}`),
    years.map((year) => year.costs.expenseCentsByGroup[group]),
  ]);

  return [
    {
      title: t('reports.tables.yearResults'),
      columns: listColumns(t('reports.labels.figure')),
      rows: buildRows(listResultSeries(years, wording), isComplete),
      note: t('reports.notes.yearSums'),
    },
    {
      title: t('reports.tables.yearExpenses'),
      columns: listColumns(t('expenses.costGroup')),
      rows: buildRows(expenseSeries, isComplete),
    },
    {
      title: t('reports.tables.yearIngredients'),
      columns: listColumns(t('reports.labels.ingredient')),
      rows: buildRows(listIngredientSeries(years, wording)),
    },
    {
      title: t('reports.tables.yearPrices'),
      columns: listColumns(t('reports.labels.article')),
      rows: buildRows(listArticleSeries(calculateAveragePrice)),
    },
    {
      title: t('reports.tables.yearMargins'),
      columns: listColumns(t('reports.labels.article')),
      rows: buildRows(listArticleSeries(calculateUnitMargin)),
    },
  ];
}
