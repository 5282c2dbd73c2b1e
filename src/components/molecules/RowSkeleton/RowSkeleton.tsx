import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Skeleton} from '@components/atoms/Skeleton';
import {spacing} from '@constants/layout';

/** Stands in for a `ListRow` with a tile. */
export function RowSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      <Skeleton width={40} height={40} />
      <Skeleton width="60%" height={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
