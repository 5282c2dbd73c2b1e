import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {Surface} from '@components/atoms/Surface';
import {Typography} from '@components/atoms/Typography';
import type {LineStyle} from '@components/molecules/ChartLine';
import {radius, spacing} from '@constants/layout';
import {textVariants} from '@constants/typography';
import {useLocalizer} from '@context/LocalizerContext';
import type {ChartScale} from '@domain/chartGeometry';
import type {Scrub} from '../useScrub';
import {ScrubText} from './ScrubText';

const WIDTH_WITHOUT_VALUE = 70;
const DIGIT_WIDTH = 7.5;

interface ScrubTooltipProps {
  scrub: Scrub;
  scale: ChartScale;
  lineStyles: LineStyle[];
  lineNames: string[];
}

/** Each line's value during a scrub, on the side of the plot away from the cursor. */
export function ScrubTooltip({
  scrub,
  scale,
  lineStyles,
  lineNames,
}: ScrubTooltipProps): ReactElement {
  const {formatMoney} = useLocalizer();
  const {activeIndex, point} = scrub;
  const width =
    WIDTH_WITHOUT_VALUE + formatMoney(scale.max).length * DIGIT_WIDTH;
  const position = useAnimatedStyle(() => ({
    opacity: activeIndex.get() === null ? 0 : 1,
    transform: [
      {translateX: point.get().fraction < 0.5 ? scale.width - width : 0},
    ],
  }));

  return (
    <Animated.View aria-hidden style={[styles.tooltip, {width}, position]}>
      <Surface style={styles.surface}>
        {lineNames.map((name, index) => (
          <View key={index} style={styles.row}>
            <Typography
              variant="caption"
              weight="semibold"
              allowFontScaling={false}
              style={{color: lineStyles[index].color}}>
              {name}
            </Typography>
            <ScrubText
              scrub={scrub}
              formatPoint={({values}) => {
                'worklet';
                return formatMoney(values[index]);
              }}
              style={styles.value}
            />
          </View>
        ))}
      </Surface>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tooltip: {position: 'absolute', top: 0, left: 0, pointerEvents: 'none'},
  surface: {padding: spacing.sm, borderRadius: radius.input},
  row: {flexDirection: 'row', alignItems: 'center'},
  value: {fontSize: textVariants.caption.fontSize},
});
