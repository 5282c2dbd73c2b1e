import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Surface} from '@components/atoms/Surface';
import type {LineStyle} from '@components/molecules/ChartLine';
import {Chip} from '@components/molecules/Chip';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {spacing} from '@constants/layout';
import {useLocalizer} from '@context/LocalizerContext';
import type {CalendarDate} from '@domain/calendarDate';
import {buildChartGeometry, type ScaleType} from '@domain/chartGeometry';
import {
  CHART_RANGES,
  listChartColumns,
  selectChartRange,
  type ChartRange,
} from '@domain/chartRange';
import type {ChartSeries} from '@domain/valueSeries';
import {useMeasuredWidth} from '@utils/useMeasuredWidth';
import {ChartPlot} from './partials/ChartPlot';
import {ChartReadout} from './partials/ChartReadout';
import {DateAxis} from './partials/DateAxis';
import {ScrubArea} from './partials/ScrubArea';
import {ScrubCursor} from './partials/ScrubCursor';
import {ScrubTooltip} from './partials/ScrubTooltip';
import {useScrub} from './useScrub';

const PLOT_HEIGHT = 160;

interface ValueChartProps {
  series: ChartSeries;
  /** One for each of `series.valueColumns`. */
  lineStyles: LineStyle[];
  lineNames: string[];
  /** Whether the readout shows the invested total, which varies under DCA. */
  isInvestedShown: boolean;
  today: CalendarDate;
}

export function ValueChart({
  series,
  lineStyles,
  lineNames,
  isInvestedShown,
  today,
}: ValueChartProps): ReactElement {
  const {t} = useLocalizer();
  const [width, handleLayout] = useMeasuredWidth();
  const [range, setRange] = useState<ChartRange>('max');
  const [scaleType, setScaleType] = useState<ScaleType>('linear');
  const visibleSeries = useMemo(
    () => selectChartRange(series, range, today),
    [series, range, today],
  );
  const geometry = useMemo(
    () =>
      buildChartGeometry(
        listChartColumns(visibleSeries),
        {width, height: PLOT_HEIGHT},
        scaleType,
      ),
    [visibleSeries, width, scaleType],
  );
  const scrub = useScrub(visibleSeries);
  const isComparison = lineStyles.length > 1;
  const rangeOptions = CHART_RANGES.map(value => ({
    value,
    label: t(`chart.range.${value}`),
    accessibilityLabel: t(`chart.rangeName.${value}`),
  }));

  return (
    <Surface style={styles.card}>
      <ChartReadout
        scrub={scrub}
        isValueShown={!isComparison}
        isInvestedShown={isInvestedShown}
      />
      <View onLayout={handleLayout}>
        <ScrubArea scrub={scrub} scale={geometry.scale} lineNames={lineNames}>
          {width > 0 && (
            <>
              <ChartPlot
                geometry={geometry}
                lineStyles={lineStyles}
                transitionKey={`${range}:${scaleType}`}
              />
              <ScrubCursor
                scrub={scrub}
                scale={geometry.scale}
                lineStyles={lineStyles}
              />
              {isComparison && (
                <ScrubTooltip
                  scrub={scrub}
                  scale={geometry.scale}
                  lineStyles={lineStyles}
                  lineNames={lineNames}
                />
              )}
            </>
          )}
        </ScrubArea>
      </View>
      <DateAxis dates={visibleSeries.dates} />
      <View style={styles.controls}>
        <ChipGroup
          options={rangeOptions}
          selectedValue={range}
          onSelect={setRange}
          style={styles.ranges}
        />
        {geometry.isLogScaleAvailable && (
          <Chip
            role="switch"
            label={t('chart.log')}
            aria-label={t('chart.logScale')}
            isSelected={scaleType === 'log'}
            onPress={() => setScaleType(scaleType === 'log' ? 'linear' : 'log')}
            style={styles.logSwitch}
          />
        )}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingBottom: spacing.md},
  controls: {flexDirection: 'row', gap: spacing.lg},
  ranges: {flex: 1},
  logSwitch: {minWidth: 52},
});
