import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {tones, type Tone} from '@constants/theme';
import {useTheme} from '@context/ThemeContext';

interface TileProps {
  tone: Tone;
  size?: number;
  children: ReactNode;
}

/** A decorative rounded square. */
export function Tile({tone, size = 40, children}: TileProps): ReactElement {
  const {colors} = useTheme();
  const backgroundColor = colors[tones[tone].background];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {width: size, height: size, borderRadius: size * 0.3, backgroundColor},
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
