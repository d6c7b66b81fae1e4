import type { Services } from '@/services/Services';

import { FakeAdService } from './FakeAdService';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeFileService } from './FakeFileService';
import { FakeMicrophoneService } from './FakeMicrophoneService';
import { FakeNotificationService } from './FakeNotificationService';
import { FakePhotoService } from './FakePhotoService';
import { FakeShareService } from './FakeShareService';
import { FakeStorageService } from './FakeStorageService';
import { FakeSystemService } from './FakeSystemService';

export function createFakeServices() {
  const files = new FakeFileService();
  return {
    ads: new FakeAdService('refuse'),
    clock: { getNow: () => new Date() },
    files,
    microphone: new FakeMicrophoneService('taps'),
    notifications: new FakeNotificationService(),
    photos: new FakePhotoService(files),
    share: new FakeShareService(files),
    storage: new FakeStorageService(),
    system: new FakeSystemService(),
    DatePicker: FakeDatePicker,
  } satisfies Services;
}
