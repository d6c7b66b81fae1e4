import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Logo } from '@/components/Logo';
import { colors } from '@/constants/colors';
import { FONT_ASSETS } from '@/constants/typography';
import { ServicesContext, useServices } from '@/contexts/ServicesContext';
import { StoreContext, useAppState } from '@/contexts/StoreContext';
import type { Services } from '@/services/Services';
import { createAppStore } from '@/store/createAppStore';

import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { useAppLifecycle } from './useAppLifecycle';

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoreContext value={store}>
            <AppContent />
          </StoreContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent() {
  const { system } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isDataLoaded = useAppState(({ status }) => status !== 'loading');
  const isReady = isDataLoaded && (areFontsLoaded || fontError !== null);

  useAppLifecycle();
  useEffect(() => {
    if (isReady) system.hideSplashScreen();
  }, [isReady, system]);

  if (!isReady) {
    return (
      <View style={styles.loading} accessible role="progressbar" aria-label="Loading Tautline">
        <Logo size={120} />
      </View>
    );
  }
  return (
    <ErrorBoundary onError={system.logError}>
      <RootNavigator />
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
