import type {Theme} from '@constants/theme';
import type {Holding} from '@domain/scenarioResult';
import {getTrend} from '@domain/trend';
import {getTrendColor} from '@utils/trendStyle';
import type {LineStyle} from './ChartLine';

export function getGainLineStyle(gain: number, {colors}: Theme): LineStyle {
  return {variant: 'area', color: colors[getTrendColor(getTrend(gain))]};
}

export function getInvestedLineStyle({colors}: Theme): LineStyle {
  return {variant: 'dashed', color: colors.textMuted};
}

/** One holding is coloured by its gain or loss, and several by rank. */
export function getHoldingLineStyles(
  holdings: Holding[],
  theme: Theme,
): LineStyle[] {
  return holdings.length === 1
    ? [getGainLineStyle(holdings[0].simulation.gain, theme)]
    : holdings.map((_, index) => ({
        variant: 'line',
        color: theme.seriesColors[index],
      }));
}
