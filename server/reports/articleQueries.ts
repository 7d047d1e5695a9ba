import { getArticleLabel } from '@wimpel/domain/menu/menuSettings';
import { ARTICLE_MEASURES, type ArticleSums } from '@wimpel/domain/reports/measures';
import type { ArticleLabel } from '@wimpel/domain/reports/report';
import { keyBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { ClubScope } from '../database/tables';
import { findSettings } from '../settings/settingQueries';
import { isCovered, selectSums } from './reportSql';
import type { ReportRead } from './runReportRead';

export type ArticleRow = ArticleSums & { festivalId: string; articleId: string };

/** Returns the articles with the highest revenue first. */
export async function sumArticleRows(read: ReportRead): Promise<ArticleRow[]> {
  const { rows } = await sql<ArticleRow>`
    select festival_id, article_id, ${selectSums(ARTICLE_MEASURES)}
    from report_articles
    where ${isCovered(read)}
    group by festival_id, article_id
    order by revenue_cents desc, article_id`.execute(read.db);
  return rows.filter((row) => ARTICLE_MEASURES.some((measure) => row[measure] !== 0));
}

/** Adds each article's current name and category, so that a renamed article stays one row. */
export async function addArticleLabels<Row extends { articleId: string }>(
  scope: ClubScope,
  rows: Row[],
): Promise<(Row & ArticleLabel)[]> {
  const articles = await findSettings(scope, 'article', uniq(rows.map((row) => row.articleId)));
  const categories = await findSettings(scope, 'category', uniq(articles.map((article) => article.categoryId)));
  const articlesById = keyBy(articles, (article) => article.id);
  const categoriesById = keyBy(categories, (category) => category.id);

  return rows.map((row) => {
    const article = articlesById[row.articleId];
    const category = article && categoriesById[article.categoryId];
    return {
      originId: article?.originId ?? row.articleId,
      name: article ? getArticleLabel(article) : null,
      categoryName: category?.name ?? null,
      color: category?.color ?? null,
      ...row,
    };
  });
}
