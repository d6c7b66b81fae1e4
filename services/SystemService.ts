export type HapticKind = 'step' | 'impact' | 'success' | 'error';

export interface SystemService {
  /** The ISO 4217 code for the phone's region, or null when it has none. */
  getCurrencyCode(): string | null;
  openSettings(): void;
  playHaptic(kind: HapticKind): void;
  hideSplashScreen(): void;
  /** Returns the unsubscribe function. */
  subscribeToAppState(listener: (state: 'foreground' | 'background') => void): () => void;
  /** Writes to the device's own log. Nothing leaves the phone. */
  logError(error: unknown): void;
}
