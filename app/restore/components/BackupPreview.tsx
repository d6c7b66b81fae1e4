import { usePreventRemove } from '@react-navigation/native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { CountsCard } from '@/components/CountsCard';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { useConfirm } from '@/components/overlay/useConfirm';
import { StackHeader } from '@/components/screen/Headers';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { useServices } from '@/contexts/ServicesContext';
import { useActions, useAppState } from '@/contexts/StoreContext';
import { formatTimestampDate } from '@/domain/dates';
import { filterByRacket, type Logbook } from '@/domain/logbook';
import { formatCount, formatLogbookSize, joinDetails } from '@/domain/text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useLogbook';
import type { AppState } from '@/store/appState';
import type { StagedBackup } from '@/store/transfer/stageBackup';

interface Props {
  backup: StagedBackup;
  onDone(message: string): void;
  /** A failed restore has used up the staged photos, so the file must be opened again. */
  onFailure(message: string): void;
}

function describeContent({ rackets, records }: Logbook): string {
  return formatLogbookSize(rackets.length, records.length);
}

function describeReplacement({ status, logbook, replacedData }: AppState): string {
  if (status === 'unreadable')
    return 'The backup takes the place of the data that does not open. That original stays on this phone.';
  if (logbook.rackets.length === 0)
    return 'There are no rackets on this phone yet, so only your settings are replaced.';
  const undoNote = replacedData
    ? 'Undo restore in Settings will then bring those back, instead of the data from before your last restore.'
    : 'Undo restore in Settings brings them back.';
  return `This replaces the ${describeContent(logbook)} on this phone, with their photos and your settings. ${undoNote}`;
}

export function BackupPreview({ backup, onDone, onFailure }: Props) {
  const { logbook, stagedPhotos, createdAt } = backup;
  const { system } = useServices();
  const { restoreBackup } = useActions();
  const askConfirmation = useConfirm();
  const today = useToday();
  const replacementText = useAppState(describeReplacement);

  const restoring = useAsyncAction(async () => {
    try {
      await restoreBackup(backup);
      onDone(`This phone now has the backup’s ${describeContent(logbook)}.`);
    } catch (error) {
      system.logError(error);
      onFailure(
        'The backup could not be saved. Check that your phone has free space, then try again.',
      );
    }
  });
  // A change made on another screen during the restore would be overwritten.
  usePreventRemove(restoring.isRunning, () => system.playHaptic('error'));

  async function confirmRestore() {
    const isConfirmed = await askConfirmation({
      title: 'Restore this backup?',
      message: replacementText,
      confirmLabel: 'Restore',
    });
    if (isConfirmed) await restoring.runAction();
  }

  return (
    <Screen
      header={<StackHeader title="Restore" />}
      footer={
        <Button label="Restore backup" isBusy={restoring.isRunning} onPress={confirmRestore} />
      }
    >
      <CountsCard
        counts={{
          Racket: logbook.rackets.length,
          Record: logbook.records.length,
          Photo: stagedPhotos.size,
        }}
      >
        <AppText
          variant="caption"
          isCentered
        >{`Backup created on ${formatTimestampDate(createdAt, today)}`}</AppText>
      </CountsCard>
      <Notice icon="swap-horizontal" message={replacementText} />
      {logbook.rackets.length > 0 && (
        <Section title="In this backup">
          <ListCard>
            {logbook.rackets.map(({ id, name, totalMatches }) => (
              <ListRow
                key={id}
                icon="tennisball-outline"
                title={name}
                subtitle={joinDetails(
                  formatCount(totalMatches, 'record'),
                  formatCount(filterByRacket(logbook.restrings, id).length, 'stringing'),
                )}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
