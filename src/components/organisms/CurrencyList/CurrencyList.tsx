import type {ReactElement} from 'react';
import {
  OptionList,
  type OptionListProps,
} from '@components/molecules/OptionList';
import {useLocalizer} from '@context/LocalizerContext';
import {CURRENCIES, type Currency} from '@domain/currency';

export function CurrencyList(
  props: Omit<OptionListProps<Currency>, 'options'>,
): ReactElement {
  const {t} = useLocalizer();
  const options = CURRENCIES.map(value => ({
    value,
    label: `${value} · ${t(`currency.${value}`)}`,
  }));
  return <OptionList options={options} {...props} />;
}
