import { useTranslation } from 'react-i18next';
import { useMenu } from '@/hooks/festival/useFestivalView';

/** Returns how many active articles have no declaration, as a number and in words. */
export function useDeclarationSummary(): { missingCount: number; text: string } {
  const { t } = useTranslation();
  const { items } = useMenu();
  const missingCount = items.filter((item) => item.article.active && !item.declaration).length;
  if (missingCount > 0) return { missingCount, text: t('allergens.missingCount', { count: missingCount }) };
  return { missingCount, text: t(items.length > 0 ? 'allergens.complete' : 'menu.noArticlesTitle') };
}
