import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
}

export function TextLink({ label, onPress }: TextLinkProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.target}>
      <Text variant="label" weight="semibold" color="blue">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the full touch target sit in a line of text.
  target: {
    minHeight: TOUCH_TARGET,
    marginVertical: -12,
    paddingVertical: 12,
    justifyContent: 'center',
    flexShrink: 1,
  },
});
