import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type * as Device from '@/device/createDeviceServices';
import type { Services } from '@/services/Services';
import type { StorageService } from '@/services/StorageService';

import { createBrowserServices } from './browser/createBrowserServices';
import type { DevOptions } from './devOptions';
import { FakeAdService } from './fakes/FakeAdService';
import { FakeMicrophoneService } from './fakes/FakeMicrophoneService';
import { FakeStorageService } from './fakes/FakeStorageService';
import { seedSampleData } from './sampleData/seedSampleData';

/** Gives each data set its own keys in AsyncStorage. */
function createPrefixedStorage(prefix: string): StorageService {
  return {
    getAllKeys: async () =>
      (await AsyncStorage.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    setItem: (key, value) => AsyncStorage.setItem(prefix + key, value),
    multiSet: (entries) =>
      AsyncStorage.multiSet(entries.map(([key, value]) => [prefix + key, value])),
    multiRemove: (keys) => AsyncStorage.multiRemove(keys.map((key) => prefix + key)),
  };
}

function createPlatformServices(options: DevOptions): Services {
  if (Platform.OS === 'web') return createBrowserServices(options);
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- A browser must not load device packages.
  const device: typeof Device = require('@/device/createDeviceServices');
  return device.createDeviceServices();
}

export async function createDevServices(options: DevOptions): Promise<Services> {
  const services = createPlatformServices(options);
  if (options.ads) services.ads = new FakeAdService(options.ads);
  if (options.microphone) services.microphone = new FakeMicrophoneService(options.microphone);

  const isPersistent = ['season', 'empty'].includes(options.data) && options.storage !== 'failing';
  const memoryStorage = new FakeStorageService();
  services.storage = isPersistent
    ? createPrefixedStorage(`${options.data}-${options.unit}:`)
    : memoryStorage;

  if ((await services.storage.getAllKeys()).length === 0) {
    // The sample photos are SVG, which only a browser displays.
    await seedSampleData(services, { ...options, hasPhotos: Platform.OS === 'web' });
  }
  if (options.storage === 'failing') memoryStorage.remainingWriteCount = 0;
  if (options.storage === 'stalled') services.storage.getItem = () => new Promise(() => {});
  return services;
}
