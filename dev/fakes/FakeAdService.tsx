import { Notice } from '@/components/Notice';
import type { AdService } from '@/services/AdService';

import { waitForDelay } from './waitForDelay';

export const AD_BEHAVIORS = ['quick', 'slow', 'fail', 'refuse'] as const;

const LOAD_DELAYS_MS = { quick: 200, slow: 5_000 };
const DISPLAY_DURATION_MS = 1_000;

function Banner() {
  return <Notice icon="megaphone-outline" message="Sample banner ad" />;
}

export class FakeAdService implements AdService {
  requestCount = 0;
  impressionCount = 0;

  constructor(public behavior: (typeof AD_BEHAVIORS)[number]) {}

  loadInterstitial(): Promise<boolean> {
    this.requestCount += 1;
    return this.loadAd();
  }

  async show(): Promise<void> {
    this.impressionCount += 1;
    await waitForDelay(DISPLAY_DURATION_MS);
  }

  async loadBanner() {
    return (await this.loadAd()) ? { Banner } : null;
  }

  private async loadAd(): Promise<boolean> {
    if (this.behavior === 'fail') throw new Error('The ad network is unreachable');
    if (this.behavior === 'refuse') return false;
    await waitForDelay(LOAD_DELAYS_MS[this.behavior]);
    return true;
  }
}
