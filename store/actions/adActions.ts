import { updateSettings } from '@/domain/logbook';

import type { ActionContext } from '../createActionContext';

const LOAD_TIMEOUT_MS = 3_000;
const MIN_INTERVAL_MS = 10 * 60_000;

export function createAdActions({
  services: { ads, clock, system },
  getLogbook,
  commitChange,
}: ActionContext) {
  function isInterstitialDue(): boolean {
    const { lastAdShownAt } = getLogbook().settings;
    // The absolute value covers a clock that has been set back.
    return (
      !lastAdShownAt ||
      Math.abs(clock.getNow().getTime() - Date.parse(lastAdShownAt)) >= MIN_INTERVAL_MS
    );
  }

  function restartInterval(): void {
    commitChange(updateSettings(getLogbook(), { lastAdShownAt: clock.getNow().toISOString() }));
  }

  function loadWithinTimeout(): Promise<boolean> {
    return new Promise((resolve, reject) => {
      const timeout = setTimeout(() => resolve(false), LOAD_TIMEOUT_MS);
      ads
        .loadInterstitial()
        .then(resolve, reject)
        .finally(() => clearTimeout(timeout));
    });
  }

  return {
    /** Resolves when the report can open, whatever the ad service does. */
    async showInterstitialIfDue(): Promise<void> {
      if (!isInterstitialDue()) return;
      // The interval limits requests as well as impressions.
      restartInterval();
      try {
        if (!(await loadWithinTimeout())) return;
        restartInterval();
        await ads.show();
      } catch (error) {
        system.logError(error);
      }
    },
  };
}
