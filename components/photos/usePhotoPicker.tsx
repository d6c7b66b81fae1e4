import { useEffect, useState } from 'react';

import { usePresentOverlay } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useActions } from '@/contexts/StoreContext';
import { MAX_PHOTO_COUNT } from '@/domain/limits';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { PhotoSource } from '@/services/PhotoService';

import { ListButton } from '../ListRow';
import { BottomSheet } from '../overlay/BottomSheet';

export interface PhotoPickerOptions {
  photoUris: string[];
  onChange(photoUris: string[]): void;
  /** Awaited before the picker opens, since Android can end the app while it is open. */
  onBeforePick?(): Promise<void>;
}

/** Adds photos to a form. Those that the form drops or never saves are deleted after it closes. */
export function usePhotoPicker({ photoUris, onChange, onBeforePick }: PhotoPickerOptions) {
  const { photos } = useServices();
  const { pausePhotoCleanup } = useActions();
  const presentOverlay = usePresentOverlay();
  const [deniedSource, setDeniedSource] = useState<PhotoSource>();

  useEffect(() => pausePhotoCleanup(), [pausePhotoCleanup]);

  const picking = useAsyncAction(async (source: PhotoSource) => {
    setDeniedSource(undefined);
    await onBeforePick?.();
    const result = await photos.pickPhotos(source, MAX_PHOTO_COUNT - photoUris.length);
    if (result === 'denied') setDeniedSource(source);
    else onChange([...photoUris, ...result]);
  });

  async function addPhotos() {
    const source = await presentOverlay<PhotoSource>((close) => (
      <BottomSheet title="Add a photo" onCancel={close}>
        <ListButton icon="camera-outline" title="Take a photo" onPress={() => close('camera')} />
        <ListButton
          icon="images-outline"
          title="Choose from gallery"
          onPress={() => close('gallery')}
        />
      </BottomSheet>
    ));
    if (!source) return;
    // A pick can finish after its form has closed. Resuming then deletes the unused photo.
    const resumeCleanup = pausePhotoCleanup();
    await picking.runAction(source);
    resumeCleanup();
  }

  return { addPhotos, deniedSource, isPicking: picking.isRunning, hasFailed: picking.hasFailed };
}
