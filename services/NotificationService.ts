export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** A notification's id is the id of its racket. */
export interface NotificationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Replaces the pending notification with the same `id`. */
  schedule(at: Date, body: string, id: string): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also reports the notification that launched the app. Returns the unsubscribe function. */
  subscribeToOpened(listener: (id: string) => void): () => void;
}
