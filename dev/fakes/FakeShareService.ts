import type { SharedFileType, ShareService } from '@/services/ShareService';

import type { FakeFileService } from './FakeFileService';

export class FakeShareService implements ShareService {
  readonly sharedFiles: { uri: string; type: SharedFileType; bytes: Uint8Array }[] = [];
  readonly sharedTexts: string[] = [];

  constructor(private readonly files: FakeFileService) {}

  async shareFile(uri: string, type: SharedFileType): Promise<void> {
    this.sharedFiles.push({ uri, type, bytes: this.files.readFile(uri) });
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}
