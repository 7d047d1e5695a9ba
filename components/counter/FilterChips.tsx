import { isFilterEmpty } from '@wimpel/domain/serving/servingFilter';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { useServingFilter } from '@/hooks/counter/useServingFilter';
import { useMenu } from '@/hooks/festival/useFestivalView';

export const FilterChips = memo(function FilterChips(): ReactElement {
  const { t } = useTranslation();
  const { categories } = useMenu();
  const { filter, toggleCategory, clearFilter } = useServingFilter();
  const articleCount = filter.articleIds.length;

  return (
    <ChipScroller>
      <Chip role="checkbox" label={t('common.all')} isSelected={isFilterEmpty(filter)} onPress={clearFilter} />
      {categories.map(({ id, name }) => (
        <Chip
          key={id}
          role="checkbox"
          label={name}
          isSelected={filter.categoryIds.includes(id)}
          onPress={() => toggleCategory(id)}
        />
      ))}
      <Chip
        icon="options-outline"
        label={articleCount > 0 ? t('menu.articleCount', { count: articleCount }) : t('menu.articles')}
        isSelected={articleCount > 0}
        onPress={() => router.navigate('/counter-articles')}
      />
    </ChipScroller>
  );
});
