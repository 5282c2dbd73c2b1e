import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RankBadge} from '@components/molecules/RankBadge';
import {spacing} from '@constants/layout';
import {getTrendColor} from '@utils/trendStyle';
import type {CardText} from '../mappers';
import {CardTypography} from './CardTypography';

/** A longer figure leaves no room for the detail beside the name. */
const MAX_FIGURE_LENGTH_WITH_DETAIL = 13;
const FIGURE_CHARACTER_WIDTH = 9.4;

export function CardRanking({
  text: {holdings, isFigureColored},
}: {
  text: CardText;
}): ReactElement {
  const figureLength = Math.max(...holdings.map(({figure}) => figure.length));
  const hasDetailColumn = figureLength <= MAX_FIGURE_LENGTH_WITH_DETAIL;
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
          {hasDetailColumn && (
            <CardTypography
              isNumeric
              variant="caption"
              color={getTrendColor(trend)}>
              {detail}
            </CardTypography>
          )}
          <CardTypography
            isNumeric
            weight="semibold"
            align="right"
            style={
              hasDetailColumn && {
                minWidth: figureLength * FIGURE_CHARACTER_WIDTH,
              }
            }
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
