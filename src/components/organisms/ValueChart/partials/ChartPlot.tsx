import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  FadeIn,
  FadeOut,
  LayoutAnimationConfig,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Line} from 'react-native-svg';
import {Typography} from '@components/atoms/Typography';
import {
  ChartLine,
  getInvestedLineStyle,
  type LineStyle,
} from '@components/molecules/ChartLine';
import {durationsMs} from '@constants/layout';
import {textVariants} from '@constants/typography';
import {useLocalizer} from '@context/LocalizerContext';
import {useTheme} from '@context/ThemeContext';
import {getY, type ChartGeometry} from '@domain/chartGeometry';

const LABEL_HEIGHT = textVariants.caption.lineHeight;

interface ChartPlotProps {
  /** Has one line for each of `lineStyles`, then possibly the invested line. */
  geometry: ChartGeometry;
  lineStyles: LineStyle[];
  /** The plot cross-fades when this changes. */
  transitionKey: string;
}

export function ChartPlot({
  geometry: {scale, lines, gridValues},
  lineStyles,
  transitionKey,
}: ChartPlotProps): ReactElement {
  const {formatCompactMoney} = useLocalizer();
  const theme = useTheme();
  const {colors} = theme;
  const {width, height} = scale;
  const allLineStyles = [...lineStyles, getInvestedLineStyle(theme)];
  const gridLines = gridValues.map(value => ({value, y: getY(scale, value)}));

  const revealProgress = useSharedValue(0);
  useEffect(() => {
    revealProgress.set(
      withTiming(1, {
        duration: durationsMs.long,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [revealProgress]);
  const maskPosition = useAnimatedStyle(() => ({
    transform: [{translateX: revealProgress.get() * width}],
  }));

  return (
    <View aria-hidden style={styles.plot}>
      <LayoutAnimationConfig skipEntering skipExiting>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View
            key={transitionKey}
            entering={FadeIn.duration(durationsMs.short)}
            exiting={FadeOut.duration(durationsMs.short)}
            style={StyleSheet.absoluteFill}>
            <Svg width={width} height={height}>
              {gridLines.map(({value, y}) => (
                <Line
                  key={value}
                  x1={0}
                  x2={width}
                  y1={y}
                  y2={y}
                  stroke={colors.border}
                />
              ))}
              {lines
                .map((line, index) => (
                  <ChartLine
                    key={index}
                    geometry={line}
                    {...allLineStyles[index]}
                  />
                ))
                .reverse()}
            </Svg>
            {gridLines.map(({value, y}) => (
              <Typography
                key={value}
                variant="caption"
                color="textMuted"
                allowFontScaling={false}
                style={[
                  styles.label,
                  {
                    top: y > LABEL_HEIGHT ? y - LABEL_HEIGHT - 1 : y + 1,
                    backgroundColor: `${colors.surface}CC`,
                  },
                ]}>
                {formatCompactMoney(value)}
              </Typography>
            ))}
          </Animated.View>
        </View>
      </LayoutAnimationConfig>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          {backgroundColor: colors.surface},
          maskPosition,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {flex: 1, overflow: 'hidden', pointerEvents: 'none'},
  label: {
    position: 'absolute',
    left: 0,
    paddingRight: 2,
    fontSize: 11,
    borderRadius: 4,
  },
});
