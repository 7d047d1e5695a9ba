import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { use, useCallback, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';
import { IconButton } from './IconButton';
import { InputComponentContext, type InputComponent } from './Input';
import { Column, Row } from './Layout';
import { OpenSheetCountContext } from './SheetHost';
import { Text } from './Text';

const MAX_SHEET_WIDTH = 560;
const ANIMATION = { duration: 220 };

export interface SheetProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Only the close button and the back button close the sheet. */
  ignoresGestures?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({
  title,
  subtitle,
  leading,
  ignoresGestures = false,
  onClose,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const setOpenSheetCount = use(OpenSheetCountContext);

  useEffect(() => {
    Keyboard.dismiss();
    setOpenSheetCount?.((count) => count + 1);
    return () => setOpenSheetCount?.((count) => count - 1);
  }, [setOpenSheetCount]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={ignoresGestures ? 'none' : 'close'}
      />
    ),
    [ignoresGestures],
  );

  return (
    <Portal>
      <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose={!ignoresGestures}
          enableOverDrag={false}
          // Also removes the padding that is reserved for dragging beyond the top.
          overDragResistanceFactor={0}
          enableBlurKeyboardOnGesture
          keyboardBlurBehavior="restore"
          animationConfigs={ANIMATION}
          topInset={insets.top + SPACING.sm}
          onClose={onClose}
          backdropComponent={renderBackdrop}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
          style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <Column gap="md" style={[styles.content, { paddingBottom: Math.max(insets.bottom, SPACING.gutter) }]}>
              <Row gap="md">
                {leading}
                <Column fills gap="none">
                  <Text role="heading" variant="title" maxScale={1.4}>
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text variant="caption" color="muted" maxScale={1.4}>
                      {subtitle}
                    </Text>
                  ) : null}
                </Column>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </Row>
              <InputComponentContext value={BottomSheetTextInput as InputComponent}>{children}</InputComponentContext>
            </Column>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

const useStyles = createStyles((colors) => ({
  background: {
    borderRadius: RADIUS.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: colors.card,
  },
  handle: { width: 40, backgroundColor: colors.outline },
  content: { paddingHorizontal: SPACING.gutter },
}));
