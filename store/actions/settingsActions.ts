import { updateSettings } from '@/domain/logbook';
import type { Settings } from '@/domain/schemas';

import type { ActionContext } from '../createActionContext';

export function createSettingsActions({
  store,
  reminders,
  getLogbook,
  createTimestamp,
  commitChange,
}: ActionContext) {
  return {
    updateSettings(changes: Partial<Settings>): void {
      if (changes.notificationsOn) reminders.requestPermission();
      if (changes.defaultRacketId) store.setState({ selectedRacketId: null });
      commitChange(updateSettings(getLogbook(), changes));
    },

    dismissBackupHint(): void {
      commitChange(updateSettings(getLogbook(), { backupHintDismissedAt: createTimestamp() }));
    },
  };
}
