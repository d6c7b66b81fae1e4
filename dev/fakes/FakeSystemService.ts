import type { HapticKind, SystemService } from '@/services/SystemService';

type AppStateListener = Parameters<SystemService['subscribeToAppState']>[0];

/** The members are arrow functions, because the app passes them as callbacks. */
export class FakeSystemService implements SystemService {
  currencyCode: string | null = 'USD';
  openSettingsCount = 0;
  isSplashScreenVisible = true;
  readonly haptics: HapticKind[] = [];
  readonly errors: unknown[] = [];
  private readonly appStateListeners = new Set<AppStateListener>();

  getCurrencyCode = () => this.currencyCode;

  openSettings = () => {
    this.openSettingsCount += 1;
  };

  playHaptic = (kind: HapticKind) => {
    this.haptics.push(kind);
  };

  hideSplashScreen = () => {
    this.isSplashScreenVisible = false;
  };

  logError = (error: unknown) => {
    this.errors.push(error);
  };

  subscribeToAppState = (listener: AppStateListener) => {
    this.appStateListeners.add(listener);
    return () => void this.appStateListeners.delete(listener);
  };

  emitAppState: AppStateListener = (state) => {
    this.appStateListeners.forEach((listener) => listener(state));
  };
}
