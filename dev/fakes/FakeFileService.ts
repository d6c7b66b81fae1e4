import { createId } from '@/domain/ids';
import { sumBy } from '@/domain/numbers';
import type { FileService } from '@/services/FileService';

import { waitForDelay } from './waitForDelay';

type Bytes = Uint8Array<ArrayBuffer>;

/** An in-memory file system. */
export class FakeFileService implements FileService {
  private readonly chunksByUri = new Map<string, Bytes[]>();
  documentDirectory = 'file:///documents/';
  freeBytes = Infinity;
  readLatencyMs = 0;
  /** Supplies the content of the file that the player picks. Null cancels the picker. */
  chooseContent: () => Promise<Uint8Array | null> = async () => null;

  getDocumentUri(relativePath: string): string {
    return this.documentDirectory + relativePath;
  }

  getCacheUri(relativePath: string): string {
    return `file:///cache/${relativePath}`;
  }

  listUris(prefix = ''): string[] {
    return [...this.chunksByUri.keys()].filter((uri) => uri.startsWith(prefix));
  }

  writeFile(uri: string, bytes: Uint8Array): void {
    this.chunksByUri.set(uri, [new Uint8Array(bytes)]);
  }

  readFile(uri: string): Bytes {
    const chunks = this.chunksByUri.get(uri);
    if (!chunks?.[0]) throw new Error(`${uri} does not exist`);
    if (chunks.length === 1) return chunks[0];

    const bytes = new Uint8Array(sumBy(chunks, ({ length }) => length));
    let offset = 0;
    for (const chunk of chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    this.chunksByUri.set(uri, [bytes]);
    return bytes;
  }

  async getSize(uri: string): Promise<number | null> {
    return this.chunksByUri.has(uri) ? this.readFile(uri).length : null;
  }

  async listFileNames(directoryUri: string): Promise<string[]> {
    return this.listUris(`${directoryUri}/`).map((uri) => uri.slice(directoryUri.length + 1));
  }

  async readBytes(uri: string, offset: number, length: number): Promise<Uint8Array> {
    if (this.readLatencyMs > 0) await waitForDelay(this.readLatencyMs);
    return this.readFile(uri).slice(offset, offset + length);
  }

  async appendBytes(uri: string, bytes: Uint8Array): Promise<void> {
    if (bytes.length > this.freeBytes)
      throw new Error(`ENOSPC: ${bytes.length} bytes exceed freeBytes`);
    this.freeBytes -= bytes.length;
    this.chunksByUri.set(uri, (this.chunksByUri.get(uri) ?? []).concat([new Uint8Array(bytes)]));
  }

  async moveFile(sourceUri: string, destinationUri: string): Promise<void> {
    if (this.chunksByUri.has(destinationUri)) throw new Error(`${destinationUri} already exists`);
    this.writeFile(destinationUri, this.readFile(sourceUri));
    this.chunksByUri.delete(sourceUri);
  }

  async removeFile(uri: string): Promise<void> {
    this.chunksByUri.delete(uri);
  }

  async removeDirectory(directoryUri: string): Promise<void> {
    for (const uri of this.listUris(`${directoryUri}/`)) this.chunksByUri.delete(uri);
  }

  async pickFile(): Promise<string | null> {
    const content = await this.chooseContent();
    if (!content) return null;
    const uri = this.getCacheUri(`picked/${createId()}`);
    this.writeFile(uri, content);
    return uri;
  }
}
