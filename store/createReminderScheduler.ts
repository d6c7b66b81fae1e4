import type { StoreApi } from 'zustand/vanilla';

import { buildReminderText, getReminderTime, type ReminderChanges } from '@/domain/reminders';
import type { PermissionStatus } from '@/services/NotificationService';
import type { Services } from '@/services/Services';

import type { AppState } from './appState';
import { createTaskQueue } from './createTaskQueue';

/** Calls the notification service in order. A failure is logged, and never fails the change. */
export function createReminderScheduler(
  store: StoreApi<AppState>,
  { notifications, system }: Services,
) {
  const enqueueTask = createTaskQueue();

  function enqueueCall(call: () => Promise<void>): void {
    enqueueTask(call).catch(system.logError);
  }

  function updatePermission(readPermission: () => Promise<PermissionStatus>): void {
    enqueueCall(async () => store.setState({ notificationPermission: await readPermission() }));
  }

  return {
    refreshPermission: () => updatePermission(() => notifications.getPermission()),

    requestPermission: () => updatePermission(() => notifications.requestPermission()),

    requestPermissionOnce: () =>
      updatePermission(async () => {
        const permission = await notifications.getPermission();
        return permission === 'undetermined' ? notifications.requestPermission() : permission;
      }),

    applyChanges({ racketIdsToCancel, racketsToSchedule }: ReminderChanges): void {
      for (const racketId of racketIdsToCancel) enqueueCall(() => notifications.cancel(racketId));
      for (const racket of racketsToSchedule) {
        const reminderTime = getReminderTime(store.getState().today);
        enqueueCall(async () => {
          if (store.getState().notificationPermission !== 'granted') return;
          await notifications.schedule(reminderTime, buildReminderText(racket), racket.id);
        });
      }
    },
  };
}
