import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Touchable, type TouchableProps} from '@components/atoms/Touchable';
import {Typography} from '@components/atoms/Typography';
import {radius, spacing} from '@constants/layout';
import {useTheme} from '@context/ThemeContext';

interface ChipProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'onPress' | 'style'
> {
  label: string;
  isSelected: boolean;
}

export function Chip({
  label,
  isSelected,
  ...touchableProps
}: ChipProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Touchable role="radio" aria-checked={isSelected} {...touchableProps}>
      <View
        style={[
          styles.chip,
          {backgroundColor: isSelected ? colors.primary : colors.background},
        ]}>
        <Typography
          isFitted
          variant="small"
          weight={isSelected ? 'semibold' : 'medium'}
          color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
  },
});
