import { calculateFestivalCosts, sumRecipeCosts, type DatedExpense } from '@wimpel/domain/reports/costs';
import type { Costs } from '@wimpel/domain/reports/report';
import { sql } from 'kysely';
import { sumArticleRows, type ArticleRow } from './articleQueries';
import { isOfFestivals } from './reportSql';
import type { ReportRead } from './runReportRead';

/** `articles` are the rows that `read` covers. */
export async function listFestivalCosts(
  read: ReportRead,
  articles: ArticleRow[],
): Promise<(Costs & { festivalId: string })[]> {
  const { db, clubId, festivals, filter } = read;
  const unfilteredArticles = filter.from || filter.to ? await sumArticleRows({ ...read, filter: {} }) : articles;
  const { rows: expenses } = await sql<DatedExpense & { festivalId: string }>`
    select festival_id, date, cost_group, sum(amount_cents) as amount_cents
    from expenses
    where club_id = ${clubId} and ${isOfFestivals(festivals)} and not is_archived
    group by festival_id, date, cost_group`.execute(db);

  return festivals.map((festival) => {
    const isOfFestival = (row: { festivalId: string }): boolean => row.festivalId === festival.id;
    const costs = calculateFestivalCosts({
      festival,
      filter,
      expenses: expenses.filter(isOfFestival),
      recipeCostCents: sumRecipeCosts(articles.filter(isOfFestival)),
      festivalRecipeCostCents: sumRecipeCosts(unfilteredArticles.filter(isOfFestival)),
    });
    return { festivalId: festival.id, ...costs };
  });
}
