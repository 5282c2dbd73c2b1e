import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Surface} from '@components/atoms/Surface';
import {Typography} from '@components/atoms/Typography';
import {CurrencyList} from '@components/organisms/CurrencyList';
import {HourlyRateInput} from '@components/organisms/HourlyRateInput';
import {ModalSheet} from '@components/organisms/ModalSheet';
import {spacing} from '@constants/layout';
import {useLocalizer} from '@context/LocalizerContext';
import type {Currency} from '@domain/currency';
import type {HourlyRateFormState} from '@interfaces/forms';

export function HourlyRateCard({
  form,
}: {
  form: HourlyRateFormState;
}): ReactElement {
  const {t} = useLocalizer();
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);

  function selectCurrency(currency: Currency): void {
    form.setCurrency(currency);
    setIsChoosingCurrency(false);
  }

  return (
    <Surface>
      <View style={styles.header}>
        <Typography weight="semibold" style={styles.title}>
          {t('hourlyRate.title')}
        </Typography>
        <Typography variant="caption" color="textMuted">
          {t('onboarding.optional')}
        </Typography>
      </View>
      <Typography variant="small" color="textMuted" style={styles.explanation}>
        {t('hourlyRate.explanation')}
      </Typography>
      <HourlyRateInput
        form={form}
        onPressCurrency={() => setIsChoosingCurrency(true)}
      />
      <ModalSheet
        title={t('hourlyRate.currency')}
        isOpen={isChoosingCurrency}
        onClose={() => setIsChoosingCurrency(false)}>
        <CurrencyList selectedValue={form.currency} onSelect={selectCurrency} />
      </ModalSheet>
    </Surface>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
  explanation: {marginBottom: spacing.md},
});
