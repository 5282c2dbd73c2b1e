import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Typography} from '@components/atoms/Typography';
import {useLocalizer} from '@context/LocalizerContext';
import type {CalendarDate} from '@domain/calendarDate';
import {buildDateLabels} from '../mappers';

export function DateAxis({dates}: {dates: CalendarDate[]}): ReactElement {
  const labels = buildDateLabels(dates, useLocalizer());
  return (
    <View aria-hidden style={styles.axis}>
      {labels.map(label => (
        <Typography key={label} isFitted variant="caption" color="textMuted">
          {label}
        </Typography>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {flexDirection: 'row', justifyContent: 'space-between'},
});
