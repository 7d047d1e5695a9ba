import {
  calculateSalesMargin,
  calculatePersonTakings,
  sumByArticle,
  sumByCategory,
} from '@wimpel/domain/reports/figures';
import type { ArticleSums } from '@wimpel/domain/reports/measures';
import type { Overview, WaitingStatistics, WaitingTimes } from '@wimpel/domain/reports/report';
import {
  toCountCell,
  toDurationCell,
  toMoneyCell,
  toPercentCell,
  type ReportTable,
  type TableRow,
} from '@wimpel/domain/reports/reportTable';
import type { ReportWording } from '@/types/reportWording';

export function buildArticleTables({ articles }: Overview, { t }: ReportWording): ReportTable[] {
  const columns = [
    t('common.quantity'),
    ...(['revenue', 'margin', 'marginPercent'] as const).map((key) => t(`reports.labels.${key}`)),
  ];
  function buildRow(name: string | null, sums: ArticleSums): TableRow {
    const margin = calculateSalesMargin(sums);
    return [
      name ?? t('reports.unknown'),
      toCountCell(sums.soldQty),
      toMoneyCell(sums.revenueCents),
      toMoneyCell(margin?.cents ?? null),
      toPercentCell(margin?.percent ?? null),
    ];
  }
  const soldArticles = articles.filter((article) => article.soldQty !== 0 || article.revenueCents !== 0);
  return [
    {
      title: t('reports.tables.categories'),
      columns: [t('reports.labels.category'), ...columns],
      mainColumnIndex: 2,
      rows: sumByCategory(soldArticles).map((category) => buildRow(category.categoryName, category)),
      note: t('reports.notes.margin'),
    },
    {
      title: t('reports.tables.articles'),
      columns: [t('reports.labels.article'), ...columns],
      mainColumnIndex: 2,
      rows: sumByArticle(soldArticles).map((article) => buildRow(article.name, article)),
    },
  ];
}

export function buildWaitingTables({ categories, articles }: WaitingTimes, { t }: ReportWording): ReportTable[] {
  const columns = (['median', 'mean', 'percentile90', 'lineCount'] as const).map((key) => t(`reports.labels.${key}`));
  const buildRow = (name: string | null, statistics: WaitingStatistics): TableRow => [
    name ?? t('reports.unknown'),
    ...[statistics.medianSeconds, statistics.meanSeconds, statistics.percentile90Seconds].map(toDurationCell),
    toCountCell(statistics.lineCount),
  ];
  return [
    {
      title: t('reports.tables.waitingCategories'),
      columns: [t('reports.labels.category'), ...columns],
      mainColumnIndex: 1,
      rows: categories.map((category) => buildRow(category.categoryName, category)),
      note: t('reports.notes.waiting'),
    },
    {
      title: t('reports.tables.waitingArticles'),
      columns: [t('reports.labels.article'), ...columns],
      mainColumnIndex: 1,
      rows: articles.map((article) => buildRow(article.name, article)),
    },
  ];
}

export function buildPeopleTables({ people }: Overview, { t, getUserName }: ReportWording): ReportTable[] {
  return [
    {
      title: t('reports.tables.people'),
      columns: (['person', 'orders', 'revenue', 'tips', 'takings'] as const).map((key) => t(`reports.labels.${key}`)),
      rows: people.map((person) => [
        getUserName(person.userId),
        toCountCell(person.orderCount),
        ...[person.revenueCents, person.tipCents, calculatePersonTakings(person)].map(toMoneyCell),
      ]),
      note: t('reports.notes.people'),
    },
    {
      title: t('reports.tables.cancellations'),
      columns: (['person', 'cancelledQty', 'cancellations', 'reversals', 'writtenOff'] as const).map((key) =>
        t(`reports.labels.${key}`),
      ),
      mainColumnIndex: 2,
      rows: people
        .filter((person) => person.cancelledQty > 0 || person.reversedCents > 0 || person.writtenOffCents > 0)
        .map((person) => [
          getUserName(person.userId),
          toCountCell(person.cancelledQty),
          ...[person.cancelledCents, person.reversedCents, person.writtenOffCents].map(toMoneyCell),
        ]),
    },
  ];
}
