import {range} from 'd3-array';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {BrandSurface} from '@components/atoms/BrandSurface';
import {Typography} from '@components/atoms/Typography';
import {
  getInvestedLineStyle,
  type LineStyle,
} from '@components/molecules/ChartLine';
import {Sparkline} from '@components/molecules/Sparkline';
import {spacing} from '@constants/layout';
import {brandTheme} from '@constants/theme';
import {maxFontScales} from '@constants/typography';
import {useLocalizer} from '@context/LocalizerContext';
import {useMeasuredWidth} from '@utils/useMeasuredWidth';

// An illustration of DCA, not market data: a rising curve with ripples, over a straight invested line.
const INVESTED_LINE = range(0, 1, 1 / 120);
const VALUE_LINE = INVESTED_LINE.map(
  x =>
    x *
    (1 +
      1.1 * x ** 2 +
      0.13 * Math.sin(15 * x) +
      0.05 * Math.sin(67 * x) +
      0.035 * Math.sin(211 * x)),
);
const COLUMNS = [VALUE_LINE, INVESTED_LINE];
const LINE_STYLES: LineStyle[] = [
  {variant: 'area', color: brandTheme.colors.gain},
  getInvestedLineStyle(brandTheme),
];
/** In a shorter window, the full card would push the feature list out of view. */
const MIN_FULL_CARD_WINDOW_HEIGHT = 720;

export function OfferCard(): ReactElement {
  const {t} = useLocalizer();
  const [width, handleLayout] = useMeasuredWidth();
  const isCompact = useWindowDimensions().height < MIN_FULL_CARD_WINDOW_HEIGHT;
  return (
    <BrandSurface style={styles.card}>
      <Typography variant="overline" color="textMuted">
        {t('paywall.productName')}
      </Typography>
      <Typography
        role="heading"
        variant={isCompact ? 'cardFigure' : 'title'}
        maxFontSizeMultiplier={maxFontScales.constrained}>
        {t('paywall.title')}
      </Typography>
      {!isCompact && (
        <View onLayout={handleLayout} style={styles.chart}>
          <Sparkline
            columns={COLUMNS}
            lineStyles={LINE_STYLES}
            width={width}
            height={108}
          />
        </View>
      )}
    </BrandSurface>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  chart: {marginVertical: -spacing.sm},
});
