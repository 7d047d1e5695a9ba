import type { MenuItem } from '@wimpel/domain/menu/buildMenu';
import { getLineKey, hasNotePreset, toggleNotePreset } from '@wimpel/domain/orders/cart';
import type { DraftLine } from '@wimpel/domain/orders/createOrder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { BAR_MAX_SCALE, SPACING } from '@/constants/theme';
import { useMenu } from '@/hooks/festival/useFestivalView';
import { useCart, useUpdateCart } from '@/hooks/ordering/useCart';

interface LastUnitRowProps {
  tableNo: number;
  onEdit: (line: DraftLine) => void;
  onShowAllergens: (item: MenuItem) => void;
}

/** Undo and note presets for the unit that was tapped last. Its height never changes, so the grid never moves. */
export function LastUnitRow({ tableNo, onEdit, onShowAllergens }: LastUnitRowProps): ReactElement {
  const { t } = useTranslation();
  const { units, lines } = useCart(tableNo);
  const updateCart = useUpdateCart(tableNo);
  const unit = units.at(-1);
  const item = useMenu().itemsById[unit?.articleId ?? ''];
  const line = unit && lines.find((candidate) => getLineKey(candidate) === getLineKey(unit));

  return (
    <View style={styles.row}>
      <ChipScroller key={item?.category.id} bleeds>
        <IconButton
          icon="arrow-undo"
          label={t('ordering.undo')}
          isDisabled={!unit}
          onPress={() => updateCart((cart) => cart.slice(0, -1))}
        />
        <View style={item && styles.label}>
          <Text variant="caption" color="muted" maxScale={BAR_MAX_SCALE}>
            {t(item ? 'ordering.last' : 'ordering.tapToAdd')}
          </Text>
          {item ? (
            <Text variant="caption" weight="bold" numberOfLines={1} maxScale={BAR_MAX_SCALE}>
              {item.label}
            </Text>
          ) : (
            <Text variant="caption" color="muted" maxScale={BAR_MAX_SCALE}>
              {t('ordering.holdForAllergens')}
            </Text>
          )}
        </View>
        {item?.category.notePresets.map((preset) => (
          <Chip
            key={preset}
            role="checkbox"
            label={preset}
            isSelected={hasNotePreset(unit?.note ?? null, preset)}
            onPress={() => updateCart((cart) => toggleNotePreset(cart, preset))}
          />
        ))}
        {line && <Chip icon="create-outline" label={t('ordering.note')} onPress={() => onEdit(line)} />}
        {item && (
          <Chip icon="information-circle-outline" label={t('allergens.title')} onPress={() => onShowAllergens(item)} />
        )}
      </ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -SPACING.sm },
  label: { maxWidth: 96 },
});
