import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import type {TabParamList} from '@interfaces/routes';
import {CalculateScreen} from '@screens/CalculateScreen';
import {CompareScreen} from '@screens/CompareScreen';
import {SavedScreen} from '@screens/SavedScreen';
import {SettingsScreen} from '@screens/SettingsScreen';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Calculate" component={CalculateScreen} />
      <Tab.Screen name="Compare" component={CompareScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
