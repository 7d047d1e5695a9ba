import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_MAX_SCALE, SPACING } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
}

export function Header({ title, subtitle, onBack, actions }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <Row gap="none" style={[styles.content, onBack && styles.contentWithBack]}>
        {onBack && <IconButton icon="arrow-back" tone="plain" label={t('common.back')} onPress={onBack} />}
        <View style={styles.titles}>
          <Text role="heading" variant="title" maxScale={BAR_MAX_SCALE}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="muted" maxScale={BAR_MAX_SCALE}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <Row gap="xs">{actions}</Row>
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.card },
  content: { minHeight: 56, paddingLeft: SPACING.gutter, paddingRight: SPACING.md, paddingVertical: SPACING.xs },
  contentWithBack: { paddingLeft: SPACING.xs },
  titles: { flex: 1, paddingRight: SPACING.xs },
}));
