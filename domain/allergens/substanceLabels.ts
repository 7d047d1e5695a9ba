import type { Language } from '../accounts/authSchemas';
import type { Substance } from './declaration';

export interface SubstanceLabel extends Record<Language, string> {
  /** No law fixes these codes, so they are never shown without their name or a legend. */
  code: string;
}

export const CEREALS_LABEL: SubstanceLabel = {
  code: 'A',
  de: 'Glutenhaltiges Getreide',
  en: 'Cereals containing gluten',
};
export const NUTS_LABEL: SubstanceLabel = { code: 'H', de: 'Schalenfrüchte', en: 'Nuts' };

/** Outside `locales/`, because the guest page and the notice use them too. */
export const SUBSTANCE_LABELS: Record<Substance, SubstanceLabel> = {
  wheat: { code: 'A1', de: 'Weizen', en: 'Wheat' },
  spelt: { code: 'A2', de: 'Dinkel (Weizen)', en: 'Spelt (wheat)' },
  khorasan: { code: 'A3', de: 'Khorasan-Weizen', en: 'Khorasan wheat' },
  rye: { code: 'A4', de: 'Roggen', en: 'Rye' },
  barley: { code: 'A5', de: 'Gerste', en: 'Barley' },
  oats: { code: 'A6', de: 'Hafer', en: 'Oats' },
  crustaceans: { code: 'B', de: 'Krebstiere', en: 'Crustaceans' },
  eggs: { code: 'C', de: 'Eier', en: 'Eggs' },
  fish: { code: 'D', de: 'Fische', en: 'Fish' },
  peanuts: { code: 'E', de: 'Erdnüsse', en: 'Peanuts' },
  soybeans: { code: 'F', de: 'Sojabohnen', en: 'Soybeans' },
  milk: { code: 'G', de: 'Milch (einschließlich Laktose)', en: 'Milk (including lactose)' },
  almonds: { code: 'H1', de: 'Mandeln', en: 'Almonds' },
  hazelnuts: { code: 'H2', de: 'Haselnüsse', en: 'Hazelnuts' },
  walnuts: { code: 'H3', de: 'Walnüsse', en: 'Walnuts' },
  cashews: { code: 'H4', de: 'Kaschunüsse', en: 'Cashews' },
  pecans: { code: 'H5', de: 'Pecannüsse', en: 'Pecans' },
  brazilNuts: { code: 'H6', de: 'Paranüsse', en: 'Brazil nuts' },
  pistachios: { code: 'H7', de: 'Pistazien', en: 'Pistachios' },
  macadamias: { code: 'H8', de: 'Macadamianüsse', en: 'Macadamias' },
  celery: { code: 'I', de: 'Sellerie', en: 'Celery' },
  mustard: { code: 'J', de: 'Senf', en: 'Mustard' },
  sesame: { code: 'K', de: 'Sesamsamen', en: 'Sesame' },
  sulphites: { code: 'L', de: 'Schwefeldioxid und Sulfite', en: 'Sulphur dioxide and sulphites' },
  lupin: { code: 'M', de: 'Lupinen', en: 'Lupin' },
  molluscs: { code: 'N', de: 'Weichtiere', en: 'Molluscs' },
  colouring: { code: '1', de: 'mit Farbstoff', en: 'with colouring' },
  preservative: { code: '2', de: 'mit Konservierungsstoff', en: 'with preservative' },
  antioxidant: { code: '3', de: 'mit Antioxidationsmittel', en: 'with antioxidant' },
  nitrite: { code: '4', de: 'mit Nitritpökelsalz', en: 'with nitrite curing salt' },
  nitrate: { code: '5', de: 'mit Nitrat', en: 'with nitrate' },
  nitriteAndNitrate: { code: '6', de: 'mit Nitritpökelsalz und Nitrat', en: 'with nitrite curing salt and nitrate' },
  flavourEnhancer: { code: '7', de: 'mit Geschmacksverstärker', en: 'with flavour enhancer' },
  blackened: { code: '8', de: 'geschwärzt', en: 'blackened' },
  waxed: { code: '9', de: 'gewachst', en: 'waxed' },
  phosphate: { code: '10', de: 'mit Phosphat', en: 'with phosphate' },
  sweetener: { code: '11', de: 'mit Süßungsmittel(n)', en: 'with sweetener(s)' },
  phenylalanine: { code: '12', de: 'enthält eine Phenylalaninquelle', en: 'contains a source of phenylalanine' },
  laxative: {
    code: '13',
    de: 'kann bei übermäßigem Verzehr abführend wirken',
    en: 'excessive consumption may have a laxative effect',
  },
  caffeine: { code: '14', de: 'koffeinhaltig', en: 'contains caffeine' },
  quinine: { code: '15', de: 'chininhaltig', en: 'contains quinine' },
};
