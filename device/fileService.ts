import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';

import type { FileService } from '@/services/FileService';

async function runWithHandle<Result>(
  file: File,
  mode: FileMode,
  operation: (handle: FileHandle) => Promise<Result>,
): Promise<Result> {
  const handle = file.open(mode);
  try {
    return await operation(handle);
  } finally {
    handle.close();
  }
}

async function removeIfExists(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
}

export const fileService: FileService = {
  getDocumentUri: (relativePath) => Paths.join(Paths.document, relativePath),

  getCacheUri: (relativePath) => Paths.join(Paths.cache, relativePath),

  async getSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  async listFileNames(directoryUri) {
    const directory = new Directory(directoryUri);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  async readBytes(uri, offset, length) {
    return runWithHandle(new File(uri), FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    });
  },

  async appendBytes(uri, bytes) {
    const file = new File(uri);
    // iOS cannot open a handle on a file that does not exist.
    if (!file.exists) file.create({ intermediates: true });
    await runWithHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
  },

  async moveFile(sourceUri, destinationUri) {
    const destination = new File(destinationUri);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(destination);
  },

  removeFile: (uri) => removeIfExists(new File(uri)),

  removeDirectory: (uri) => removeIfExists(new Directory(uri)),

  async pickFile() {
    // Any type, because Android providers disagree on the MIME types of CSV and zip files.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    return assets?.[0]?.uri ?? null;
  },
};
