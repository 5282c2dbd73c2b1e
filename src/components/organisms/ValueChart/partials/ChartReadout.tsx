import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalizer} from '@context/LocalizerContext';
import type {ScrubPoint} from '@domain/scrubData';
import type {Scrub} from '../useScrub';
import {ScrubText} from './ScrubText';

interface ChartReadoutProps {
  scrub: Scrub;
  isValueShown: boolean;
  isInvestedShown: boolean;
}

/** Hidden from screen readers, which get the same values from `ScrubArea`. */
export function ChartReadout({
  scrub,
  isValueShown,
  isInvestedShown,
}: ChartReadoutProps): ReactElement {
  const {t, formatDate, formatMoney} = useLocalizer();
  const investedSuffix = t('chart.investedSuffix');

  const formatPointDate = ({date}: ScrubPoint): string => {
    'worklet';
    return formatDate(date);
  };
  const formatValue = ({values}: ScrubPoint): string => {
    'worklet';
    return formatMoney(values[0]);
  };
  const formatInvested = ({invested}: ScrubPoint): string => {
    'worklet';
    return `${formatMoney(invested)} ${investedSuffix}`;
  };

  return (
    <View aria-hidden style={styles.readout}>
      <View style={styles.row}>
        <ScrubText
          testID="chart-date"
          isMuted
          scrub={scrub}
          formatPoint={formatPointDate}
          style={styles.date}
        />
        {isValueShown && (
          <ScrubText
            testID="chart-value"
            scrub={scrub}
            formatPoint={formatValue}
          />
        )}
      </View>
      {isInvestedShown && (
        <View style={styles.row}>
          <ScrubText isMuted scrub={scrub} formatPoint={formatInvested} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {pointerEvents: 'none'},
  row: {flexDirection: 'row'},
  date: {flex: 0.7, textAlign: 'left'},
});
