import {Fragment, type ReactElement} from 'react';
import {View} from 'react-native';
import {Divider} from '@components/atoms/Divider';
import {Icon} from '@components/atoms/Icon';
import type {Option} from '@interfaces/option';
import {ListRow} from '../ListRow';

export interface OptionListProps<Value> {
  options: Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function OptionList<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: OptionListProps<Value>): ReactElement {
  return (
    <View role="radiogroup">
      {options.map(({value, label}, index) => (
        <Fragment key={value}>
          {index > 0 && <Divider />}
          <ListRow
            role="radio"
            aria-checked={value === selectedValue}
            title={label}
            titleWeight={value === selectedValue ? 'semibold' : 'regular'}
            trailing={
              value === selectedValue && <Icon name="check" color="primary" />
            }
            onPress={() => onSelect(value)}
          />
        </Fragment>
      ))}
    </View>
  );
}
