import type {ReactElement} from 'react';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import {radius} from '@constants/layout';
import {useTheme} from '@context/ThemeContext';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
}

export function Skeleton({
  height,
  width = '100%',
}: SkeletonProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      style={[styles.block, {height, width, backgroundColor: colors.track}]}
    />
  );
}

const styles = StyleSheet.create({
  block: {borderRadius: radius.input},
});
