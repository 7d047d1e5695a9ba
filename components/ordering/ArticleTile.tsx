import type { MenuTile } from '@wimpel/domain/menu/buildMenu';
import { compact } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FoodIcon } from '@/components/ui/FoodIcon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { getLongestWordLength } from '@/components/ui/useMinLabelWidth';
import { BAR_MAX_SCALE, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';
import { useCartCount } from '@/hooks/ordering/useCart';
import { useLowPortionCount } from '@/hooks/stock/useStock';
import { useFormatMoney } from '@/hooks/useLanguage';
import { PortionsBadge } from './PortionsBadge';
import { TileIndicator } from './TileIndicator';

/** A longer word fits the narrowest tile only in a smaller size. */
const MAX_WORD_LENGTH = 10;
const COMPACT_LABEL_MAX_SCALE = 1.6;

interface ArticleTileProps {
  tableNo: number;
  tile: MenuTile;
  /** One line without an icon, for a grid of a single column. */
  isCompact: boolean;
  onPress: (tile: MenuTile) => void;
  onLongPress: (tile: MenuTile) => void;
}

export const ArticleTile = memo(function ArticleTile({
  tableNo,
  tile,
  isCompact,
  onPress,
  onLongPress,
}: ArticleTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatMoney = useFormatMoney();
  const cartCount = useCartCount(
    tableNo,
    tile.items.map((item) => item.id),
  );
  const portionCount = useLowPortionCount(tile.items);

  const [{ article, category }] = tile.items;
  const prices = tile.items.filter((item) => !item.isSoldOut).map((item) => item.article.priceCents);
  const isSoldOut = prices.length === 0;

  function formatPrice(): string {
    if (isSoldOut) return t('ordering.soldOut');
    const amount = formatMoney(Math.min(...prices));
    return new Set(prices).size > 1 ? t('ordering.fromPrice', { amount }) : amount;
  }

  const label = (
    <Text
      variant={getLongestWordLength(tile.label) > MAX_WORD_LENGTH ? 'caption' : 'strong'}
      weight="semibold"
      color={isSoldOut ? 'muted' : 'text'}
      maxScale={isCompact ? COMPACT_LABEL_MAX_SCALE : undefined}
    >
      {tile.label}
    </Text>
  );
  const price = (
    <Text variant="caption" weight="medium" color="muted" maxScale={isCompact ? BAR_MAX_SCALE : undefined}>
      {formatPrice()}
    </Text>
  );
  const indicator = <TileIndicator cartCount={cartCount} isCluster={tile.isCluster} />;

  return (
    <Tile
      aria-label={compact([
        tile.label,
        formatPrice(),
        portionCount !== null && t('ordering.portionsLeft', { total: portionCount }),
        cartCount > 0 && t('ordering.inCart', { total: cartCount }),
      ]).join(', ')}
      accessibilityHint={t('ordering.holdForAllergens')}
      isSelected={cartCount > 0}
      onPress={() => onPress(tile)}
      onLongPress={() => onLongPress(tile)}
      style={[isCompact ? styles.compactTile : styles.tile, isSoldOut && styles.soldOut]}
    >
      {isCompact ? (
        <>
          <View style={styles.compactLabel}>{label}</View>
          {price}
          <View style={styles.compactIndicator}>{indicator}</View>
        </>
      ) : (
        <>
          <Row align="flex-start" justify="space-between" gap="none">
            {portionCount === null ? (
              <FoodIcon icon={article.icon} tone={isSoldOut ? 'gray' : category.color} />
            ) : (
              <View style={styles.portions}>
                <PortionsBadge portionCount={portionCount} />
              </View>
            )}
            {indicator}
          </Row>
          <View>
            {label}
            {price}
          </View>
        </>
      )}
    </Tile>
  );
});

const useStyles = createStyles((colors) => ({
  tile: { minHeight: 108, justifyContent: 'space-between', gap: SPACING.sm },
  compactTile: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  compactLabel: { flex: 1 },
  // Keeps its width while empty, so that a tap does not wrap the label.
  compactIndicator: { minWidth: 28, alignItems: 'center' },
  soldOut: { borderStyle: 'dashed', borderColor: colors.outline, backgroundColor: colors.page, boxShadow: [] },
  // As tall as the icon that it replaces, so that the grid does not move when stock runs low.
  portions: { flexShrink: 1, minHeight: 40, paddingTop: 2 },
}));
