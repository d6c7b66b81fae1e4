import { useEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { StackHeader } from '@/components/screen/Headers';
import { Screen } from '@/components/screen/Screen';
import { StatusMessage } from '@/components/StatusMessage';
import { TransferProgress } from '@/components/TransferProgress';
import { colors } from '@/constants/colors';
import { useServices } from '@/contexts/ServicesContext';
import { useAppState } from '@/contexts/StoreContext';
import { parseLogCsv } from '@/domain/csv/parseLogCsv';
import type { ParsedLog } from '@/domain/csv/types';
import { useLogbook, useToday } from '@/hooks/useLogbook';
import { useTransfer } from '@/hooks/useTransfer';
import { openPickedFile } from '@/store/transfer/openPickedFile';
import { removeStagedFiles, type StagedBackup } from '@/store/transfer/stageBackup';

import type { ScreenProps } from '../navigation/routes';
import { BackupPreview } from './components/BackupPreview';
import { CsvImport } from './components/CsvImport';

type Step =
  | { kind: 'choose'; errorMessage?: string }
  | { kind: 'backup'; backup: StagedBackup }
  | { kind: 'csv'; text: string; parsedLog: ParsedLog }
  | { kind: 'done'; title: string; message: string };

export function RestoreOrImportScreen({ navigation }: ScreenProps<'RestoreOrImport'>) {
  const { files, system } = useServices();
  const { rackets } = useLogbook();
  const today = useToday();
  const isDataReady = useAppState(({ status }) => status === 'ready');
  const [step, setStep] = useState<Step>({ kind: 'choose' });

  useEffect(() => () => void removeStagedFiles(files).catch(system.logError), [files, system]);

  function createCsvStep(text: string): Step {
    if (!isDataReady)
      return {
        kind: 'choose',
        errorMessage: 'Only a backup file can replace data that does not open.',
      };
    const parsedLog = parseLogCsv(text, { today, knownRackets: rackets });
    return parsedLog.fileError
      ? { kind: 'choose', errorMessage: parsedLog.fileError }
      : { kind: 'csv', text, parsedLog };
  }

  const opening = useTransfer(async (options) => {
    setStep({ kind: 'choose' });
    const uri = await files.pickFile();
    if (!uri) return;
    try {
      const file = await openPickedFile(files, uri, options);
      setStep(file.kind === 'backup' ? file : createCsvStep(file.text));
    } finally {
      await files.removeFile(uri).catch(system.logError);
    }
  });

  const header = <StackHeader title="Restore or import" />;
  if (step.kind === 'backup') {
    return (
      <BackupPreview
        backup={step.backup}
        onDone={(message) => setStep({ kind: 'done', title: 'Backup restored', message })}
        onFailure={(errorMessage) => setStep({ kind: 'choose', errorMessage })}
      />
    );
  }
  if (step.kind === 'csv') {
    return (
      <CsvImport
        text={step.text}
        initialLog={step.parsedLog}
        onDone={(message) => setStep({ kind: 'done', title: 'Import finished', message })}
        onChooseFile={opening.startTransfer}
      />
    );
  }
  if (step.kind === 'done') {
    return (
      <Screen
        header={header}
        footer={
          <Button label="Done" onPress={() => navigation.popTo('Main', { screen: 'Home' })} />
        }
      >
        <StatusMessage
          icon="checkmark"
          color={colors.success}
          title={step.title}
          message={step.message}
        />
      </Screen>
    );
  }
  if (opening.isRunning) {
    return (
      <Screen header={header}>
        <TransferProgress title="Checking the file" transfer={opening} />
      </Screen>
    );
  }

  const errorMessage = step.errorMessage ?? opening.errorMessage;
  return (
    <Screen
      header={header}
      footer={
        <Button label="Choose a file" icon="folder-open-outline" onPress={opening.startTransfer} />
      }
    >
      {errorMessage ? (
        <StatusMessage
          icon="alert-circle-outline"
          color={colors.danger}
          title="Nothing was changed"
          message={errorMessage}
        />
      ) : (
        <StatusMessage
          icon="download-outline"
          title="Bring your log"
          message="You see what is in the file before anything changes."
        />
      )}
      <ListCard>
        <ListRow
          icon="archive-outline"
          title="A Tautline backup"
          subtitle="Replaces what is on this phone. You can undo that in Settings."
        />
        <ListRow
          icon="document-text-outline"
          title="A spreadsheet saved as CSV"
          subtitle="Adds your matches or stringings. A stringing log needs only a date and a tension."
        />
      </ListCard>
    </Screen>
  );
}
