import type { MenuItem } from '@wimpel/domain/menu/buildMenu';
import { searchMenuItems } from '@wimpel/domain/menu/searchMenuItems';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyCard } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { SectionListBody } from '@/components/ui/SectionListBody';
import { useMenu } from '@/hooks/festival/useFestivalView';
import { buildCategorySections } from './buildCategorySections';

interface MenuItemListProps {
  renderRow: (item: MenuItem) => ReactElement;
  footer: ReactNode;
}

/** The menu's articles by category, below a search field. */
export function MenuItemList({ renderRow, footer }: MenuItemListProps): ReactElement {
  const { t } = useTranslation();
  const { categories, items } = useMenu();
  const [query, setQuery] = useState('');
  const matches = searchMenuItems(items, query);
  return (
    <SectionListBody
      sections={buildCategorySections(categories, matches)}
      getKey={(item) => item.id}
      renderRow={renderRow}
      header={<SearchField label={t('ordering.search')} value={query} onChange={setQuery} />}
      listEnd={
        matches.length === 0 && (
          <EmptyCard
            icon="search"
            tone="gray"
            title={t('ordering.noMatchesTitle')}
            message={t('ordering.noMatchesMessage')}
          />
        )
      }
      footer={footer}
    />
  );
}
