import type { Services } from '@/services/Services';

import type { DevOptions } from '../devOptions';
import { createFakeServices } from '../fakes/createFakeServices';
import type { FakeFileService } from '../fakes/FakeFileService';

const SLOW_FILE_LATENCY_MS = 2_000;

/** Keeps the document directory across page loads. */
function persistDocuments(files: FakeFileService, storageKey: string): void {
  const storedEntries: [string, number[]][] = JSON.parse(localStorage.getItem(storageKey) ?? '[]');
  for (const [uri, bytes] of storedEntries) files.writeFile(uri, new Uint8Array(bytes));

  window.addEventListener('pagehide', () => {
    const entries = files
      .listUris(files.getDocumentUri(''))
      .map((uri) => [uri, [...files.readFile(uri)]]);
    localStorage.setItem(storageKey, JSON.stringify(entries));
  });
}

function chooseLocalFile(): Promise<Uint8Array | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => resolve(input.files?.[0]?.bytes() ?? null));
    input.click();
  });
}

function downloadFile(fileName: string, content: BlobPart): void {
  const href = URL.createObjectURL(new Blob([content]));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** The fakes, with the file picker and the share sheet replaced by the browser's upload and download. */
export function createBrowserServices({ data, unit, permissions, storage }: DevOptions): Services {
  const services = createFakeServices();
  const { files } = services;
  persistDocuments(files, `documents-${data}-${unit}`);
  files.chooseContent = chooseLocalFile;
  if (storage === 'slow') files.readLatencyMs = SLOW_FILE_LATENCY_MS;

  if (permissions === 'denied') {
    services.photos.outcome = 'denied';
    services.notifications.permission = 'denied';
    services.microphone.behavior = 'denied';
  }

  return {
    ...services,
    share: {
      shareFile: async (uri) =>
        downloadFile(uri.slice(uri.lastIndexOf('/') + 1), files.readFile(uri)),
      shareText: async (text) => downloadFile('tautline-message.txt', text),
    },
  };
}
