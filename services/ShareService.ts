export type SharedFileType = 'csv' | 'json' | 'zip';

/** Both methods also resolve when the player cancels the share sheet. */
export interface ShareService {
  shareFile(uri: string, type: SharedFileType): Promise<void>;
  shareText(text: string): Promise<void>;
}
