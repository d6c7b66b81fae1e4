import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/services/Services';

import { adService } from './adService';
import { DatePicker } from './DatePicker';
import { fileService } from './fileService';
import { microphoneService } from './microphoneService';
import { createNotificationService } from './notificationService';
import { photoService } from './photoService';
import { shareService } from './shareService';
import { createSystemService } from './systemService';

export function createDeviceServices(): Services {
  return {
    ads: adService,
    clock: { getNow: () => new Date() },
    files: fileService,
    microphone: microphoneService,
    notifications: createNotificationService(AsyncStorage),
    photos: photoService,
    share: shareService,
    storage: AsyncStorage,
    system: createSystemService(),
    DatePicker,
  };
}
