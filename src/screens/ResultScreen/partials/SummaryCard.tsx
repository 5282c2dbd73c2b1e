import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {BrandSurface} from '@components/atoms/BrandSurface';
import {Divider} from '@components/atoms/Divider';
import {FigureText} from '@components/atoms/FigureText';
import {Icon} from '@components/atoms/Icon';
import {Typography} from '@components/atoms/Typography';
import {StatRow} from '@components/molecules/StatRow';
import {spacing} from '@constants/layout';
import {useLocalizer} from '@context/LocalizerContext';
import type {CalendarDate} from '@domain/calendarDate';
import type {Simulation} from '@domain/simulation';
import {getTrend} from '@domain/trend';
import {describeGain} from '@i18n/scenarioMessages';
import {getTrendColor} from '@utils/trendStyle';
import {buildSummaryStats, buildValueLabel} from '../mappers';

interface SummaryCardProps {
  simulation: Simulation;
  today: CalendarDate;
}

export function SummaryCard({
  simulation,
  today,
}: SummaryCardProps): ReactElement {
  const localizer = useLocalizer();
  const stats = useMemo(
    () => buildSummaryStats(simulation, localizer),
    [simulation, localizer],
  );
  const trend = getTrend(simulation.gain);
  return (
    <BrandSurface>
      <Typography variant="overline" color="textMuted">
        {buildValueLabel(simulation, today, localizer)}
      </Typography>
      <FigureText testID="current-value">
        {localizer.formatMoney(simulation.currentValue)}
      </FigureText>
      <View style={styles.gain}>
        {trend !== 'flat' && (
          <Icon
            name={trend === 'gain' ? 'arrowUp' : 'arrowDown'}
            color={trend}
            size={12}
          />
        )}
        <Typography
          isNumeric
          weight="semibold"
          color={getTrendColor(trend)}
          style={styles.gainText}>
          {describeGain(simulation, localizer)}
        </Typography>
      </View>
      <Divider style={styles.divider} />
      <StatRow stats={stats} />
    </BrandSurface>
  );
}

const styles = StyleSheet.create({
  gain: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  gainText: {flex: 1},
  divider: {marginVertical: spacing.md},
});
