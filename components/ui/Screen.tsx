import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '@/contexts/ThemeContext';
import { Header, type HeaderProps } from './Header';

export interface ScreenProps extends HeaderProps {
  banner?: ReactNode;
  children: ReactNode;
}

/** A header above a body that fills the rest of the screen, clear of the side insets. */
export function Screen({ banner, children, ...headerProps }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <Header {...headerProps} />
      <View style={[styles.body, { paddingLeft: insets.left, paddingRight: insets.right }]}>
        {banner}
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
}));
