import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import {durationsMs, radius, spacing} from '@constants/layout';
import {fontFamilies, maxFontScales, textVariants} from '@constants/typography';
import {useTheme} from '@context/ThemeContext';
import type {TextFieldState} from '@interfaces/forms';

interface TextFieldProps extends Omit<
  TextInputProps,
  'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'
> {
  label: string;
  field: TextFieldState;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The input's frame shows focus and an error. `FieldMessage` shows the error's text. */
export function TextField({
  label,
  field,
  leading,
  trailing,
  autoFocus,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {colors, isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);

  // Android shows no keyboard for an input that is focused before its modal's window is.
  const isFocusDelayed = autoFocus && Platform.OS === 'android';
  useEffect(() => {
    if (!isFocusDelayed) {
      return undefined;
    }
    const timer = setTimeout(
      () => inputRef.current?.focus(),
      durationsMs.medium,
    );
    return () => clearTimeout(timer);
  }, [isFocusDelayed]);

  const validBorderColor = isFocused ? colors.primary : colors.border;
  const borderColor = field.errorMessage ? colors.loss : validBorderColor;
  return (
    <View
      style={[styles.frame, {borderColor, backgroundColor: colors.surface}]}>
      {leading}
      <TextInput
        ref={inputRef}
        autoFocus={autoFocus && !isFocusDelayed}
        aria-label={label}
        value={field.text}
        onChangeText={field.onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        // Gives iOS's decimal pad a button that closes it.
        returnKeyType="done"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={maxFontScales.text}
        {...inputProps}
        style={[styles.input, {color: colors.text}]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderRadius: radius.input,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 49,
    padding: 0,
    fontFamily: fontFamilies.regular,
    fontSize: textVariants.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
