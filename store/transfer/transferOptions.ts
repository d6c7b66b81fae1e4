export interface TransferOptions {
  signal?: AbortSignal;
  onProgress?(completedRatio: number): void;
}

/** Throws when the transfer has been cancelled. */
export function reportProgress(
  { signal, onProgress }: TransferOptions,
  completedRatio: number,
): void {
  if (signal?.aborted) throw new Error('The transfer was aborted by its signal');
  onProgress?.(completedRatio);
}
