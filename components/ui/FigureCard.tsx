import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BRAND, RADIUS, SPACING, type GRADIENTS } from '@/constants/theme';
import { Gradient } from './Gradient';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Figure {
  label: string;
  value: string;
}

interface FigureCardProps extends Figure {
  variant?: keyof typeof GRADIENTS;
  caption?: string;
  details?: Figure[];
}

/** A screen's main figure, with a caption or smaller figures below it. */
export function FigureCard({ label, value, variant = 'primary', caption, details }: FigureCardProps): ReactElement {
  return (
    <Gradient variant={variant} style={styles.card}>
      <Column accessible gap="none">
        <Text variant="label" color="onPrimary" maxScale={1.5}>
          {label}
        </Text>
        <Text variant="amountLarge" color="onPrimary">
          {value}
        </Text>
        {caption ? (
          <Text color="onPrimary" maxScale={1.5}>
            {caption}
          </Text>
        ) : null}
      </Column>
      {details && (
        <Row wraps align="flex-start" style={styles.details}>
          {details.map((detail) => (
            <Column key={detail.label} accessible gap="none" style={styles.detail}>
              <Text variant="heading" weight="bold" color="onPrimary" maxScale={1.5}>
                {detail.value}
              </Text>
              <Text variant="caption" color="onPrimary" maxScale={1.5}>
                {detail.label}
              </Text>
            </Column>
          ))}
        </Row>
      )}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.gutter, borderRadius: RADIUS.card },
  details: {
    columnGap: SPACING.gutter,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: BRAND.onPrimaryDivider,
  },
  detail: { flexGrow: 1, maxWidth: '100%' },
});
