import type {ReactElement} from 'react';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {brandTheme, lightTheme} from '@constants/theme';

export function AppMark({size}: {size: number}): ReactElement {
  const {primary, onPrimary} = lightTheme.colors;
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={primary} />
      <Path
        d="M22.5 44C35 43 42 35 45.5 21"
        fill="none"
        stroke={onPrimary}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Circle
        cx={17}
        cy={44}
        r={5}
        fill="none"
        stroke={onPrimary}
        strokeWidth={3.5}
      />
      <Circle cx={46} cy={19} r={7} fill={brandTheme.colors.gain} />
    </Svg>
  );
}
