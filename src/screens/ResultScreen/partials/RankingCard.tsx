import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Typography} from '@components/atoms/Typography';
import {RankBadge} from '@components/molecules/RankBadge';
import {RowGroup} from '@components/molecules/RowGroup';
import {spacing} from '@constants/layout';
import {useLocalizer} from '@context/LocalizerContext';
import type {CalendarDate} from '@domain/calendarDate';
import type {Holding} from '@domain/scenarioResult';
import {getTrend} from '@domain/trend';
import {getTrendColor} from '@utils/trendStyle';
import {buildRankingNote} from '../mappers';

interface RankingCardProps {
  holdings: Holding[];
  today: CalendarDate;
}

export function RankingCard({holdings, today}: RankingCardProps): ReactElement {
  const localizer = useLocalizer();
  return (
    <RowGroup>
      {holdings.map(({asset, simulation}, index) => (
        <View
          key={asset.symbol}
          accessible
          testID="ranking-row"
          style={styles.row}>
          <RankBadge index={index} />
          <View style={styles.text}>
            <View style={styles.line}>
              <Typography weight="semibold" style={styles.name}>
                {asset.shortName}
              </Typography>
              <Typography isNumeric weight="semibold">
                {localizer.formatMoney(simulation.currentValue)}
              </Typography>
            </View>
            <View style={styles.line}>
              <Typography variant="small" color="textMuted" style={styles.name}>
                {buildRankingNote(simulation, today, localizer)}
              </Typography>
              <Typography
                isNumeric
                variant="small"
                color={getTrendColor(getTrend(simulation.gain))}>
                {localizer.formatPercentChange(simulation.gainPct)}
              </Typography>
            </View>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: {flex: 1},
  line: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  name: {flexGrow: 1, flexBasis: '35%'},
});
