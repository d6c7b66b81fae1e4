import { useEffect, useRef, useState } from 'react';

import { FileRejectedError, type FileRejectionReason } from '@/store/transfer/FileRejectedError';
import type { TransferOptions } from '@/store/transfer/transferOptions';

import { useAsyncAction } from './useAsyncAction';

const REJECTION_MESSAGES: Record<FileRejectionReason, string> = {
  damagedBackup:
    'This backup is incomplete or damaged. Copy it to your phone again, or choose another.',
  foreignArchive: 'This zip file is not a Tautline backup.',
  newerVersion: 'This backup was made by a newer Tautline. Update the app, then try again.',
  dataTooLarge: 'A backup can hold up to 100 MB of records, and this one is larger.',
  photoTooLarge: 'This backup has a photo over 20 MB, which is more than Tautline can restore.',
  archiveTooLarge: 'A backup can hold up to 4 GB. Remove some photos, then try again.',
  csvTooLarge: 'This file is over 20 MB. Split it into smaller CSV files.',
  workbook:
    'This is a workbook. In your spreadsheet app, save it as CSV UTF-8, then choose that file.',
  notUtf8:
    'This file is not UTF-8 text. In your spreadsheet app, save it as CSV UTF-8, then choose that file.',
};
const FILE_SYSTEM_MESSAGE =
  'The file could not be read or written. Check that your phone has free space, then try again.';

function describeError(error: unknown): string {
  return error instanceof FileRejectedError
    ? REJECTION_MESSAGES[error.reason]
    : FILE_SYSTEM_MESSAGE;
}

/** Runs a long file operation with progress. Cancelling or unmounting aborts it without an error. */
export function useTransfer(transfer: (options: TransferOptions) => Promise<void>) {
  const [completedRatio, setCompletedRatio] = useState(0);
  const controllerRef = useRef<AbortController>(null);

  const { runAction, isRunning, hasFailed, error } = useAsyncAction(async () => {
    const controller = new AbortController();
    controllerRef.current = controller;
    setCompletedRatio(0);
    try {
      // Whole percentages, so that progress renders at most 100 times.
      await transfer({
        signal: controller.signal,
        onProgress: (ratio) => setCompletedRatio(Math.floor(100 * ratio) / 100),
      });
    } catch (transferError) {
      if (!controller.signal.aborted) throw transferError;
    }
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    startTransfer: runAction,
    cancelTransfer: () => controllerRef.current?.abort(),
    isRunning,
    completedRatio,
    errorMessage: hasFailed ? describeError(error) : undefined,
  };
}
