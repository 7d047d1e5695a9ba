import type { MenuItem } from '@wimpel/domain/menu/buildMenu';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { buildCategorySections } from '@/components/menu/buildCategorySections';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { goBack } from '@/components/shell/goBack';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { CheckMark } from '@/components/ui/CheckMark';
import { FoodIcon } from '@/components/ui/FoodIcon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionListBody } from '@/components/ui/SectionListBody';
import { useServingFilter } from '@/hooks/counter/useServingFilter';
import { useMenu } from '@/hooks/festival/useFestivalView';

export function ArticleFilterScreen(): ReactElement {
  const { t } = useTranslation();
  const { categories, items } = useMenu();
  const { filter, toggleArticle, clearFilter } = useServingFilter();

  function renderRow({ id, label, article, category }: MenuItem): ReactElement {
    const isChecked = filter.articleIds.includes(id) || filter.categoryIds.includes(category.id);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isChecked}
        title={label}
        leading={<FoodIcon icon={article.icon} tone={category.color} />}
        trailing={<CheckMark isChecked={isChecked} />}
        onPress={() => toggleArticle(id)}
      />
    );
  }

  return (
    <FestivalScreen title={t('counter.filterTitle')}>
      <SectionListBody
        sections={buildCategorySections(categories, items)}
        getKey={(item) => item.id}
        renderRow={renderRow}
        header={<Notice tone="blue" message={t('counter.filterHint')} />}
        footer={
          <ButtonRow
            secondary={{ label: t('counter.clearFilter'), onPress: clearFilter }}
            primary={{ label: t('common.done'), onPress: goBack }}
          />
        }
      />
    </FestivalScreen>
  );
}
