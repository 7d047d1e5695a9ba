import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { buildCategorySections } from '@/components/menu/buildCategorySections';
import { ArticleSearchList } from '@/components/ordering/ArticleSearchList';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { Button } from '@/components/ui/Button';
import { DeclarationText } from '@/components/ui/DeclarationText';
import { FoodIcon } from '@/components/ui/FoodIcon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useDeclarationSummary } from '@/hooks/allergens/useDeclarationSummary';
import { useShareAllergenNotice } from '@/hooks/allergens/useShareAllergenNotice';
import { useMenu } from '@/hooks/festival/useFestivalView';
import { useLanguage } from '@/hooks/useLanguage';

export function AllergenListScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { categories } = useMenu();
  const summary = useDeclarationSummary();
  const shareNotice = useShareAllergenNotice();

  return (
    <FestivalScreen title={t('allergens.title')} subtitle={summary.text}>
      <ArticleSearchList
        buildSections={(matches) => [
          { key: 'missing', title: t('allergens.toRecord'), items: matches.filter((item) => !item.declaration) },
          ...buildCategorySections(
            categories,
            matches.filter((item) => item.declaration),
          ),
        ]}
        renderRow={({ id, label, article, category, declaration }) => (
          <ListRow
            title={label}
            footnote={<DeclarationText declaration={declaration} language={language} />}
            leading={<FoodIcon icon={article.icon} tone={article.active ? category.color : 'gray'} />}
            onPress={() => router.navigate(`/admin/allergens/${id}`)}
          />
        )}
        header={summary.missingCount > 0 && <Notice tone="amber" message={t('allergens.missingHint')} />}
        footer={<Button icon="print-outline" label={t('allergens.shareNotice')} onPress={shareNotice} />}
      />
    </FestivalScreen>
  );
}
