export interface FileService {
  getDocumentUri(relativePath: string): string;
  getCacheUri(relativePath: string): string;
  /** The size in bytes, or null when the file does not exist. */
  getSize(uri: string): Promise<number | null>;
  /** Empty when the directory does not exist. */
  listFileNames(directoryUri: string): Promise<string[]>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(uri: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates the file and its directories when they do not exist. */
  appendBytes(uri: string, bytes: Uint8Array): Promise<void>;
  /** Creates the directories of `destinationUri`, which must not exist. */
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  removeFile(uri: string): Promise<void>;
  /** Recursive. Does nothing when the directory does not exist. */
  removeDirectory(uri: string): Promise<void>;
  /** Resolves to the URI of a copy that the caller removes, or to null when the player cancels. */
  pickFile(): Promise<string | null>;
}
