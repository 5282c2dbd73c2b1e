import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {ListRow} from '@components/molecules/ListRow';
import {DateSheet} from '@components/organisms/DateSheet';
import {useLocalizer} from '@context/LocalizerContext';
import type {ScenarioForm} from '@hooks/forms/useScenarioForm';

export function EndDateField({
  form: {values, today, setValue},
}: {
  form: ScenarioForm;
}): ReactElement {
  const {t, formatDate} = useLocalizer();
  const [isOpen, setIsOpen] = useState(false);
  const {startDate, endDate} = values;
  return (
    <>
      <ListRow
        label={t('calculate.endDate')}
        title={endDate ? formatDate(endDate) : t('calculate.today')}
        trailing={null}
        onPress={() => setIsOpen(true)}
        style={styles.field}
      />
      <DateSheet
        title={t('calculate.endDate')}
        isOpen={isOpen}
        initialDate={endDate ?? today}
        bounds={{softMin: startDate, max: today}}
        secondaryAction={{
          label: t('calculate.clearEndDate'),
          onPress: () => setValue('endDate', null),
        }}
        onSelect={date => setValue('endDate', date)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: {flex: 1},
});
