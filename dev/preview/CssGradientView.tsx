import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {GradientViewProps} from '@interfaces/services';

export function CssGradientView({
  colors,
  style,
  children,
}: GradientViewProps): ReactElement {
  const backgroundImage = `linear-gradient(to bottom right, ${colors.join()})`;
  return <View style={[{backgroundImage}, style]}>{children}</View>;
}
