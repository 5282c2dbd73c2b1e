import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RankBadge} from '@components/molecules/RankBadge';
import {spacing} from '@constants/layout';
import {getTrendColor} from '@utils/trendStyle';
import type {CardText} from '../mappers';
import {CardTypography} from './CardTypography';

export function CardRanking({
  text: {holdings, isFigureColored},
}: {
  text: CardText;
}): ReactElement {
  return (
    <View style={styles.ranking}>
      {holdings.map(({name, figure, detail, trend}, index) => (
        <View key={index} style={styles.row}>
          <RankBadge index={index} size={22} />
          <CardTypography
            weight="semibold"
            numberOfLines={1}
            style={styles.name}>
            {name}
          </CardTypography>
          <CardTypography
            isNumeric
            variant="caption"
            color={getTrendColor(trend)}>
            {detail}
          </CardTypography>
          <CardTypography
            isNumeric
            weight="semibold"
            color={isFigureColored ? getTrendColor(trend) : 'text'}>
            {figure}
          </CardTypography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ranking: {gap: 6, marginBottom: 6},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  name: {flex: 1},
});
