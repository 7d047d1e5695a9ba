import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '@/components/ui/Notice';
import { RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { ToastContext, type Toast } from '@/contexts/ToastContext';

const SUCCESS_DURATION_MS = 2000;
const PROBLEM_DURATION_MS = 6000;

/** Shows one toast at a time over the header. It takes no touches, so it never blocks an action. */
export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.tone === 'green' ? SUCCESS_DURATION_MS : PROBLEM_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.overlay, { top: insets.top + SPACING.xs }]}>
          <Animated.View entering={FadeInUp.duration(160)} style={styles.toast}>
            <Notice {...toast} />
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: SPACING.sm, right: SPACING.sm, alignItems: 'center', pointerEvents: 'none' },
  toast: { width: '100%', maxWidth: 480, borderRadius: RADIUS.button, boxShadow: SHADOWS.floating },
});
