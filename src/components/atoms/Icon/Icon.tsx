import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {icons, type IconName} from '@constants/icons';
import type {ColorName} from '@constants/theme';
import {useTheme} from '@context/ThemeContext';

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

function DecorativeIcon({
  name,
  color = 'text',
  size = 16,
}: IconProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icons[name]} color={colors[color]} size={size} />
    </View>
  );
}

/** Memoised, since Font Awesome rebuilds the icon's element tree on each render. */
export const Icon = memo(DecorativeIcon);
