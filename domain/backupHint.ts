import type { Logbook } from './logbook';

const HINT_RECORD_COUNT = 25;

/** The number of records added since the last backup or dismissal, or null while it is under 25. */
export function countRecordsForBackupHint({ records, settings }: Logbook): number | null {
  const { lastBackupAt = '', backupHintDismissedAt = '' } = settings;
  const recordsSinceBackup = records.filter(({ createdAt }) => createdAt > lastBackupAt);
  const recordsSinceDismissal = recordsSinceBackup.filter(
    ({ createdAt }) => createdAt > backupHintDismissedAt,
  );
  return recordsSinceDismissal.length >= HINT_RECORD_COUNT ? recordsSinceBackup.length : null;
}
