import type { AdService } from '@/services/AdService';

/** No ad network has been chosen, so there is never an ad to show. */
export const adService: AdService = {
  loadInterstitial: () => Promise.resolve(false),
  show: () => Promise.resolve(),
  loadBanner: () => Promise.resolve(null),
};
