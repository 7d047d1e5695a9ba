import type { ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native';
import { BRAND } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Column, Row } from './Layout';
import { ListRow } from './ListRow';

export interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ title, subtitle, leading, value, onChange, isDisabled }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="md">
      <Column fills>
        <ListRow title={title} subtitle={subtitle} leading={leading} />
      </Column>
      <Switch
        aria-label={title}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        hitSlop={12}
        thumbColor={BRAND.onPrimary}
        trackColor={{ false: colors.outline, true: BRAND.primary }}
      />
    </Row>
  );
}
