import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {IconName} from '@constants/icons';
import type {ColorName} from '@constants/theme';
import type {Action} from '@interfaces/action';
import {Icon} from '../Icon';
import {Touchable, type TouchableProps} from '../Touchable';

interface IconButtonProps extends Action {
  icon: IconName;
  color?: ColorName;
  style?: TouchableProps['style'];
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, style]}>
      <Icon name={icon} color={color} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center'},
});
