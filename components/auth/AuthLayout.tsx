import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '@/components/ui/Gradient';
import { Column, Row } from '@/components/ui/Layout';
import { Pennants } from '@/components/ui/Pennants';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';
import { useLayout } from '@/hooks/useLayout';

/** Keeps the submit button below the focused field visible too. */
const KEYBOARD_OFFSET = 110;

interface AuthLayoutProps {
  title: string;
  description?: string;
  footerText: string;
  footerLink: { label: string; onPress: () => void };
  children: ReactNode;
}

export function AuthLayout({ title, description, footerText, footerLink, children }: AuthLayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { isShort } = useLayout();

  return (
    <Gradient variant="primary" style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} bounces={false} keyboardShouldPersistTaps="handled">
        <View style={{ minHeight: height - insets.top }}>
          <Pennants />
          <View style={[styles.column, styles.brand, isShort && styles.shortBrand]}>
            <Text variant={isShort ? 'amountLarge' : 'display'} color="onPrimary">
              {t('common.appName')}
            </Text>
            <Text variant="heading" weight="regular" color="onPrimary" maxScale={1.3}>
              {t('auth.tagline')}
            </Text>
          </View>
          <Column
            gap="gutter"
            style={[styles.column, styles.panel, { paddingBottom: insets.bottom + SPACING.section }]}
          >
            <Column gap="xs">
              <Text role="heading" variant="amount">
                {title}
              </Text>
              {description ? <Text color="muted">{description}</Text> : null}
            </Column>
            {children}
            <Row wraps gap="xs" justify="center" style={styles.footer}>
              <Text color="muted">{footerText}</Text>
              <TextLink {...footerLink} />
            </Row>
          </Column>
        </View>
      </KeyboardAwareScrollView>
    </Gradient>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1 },
  column: { width: '100%', maxWidth: 480, alignSelf: 'center', padding: SPACING.section },
  brand: { flexGrow: 1, justifyContent: 'center' },
  // Keeps the button for joining visible on the smallest phone.
  shortBrand: { paddingTop: 0, paddingBottom: SPACING.md },
  panel: {
    flexGrow: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  footer: { marginTop: 'auto', paddingTop: SPACING.sm },
}));
