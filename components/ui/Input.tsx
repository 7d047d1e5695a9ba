import { createContext, use, useState, type ComponentType, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { BRAND, FONT_FAMILIES, RADIUS, SPACING } from '@/constants/theme';
import { createStyles, useTheme } from '@/contexts/ThemeContext';
import { useScaledFont } from './Text';

type NativeInputProps = TextInputProps & { ref?: Ref<TextInput> };

export type InputComponent = ComponentType<NativeInputProps>;

export interface InputProps extends NativeInputProps {
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A sheet provides its own text input, which keeps the sheet above the keyboard. */
export const InputComponentContext = createContext<InputComponent>(TextInput);

export function Input({ isInvalid, leading, trailing, onFocus, onBlur, ...props }: InputProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { fontSize, maxFontSizeMultiplier } = useScaledFont(16, 1.6);
  const [isFocused, setIsFocused] = useState(false);
  const NativeInput = use(InputComponentContext);

  return (
    <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <NativeInput
        {...props}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        placeholderTextColor={colors.muted}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { fontSize }]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.input,
    backgroundColor: colors.input,
  },
  focused: { borderColor: BRAND.primary, boxShadow: `0 0 0 1px ${BRAND.primary}` },
  invalid: { borderColor: colors.tones.red.text, boxShadow: `0 0 0 1px ${colors.tones.red.text}` },
  leading: { paddingLeft: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: SPACING.md,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
