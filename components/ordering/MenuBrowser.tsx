import { searchMenuItems } from '@wimpel/domain/menu/searchMenuItems';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/constants/theme';
import { useMenu } from '@/hooks/festival/useFestivalView';
import { usePreferences } from '@/hooks/usePreferences';
import { ArticleGrid } from './ArticleGrid';
import { EmptyMenu } from './EmptyMenu';

interface MenuBrowserProps {
  tableNo: number;
  /** `null` while the search is closed. */
  query: string | null;
  onQueryChange: (query: string) => void;
}

/** The article grid, narrowed by a category chip or by the search. */
export function MenuBrowser({ tableNo, query, onQueryChange }: MenuBrowserProps): ReactElement {
  const { t } = useTranslation();
  const menu = useMenu();
  const [{ isMenuClustered }, setPreferences] = usePreferences();
  const [categoryId, setCategoryId] = useState<string | null>(null);

  const activeItems = useMemo(() => menu.items.filter((item) => item.article.active), [menu]);
  const shownItems = useMemo(() => {
    if (query !== null) return searchMenuItems(activeItems, query);
    return activeItems.filter((item) => categoryId === null || item.category.id === categoryId);
  }, [activeItems, categoryId, query]);
  if (activeItems.length === 0) return <EmptyMenu />;

  const categories = menu.categories.filter((category) => activeItems.some((item) => item.category === category));
  return (
    <Column fills gap="none" style={styles.browser}>
      {query === null ? (
        <Row gap="none">
          <Column fills>
            <ChipScroller>
              <Chip
                role="radio"
                label={t('common.all')}
                isSelected={categoryId === null}
                onPress={() => setCategoryId(null)}
              />
              {categories.map(({ id, name }) => (
                <Chip
                  key={id}
                  role="radio"
                  label={name}
                  isSelected={categoryId === id}
                  onPress={() => setCategoryId(id)}
                />
              ))}
            </ChipScroller>
          </Column>
          {menu.clusters.length > 0 && (
            <View style={styles.clusterSwitch}>
              <IconButton
                icon={isMenuClustered ? 'grid-outline' : 'layers-outline'}
                tone="blue"
                label={t(isMenuClustered ? 'ordering.showGrid' : 'ordering.showClusters')}
                onPress={() => setPreferences({ isMenuClustered: !isMenuClustered })}
              />
            </View>
          )}
        </Row>
      ) : (
        <View style={styles.search}>
          <SearchField autoFocus label={t('ordering.search')} value={query} onChange={onQueryChange} />
        </View>
      )}
      <ArticleGrid
        key={categoryId}
        tableNo={tableNo}
        items={shownItems}
        isClustered={isMenuClustered && query === null}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  browser: { paddingTop: SPACING.sm },
  clusterSwitch: { paddingLeft: SPACING.xs, paddingRight: SPACING.md },
  search: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs },
});
