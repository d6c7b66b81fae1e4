import { useMemo, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { CountsCard } from '@/components/CountsCard';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { StackHeader } from '@/components/screen/Headers';
import { Screen } from '@/components/screen/Screen';
import { StatusMessage } from '@/components/StatusMessage';
import { TransferProgress } from '@/components/TransferProgress';
import { colors } from '@/constants/colors';
import { useActions } from '@/contexts/StoreContext';
import { formatTimestampDate } from '@/domain/dates';
import { listPhotoUris } from '@/domain/logbook';
import { formatCount } from '@/domain/text';
import { useLogbook, useToday } from '@/hooks/useLogbook';
import { useTransfer } from '@/hooks/useTransfer';

import type { ScreenProps } from '../navigation/routes';

function BackupOverview() {
  const logbook = useLogbook();
  const today = useToday();
  const photoCount = useMemo(() => listPhotoUris(logbook).length, [logbook]);
  const { lastBackupAt } = logbook.settings;

  return (
    <>
      <CountsCard
        counts={{
          Racket: logbook.rackets.length,
          Record: logbook.records.length,
          Photo: photoCount,
        }}
      >
        <AppText variant="caption" isCentered>
          {lastBackupAt
            ? `Last backup file created on ${formatTimestampDate(lastBackupAt, today)}`
            : 'No backup file created yet'}
        </AppText>
      </CountsCard>
      <ListCard>
        <ListRow
          icon="archive-outline"
          title="Everything in one file"
          subtitle="Rackets, records, restrings, tap tests, settings and photos."
        />
        <ListRow
          icon="share-outline"
          title="Keep it off this phone"
          subtitle="Save it to a drive or send it to yourself. Anyone who has the file can read it."
        />
        <ListRow
          icon="phone-portrait-outline"
          title="Restore it on any phone"
          subtitle="Install Tautline and choose Restore or import."
        />
      </ListCard>
    </>
  );
}

export function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const { shareBackup } = useActions();
  const [result, setResult] = useState<{ missingPhotoCount: number }>();
  const transfer = useTransfer(async (options) => {
    setResult(undefined);
    setResult(await shareBackup(options));
  });
  const header = <StackHeader title="Back up" />;

  if (transfer.isRunning) {
    return (
      <Screen header={header}>
        <TransferProgress title="Creating your backup" transfer={transfer} />
      </Screen>
    );
  }
  if (result) {
    return (
      <Screen header={header} footer={<Button label="Done" onPress={navigation.goBack} />}>
        <StatusMessage
          icon="checkmark"
          color={colors.success}
          title="Backup file created"
          message="It protects your log once it is saved somewhere other than this phone."
        >
          <Button label="Share again" variant="text" onPress={transfer.startTransfer} />
        </StatusMessage>
        {result.missingPhotoCount > 0 && (
          <Notice
            icon="image-outline"
            message={`It leaves out ${formatCount(result.missingPhotoCount, 'photo')} that this phone no longer has.`}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button label="Create backup" icon="archive-outline" onPress={transfer.startTransfer} />
      }
    >
      {transfer.errorMessage && <Notice isError message={transfer.errorMessage} />}
      <BackupOverview />
    </Screen>
  );
}
