import { strFromU8 } from 'fflate';

import { createPhotoUri } from '@/domain/ids';
import type { PhotoService } from '@/services/PhotoService';

import type { FakeFileService } from './FakeFileService';
import { drawSamplePhoto } from '../sampleData/drawSamplePhoto';

/** Each pick yields one drawn photo. */
export class FakePhotoService implements PhotoService {
  outcome: 'picked' | 'cancelled' | 'denied' | 'failed' = 'picked';
  hasPendingPhoto = false;
  private photoCount = 0;

  constructor(private readonly files: FakeFileService) {}

  async pickPhotos(): Promise<string[] | 'denied'> {
    if (this.outcome === 'failed') throw new Error('outcome is "failed"');
    if (this.outcome === 'denied') return 'denied';
    return this.outcome === 'picked' ? [this.createPhoto()] : [];
  }

  async recoverPendingPhotos(): Promise<string[]> {
    const photoUris = this.hasPendingPhoto ? [this.createPhoto()] : [];
    this.hasPendingPhoto = false;
    return photoUris;
  }

  getDisplayUri(photoUri: string): string {
    const [fileUri] = this.files.listUris(this.files.getDocumentUri(photoUri));
    const binaryText = fileUri ? strFromU8(this.files.readFile(fileUri), true) : '';
    return `data:image/${binaryText.startsWith('<svg') ? 'svg+xml' : 'jpeg'};base64,${btoa(binaryText)}`;
  }

  private createPhoto(): string {
    const photoUri = createPhotoUri();
    this.files.writeFile(this.files.getDocumentUri(photoUri), drawSamplePhoto(this.photoCount));
    this.photoCount += 1;
    return photoUri;
  }
}
