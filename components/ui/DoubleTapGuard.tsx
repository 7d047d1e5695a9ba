import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 300;

interface DoubleTapGuardProps extends ViewProps {
  /** The guard starts again whenever this changes. */
  resetKey?: string | number;
}

/** Ignores touches just after it appears, so that the second tap of a double tap does not hit new content. */
export function DoubleTapGuard({ resetKey = 0, style, ...props }: DoubleTapGuardProps): ReactElement {
  const [releasedKey, setReleasedKey] = useState<string | number | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setReleasedKey(resetKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [resetKey]);

  return <View collapsable={false} style={[style, releasedKey !== resetKey && styles.blocked]} {...props} />;
}

const styles = StyleSheet.create({
  blocked: { pointerEvents: 'box-only' },
});
