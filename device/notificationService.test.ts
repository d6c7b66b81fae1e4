import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { FakeStorageService } from '@/dev/fakes/FakeStorageService';

import { createNotificationService } from './notificationService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

let service;

beforeEach(() => {
  jest.clearAllMocks();
  service = createNotificationService(new FakeStorageService());
});

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('before any prompt, the response %j means %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await service.getPermission()).toBe(expected);
});

test('one refusal means denied, although Android would prompt again', async () => {
  const response = { status: 'denied', canAskAgain: true };
  Notifications.requestPermissionsAsync.mockResolvedValue(response);
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect([await service.requestPermission(), await service.getPermission()]).toEqual([
    'denied',
    'denied',
  ]);
});

test("a notification is scheduled and cancelled under its racket's id", async () => {
  const date = new Date('2027-01-09T09:00');
  await service.schedule(date, 'Body', 'racket');
  await service.cancel('racket');

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'racket',
    content: { title: 'Check your strings', body: 'Body' },
    trigger: { type: 'date', date, channelId: 'restring-reminders' },
  });
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('racket');
});

test('the channel is created on Android only', async () => {
  await service.schedule(new Date(), 'Body', 'racket');
  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['restring-reminders'] : []);
});

test('a failure to schedule rejects', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Scheduling failed'));
  await expect(service.schedule(new Date(), 'Body', 'racket')).rejects.toThrow('Scheduling failed');
});

test('the launch response and later responses are reported', () => {
  const createResponse = (identifier) => ({ notification: { request: { identifier } } });
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse('launch'));
  service.subscribeToOpened(listener);
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](createResponse('later'));
  expect(listener.mock.calls).toEqual([['launch'], ['later']]);
});
