import type * as en from '../en';

export const recipes: typeof en.recipes = {
  title: 'Rezepte und Marge',
  definition: 'Preis minus Zutaten, vor Abzug der MwSt.',
  coverage: '{{value}} von {{max}} mit Rezept',
  sortBy: {
    cents: 'Nach Euro',
    percent: 'Nach Prozent',
  },
  recipe: 'Rezept',
  noRecipe: 'Kein Rezept',
  price: 'Preis',
  cost: 'Kosten',
  margin: 'Marge',
  priceOf: 'Preis {{amount}}',
  costOf: 'Kosten {{amount}}',
  percent: '{{value}}\u00a0%',
  marginPerPortion: 'Marge pro Portion',
  perPortion: 'Eine Portion braucht',
  emptyRecipe: 'Trag ein, was in eine Portion kommt. Jeder Verkauf zieht es dann vom Lager ab.',
  addIngredient: 'Zutat hinzufügen',
  remove: '{{name}} entfernen',
  lineLimit: 'Ein Rezept hat höchstens {{max}} Zutaten.',
  searchIngredients: 'Zutat suchen',
  noMatchingIngredient: 'Keine Zutat gefunden. Leg eine neue an.',
  moreIngredients: 'Weitere findest du über die Suche.',
};
