import type { GuestOrderStatus } from '@wimpel/domain/guests/summarizeGuestOrder';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { BRAND, RADIUS } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';
import { useTexts } from '../hooks/useTexts';
import { APPEARANCE_BY_STATUS } from './statusAppearance';

export function OrderStatusCard({ status }: { status: GuestOrderStatus }): ReactElement {
  const texts = useTexts();
  const styles = useStyles();
  const { icon, tone, completedStepCount } = APPEARANCE_BY_STATUS[status];

  return (
    <Card>
      <Row gap="md" role="status">
        <IconCircle icon={icon} tone={tone} size={48} />
        <Column fills gap="none">
          <Text role="heading" variant="title" maxScale={1.4}>
            {texts.statuses[status]}
          </Text>
          <Text variant="label" weight="regular" color="muted" maxScale={1.5}>
            {texts.statusHints[status]}
          </Text>
        </Column>
      </Row>
      {completedStepCount > 0 && (
        <Row aria-hidden gap="xs" align="flex-start">
          {texts.steps.map((step, index) => (
            <Column key={step} fills gap="xs">
              <View style={[styles.step, index < completedStepCount && styles.completedStep]} />
              <Text
                variant="badge"
                color={index < completedStepCount ? 'green' : 'muted'}
                align="center"
                maxScale={1.1}
              >
                {step}
              </Text>
            </Column>
          ))}
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  step: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  completedStep: { backgroundColor: BRAND.confirm },
}));
