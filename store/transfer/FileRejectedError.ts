export type FileRejectionReason =
  | 'damagedBackup'
  | 'foreignArchive'
  | 'newerVersion'
  | 'dataTooLarge'
  | 'photoTooLarge'
  | 'archiveTooLarge'
  | 'csvTooLarge'
  | 'workbook'
  | 'notUtf8';

/** A problem with a file's content, as opposed to a failure to read or write it. */
export class FileRejectedError extends Error {
  constructor(
    readonly reason: FileRejectionReason,
    detail: string,
  ) {
    super(`${reason}: ${detail}`);
  }
}

export function assertWithinLimit(value: number, limit: number, reason: FileRejectionReason): void {
  if (value > limit) throw new FileRejectedError(reason, `${value} exceeds the limit of ${limit}`);
}
