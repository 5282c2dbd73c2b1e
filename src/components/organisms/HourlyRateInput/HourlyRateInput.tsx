import type {ReactElement} from 'react';
import {StyleSheet, View, type TextInputProps} from 'react-native';
import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import {Typography} from '@components/atoms/Typography';
import {FieldMessage} from '@components/molecules/FieldMessage';
import {TextField} from '@components/molecules/TextField';
import {radius, spacing} from '@constants/layout';
import {useLocalizer} from '@context/LocalizerContext';
import {useTheme} from '@context/ThemeContext';
import type {HourlyRateFormState} from '@interfaces/forms';

interface HourlyRateInputProps extends Pick<
  TextInputProps,
  'autoFocus' | 'onSubmitEditing'
> {
  form: HourlyRateFormState;
  onPressCurrency: () => void;
}

export function HourlyRateInput({
  form: {rateField, rate, currency},
  onPressCurrency,
  ...inputProps
}: HourlyRateInputProps): ReactElement {
  const {t, formatAmount} = useLocalizer();
  const {colors} = useTheme();
  return (
    <View style={styles.group}>
      <View style={styles.row}>
        <Touchable
          aria-label={t('hourlyRate.currencyButton', {currency})}
          onPress={onPressCurrency}
          style={[styles.currencyButton, {borderColor: colors.border}]}>
          <Typography isFitted weight="semibold">
            {currency}
          </Typography>
          <Icon name="expand" color="textMuted" size={11} />
        </Touchable>
        <View style={styles.rateField}>
          <TextField
            label={t('hourlyRate.title')}
            field={rateField}
            inputMode="decimal"
            placeholder="0"
            {...inputProps}
            trailing={
              <Typography isFitted variant="small" color="textMuted">
                {t('hourlyRate.unit')}
              </Typography>
            }
          />
        </View>
      </View>
      <FieldMessage
        errorMessage={rateField.errorMessage}
        hint={
          rate === null
            ? null
            : t('hourlyRate.echo', {rate: formatAmount(rate, currency)})
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.sm},
  row: {flexDirection: 'row', gap: spacing.sm},
  currencyButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderRadius: radius.input,
  },
  rateField: {flex: 1},
});
