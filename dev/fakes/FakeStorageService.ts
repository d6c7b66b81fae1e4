import type { StorageService } from '@/services/StorageService';

/** In-memory storage whose multi-key calls, as on iOS, write one key at a time. */
export class FakeStorageService implements StorageService {
  readonly values: Map<string, string>;
  /** Every set or removal of one key uses one up. At 0, they all fail. */
  remainingWriteCount = Infinity;
  /** Android fails to read a value above about 2 MB. */
  maxValueBytes: number | null = null;

  constructor(entries: Iterable<[string, string]> = []) {
    this.values = new Map(entries);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    const value = this.values.get(key) ?? null;
    if (
      value &&
      this.maxValueBytes &&
      new TextEncoder().encode(value).length > this.maxValueBytes
    ) {
      throw new Error(`The value of ${key} exceeds maxValueBytes (${this.maxValueBytes})`);
    }
    return value;
  }

  setItem(key: string, value: string): Promise<void> {
    return this.multiSet([[key, value]]);
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    for (const [key, value] of entries) {
      this.countWrite(key);
      this.values.set(key, value);
    }
  }

  async multiRemove(keys: string[]): Promise<void> {
    for (const key of keys) {
      this.countWrite(key);
      this.values.delete(key);
    }
  }

  private countWrite(key: string): void {
    if (this.remainingWriteCount <= 0) throw new Error(`remainingWriteCount is 0 at ${key}`);
    this.remainingWriteCount -= 1;
  }
}
