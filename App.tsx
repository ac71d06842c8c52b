import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary, ToastHost } from './src/components/shared';
import { AppNavigator, type AppNavigatorProps } from './src/navigation/AppNavigator';
import { watchDeviceState } from './src/services/api/connectivity';
import { queryClient } from './src/services/query/queryClient';
import { ServicesProvider, type Services } from './src/services/ServicesProvider';
import { restoreSession, unloadSession } from './src/services/session.service';
import { colors } from './src/theme';

interface AppProps extends AppNavigatorProps {
  services: Services;
}

export function App({ services, initialState }: AppProps) {
  const { apiBaseUrl, tokenStorage } = services;

  useEffect(watchDeviceState, []);
  useEffect(() => {
    void restoreSession(apiBaseUrl, tokenStorage);
    return unloadSession;
  }, [apiBaseUrl, tokenStorage]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider services={services}>
          <QueryClientProvider client={queryClient}>
            <StatusBar barStyle="dark-content" />
            <CrashBoundary onReset={() => queryClient.clear()}>
              <AppNavigator initialState={initialState} />
            </CrashBoundary>
            <ToastHost />
          </QueryClientProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
