import type { LineState } from '@wimpel/domain/orders/orderState';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { CheckMark } from '@/components/ui/CheckMark';
import { Chip } from '@/components/ui/Chip';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMinLabelWidth } from '@/components/ui/useMinLabelWidth';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import type { DeliveryActions } from '@/hooks/counter/useDeliveries';
import { describeLineOptions } from '@/utils/describeLineOptions';

const QUANTITY_WIDTH = 40;

interface BoardLineProps {
  line: LineState;
  actions: DeliveryActions;
}

export function BoardLine({ line, actions }: BoardLineProps): ReactElement {
  const { t } = useTranslation();
  const isDelivered = line.pendingQty === 0;
  const qty = isDelivered ? line.qty - line.cancelledQty : line.pendingQty;
  const minLabelWidth = QUANTITY_WIDTH + useMinLabelWidth(line.name, 'title');
  const color = isDelivered ? 'muted' : 'text';

  function toggleDelivered(): void {
    if (isDelivered) actions.undoDeliveries(line.deliveries.slice(-1));
    else actions.deliverLines([{ line, qty }]);
  }

  return (
    <DoubleTapGuard resetKey={String(isDelivered)}>
      <Row wraps gap="none" align="stretch" justify="flex-end">
        <Touchable
          role="checkbox"
          aria-checked={isDelivered}
          aria-label={[`${qty}× ${line.name}`, ...describeLineOptions(line, t)].join(', ')}
          onPress={toggleDelivered}
          style={[styles.label, { flexBasis: minLabelWidth }]}
        >
          <Text variant="title" color={color}>{`${qty}×`}</Text>
          <Column fills gap="xs" align="flex-start">
            <Text variant="title" weight="semibold" color={color} style={isDelivered && styles.delivered}>
              {line.name}
            </Text>
            {line.note ? <Badge isLarge tone="amber" label={line.note} /> : null}
            {line.takeAway && <Badge isLarge tone="violet" label={t('ordering.takeAway')} />}
            {!isDelivered && line.deliveredQty > 0 && (
              <Text variant="caption" color="muted">
                {t('counter.alreadyDelivered', { total: line.deliveredQty })}
              </Text>
            )}
          </Column>
        </Touchable>
        <Row gap="none">
          {line.pendingQty > 1 && (
            <Chip
              isCompact
              icon="checkmark"
              label="1"
              accessibilityLabel={t('counter.deliverOne', { name: line.name })}
              onPress={() => actions.deliverLines([{ line, qty: 1 }])}
            />
          )}
          {/* Repeats the label's action, so screen readers skip it. */}
          <Touchable aria-hidden focusable={false} onPress={toggleDelivered} style={styles.check}>
            <CheckMark isChecked={isDelivered} variant="confirm" />
          </Touchable>
        </Row>
      </Row>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  label: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.xs,
  },
  delivered: { textDecorationLine: 'line-through' },
  check: {
    width: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -SPACING.md,
  },
});
