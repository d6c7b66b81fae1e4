import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedFileType, ShareService } from '@/services/ShareService';

const FILE_TYPES: Record<SharedFileType, SharingOptions> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export const shareService: ShareService = {
  async shareFile(uri, type) {
    await shareAsync(uri, FILE_TYPES[type]);
  },

  async shareText(message) {
    await Share.share({ message });
  },
};
