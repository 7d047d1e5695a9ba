import type { Language } from '../accounts/authSchemas';
import type { CategoryColor, VatClass } from './menuSettings';

type Names = Record<Language, string>;

interface StarterArticle extends Names {
  priceCents: number;
  vatClass: VatClass;
  volumeLitres?: number;
}

interface StarterCategory extends Names {
  color: CategoryColor;
  notePresets: Record<Language, string[]>;
  articles: StarterArticle[];
}

/** Ids derive from the English names, so renaming one ends its comparison with earlier festivals. */
export const STARTER_MENU: StarterCategory[] = [
  {
    de: 'Getränke',
    en: 'Drinks',
    color: 'amber',
    notePresets: { de: ['Ungekühlt', 'Extra Glas'], en: ['Not chilled', 'Extra glass'] },
    articles: [
      { de: 'Bier', en: 'Beer', volumeLitres: 0.5, priceCents: 400, vatClass: 'drink' },
      { de: 'Radler', en: 'Shandy', volumeLitres: 0.5, priceCents: 400, vatClass: 'drink' },
      { de: 'Weizen', en: 'Wheat beer', volumeLitres: 0.5, priceCents: 450, vatClass: 'drink' },
      { de: 'Wein', en: 'Wine', volumeLitres: 0.25, priceCents: 450, vatClass: 'drink' },
      { de: 'Cola', en: 'Cola', volumeLitres: 0.33, priceCents: 250, vatClass: 'drink' },
      { de: 'Apfelsaft', en: 'Apple juice', volumeLitres: 0.33, priceCents: 250, vatClass: 'drink' },
      { de: 'Wasser', en: 'Water', volumeLitres: 0.5, priceCents: 200, vatClass: 'drink' },
    ],
  },
  {
    de: 'Speisen',
    en: 'Dishes',
    color: 'red',
    notePresets: { de: ['Ohne Senf', 'Ketchup', 'Mayo'], en: ['No mustard', 'Ketchup', 'Mayo'] },
    articles: [
      { de: 'Bratwurst', en: 'Bratwurst', priceCents: 350, vatClass: 'food' },
      { de: 'Currywurst', en: 'Currywurst', priceCents: 450, vatClass: 'food' },
      { de: 'Steak im Brötchen', en: 'Steak in a roll', priceCents: 550, vatClass: 'food' },
      { de: 'Grillkäse', en: 'Grilled cheese', priceCents: 500, vatClass: 'food' },
      { de: 'Pommes', en: 'Fries', priceCents: 300, vatClass: 'food' },
      { de: 'Brezel', en: 'Pretzel', priceCents: 150, vatClass: 'food' },
    ],
  },
  {
    de: 'Café',
    en: 'Café',
    color: 'violet',
    notePresets: { de: ['Mit Milch', 'Mit Sahne'], en: ['With milk', 'With cream'] },
    articles: [
      { de: 'Kaffee', en: 'Coffee', priceCents: 200, vatClass: 'drink' },
      { de: 'Kuchen', en: 'Cake', priceCents: 250, vatClass: 'food' },
    ],
  },
];
