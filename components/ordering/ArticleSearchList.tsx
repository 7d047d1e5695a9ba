import type { MenuItem } from '@wimpel/domain/menu/buildMenu';
import { searchMenuItems } from '@wimpel/domain/menu/searchMenuItems';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { SectionListBody, type ListSection } from '@/components/ui/SectionListBody';
import { useMenu } from '@/hooks/festival/useFestivalView';
import { EmptyMenu } from './EmptyMenu';

interface ArticleSearchListProps {
  buildSections: (matches: MenuItem[]) => ListSection<MenuItem>[];
  renderRow: (item: MenuItem) => ReactElement;
  /** Shown below the search field. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** A screen's body that lists the menu's articles below a search field. */
export function ArticleSearchList({ buildSections, header, ...listProps }: ArticleSearchListProps): ReactElement {
  const { t } = useTranslation();
  const { items } = useMenu();
  const [query, setQuery] = useState('');
  if (items.length === 0) return <EmptyMenu />;

  const matches = searchMenuItems(items, query);
  return (
    <SectionListBody
      {...listProps}
      sections={buildSections(matches)}
      getKey={(item) => item.id}
      header={
        <>
          <SearchField label={t('ordering.search')} value={query} onChange={setQuery} />
          {header}
        </>
      }
      listEnd={
        matches.length === 0 && (
          <Notice tone="blue" message={`${t('ordering.noMatchesTitle')}. ${t('ordering.noMatchesMessage')}`} />
        )
      }
    />
  );
}
