import type { ComponentType } from 'react';

import type { AdService } from './AdService';
import type { FileService } from './FileService';
import type { MicrophoneService } from './MicrophoneService';
import type { NotificationService } from './NotificationService';
import type { PhotoService } from './PhotoService';
import type { ShareService } from './ShareService';
import type { StorageService } from './StorageService';
import type { SystemService } from './SystemService';

export interface Clock {
  getNow(): Date;
}

/** The picker is open for as long as it is mounted. Dates are "YYYY-MM-DD". */
export interface DatePickerProps {
  title: string;
  initialDate: string;
  maxDate: string;
  /** Called without a date when the player cancels. */
  onClose(date?: string): void;
}

export interface Services {
  ads: AdService;
  clock: Clock;
  files: FileService;
  microphone: MicrophoneService;
  notifications: NotificationService;
  photos: PhotoService;
  share: ShareService;
  storage: StorageService;
  system: SystemService;
  DatePicker: ComponentType<DatePickerProps>;
}
