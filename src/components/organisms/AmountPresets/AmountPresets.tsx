import type {ReactElement} from 'react';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {useLocalizer} from '@context/LocalizerContext';
import {formatDecimalInput} from '@domain/decimalInput';

const PRESET_AMOUNTS = [100, 1000, 5000, 10_000];

interface AmountPresetsProps {
  amount: number | null;
  onSelect: (amount: number) => void;
}

export function AmountPresets({
  amount,
  onSelect,
}: AmountPresetsProps): ReactElement {
  const {decimalMark} = useLocalizer();
  // Written as the input above shows them.
  const options = PRESET_AMOUNTS.map(value => ({
    value,
    label: `$${formatDecimalInput(value, decimalMark)}`,
  }));
  return (
    <ChipGroup options={options} selectedValue={amount} onSelect={onSelect} />
  );
}
