import type { Language } from '../accounts/authSchemas';
import type { DeclaredSubstances, Substance } from './declaration';
import { SUBSTANCE_LABELS } from './substanceLabels';

export const DECLARATION_LABELS = {
  de: {
    allergens: 'Allergene',
    additives: 'Zusatzstoffe',
    noAllergens: 'Keine kennzeichnungspflichtigen Allergene',
    notRecorded: 'Allergene nicht erfasst',
  },
  en: {
    allergens: 'Allergens',
    additives: 'Additives',
    noAllergens: 'No allergens to declare',
    notRecorded: 'Allergens not recorded',
  },
} satisfies Record<Language, Record<string, string>>;

function formatSubstances(substances: Substance[], language: Language): string {
  return substances.map((substance) => SUBSTANCE_LABELS[substance][language]).join(', ');
}

/** Returns one line about allergens, and a second one if there are additives. */
export function describeDeclaration(declaration: DeclaredSubstances | null, language: Language): string[] {
  const labels = DECLARATION_LABELS[language];
  if (!declaration) return [labels.notRecorded];

  const { allergens, additives } = declaration;
  const lines = [
    allergens.length > 0 ? `${labels.allergens}: ${formatSubstances(allergens, language)}` : labels.noAllergens,
  ];
  if (additives.length > 0) lines.push(`${labels.additives}: ${formatSubstances(additives, language)}`);
  return lines;
}
