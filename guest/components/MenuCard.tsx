import { getCartQty, isCartFull, setCartQty } from '@wimpel/domain/guests/guestCart';
import { GUEST_LIMITS } from '@wimpel/domain/guests/guestLimits';
import type { GuestMenuGroup, GuestMenuItem } from '@wimpel/domain/guests/guestMenu';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/Card';
import { DeclarationText } from '@/components/ui/DeclarationText';
import { FoodIcon } from '@/components/ui/FoodIcon';
import { Column, Row } from '@/components/ui/Layout';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useMinLabelWidth } from '@/components/ui/useMinLabelWidth';
import { SPACING, type Tone } from '@/constants/theme';
import { useFormatMoney, useLanguage } from '@/hooks/useLanguage';
import { useTexts } from '../hooks/useTexts';
import { updateCartLines, useGuestStore } from '../stores/guestStore';

const ICON_COLUMN_WIDTH = 52;

function ItemStepper({ item }: { item: GuestMenuItem }): ReactElement {
  const qty = useGuestStore((state) => getCartQty(state.cartLines, item.id));
  const isFull = useGuestStore((state) => isCartFull(state.cartLines));
  return (
    <Stepper
      name={item.label}
      value={qty}
      max={isFull && qty === 0 ? 0 : GUEST_LIMITS.quantity}
      onChange={(value) => updateCartLines((lines) => setCartQty(lines, item, value))}
    />
  );
}

function ItemRow({ item, tone }: { item: GuestMenuItem; tone: Tone }): ReactElement {
  const texts = useTexts();
  const language = useLanguage();
  const formatMoney = useFormatMoney();
  const minWidth = ICON_COLUMN_WIDTH + useMinLabelWidth(item.label);
  const { label, isSoldOut } = item;

  return (
    <Column role="group" aria-label={label} gap="xs" style={styles.row}>
      <Row wraps gap="xs" justify="flex-end">
        <Row gap="md" style={[styles.description, { flexBasis: minWidth }]}>
          <FoodIcon icon={item.icon} tone={isSoldOut ? 'gray' : tone} />
          <Column fills gap="none">
            <Text variant="strong" color={isSoldOut ? 'muted' : 'text'}>
              {label}
            </Text>
            <Text variant="strong" color={isSoldOut ? 'muted' : 'green'}>
              {formatMoney(item.priceCents)}
            </Text>
            {item.depositCents > 0 && (
              <Text variant="caption" color="muted">
                {texts.formatDeposit(formatMoney(item.depositCents))}
              </Text>
            )}
          </Column>
        </Row>
        {isSoldOut ? <Badge tone="red" label={texts.soldOut} /> : <ItemStepper item={item} />}
      </Row>
      <DeclarationText declaration={item.declaration} language={language} />
    </Column>
  );
}

/** One article, or a cluster with its variants. */
export const MenuCard = memo(function MenuCard({ group, tone }: { group: GuestMenuGroup; tone: Tone }): ReactElement {
  return (
    <ListCard>
      {group.clusterName !== null && (
        <Text role="heading" variant="heading" style={styles.row}>
          {group.clusterName}
        </Text>
      )}
      {group.items.map((item) => (
        <ItemRow key={item.id} item={item} tone={tone} />
      ))}
    </ListCard>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  description: { flexGrow: 1, flexShrink: 1 },
});
