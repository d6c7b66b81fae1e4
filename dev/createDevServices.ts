import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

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

async function createPlatformServices(options: DevOptions): Promise<Services> {
  if (Platform.OS === 'web') return createBrowserServices(options);
  // Imported late, because device packages warn or throw when a browser loads them.
  const { createDeviceServices } = await import('@/device/createDeviceServices');
  return createDeviceServices();
}

export async function createDevServices(options: DevOptions): Promise<Services> {
  const services = await createPlatformServices(options);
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
  return services;
}
