import type { Additive, Allergen } from '@wimpel/domain/allergens/declaration';
import type { CostGroup } from '@wimpel/domain/expenses/expense';
import type { StockUnit } from '@wimpel/domain/stock/quantity';

/** Quantities are in whole units. `countedQty` is what is left during the running festival. */
export interface IngredientSeed {
  unit: StockUnit;
  packQty: number;
  packCostCents: number;
  packCount: number;
  lowQty: number;
  countedQty: number;
}

export const DEMO_INGREDIENTS = {
  'Helles vom Fass': { unit: 'l', packQty: 50, packCostCents: 14_000, packCount: 12, lowQty: 100, countedQty: 385 },
  'Festbier vom Fass': { unit: 'l', packQty: 50, packCostCents: 15_500, packCount: 8, lowQty: 100, countedQty: 240 },
  Weizenbier: { unit: 'l', packQty: 10, packCostCents: 2150, packCount: 20, lowQty: 30, countedQty: 124 },
  Zitronenlimo: { unit: 'l', packQty: 12, packCostCents: 1080, packCount: 12, lowQty: 20, countedQty: 86 },
  Riesling: { unit: 'l', packQty: 6, packCostCents: 3540, packCount: 15, lowQty: 12, countedQty: 52 },
  Trollinger: { unit: 'l', packQty: 6, packCostCents: 3300, packCount: 8, lowQty: 12, countedQty: 10.5 },
  Mineralwasser: { unit: 'l', packQty: 12, packCostCents: 600, packCount: 25, lowQty: 36, countedQty: 190 },
  'Cola, Flasche': { unit: 'piece', packQty: 24, packCostCents: 1920, packCount: 12, lowQty: 48, countedQty: 171 },
  Bratwurst: { unit: 'piece', packQty: 50, packCostCents: 5250, packCount: 18, lowQty: 100, countedQty: 412 },
  Nackensteak: { unit: 'kg', packQty: 5, packCostCents: 5450, packCount: 14, lowQty: 8, countedQty: 4.5 },
  Brötchen: { unit: 'piece', packQty: 30, packCostCents: 1140, packCount: 40, lowQty: 150, countedQty: 530 },
  'Pommes frites': { unit: 'kg', packQty: 2.5, packCostCents: 640, packCount: 60, lowQty: 20, countedQty: 72.5 },
  Senf: { unit: 'kg', packQty: 5, packCostCents: 1150, packCount: 4, lowQty: 2, countedQty: 11 },
  Currysoße: { unit: 'l', packQty: 5, packCostCents: 1890, packCount: 5, lowQty: 3, countedQty: 12 },
  Kaffeebohnen: { unit: 'kg', packQty: 1, packCostCents: 1690, packCount: 6, lowQty: 1, countedQty: 3.2 },
  Brezel: { unit: 'piece', packQty: 20, packCostCents: 1300, packCount: 15, lowQty: 30, countedQty: 96 },
} satisfies Record<string, IngredientSeed>;

/** By article name, in thousandths of each ingredient's unit. */
export const DEMO_RECIPES: Record<string, Partial<Record<keyof typeof DEMO_INGREDIENTS, number>>> = {
  Helles: { 'Helles vom Fass': 500 },
  Radler: { 'Helles vom Fass': 250, Zitronenlimo: 250 },
  Weizen: { Weizenbier: 500 },
  Festbier: { 'Festbier vom Fass': 1000 },
  Riesling: { Riesling: 250 },
  Trollinger: { Trollinger: 250 },
  Schorle: { Riesling: 125, Mineralwasser: 125 },
  Bratwurst: { Bratwurst: 1000, Brötchen: 1000, Senf: 20 },
  Currywurst: { Bratwurst: 1000, Brötchen: 1000, Currysoße: 80 },
  Pommes: { 'Pommes frites': 200 },
  Steakweck: { Nackensteak: 180, Brötchen: 1000 },
  Cola: { 'Cola, Flasche': 1000 },
  Wasser: { Mineralwasser: 500 },
  Kaffee: { Kaffeebohnen: 12 },
  Brezel: { Brezel: 1000 },
};

/** By article name. Waffel and Eis are deliberately not recorded. */
export const DEMO_DECLARATIONS: Record<string, [Allergen[], Additive[]]> = {
  Helles: [['barley'], []],
  Radler: [['barley'], []],
  Weizen: [['wheat', 'barley'], []],
  Festbier: [['barley'], []],
  Riesling: [['sulphites'], []],
  Trollinger: [['sulphites'], []],
  Schorle: [['sulphites'], []],
  Sekt: [['sulphites'], []],
  Bratwurst: [['wheat', 'celery', 'mustard'], ['phosphate']],
  Currywurst: [
    ['wheat', 'celery', 'mustard'],
    ['preservative', 'phosphate'],
  ],
  Pommes: [[], []],
  Steakweck: [['wheat', 'mustard'], []],
  Grillkäse: [['milk'], []],
  Wurstsalat: [
    ['wheat', 'rye', 'mustard'],
    ['nitrite', 'phosphate'],
  ],
  'Halbes Hähnchen': [['celery'], ['flavourEnhancer']],
  'Spätzle mit Käse': [['wheat', 'eggs', 'milk'], []],
  'Forelle vom Grill': [['fish', 'milk', 'almonds'], []],
  Cola: [[], ['colouring', 'caffeine']],
  Orangenlimo: [[], ['colouring', 'antioxidant']],
  'Cola-Mix': [[], ['colouring', 'caffeine']],
  Apfelsaft: [[], []],
  Wasser: [[], []],
  Kaffee: [[], ['caffeine']],
  Apfelkuchen: [['wheat', 'eggs', 'milk', 'hazelnuts'], []],
  Käsekuchen: [['wheat', 'eggs', 'milk'], []],
  'Schwarzwälder Kirschtorte': [['wheat', 'eggs', 'soybeans', 'milk'], ['colouring']],
  Brezel: [['wheat', 'barley'], []],
};

export const DEMO_EXPENSES: [label: string, costGroup: CostGroup, amountCents: number, daysBeforeStart: number][] = [
  ['Zeltmiete', 'equipment', 185_000, 3],
  ['Kühlwagen', 'equipment', 32_000, 2],
  ['Band „Die Lindacher“', 'entertainment', 120_000, 0],
  ['GEMA', 'fees', 41_260, 14],
  ['Gestattung der Gemeinde', 'fees', 9000, 30],
  ['Strom und Wasser', 'utilities', 28_450, 0],
  ['Sanitätsdienst', 'staff', 36_000, 0],
  ['Plakate und Flyer', 'advertising', 17_890, 35],
];
