import {useState, type ReactElement} from 'react';
import {SegmentedButtons} from '@components/molecules/SegmentedButtons';
import {useLocalizer} from '@context/LocalizerContext';
import type {CalendarDate} from '@domain/calendarDate';
import {getPartLabel, type DateBounds, type DatePartName} from '../mappers';
import {DateGrid} from './DateGrid';

const PART_NAMES: DatePartName[] = ['year', 'month', 'day'];

interface DateSelectorProps {
  date: CalendarDate;
  bounds: DateBounds;
  onChange: (date: CalendarDate) => void;
}

/** Asks for the year, then the month, then the day. */
export function DateSelector({
  date,
  bounds,
  onChange,
}: DateSelectorProps): ReactElement {
  const localizer = useLocalizer();
  const [partName, setPartName] = useState<DatePartName>('year');
  const options = PART_NAMES.map(value => {
    const label = getPartLabel(date, value, localizer);
    return {
      value,
      label,
      accessibilityLabel: localizer.t(`dateSheet.${value}`, {value: label}),
    };
  });

  function handleSelect(selectedDate: CalendarDate): void {
    onChange(selectedDate);
    setPartName(partName === 'year' ? 'month' : 'day');
  }

  return (
    <>
      <SegmentedButtons
        options={options}
        selectedValue={partName}
        onSelect={setPartName}
      />
      <DateGrid
        key={partName}
        date={date}
        partName={partName}
        bounds={bounds}
        onSelect={handleSelect}
      />
    </>
  );
}
