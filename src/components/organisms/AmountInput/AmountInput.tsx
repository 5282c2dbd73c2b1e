import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {BrandSurface} from '@components/atoms/BrandSurface';
import {Typography} from '@components/atoms/Typography';
import {FieldMessage} from '@components/molecules/FieldMessage';
import {spacing} from '@constants/layout';
import {brandTheme} from '@constants/theme';
import {fontFamilies, textVariants} from '@constants/typography';
import {useLocalizer} from '@context/LocalizerContext';
import {useTheme} from '@context/ThemeContext';
import {formatDecimalInput} from '@domain/decimalInput';
import type {TextFieldState} from '@interfaces/forms';
import {fitFigureFontSize} from '@utils/fitFigure';
import {useMeasuredWidth} from '@utils/useMeasuredWidth';

const MAX_TEXT_LENGTH = 24;

interface AmountInputProps {
  label: string;
  field: TextFieldState;
  /** The amount as understood, or `null` while the text is invalid. */
  amount: number | null;
  /** Shown under the input. */
  children: ReactNode;
}

export function AmountInput({
  label,
  field,
  amount,
  children,
}: AmountInputProps): ReactElement {
  const {t, decimalMark, formatAmount} = useLocalizer();
  const {isDark} = useTheme();
  const [width, handleLayout] = useMeasuredWidth();
  const fontSize = fitFigureFontSize(field.text.length + 2, width);
  const isEchoNeeded =
    amount !== null &&
    /\D/.test(field.text) &&
    field.text !== formatDecimalInput(amount, decimalMark);

  return (
    <BrandSurface style={styles.card}>
      <View style={styles.header}>
        <Typography variant="overline" color="textMuted" style={styles.label}>
          {label}
        </Typography>
        <Typography variant="caption" color="textMuted">
          {t('form.currencyCode')}
        </Typography>
      </View>
      <View onLayout={handleLayout} style={styles.inputRow}>
        {!field.text.includes('$') && (
          <Typography
            aria-hidden
            variant="figure"
            allowFontScaling={false}
            style={[styles.currencySign, {fontSize}]}>
            $
          </Typography>
        )}
        <TextInput
          aria-label={label}
          value={field.text}
          onChangeText={field.onChangeText}
          inputMode="decimal"
          returnKeyType="done"
          selectTextOnFocus
          maxLength={MAX_TEXT_LENGTH}
          allowFontScaling={false}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholder="0"
          placeholderTextColor={brandTheme.colors.textMuted}
          selectionColor={brandTheme.colors.inactive}
          cursorColor={brandTheme.colors.text}
          style={[styles.input, {fontSize}]}
        />
      </View>
      <FieldMessage
        errorMessage={field.errorMessage}
        hint={
          isEchoNeeded ? t('form.readAs', {value: formatAmount(amount)}) : null
        }
      />
      <View style={styles.footer}>{children}</View>
    </BrandSurface>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: spacing.lg},
  header: {flexDirection: 'row', gap: spacing.md},
  label: {flex: 1},
  inputRow: {flexDirection: 'row', alignItems: 'center'},
  // The font's own line height, as in the input, so that both share a baseline.
  currencySign: {lineHeight: undefined},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: textVariants.figure.lineHeight,
    padding: 0,
    fontFamily: fontFamilies.serif,
    color: brandTheme.colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  footer: {marginTop: spacing.xs},
});
