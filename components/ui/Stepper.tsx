import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface StepperProps {
  /** What is counted, for screen readers. */
  name: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
  /** Shows "2 of 5" in place of "2". */
  showsMax?: boolean;
}

export function Stepper({ name, value, onChange, min = 0, max, showsMax }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const isCollapsed = value === 0 && !showsMax;
  return (
    <Row gap="none">
      {/* Hidden rather than removed, so that the plus button stays under the finger. */}
      <Row gap="none" aria-hidden={isCollapsed} style={isCollapsed && styles.hidden}>
        <IconButton
          icon="remove"
          label={t('common.decrease', { name })}
          isDisabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Text variant={showsMax ? 'label' : 'heading'} weight="bold" align="center" maxScale={1.4} style={styles.value}>
          {showsMax ? t('common.countOf', { value, max }) : value}
        </Text>
      </Row>
      <IconButton
        icon="add"
        tone="blue"
        label={t('common.increase', { name })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  value: { minWidth: 26, paddingHorizontal: 2, fontVariant: ['tabular-nums'] },
});
