import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {buildChartGeometry, type ChartSize} from '@domain/chartGeometry';
import {ChartLine, type LineStyle} from '../ChartLine';

interface SparklineProps extends ChartSize {
  columns: ArrayLike<number>[];
  /** One for each of `columns`. */
  lineStyles: LineStyle[];
}

/** A decorative chart without axes. The first column is drawn on top. */
export function Sparkline({
  columns,
  lineStyles,
  width,
  height,
}: SparklineProps): ReactElement {
  const {lines} = useMemo(
    () => buildChartGeometry(columns, {width, height}),
    [columns, width, height],
  );
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        {lines
          .map((line, index) => (
            <ChartLine key={index} geometry={line} {...lineStyles[index]} />
          ))
          .reverse()}
      </Svg>
    </View>
  );
}
