import {useController, useForm} from 'react-hook-form';
import {useLocalizer} from '@context/LocalizerContext';
import {useSettings} from '@context/RuntimeContext';
import {getRegionCurrency, type Currency} from '@domain/currency';
import {formatDecimalInput} from '@domain/decimalInput';
import type {Settings} from '@domain/settings';
import type {HourlyRateFormState} from '@interfaces/forms';
import {useDecimalField} from './useDecimalField';

interface FormValues {
  hourlyRate: string;
  currency: Currency;
}

interface HourlyRateForm extends HourlyRateFormState {
  /** Restores the stored rate. */
  reset: () => void;
  /** Calls `onValid` unless the text is invalid. */
  submit: (
    onValid: (rate: Pick<Settings, 'hourlyRate' | 'rateCurrency'>) => void,
  ) => void;
}

export function useHourlyRateForm(): HourlyRateForm {
  const {decimalMark, region} = useLocalizer();
  const {hourlyRate, rateCurrency, onboarded} = useSettings().settings;
  const storedValues: FormValues = {
    hourlyRate:
      hourlyRate === null ? '' : formatDecimalInput(hourlyRate, decimalMark),
    currency: onboarded ? rateCurrency : getRegionCurrency(region),
  };
  const {control, reset, handleSubmit} = useForm({
    mode: 'onChange',
    defaultValues: storedValues,
  });
  const rateField = useDecimalField({
    control,
    name: 'hourlyRate',
    isOptional: true,
  });
  const {field: currencyField} = useController({control, name: 'currency'});

  return {
    rateField,
    rate: rateField.value,
    currency: currencyField.value,
    setCurrency: currencyField.onChange,
    reset: () => reset(storedValues),
    submit: onValid =>
      handleSubmit(({currency}) =>
        onValid({hourlyRate: rateField.value, rateCurrency: currency}),
      )(),
  };
}
