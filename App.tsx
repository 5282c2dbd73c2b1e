import type {ReactElement} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {lightTheme} from '@constants/theme';
import {PresentationProvider} from '@context/PresentationProvider';
import {RuntimeProvider} from '@context/RuntimeContext';
import {useStartup} from '@hooks/useStartup';
import type {Services} from '@interfaces/services';
import {RootNavigator} from '@navigation/RootNavigator';
import {FatalErrorScreen} from '@screens/FatalErrorScreen';

interface AppProps {
  services: Services;
}

function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  return <FatalErrorScreen cause="crash" onRecover={resetErrorBoundary} />;
}

/** While storage loads, the root view's colour continues the launch screen. */
function Startup({services}: AppProps): ReactElement | null {
  const startup = useStartup(services);
  switch (startup.status) {
    case 'loading':
      return null;
    case 'failed':
      return <FatalErrorScreen cause="storage" onRecover={startup.retry} />;
    case 'ready':
      return (
        <RuntimeProvider runtime={startup.runtime}>
          <RootNavigator />
        </RuntimeProvider>
      );
  }
}

export default function App({services}: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        {/* For the error screens, which cannot rely on stored settings. */}
        <PresentationProvider
          services={services}
          appearance="light"
          language="system">
          <ErrorBoundary
            FallbackComponent={CrashScreen}
            onError={error => services.crashReporter.reportError(error)}>
            <Startup services={services} />
          </ErrorBoundary>
        </PresentationProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: lightTheme.colors.background},
});
