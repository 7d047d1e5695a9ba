import type { Festival } from '@wimpel/domain/festivals/festival';
import { buildTiles, sortByIds, type MenuItem, type MenuTile } from '@wimpel/domain/menu/buildMenu';
import type { Category, Cluster } from '@wimpel/domain/menu/menuSettings';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { goBack } from '@/components/shell/goBack';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFestival, useMenu } from '@/hooks/festival/useFestivalView';
import { useMenuOrder } from '@/hooks/menu/useMenuActions';
import { ReorderList } from './ReorderList';
import type { ReorderEntry } from './ReorderRow';

interface ReorderEditorProps {
  parent: Festival | Category | Cluster;
  entries: ReorderEntry[];
}

function ReorderEditor({ parent, entries }: ReorderEditorProps): ReactElement {
  const { t } = useTranslation();
  const [entryIds, setEntryIds] = useMenuOrder(parent.type, parent.id);
  return (
    <FestivalScreen title={t('menu.reorder')} subtitle={parent.name}>
      {entries.length === 0 ? (
        <EmptyState
          icon="swap-vertical"
          title={t('menu.nothingToReorder')}
          action={{ label: t('common.done'), onPress: goBack }}
        />
      ) : (
        <ReorderList entries={sortByIds(entries, entryIds)} onChange={setEntryIds} />
      )}
    </FestivalScreen>
  );
}

function toTileEntry({ id, label, isCluster, items }: MenuTile): ReorderEntry {
  return { id, label, articleCount: isCluster ? items.length : null };
}

/** Orders the entries of the festival, of a category or of a cluster. */
export function MenuOrderScreen(): ReactElement {
  const { parentId } = useLocalSearchParams<{ parentId: string }>();
  const festival = useFestival();
  const { categories, clusters, items } = useMenu();
  const parent = [festival, ...categories, ...clusters].find(({ id }) => id === parentId);
  if (!parent) return <NotFoundScreen />;

  const listItems = (id: string): MenuItem[] =>
    items.filter((item) => item.category.id === id || item.cluster?.id === id);
  const entries =
    parent.type === 'festival'
      ? categories.map(({ id, name }) => ({ id, label: name, articleCount: listItems(id).length }))
      : buildTiles(listItems(parent.id), parent.type === 'category').map(toTileEntry);
  return <ReorderEditor parent={parent} entries={entries} />;
}
