import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { shareService } from './shareService';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a file is shared with its type for both platforms', async () => {
  await shareService.shareFile('file:///records.csv', 'csv');
  expect(shareAsync).toHaveBeenCalledWith('file:///records.csv', {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

test('a share sheet that fails to open rejects', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed'));
  await expect(shareService.shareFile('file:///backup.zip', 'zip')).rejects.toThrow(
    'Another share request',
  );
});

test('a dismissed text share resolves', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await expect(shareService.shareText('Report')).resolves.toBeUndefined();
  expect(Share.share).toHaveBeenCalledWith({ message: 'Report' });
});
