import { sumBy } from 'es-toolkit';
import { costGroupSchema, type Expense } from '../expenses/expense';
import type { Festival } from '../festivals/festival';
import { sumMeasures, type ArticleSums } from './measures';
import type { Costs } from './report';
import type { DayFilter } from './reportScope';

type FestivalDates = Pick<Festival, 'startDate' | 'endDate'>;
export type DatedExpense = Pick<Expense, 'date' | 'costGroup' | 'amountCents'>;

interface CostInput {
  festival: FestivalDates;
  filter: DayFilter;
  /** Of the whole festival. */
  expenses: DatedExpense[];
  /** Within `filter`. */
  recipeCostCents: number;
  festivalRecipeCostCents: number;
}

export function sumRecipeCosts(articles: ArticleSums[]): number {
  return sumBy(articles, (article) => article.soldCostCents + article.ownUseCostCents + article.lossCostCents);
}

/** An expense from before or after the festival counts on its first or last day. */
function getExpenseDay({ date }: DatedExpense, { startDate, endDate }: FestivalDates): string {
  if (date < startDate) return startDate;
  return date > endDate ? endDate : date;
}

function sumByGroup(expenses: DatedExpense[]): Costs['expenseCentsByGroup'] {
  return sumMeasures(
    costGroupSchema.options,
    expenses.map(({ costGroup, amountCents }) => ({ [costGroup]: amountCents })),
  );
}

/**
 * Recipes and `goods` expenses describe the same goods and either may be incomplete, so only the higher sum counts.
 * The choice is made for the whole festival, so that its days add up.
 */
export function calculateFestivalCosts({
  festival,
  filter,
  expenses,
  recipeCostCents,
  festivalRecipeCostCents,
}: CostInput): Costs {
  const expenseCentsByGroup = sumByGroup(
    expenses.filter((expense) => {
      const day = getExpenseDay(expense, festival);
      return day >= (filter.from ?? day) && day <= (filter.to ?? day);
    }),
  );
  const usesExpenses = sumByGroup(expenses).goods > festivalRecipeCostCents;
  return {
    recipeCostCents,
    expenseCentsByGroup,
    goodsCostCents: usesExpenses ? expenseCentsByGroup.goods : recipeCostCents,
  };
}

export function mergeCosts(costs: Costs[]): Costs {
  return {
    ...sumMeasures(['recipeCostCents', 'goodsCostCents'], costs),
    expenseCentsByGroup: sumMeasures(
      costGroupSchema.options,
      costs.map((item) => item.expenseCentsByGroup),
    ),
  };
}
