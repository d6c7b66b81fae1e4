import { buildRecordsCsv } from '@/domain/csv/buildRecordsCsv';
import { updateSettings } from '@/domain/logbook';
import type { SharedFileType } from '@/services/ShareService';

import type { ActionContext } from '../createActionContext';
import { readValues } from '../persistence/readStorage';
import type { TransferOptions } from '../transfer/transferOptions';
import { writeBackup } from '../transfer/writeBackup';

export function createExportActions(context: ActionContext) {
  const {
    services,
    repository,
    photoCleaner,
    getLogbook,
    getToday,
    createTimestamp,
    commitChange,
  } = context;
  const { files, share, storage } = services;

  /** The receiving app can read a file after the share sheet closes, so it stays until the next export. */
  async function prepareExportUri(name: string, type: SharedFileType): Promise<string> {
    const directory = `exports/${type}`;
    await files.removeDirectory(files.getCacheUri(directory));
    return files.getCacheUri(`${directory}/tautline-${name}-${getToday()}.${type}`);
  }

  async function shareTextFile(name: string, type: SharedFileType, text: string): Promise<void> {
    const uri = await prepareExportUri(name, type);
    await files.appendBytes(uri, new TextEncoder().encode(text));
    await share.shareFile(uri, type);
  }

  return {
    async exportCsv(): Promise<void> {
      const { rackets, records } = getLogbook();
      await shareTextFile('records', 'csv', buildRecordsCsv(rackets, records));
    },

    /** Shares the text of each storage key: the kept damaged data, or everything while it cannot load. */
    async shareRawData(): Promise<void> {
      const damagedKeys =
        context.store.getState().status === 'ready' && repository.getManifest().damaged?.keys;
      const values = await readValues(storage, damagedKeys || (await storage.getAllKeys()));
      await shareTextFile('raw-data', 'json', JSON.stringify(Object.fromEntries(values), null, 2));
    },

    /** Rejects when `options.signal` aborts. No partial file remains after a rejection. */
    async shareBackup(options: TransferOptions): Promise<{ missingPhotoCount: number }> {
      const uri = await prepareExportUri('backup', 'zip');
      const lastBackupAt = createTimestamp();
      const resumeCleanup = photoCleaner.pauseCleanup();
      try {
        const logbook = updateSettings(getLogbook(), { lastBackupAt });
        const result = await writeBackup(files, uri, { logbook, createdAt: lastBackupAt }, options);
        await share.shareFile(uri, 'zip');
        commitChange(updateSettings(getLogbook(), { lastBackupAt }));
        return result;
      } catch (error) {
        await files.removeFile(uri);
        throw error;
      } finally {
        resumeCleanup();
      }
    },
  };
}
