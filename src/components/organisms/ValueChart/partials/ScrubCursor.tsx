import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {LineStyle} from '@components/molecules/ChartLine';
import {radius} from '@constants/layout';
import {useTheme} from '@context/ThemeContext';
import {getX, getY, type ChartScale} from '@domain/chartGeometry';
import type {Scrub} from '../useScrub';

const MARKER_SIZE = 13;

interface ScrubCursorProps {
  scrub: Scrub;
  scale: ChartScale;
  lineStyles: LineStyle[];
}

function LineMarker({
  scrub: {point},
  scale,
  lineStyles,
  index,
}: ScrubCursorProps & {index: number}): ReactElement {
  const {colors} = useTheme();
  const position = useAnimatedStyle(() => ({
    transform: [{translateY: getY(scale, point.get().values[index])}],
  }));
  return (
    <Animated.View
      style={[
        styles.marker,
        {backgroundColor: lineStyles[index].color, borderColor: colors.surface},
        position,
      ]}
    />
  );
}

export function ScrubCursor({
  scrub,
  scale,
  lineStyles,
}: ScrubCursorProps): ReactElement {
  const {colors} = useTheme();
  const {activeIndex, point} = scrub;
  const position = useAnimatedStyle(() => ({
    opacity: activeIndex.get() === null ? 0 : 1,
    transform: [{translateX: getX(scale, point.get().fraction)}],
  }));
  return (
    <Animated.View
      style={[styles.cursor, {backgroundColor: colors.textMuted}, position]}>
      {lineStyles.map((_, index) => (
        <LineMarker
          key={index}
          index={index}
          scrub={scrub}
          scale={scale}
          lineStyles={lineStyles}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -0.5,
    width: 1,
    pointerEvents: 'none',
  },
  marker: {
    position: 'absolute',
    top: -MARKER_SIZE / 2,
    left: (1 - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 2,
    borderRadius: radius.full,
  },
});
