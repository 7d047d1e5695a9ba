import type { LegalLinks } from '@wimpel/domain/accounts/profileSchemas';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { SHADOWS, SPACING } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';
import { ContentColumn } from './ContentColumn';
import { PageLinks } from './PageLinks';

interface PageProps {
  header: ReactNode;
  /** The main action. It stays at the bottom. */
  footer?: ReactNode;
  legalLinks?: LegalLinks;
  children: ReactNode;
}

/** A screen's frame. The document itself scrolls, so that the browser handles its address bar and the keyboard. */
export function Page({ header, footer, legalLinks, children }: PageProps): ReactElement {
  const styles = useStyles();

  useEffect(() => {
    window.scrollTo(0, 0);
  }, []);

  return (
    <View style={styles.page}>
      {header}
      <ContentColumn role="main" style={styles.content}>
        {children}
      </ContentColumn>
      <PageLinks legalLinks={legalLinks} />
      {footer && (
        // Each screen's main action sits where that of the previous screen was.
        <DoubleTapGuard style={styles.footer}>
          <ContentColumn>{footer}</ContentColumn>
        </DoubleTapGuard>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flexGrow: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, paddingTop: SPACING.md },
  footer: {
    position: 'sticky',
    bottom: 0,
    paddingVertical: SPACING.md,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.bar,
  },
}));
