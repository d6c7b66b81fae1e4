import type { Logbook } from './logbook';

const HINT_RECORD_COUNT = 25;

/** The number of records added since the last backup or dismissal, or null while it is under 25. */
export function countRecordsForBackupHint({ records, settings }: Logbook): number | null {
  const { lastBackupAt = '', backupHintDismissedAt = '' } = settings;
  const unprotectedRecords = records.filter(({ createdAt }) => createdAt > lastBackupAt);
  const unannouncedRecords = unprotectedRecords.filter(
    ({ createdAt }) => createdAt > backupHintDismissedAt,
  );
  return unannouncedRecords.length >= HINT_RECORD_COUNT ? unprotectedRecords.length : null;
}
