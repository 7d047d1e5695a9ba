import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/contexts/ThemeContext';

/** The right column of a screen in landscape and on tablets. */
export function SidePanel({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().panel}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  panel: {
    width: '46%',
    maxWidth: 420,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    backgroundColor: colors.card,
  },
}));
