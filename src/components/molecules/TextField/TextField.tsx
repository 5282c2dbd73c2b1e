import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {radius, spacing} from '@constants/layout';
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
  ...inputProps
}: TextFieldProps): ReactElement {
  const {colors, isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;
  const borderColor = field.errorMessage ? colors.loss : validBorderColor;
  return (
    <View
      style={[styles.frame, {borderColor, backgroundColor: colors.surface}]}>
      {leading}
      <TextInput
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
