import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type {GradientViewProps} from '@interfaces/services';

const TOP_LEFT = {x: 0, y: 0};
const BOTTOM_RIGHT = {x: 1, y: 1};

/** The gradient is a background layer, because on iOS `LinearGradient` leaves its own padding unpainted. */
export function GradientView({
  colors,
  style,
  children,
}: GradientViewProps): ReactElement {
  const borderRadius = StyleSheet.flatten(style)?.borderRadius;
  return (
    <View style={style}>
      <View
        style={[StyleSheet.absoluteFill, styles.background, {borderRadius}]}>
        <LinearGradient
          colors={[...colors]}
          start={TOP_LEFT}
          end={BOTTOM_RIGHT}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  background: {overflow: 'hidden', pointerEvents: 'none'},
});
