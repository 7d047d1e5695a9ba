import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface MoreButtonProps {
  /** The row's name, for screen readers. */
  name: string;
  onPress: () => void;
}

/** Opens the actions of a card's row. Its touch target reaches over the card's padding. */
export function MoreButton({ name, onPress }: MoreButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('common.optionsFor', { name })}
      hitSlop={{ right: SPACING.sm }}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Icon name="ellipsis-vertical" size={18} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: 40,
    height: TOUCH_TARGET,
    marginRight: -SPACING.gutter,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
