import { useNavigation } from '@react-navigation/native';

import { ListCard } from '@/components/Card';
import { ListButton } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { useConfirm } from '@/components/overlay/useConfirm';
import { Section } from '@/components/Section';
import { useActions, useAppState } from '@/contexts/StoreContext';
import { formatTimestampDate } from '@/domain/dates';
import { formatCount, formatLogbookSize } from '@/domain/text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLogbook, useToday } from '@/hooks/useLogbook';

export function DataSection() {
  const navigation = useNavigation();
  const { exportCsv, shareRawData, undoRestore } = useActions();
  const askConfirmation = useConfirm();
  const today = useToday();
  const { rackets, records, settings } = useLogbook();
  const replacedData = useAppState((state) => state.replacedData);
  const hasDamagedData = useAppState((state) => state.hasDamagedData);
  const exporting = useAsyncAction(exportCsv);
  const sharingRawData = useAsyncAction(shareRawData);

  const undoing = useAsyncAction(
    async ({ racketCount, recordCount, replacedAt }: NonNullable<typeof replacedData>) => {
      const isConfirmed = await askConfirmation({
        title: 'Undo restore?',
        message: `This brings back the ${formatLogbookSize(racketCount, recordCount)} that were replaced on ${formatTimestampDate(replacedAt, today)}. What is here now is kept, so you can swap back.`,
        confirmLabel: 'Swap data',
      });
      if (isConfirmed) await undoRestore();
    },
  );

  return (
    <Section title="Your data">
      <ListCard>
        <ListButton
          icon="document-text-outline"
          title="Export CSV"
          subtitle={exporting.isRunning ? 'Preparing the file…' : undefined}
          value={records.length === 0 ? 'Nothing to export' : undefined}
          isDisabled={records.length === 0}
          onPress={exporting.runAction}
        />
        <ListButton
          icon="archive-outline"
          title="Back up"
          value={
            settings.lastBackupAt
              ? `Last on ${formatTimestampDate(settings.lastBackupAt, today)}`
              : 'No backup yet'
          }
          isDisabled={rackets.length === 0}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListButton
          icon="download-outline"
          title="Restore or import"
          onPress={() => navigation.navigate('RestoreOrImport')}
        />
        {replacedData && (
          <ListButton
            icon="arrow-undo-outline"
            title="Undo restore"
            value={formatCount(replacedData.recordCount, 'record')}
            onPress={() => undoing.runAction(replacedData)}
          />
        )}
        {hasDamagedData && (
          <ListButton
            icon="medkit-outline"
            title="Share raw data"
            subtitle="The original that could not be read"
            onPress={sharingRawData.runAction}
          />
        )}
      </ListCard>
      {(exporting.hasFailed || sharingRawData.hasFailed) && (
        <Notice
          isError
          message="The file could not be shared. Check that your phone has free space, then try again."
        />
      )}
      {undoing.hasFailed && (
        <Notice
          isError
          message="The earlier data could not be brought back, so nothing was changed. Check that your phone has free space."
        />
      )}
    </Section>
  );
}
