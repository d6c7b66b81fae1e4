import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationService } from '@/services/NotificationService';
import type { StorageService } from '@/services/StorageService';

const CHANNEL_ID = 'restring-reminders';
const PERMISSION_REQUESTED_KEY = 'tautline/notification-permission-requested';

/** Android 13 and later show the permission prompt only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Restring reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export function createNotificationService(storage: StorageService): NotificationService {
  // Without a handler, a notification that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      if (status === 'granted') return 'granted';
      if (status === 'undetermined') return 'undetermined';
      // Android reports "denied" with `canAskAgain` both before the first prompt and after one refusal.
      const wasRequested = (await storage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
      return canAskAgain && !wasRequested ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      await createChannel();
      const { status } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return status === 'granted' ? 'granted' : 'denied';
    },

    async schedule(at, body, id) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title: 'Check your strings', body },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    subscribeToOpened(listener) {
      function reportResponse(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        // Otherwise the next subscription would report the same response again.
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }

      reportResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
      return () => subscription.remove();
    },
  };
}
