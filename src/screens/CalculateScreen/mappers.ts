import {addMonths, type CalendarDate} from '@domain/calendarDate';
import {FREQUENCIES, type Frequency} from '@domain/schedule';
import type {Localizer} from '@i18n/localizer';
import type {Option} from '@interfaces/option';

const PRESET_YEARS_AGO = [1, 5, 10];

export function buildFrequencyOptions({t}: Localizer): Option<Frequency>[] {
  return FREQUENCIES.map(value => ({
    value,
    label: t(`frequency.label.${value}`),
  }));
}

export function buildDatePresets(
  today: CalendarDate,
  earliestDate: CalendarDate | null,
  {t}: Localizer,
): Option<CalendarDate>[] {
  const presets = PRESET_YEARS_AGO.map(count => ({
    value: addMonths(today, -12 * count),
    label: t('calculate.yearsAgo', {count}),
  }));
  return earliestDate
    ? [...presets, {value: earliestDate, label: t('calculate.earliest')}]
    : presets;
}
