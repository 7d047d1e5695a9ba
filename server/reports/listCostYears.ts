import { mergeCosts } from '@wimpel/domain/reports/costs';
import { sumCosts } from '@wimpel/domain/reports/figures';
import type { CostYear } from '@wimpel/domain/reports/report';
import { getStartYear } from '@wimpel/domain/reports/reportScope';
import { getCostCentsPerUnit } from '@wimpel/domain/stock/costs';
import { orderBy, sortBy, uniq, uniqBy } from 'es-toolkit';
import { listIngredientCosts } from '../stock/listIngredientCosts';
import { addArticleLabels, sumArticleRows } from './articleQueries';
import { listFestivalCosts } from './listFestivalCosts';
import type { ReportRead } from './runReportRead';

const MAX_YEAR_COUNT = 5;

/** Takes each ingredient's cost from the latest festival that used it. */
async function listLatestIngredientCosts(read: ReportRead): Promise<CostYear['ingredients']> {
  const festivalIds = orderBy(read.festivals, ['startDate'], ['desc']).map((festival) => festival.id);
  const costs = sortBy(await listIngredientCosts(read, festivalIds), [(cost) => festivalIds.indexOf(cost.festivalId)]);
  return uniqBy(costs, (cost) => cost.ingredientId).map((cost) => ({
    id: cost.ingredientId,
    name: cost.name,
    unit: cost.unit,
    costCentsPerUnit: getCostCentsPerUnit(cost),
  }));
}

async function getCostYear(read: ReportRead, year: number): Promise<CostYear> {
  const articleRows = await sumArticleRows(read);
  return {
    year,
    isRunning: read.festivals.some((festival) => festival.status === 'active'),
    costs: mergeCosts(await listFestivalCosts(read, articleRows)),
    articles: await addArticleLabels(read, articleRows),
    ingredients: await listLatestIngredientCosts(read),
  };
}

/** Returns the latest years with sales or costs, oldest first. A festival counts once it has started. */
export async function listCostYears(read: ReportRead): Promise<CostYear[]> {
  const startedFestivals = sortBy(read.festivals, ['startDate']).filter((festival) => festival.status !== 'planned');
  const costYears: CostYear[] = [];
  for (const year of uniq(startedFestivals.map(getStartYear)).slice(-MAX_YEAR_COUNT)) {
    const festivals = startedFestivals.filter((festival) => getStartYear(festival) === year);
    costYears.push(await getCostYear({ ...read, festivals }, year));
  }
  return costYears.filter(({ articles, costs }) => articles.length > 0 || sumCosts(costs) > 0);
}
