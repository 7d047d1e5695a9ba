import type { MenuItem } from '@wimpel/domain/menu/buildMenu';

/** Pairs of a local hour, plus 24 after midnight, and its relative number of orders. */
export const DEMAND_BY_HOUR = [
  [11, 3],
  [12, 6],
  [13, 5],
  [14, 4],
  [15, 4],
  [16, 6],
  [17, 9],
  [18, 14],
  [19, 16],
  [20, 13],
  [21, 9],
  [22, 6],
  [23, 3],
  [24, 2],
] as const;

const POPULARITY: Record<string, number> = {
  Helles: 8,
  Festbier: 7,
  Weizen: 4,
  Radler: 4,
  Riesling: 3,
  Bratwurst: 8,
  Pommes: 6,
  Steakweck: 6,
  Currywurst: 4,
  Cola: 3,
  Wasser: 3,
  Kaffee: 2,
};

const WAIT_SECONDS_BY_CATEGORY: Record<string, number> = { Grill: 400, Café: 220, 'Bier & Wein': 150 };

export function getPopularity({ article, category }: MenuItem, hour: number): number {
  const isCoffeeTime = hour >= 14 && hour < 17;
  const categoryFactor = isCoffeeTime ? 4 : 0.3;
  return (POPULARITY[article.name] ?? 1) * (category.name === 'Café' ? categoryFactor : 1);
}

export function getTypicalWaitSeconds(categoryName: string): number {
  return WAIT_SECONDS_BY_CATEGORY[categoryName] ?? 115;
}
