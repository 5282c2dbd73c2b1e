import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from '@components/atoms/Divider';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {DateErrorNotice} from '@components/molecules/DateErrorNotice';
import {StartDateField} from '@components/organisms/StartDateField';
import {spacing} from '@constants/layout';
import {useLocalizer} from '@context/LocalizerContext';
import type {CalendarDate} from '@domain/calendarDate';
import type {ScenarioForm} from '@hooks/forms/useScenarioForm';
import {buildDatePresets} from '../mappers';
import {EndDateField} from './EndDateField';

export function DateFields({form}: {form: ScenarioForm}): ReactElement {
  const localizer = useLocalizer();
  const {t, formatDate} = localizer;
  const {values, today, earliestDate, dateError} = form;
  const [asset] = values.assets;
  const isDca = values.kind === 'dca';
  const caption =
    asset && earliestDate
      ? t('calculate.pricesStart', {
          asset: asset.shortName,
          date: formatDate(earliestDate),
        })
      : undefined;
  const setStartDate = (date: CalendarDate): void =>
    form.setValue('startDate', date);

  return (
    <View>
      <View style={isDca && styles.row}>
        <StartDateField
          date={values.startDate}
          earliestDate={earliestDate}
          caption={caption}
          today={today}
          onChange={setStartDate}
          isInline={isDca}
        />
        {isDca && (
          <>
            <Divider style={styles.divider} />
            <EndDateField form={form} />
          </>
        )}
      </View>
      {dateError ? (
        <DateErrorNotice message={dateError} onUseDate={setStartDate} />
      ) : (
        <ChipGroup
          options={buildDatePresets(today, earliestDate, localizer)}
          selectedValue={values.startDate}
          onSelect={setStartDate}
          style={styles.presets}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  divider: {marginVertical: spacing.lg},
  presets: {marginBottom: spacing.md},
});
