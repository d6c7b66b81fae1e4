import type { RecordFormValues } from '@/domain/forms/recordForm';
import { EMPTY_LOGBOOK, type Logbook } from '@/domain/logbook';
import type { PermissionStatus } from '@/services/NotificationService';

import type { Manifest } from './persistence/manifest';
import type { StoredLogbook } from './persistence/readStorage';

export interface AppState {
  /** Nothing is written to storage unless this is "ready". */
  status: 'loading' | StoredLogbook['status'];
  /** For the status "unreadable", the part that could be read. */
  logbook: Logbook;
  today: string;
  /** Null until the player chooses a racket: the default racket applies. */
  selectedRacketId: string | null;
  recordDraft: RecordFormValues | null;
  hasSaveError: boolean;
  notificationPermission: PermissionStatus;
  /** What "Undo restore" would bring back. */
  replacedData: Manifest['replaced'];
  hasDamagedData: boolean;
}

export function createInitialState(today: string): AppState {
  return {
    status: 'loading',
    logbook: EMPTY_LOGBOOK,
    today,
    selectedRacketId: null,
    recordDraft: null,
    hasSaveError: false,
    notificationPermission: 'undetermined',
    replacedData: undefined,
    hasDamagedData: false,
  };
}
