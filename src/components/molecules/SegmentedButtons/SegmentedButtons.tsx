import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {Touchable} from '@components/atoms/Touchable';
import {Typography} from '@components/atoms/Typography';
import {durationsMs, radius, spacing} from '@constants/layout';
import {shadows} from '@constants/theme';
import {useTheme} from '@context/ThemeContext';
import type {Option} from '@interfaces/option';

interface SegmentedButtonsProps<Value> {
  options: (Option<Value> & {badge?: ReactNode})[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedButtons<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SegmentedButtonsProps<Value>): ReactElement {
  const {colors} = useTheme();
  const widthPct = 100 / options.length;
  const leftPct =
    options.findIndex(({value}) => value === selectedValue) * widthPct;
  const thumbPosition = useAnimatedStyle(() => ({
    left: withTiming(`${leftPct}%`, {duration: durationsMs.short}),
  }));

  return (
    <View
      role="radiogroup"
      style={[styles.track, {backgroundColor: colors.track}]}>
      <Animated.View
        style={[styles.thumbFrame, {width: `${widthPct}%`}, thumbPosition]}>
        <View style={[styles.thumb, {backgroundColor: colors.thumb}]} />
      </Animated.View>
      {options.map(({value, label, accessibilityLabel, badge}) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={accessibilityLabel}
          aria-checked={value === selectedValue}
          onPress={() => onSelect(value)}
          style={styles.segment}>
          <Typography
            isFitted
            variant="small"
            weight="semibold"
            color={value === selectedValue ? 'text' : 'textMuted'}
            style={styles.label}>
            {label}
          </Typography>
          {badge}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: radius.button},
  thumbFrame: {position: 'absolute', top: 0, bottom: 0, padding: spacing.xs},
  thumb: {flex: 1, borderRadius: radius.input, boxShadow: shadows.card},
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  label: {flexShrink: 1},
});
