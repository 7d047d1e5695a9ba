import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { TintedCircle } from './TintedCircle';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `plain` draws no circle. */
  tone?: Tone | 'plain';
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone = 'gray', isDisabled }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.target}>
      {tone === 'plain' ? (
        <Icon name={icon} />
      ) : (
        <TintedCircle tone={tone} size={42}>
          <Icon name={icon} color={tone} />
        </TintedCircle>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
