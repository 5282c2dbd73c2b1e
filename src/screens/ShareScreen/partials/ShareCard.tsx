import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppMark} from '@components/atoms/AppMark';
import {FigureText} from '@components/atoms/FigureText';
import {
  getHoldingLineStyles,
  getInvestedLineStyle,
} from '@components/molecules/ChartLine';
import {Sparkline} from '@components/molecules/Sparkline';
import {spacing} from '@constants/layout';
import {useLocalizer} from '@context/LocalizerContext';
import {useTheme} from '@context/ThemeContext';
import {listChartColumns} from '@domain/chartRange';
import type {Holding} from '@domain/scenarioResult';
import {buildChartSeries} from '@domain/valueSeries';
import {getTrendColor} from '@utils/trendStyle';
import type {CardText} from '../mappers';
import {CARD_SIZE} from './CardFrame';
import {CardRanking} from './CardRanking';
import {CardTypography} from './CardTypography';

const PADDING = spacing.xxl;
/** A longer question takes the smaller type. */
const MAX_LARGE_QUESTION_LENGTH = 70;

interface ShareCardProps {
  holdings: Holding[];
  text: CardText;
}

export function ShareCard({holdings, text}: ShareCardProps): ReactElement {
  const {t} = useLocalizer();
  const theme = useTheme();
  const [chartHeight, setChartHeight] = useState(0);
  const columns = useMemo(
    () =>
      listChartColumns(
        buildChartSeries(holdings.map(({simulation}) => simulation)),
      ),
    [holdings],
  );
  const [{figure, detail, trend}] = text.holdings;

  return (
    <View style={styles.card}>
      <CardTypography variant="overline" color="textMuted">
        {t('share.overline')}
      </CardTypography>
      <CardTypography
        variant={
          text.question.length > MAX_LARGE_QUESTION_LENGTH
            ? 'heading'
            : 'cardFigure'
        }
        numberOfLines={6}>
        {text.question}
      </CardTypography>
      <View style={styles.result}>
        {holdings.length > 1 ? (
          <CardRanking text={text} />
        ) : (
          <>
            <FigureText
              color={text.isFigureColored ? getTrendColor(trend) : 'text'}>
              {figure}
            </FigureText>
            <CardTypography
              isNumeric
              weight="semibold"
              color={getTrendColor(trend)}>
              {detail}
            </CardTypography>
          </>
        )}
        {text.workTime !== null && (
          <CardTypography variant="small" color="textMuted" numberOfLines={2}>
            {text.workTime}
          </CardTypography>
        )}
      </View>
      <View
        onLayout={({nativeEvent}) => setChartHeight(nativeEvent.layout.height)}
        style={styles.chart}>
        <Sparkline
          columns={columns}
          lineStyles={[
            ...getHoldingLineStyles(holdings, theme),
            getInvestedLineStyle(theme),
          ]}
          width={CARD_SIZE.width - 2 * PADDING}
          height={chartHeight}
        />
      </View>
      <View style={styles.footer}>
        <AppMark size={28} />
        <CardTypography variant="heading" style={styles.appName}>
          {t('common.appName')}
        </CardTypography>
        <CardTypography
          variant="caption"
          color="textMuted"
          align="right"
          style={styles.footnote}>
          {`${text.asOf}\n${t('share.disclaimer')}`}
        </CardTypography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, gap: 6, padding: PADDING},
  result: {marginTop: spacing.sm},
  chart: {flex: 1, overflow: 'hidden'},
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  appName: {flex: 1},
  footnote: {fontSize: 10, lineHeight: 13},
});
