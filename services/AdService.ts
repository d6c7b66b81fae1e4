import type { ComponentType } from 'react';

export interface AdService {
  /** Resolves to whether an interstitial is ready for `show`. */
  loadInterstitial(): Promise<boolean>;
  /** Resolves when the interstitial has closed. */
  show(): Promise<void>;
  /** Resolves to null when there is no banner. */
  loadBanner(): Promise<{ Banner: ComponentType } | null>;
}
