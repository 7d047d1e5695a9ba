import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckMark } from '@/components/ui/CheckMark';
import { IconCircle } from '@/components/ui/IconCircle';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { PLAN_LIMITS } from '@/constants/planLimits';
import { BRAND, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';
import type { StorePrice } from '@/types/entitlements';

interface OfferCardProps {
  price: StorePrice;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function OfferCard({ price, isSelected, isDisabled, onPress }: OfferCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTicket = price.productId === 'festival_ticket';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Row gap="md">
        <IconCircle icon={isTicket ? 'ticket' : 'calendar'} tone={isTicket ? 'violet' : 'sky'} size={44} />
        <Column fills gap="none">
          <Text variant="heading" maxScale={1.5}>
            {t(`plans.names.${price.productId}`)}
          </Text>
          <Text variant="amount" color="green" maxScale={1.3}>
            {price.displayPrice}
          </Text>
        </Column>
        <CheckMark isChecked={isSelected} />
      </Row>
      <Text variant="caption" color="muted">
        {t(`plans.descriptions.${price.productId}`, PLAN_LIMITS)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.gutter - 2,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  selected: { borderColor: BRAND.primary },
}));
