import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BRAND, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Pennants } from './Pennants';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  /** Blue and green states get pennants. Problems do not. */
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** An empty state within scrolling content. */
export function EmptyCard({ icon, tone = 'blue', title, message, action }: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      {(tone === 'blue' || tone === 'green') && (
        <View style={styles.pennants}>
          <Pennants pennantWidth={30} colors={BRAND.pennantsOnCard} stringColor={colors.muted} />
        </View>
      )}
      <IconCircle icon={icon} tone={tone} size={64} />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
    </Card>
  );
}

/** An empty state that fills the rest of a screen. */
export function EmptyState(props: EmptyStateProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyCard {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    justifyContent: 'center',
    padding: SPACING.gutter,
  },
  card: { alignItems: 'center', paddingVertical: SPACING.section, overflow: 'hidden' },
  pennants: { alignSelf: 'stretch', marginTop: -SPACING.gutter, marginHorizontal: -SPACING.gutter },
  action: { alignSelf: 'stretch', marginTop: SPACING.xs },
});
