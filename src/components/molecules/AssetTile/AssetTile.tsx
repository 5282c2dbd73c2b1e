import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Tile} from '@components/atoms/Tile';
import {Typography} from '@components/atoms/Typography';
import {tones, type Tone} from '@constants/theme';
import {getTicker, type Asset, type AssetType} from '@domain/asset';

const TONES_BY_TYPE: Record<AssetType, Tone> = {
  stock: 'primary',
  etf: 'neutral',
  crypto: 'warning',
};
const MAX_TICKER_LENGTH = 5;

export function AssetTile({asset}: {asset: Asset}): ReactElement {
  const tone = TONES_BY_TYPE[asset.type];
  const ticker = getTicker(asset).slice(0, MAX_TICKER_LENGTH);
  return (
    <Tile tone={tone}>
      <Typography
        variant="caption"
        weight="semibold"
        color={tones[tone].foreground}
        isFitted
        allowFontScaling={false}
        style={
          ticker.length === MAX_TICKER_LENGTH
            ? styles.longTicker
            : styles.ticker
        }>
        {ticker}
      </Typography>
    </Tile>
  );
}

const styles = StyleSheet.create({
  ticker: {fontSize: 11},
  longTicker: {fontSize: 9},
});
