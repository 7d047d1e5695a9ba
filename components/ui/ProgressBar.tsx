import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  color: string;
}

export function ProgressTrack({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().track}>{children}</View>;
}

/** Screen readers skip it, so a text beside it must state the value. */
export function ProgressBar({ ratio, color }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <ProgressTrack>
      <View style={[styles.fill, { width: `${100 * ratio}%`, backgroundColor: color }]} />
    </ProgressTrack>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.inset, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.pill },
}));
