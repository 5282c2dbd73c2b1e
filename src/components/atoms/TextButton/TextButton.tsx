import type {ReactElement} from 'react';
import type {ColorName} from '@constants/theme';
import type {Action} from '@interfaces/action';
import {Touchable, type TouchableProps} from '../Touchable';
import {Typography} from '../Typography';

interface TextButtonProps extends Action {
  color?: ColorName;
  isDisabled?: boolean;
  style?: TouchableProps['style'];
}

export function TextButton({
  label,
  onPress,
  color = 'primary',
  isDisabled,
  style,
}: TextButtonProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} disabled={isDisabled} style={style}>
      <Typography
        isFitted
        variant="small"
        weight="semibold"
        align="center"
        color={isDisabled ? 'textMuted' : color}>
        {label}
      </Typography>
    </Touchable>
  );
}
