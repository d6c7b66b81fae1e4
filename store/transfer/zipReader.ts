import { buf as computeCrc32 } from 'crc-32';
import { Inflate } from 'fflate';

import type { FileService } from '@/services/FileService';

import { FileRejectedError } from './FileRejectedError';

// fflate's streaming `Unzip` ends a streamed entry at the first bytes that look like a zip
// signature, which a photo can contain, and it verifies no checksum. So entries are located through
// the archive's central directory. The field offsets are those of the zip format's three records.

const END_RECORD = { signature: 0x06054b50, length: 22, maxCommentLength: 0xffff };
const DIRECTORY_HEADER_LENGTH = 46;
const LOCAL_HEADER_LENGTH = 30;
const MAX_DIRECTORY_BYTES = 16_000_000;
/** Deflate expands by at most 1,032 times, which bounds the output of one slice to 17 MB. */
const INFLATE_SLICE_BYTES = 16 * 1024;

export interface ZipEntry {
  /** The declared size after inflation. `readContent` never returns more. */
  size: number;
  readContent(): Promise<Uint8Array>;
}

interface EntryHeader {
  name: string;
  isCompressed: boolean;
  crc32: number;
  compressedSize: number;
  size: number;
  localHeaderOffset: number;
}

type ReadRange = (offset: number, length: number) => Promise<Uint8Array>;

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function assertIntact(condition: boolean, detail: string): void {
  if (!condition) throw new FileRejectedError('damagedBackup', detail);
}

async function readDirectory(readRange: ReadRange, archiveSize: number): Promise<Uint8Array> {
  const tailLength = Math.min(archiveSize, END_RECORD.length + END_RECORD.maxCommentLength);
  const tail = createView(await readRange(archiveSize - tailLength, tailLength));
  let offset = tailLength - END_RECORD.length;
  while (offset >= 0 && tail.getUint32(offset, true) !== END_RECORD.signature) offset -= 1;
  assertIntact(offset >= 0, 'the end of central directory record is missing');

  const directoryLength = tail.getUint32(offset + 12, true);
  assertIntact(
    directoryLength <= MAX_DIRECTORY_BYTES,
    `the central directory has ${directoryLength} bytes`,
  );
  return readRange(tail.getUint32(offset + 16, true), directoryLength);
}

function parseDirectory(directory: Uint8Array): EntryHeader[] {
  const view = createView(directory);
  const decoder = new TextDecoder();
  const headers: EntryHeader[] = [];
  for (let offset = 0; offset + DIRECTORY_HEADER_LENGTH <= directory.length;) {
    const nameOffset = offset + DIRECTORY_HEADER_LENGTH;
    const nameEnd = nameOffset + view.getUint16(offset + 28, true);
    headers.push({
      name: decoder.decode(directory.subarray(nameOffset, nameEnd)),
      isCompressed: view.getUint16(offset + 10, true) !== 0,
      crc32: view.getInt32(offset + 16, true),
      compressedSize: view.getUint32(offset + 20, true),
      size: view.getUint32(offset + 24, true),
      localHeaderOffset: view.getUint32(offset + 42, true),
    });
    const extraAndCommentLength =
      view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
    offset = nameEnd + extraAndCommentLength;
  }
  return headers;
}

async function inflateEntry(
  readRange: ReadRange,
  dataOffset: number,
  header: EntryHeader,
): Promise<Uint8Array> {
  const content = new Uint8Array(header.size);
  let contentLength = 0;
  const inflater = new Inflate((chunk) => {
    // Throws a RangeError when the entry inflates past its declared size.
    content.set(chunk, contentLength);
    contentLength += chunk.length;
  });

  for (let offset = 0; offset < header.compressedSize; offset += INFLATE_SLICE_BYTES) {
    const remainingBytes = header.compressedSize - offset;
    const slice = await readRange(
      dataOffset + offset,
      Math.min(INFLATE_SLICE_BYTES, remainingBytes),
    );
    try {
      inflater.push(slice, slice.length === remainingBytes);
    } catch (error) {
      throw new FileRejectedError(
        'damagedBackup',
        `${header.name} does not inflate: ${String(error)}`,
      );
    }
  }
  return content;
}

async function readEntry(readRange: ReadRange, header: EntryHeader): Promise<Uint8Array> {
  const localHeader = createView(await readRange(header.localHeaderOffset, LOCAL_HEADER_LENGTH));
  const nameAndExtraLength = localHeader.getUint16(26, true) + localHeader.getUint16(28, true);
  const dataOffset = header.localHeaderOffset + LOCAL_HEADER_LENGTH + nameAndExtraLength;
  const content = header.isCompressed
    ? await inflateEntry(readRange, dataOffset, header)
    : await readRange(dataOffset, header.size);
  assertIntact(computeCrc32(content) === header.crc32, `${header.name} fails its CRC-32 check`);
  return content;
}

/** Lists the archive's entries by name, without reading their content. */
export async function openZip(
  files: FileService,
  uri: string,
  archiveSize: number,
): Promise<Map<string, ZipEntry>> {
  const readRange: ReadRange = (offset, length) => {
    assertIntact(
      offset + length <= archiveSize,
      `range ${offset}+${length} is outside the archive`,
    );
    return files.readBytes(uri, offset, length);
  };
  const headers = parseDirectory(await readDirectory(readRange, archiveSize));
  return new Map(
    headers.map((header) => [
      header.name,
      { size: header.size, readContent: () => readEntry(readRange, header) },
    ]),
  );
}
