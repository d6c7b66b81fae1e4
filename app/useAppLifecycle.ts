import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useActions } from '@/contexts/StoreContext';

/** Catches midnight while the app stays open. */
const DATE_CHECK_INTERVAL_MS = 60_000;

/** Loads the data, and keeps the date and the notification permission current. */
export function useAppLifecycle(): void {
  const { system } = useServices();
  const actions = useActions();

  useEffect(() => {
    void actions.loadData();
  }, [actions]);

  useEffect(() => {
    const interval = setInterval(actions.refreshDate, DATE_CHECK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [actions]);

  useEffect(
    () =>
      system.subscribeToAppState((appState) => {
        // Retries a failed save before the system can end the app, and after the player frees space.
        void actions.savePendingChanges();
        if (appState === 'background') return;
        actions.refreshDate();
        actions.refreshNotificationPermission();
      }),
    [actions, system],
  );
}
