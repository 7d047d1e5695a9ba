import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text, type ForegroundColor } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useMinLabelWidth } from './useMinLabelWidth';

/** With larger text, the title needs the chevron's width. */
const CHEVRON_MAX_FONT_SCALE = 1.75;

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  titleColor?: ForegroundColor;
  subtitle?: string | null;
  /** Shown below the subtitle. */
  footnote?: ReactNode;
  leading?: ReactNode;
  /** Moves below the title if the row is too narrow for both. */
  trailing?: ReactNode;
  /** A row that is a plain button gets a chevron. */
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  footnote,
  leading,
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const minTitleWidth = useMinLabelWidth(title);
  const { fontScale } = useTheme();
  const hasChevron = !accessibilityProps.role && fontScale <= CHEVRON_MAX_FONT_SCALE;
  const content = (
    <>
      {leading}
      <Row fills wraps gap="xs">
        <View style={[styles.text, { flexBasis: minTitleWidth }]}>
          <Text variant="strong" color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          ) : null}
          {footnote ? (
            <Row wraps gap="xs" style={styles.footnote}>
              {footnote}
            </Row>
          ) : null}
        </View>
        {trailing}
      </Row>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...accessibilityProps}>
      {content}
      {hasChevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  text: { flexGrow: 1, flexShrink: 1 },
  footnote: { marginTop: SPACING.xs },
});
