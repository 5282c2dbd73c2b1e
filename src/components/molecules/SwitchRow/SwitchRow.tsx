import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {durationsMs, radius} from '@constants/layout';
import {useTheme} from '@context/ThemeContext';
import {ListRow} from '../ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so that it is one large target with one label. */
export function SwitchRow({
  title,
  subtitle,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  const {colors} = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: durationsMs.short,
        }),
      },
    ],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={title}
      subtitle={subtitle}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          style={[
            styles.track,
            {backgroundColor: isOn ? colors.primary : colors.inactive},
          ]}>
          <Animated.View
            style={[
              styles.thumb,
              {backgroundColor: colors.surface},
              thumbPosition,
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {width: 48, padding: 3, borderRadius: radius.full},
  thumb: {width: 22, height: 22, borderRadius: radius.full},
});
