import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useStore} from 'zustand';
import {useRuntime} from '@context/RuntimeContext';
import {useTheme} from '@context/ThemeContext';
import {useIncomingLinks} from '@hooks/links/useIncomingLinks';
import type {RootParamList} from '@interfaces/routes';
import {AssetPickerScreen} from '@screens/AssetPickerScreen';
import {CalculationDetailsScreen} from '@screens/CalculationDetailsScreen';
import {OnboardingScreen} from '@screens/OnboardingScreen';
import {PaywallScreen} from '@screens/PaywallScreen';
import {PrivacyPolicyScreen} from '@screens/PrivacyPolicyScreen';
import {ResultScreen} from '@screens/ResultScreen';
import {ShareScreen} from '@screens/ShareScreen';
import {SnackbarHost} from './SnackbarHost';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

function renderScreenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return (
    <>
      {children}
      <SnackbarHost />
    </>
  );
}

export function RootStack(): ReactElement {
  const {isDark} = useTheme();
  const isMotionReduced = useReducedMotion();
  const isOnboarded = useStore(
    useRuntime().settingsStore,
    state => state.settings.onboarded,
  );
  useIncomingLinks(isOnboarded);

  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        statusBarStyle: isDark ? 'light' : 'dark',
        animation: isMotionReduced ? 'none' : 'default',
        // The back swipe starts only at the screen's edge, so it does not take a chart scrub.
        fullScreenGestureEnabled: false,
      }}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Result" component={ResultScreen} />
          <Stack.Screen
            name="CalculationDetails"
            component={CalculationDetailsScreen}
          />
          <Stack.Group
            screenOptions={{
              presentation: 'fullScreenModal',
              animation: isMotionReduced ? 'none' : 'slide_from_bottom',
            }}>
            <Stack.Screen name="AssetPicker" component={AssetPickerScreen} />
            <Stack.Screen name="Share" component={ShareScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      <Stack.Screen name="PrivacyPolicy" component={PrivacyPolicyScreen} />
    </Stack.Navigator>
  );
}
