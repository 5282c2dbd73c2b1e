import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {Option} from '@interfaces/option';
import {Chip} from '../Chip';

interface ChipGroupProps<Value> {
  options: Option<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function ChipGroup<Value>({
  options,
  selectedValue,
  onSelect,
  style,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" style={[styles.group, style]}>
      {options.map(({value, label, accessibilityLabel}) => (
        <Chip
          key={label}
          label={label}
          aria-label={accessibilityLabel}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
  chip: {flexGrow: 1},
});
