import { type ComponentType, useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Takes no space unless the ad service supplies a banner. */
export function AdBanner() {
  const { ads, system } = useServices();
  const [ad, setAd] = useState<{ Banner: ComponentType } | null>(null);

  useEffect(() => {
    ads.loadBanner().then(setAd, system.logError);
  }, [ads, system]);

  return ad && <ad.Banner />;
}
