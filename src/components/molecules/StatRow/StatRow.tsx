import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Typography} from '@components/atoms/Typography';
import {spacing} from '@constants/layout';

export interface Stat {
  label: string;
  value: string;
}

export function StatRow({stats}: {stats: Stat[]}): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({label, value}) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={styles.stat}>
          <Typography variant="caption" color="textMuted">
            {label}
          </Typography>
          <Typography isNumeric weight="semibold">
            {value}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  stat: {flexShrink: 1},
});
