import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type AccessibilityProps,
} from 'react-native';
import {Icon} from '@components/atoms/Icon';
import {Touchable} from '@components/atoms/Touchable';
import {Typography} from '@components/atoms/Typography';
import type {IconName} from '@constants/icons';
import {radius, spacing} from '@constants/layout';
import {brandTheme} from '@constants/theme';
import {useLocalizer} from '@context/LocalizerContext';
import {ThemeContext} from '@context/ThemeContext';
import type {TabParamList} from '@interfaces/routes';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, IconName> = {
  Calculate: 'calculator',
  Compare: 'chart',
  Saved: 'bookmark',
  Settings: 'settings',
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {t} = useLocalizer();

  /** iOS has no trait for a tab, so there the label of a button states it. */
  function getRoleProps(name: TabName, index: number): AccessibilityProps {
    if (Platform.OS !== 'ios') {
      return {role: 'tab'};
    }
    return {
      role: 'button',
      'aria-label': t('common.tabLabel', {
        name: t(`tabs.${name}`),
        position: index + 1,
        total: state.routes.length,
      }),
    };
  }

  return (
    <ThemeContext value={brandTheme}>
      <View
        role="tablist"
        style={[
          styles.bar,
          {paddingBottom: Math.max(insets.bottom, spacing.sm)},
        ]}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const isSelected = index === state.index;
          const color = isSelected ? 'text' : 'textMuted';
          return (
            <Touchable
              key={route.key}
              {...getRoleProps(name, index)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name, route.params)}
              style={styles.tab}>
              <View
                style={[
                  styles.indicator,
                  {
                    backgroundColor:
                      brandTheme.colors[isSelected ? 'background' : 'surface'],
                  },
                ]}>
                <Icon name={TAB_ICONS[name]} color={color} size={17} />
              </View>
              <Typography
                isFitted
                variant="caption"
                weight="medium"
                color={color}>
                {t(`tabs.${name}`)}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: brandTheme.colors.surface,
  },
  tab: {flex: 1, alignItems: 'center', gap: 2},
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
});
