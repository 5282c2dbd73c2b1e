import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {GradientViewProps} from '@interfaces/services';

export function FakeGradientView({
  colors,
  style,
  children,
}: GradientViewProps): ReactElement {
  return <View style={[{backgroundColor: colors[0]}, style]}>{children}</View>;
}
