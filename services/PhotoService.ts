export type PhotoSource = 'camera' | 'gallery';

/** Photos are downscaled JPEG files, identified by their path relative to the document directory. */
export interface PhotoService {
  /** Resolves to an empty array when the player cancels. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<string[] | 'denied'>;
  /** The photos picked while Android had ended the app. */
  recoverPendingPhotos(): Promise<string[]>;
  /** The URI that an `Image` can load. */
  getDisplayUri(photoUri: string): string;
}
