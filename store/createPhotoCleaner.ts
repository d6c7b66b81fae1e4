import type { StoreApi } from 'zustand/vanilla';

import { PHOTO_DIRECTORY } from '@/domain/ids';
import { listPhotoUris } from '@/domain/logbook';
import type { FileService } from '@/services/FileService';
import type { Services } from '@/services/Services';

import type { AppState } from './appState';
import type { StateWriter } from './createStateWriter';
import type { LogbookRepository } from './persistence/LogbookRepository';

export async function listPhotoFiles(files: FileService): Promise<string[]> {
  const fileNames = await files.listFileNames(files.getDocumentUri(PHOTO_DIRECTORY));
  return fileNames.map((fileName) => `${PHOTO_DIRECTORY}/${fileName}`);
}

/** The only code that deletes photos: those that nothing in the saved state refers to. */
export function createPhotoCleaner(
  store: StoreApi<AppState>,
  repository: LogbookRepository,
  writer: StateWriter,
  { files, system }: Services,
) {
  let pauseCount = 0;
  let isCleanupPending = false;

  function listReferencedPhotos(): Set<string> {
    const { logbook, recordDraft } = store.getState();
    const { replaced, damaged } = repository.getManifest();
    const otherPhotoUris = [recordDraft, replaced, damaged].flatMap(
      (owner) => owner?.photoUris ?? [],
    );
    return new Set([...listPhotoUris(logbook), ...otherPhotoUris]);
  }

  async function removeUnreferencedPhotos(): Promise<void> {
    const photoUris = await listPhotoFiles(files);
    if (pauseCount > 0 || store.getState().status !== 'ready' || writer.hasUnsavedChanges()) return;
    isCleanupPending = false;
    if (photoUris.length === 0) return;

    const referencedPhotos = listReferencedPhotos();
    const unreferencedPhotos = photoUris.filter((photoUri) => !referencedPhotos.has(photoUri));
    await Promise.all(
      unreferencedPhotos.map((photoUri) => files.removeFile(files.getDocumentUri(photoUri))),
    );
  }

  /** Saves the state, then runs a requested cleanup if the save succeeded. Never rejects. */
  async function saveAndCleanUp(): Promise<void> {
    await writer.saveState();
    if (isCleanupPending) await writer.enqueueTask(removeUnreferencedPhotos).catch(system.logError);
  }

  function requestCleanup(): void {
    isCleanupPending = true;
    void saveAndCleanUp();
  }

  /** For forms and restores, whose photos exist before the state refers to them. Returns resume. */
  function pauseCleanup(): () => void {
    pauseCount += 1;
    return () => {
      pauseCount -= 1;
      requestCleanup();
    };
  }

  return { saveAndCleanUp, requestCleanup, pauseCleanup };
}
