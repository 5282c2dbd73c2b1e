import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Typography} from '@components/atoms/Typography';
import {radius} from '@constants/layout';
import {useTheme} from '@context/ThemeContext';

interface RankBadgeProps {
  /** 0 is the first rank. */
  index: number;
  size?: number;
}

/** A comparison's rank, in the colour of that asset's line. */
export function RankBadge({index, size = 28}: RankBadgeProps): ReactElement {
  const {seriesColors} = useTheme();
  return (
    <View
      style={[
        styles.badge,
        {width: size, height: size, backgroundColor: seriesColors[index]},
      ]}>
      <Typography
        variant="caption"
        weight="semibold"
        color="onPrimary"
        allowFontScaling={false}>
        {index + 1}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
