import { groupByArticle, groupByCategory } from '@wimpel/domain/reports/groupArticles';
import type { WaitingStatistics, WaitingTimes } from '@wimpel/domain/reports/report';
import { summarizeWaits, type WaitHistogram } from '@wimpel/domain/reports/summarizeWaits';
import { orderBy } from 'es-toolkit';
import { sql } from 'kysely';
import { addArticleLabels } from './articleQueries';
import { isCovered } from './reportSql';
import type { ReportRead } from './runReportRead';

interface HistogramRow {
  articleId: string;
  histogram: WaitHistogram;
}

function summarizeRows(rows: HistogramRow[]): WaitingStatistics {
  return summarizeWaits(rows.map((row) => row.histogram));
}

export async function getWaitingTimes(read: ReportRead): Promise<WaitingTimes> {
  const result = await sql<HistogramRow>`
    with bins as materialized (
      select article_id, seconds, sum(line_count) as line_count
      from report_waits
      where ${isCovered(read)} and line_count > 0
      group by article_id, seconds
    )
    select article_id, json_object_agg(seconds, line_count) as histogram
    from bins
    group by article_id`.execute(read.db);

  const rows = await addArticleLabels(read, result.rows);
  const articles = groupByArticle(rows).map(({ label, items }) => ({ ...label, ...summarizeRows(items) }));
  const categories = groupByCategory(rows).map(({ label, items }) => ({ ...label, ...summarizeRows(items) }));
  return {
    categories: orderBy(categories, ['medianSeconds', 'categoryName'], ['desc', 'asc']),
    articles: orderBy(articles, ['medianSeconds', 'name'], ['desc', 'asc']),
  };
}
