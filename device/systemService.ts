import * as Haptics from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import type { HapticKind, SystemService } from '@/services/SystemService';

const HAPTICS: Record<HapticKind, () => Promise<void>> = {
  step: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

function logError(error: unknown): void {
  console.warn(error);
}

/** Holds the splash screen from now until `hideSplashScreen`. */
export function createSystemService(): SystemService {
  SplashScreen.preventAutoHideAsync().catch(logError);

  return {
    getCurrencyCode: () => getLocales()[0].currencyCode,
    openSettings: () => void openSettings().catch(logError),
    playHaptic: (kind) => void HAPTICS[kind]().catch(logError),
    hideSplashScreen: () => SplashScreen.hide(),
    logError,

    subscribeToAppState(listener) {
      // iOS is "inactive" under a permission prompt or Control Centre, which is neither state.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener('foreground');
        if (state === 'background') listener('background');
      });
      return () => subscription.remove();
    },
  };
}
