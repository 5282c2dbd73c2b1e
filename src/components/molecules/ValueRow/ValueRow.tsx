import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Typography} from '@components/atoms/Typography';
import {spacing} from '@constants/layout';
import type {ColorName} from '@constants/theme';

export interface ValueRowProps {
  title: string;
  value: string;
  valueColor?: ColorName;
  description?: string;
}

/** A named figure. The figure moves under its title when both do not fit on one line. */
export function ValueRow({
  title,
  value,
  valueColor,
  description,
}: ValueRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <View style={styles.line}>
        <Typography style={styles.title}>{title}</Typography>
        <Typography
          isNumeric
          weight="semibold"
          color={valueColor}
          style={styles.value}>
          {value}
        </Typography>
      </View>
      {description !== undefined && (
        <Typography variant="small" color="textMuted">
          {description}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 52, justifyContent: 'center', paddingVertical: spacing.md},
  line: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  title: {flexGrow: 1, flexBasis: '45%'},
  value: {flexShrink: 1},
});
