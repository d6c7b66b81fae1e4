import type { NotificationService, PermissionStatus } from '@/services/NotificationService';

export class FakeNotificationService implements NotificationService {
  permission: PermissionStatus = 'undetermined';
  promptAnswer: PermissionStatus = 'granted';
  promptCount = 0;
  scheduleCount = 0;
  readonly pendingById = new Map<string, { at: Date; body: string }>();
  private listener: ((id: string) => void) | null = null;
  private launchId: string | null = null;

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    this.promptCount += 1;
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  async schedule(at: Date, body: string, id: string): Promise<void> {
    this.scheduleCount += 1;
    this.pendingById.set(id, { at, body });
  }

  async cancel(id: string): Promise<void> {
    this.pendingById.delete(id);
  }

  subscribeToOpened(listener: (id: string) => void): () => void {
    this.listener = listener;
    if (this.launchId) listener(this.launchId);
    this.launchId = null;
    return () => {
      this.listener = null;
    };
  }

  /** Simulates a tap on a notification, whether or not the app is running. */
  openNotification(id: string): void {
    if (this.listener) this.listener(id);
    else this.launchId = id;
  }
}
