import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useRuntime} from '@context/RuntimeContext';
import {useTheme} from '@context/ThemeContext';
import {RootStack} from './RootStack';

export function RootNavigator(): ReactElement {
  const {dismissMessage} = useRuntime().snackbarStore.getState();
  const {isDark, colors} = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {...DefaultTheme.colors, background: colors.background},
  };
  return (
    <NavigationContainer theme={theme} onStateChange={dismissMessage}>
      <RootStack />
    </NavigationContainer>
  );
}
