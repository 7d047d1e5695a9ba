import { buildTiles, type MenuItem, type MenuTile } from '@wimpel/domain/menu/buildMenu';
import { addUnit, DEFAULT_LINE_OPTIONS } from '@wimpel/domain/orders/cart';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Grid } from '@/components/ui/Grid';
import { useUpdateCart } from '@/hooks/ordering/useCart';
import { ArticleTile } from './ArticleTile';
import { VariantSheet } from './VariantSheet';

interface ArticleGridProps {
  tableNo: number;
  items: MenuItem[];
  isClustered: boolean;
}

export function ArticleGrid({ tableNo, items, isClustered }: ArticleGridProps): ReactElement {
  const { t } = useTranslation();
  const updateCart = useUpdateCart(tableNo);
  const tiles = useMemo(() => buildTiles(items, isClustered), [items, isClustered]);
  const [openTileId, setOpenTileId] = useState<string | null>(null);
  const openTile = tiles.find((tile) => tile.id === openTileId);

  const openSheet = useCallback((tile: MenuTile) => setOpenTileId(tile.id), []);
  const handlePress = useCallback(
    (tile: MenuTile) => {
      const [item] = tile.items;
      if (tile.isCluster || item.isSoldOut) openSheet(tile);
      else updateCart((cart) => addUnit(cart, { articleId: item.id, ...DEFAULT_LINE_OPTIONS }));
    },
    [openSheet, updateCart],
  );

  if (tiles.length === 0)
    return (
      <EmptyState
        icon="search"
        tone="gray"
        title={t('ordering.noMatchesTitle')}
        message={t('ordering.noMatchesMessage')}
      />
    );
  return (
    <>
      <Grid
        items={tiles}
        minColumnWidth={104}
        renderItem={(tile, columnCount) => (
          <ArticleTile
            tableNo={tableNo}
            tile={tile}
            isCompact={columnCount === 1}
            onPress={handlePress}
            onLongPress={openSheet}
          />
        )}
      />
      {openTile && <VariantSheet tableNo={tableNo} tile={openTile} onClose={() => setOpenTileId(null)} />}
    </>
  );
}
