import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ListButton } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { useConfirm } from '@/components/overlay/useConfirm';
import { Screen } from '@/components/screen/Screen';
import { StatusMessage } from '@/components/StatusMessage';
import { useActions, useAppState } from '@/contexts/StoreContext';
import { formatLogbookSize } from '@/domain/text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLogbook } from '@/hooks/useLogbook';

const UNREADABLE_TEXT = {
  icon: 'medkit-outline',
  title: 'Your data could not be read',
  message: 'Nothing has been changed or deleted. Try again first.',
} as const;
const NEWER_VERSION_TEXT = {
  icon: 'arrow-up-circle-outline',
  title: 'Update Tautline',
  message:
    'Your data was saved by a newer version of the app. It is untouched, and opens again after you update.',
} as const;

export function RecoveryScreen() {
  const navigation = useNavigation();
  const { loadData, shareRawData, continueWithReadableData } = useActions();
  const askConfirmation = useConfirm();
  const isUnreadable = useAppState(({ status }) => status === 'unreadable');
  const { rackets, records } = useLogbook();
  const [hasRetried, setHasRetried] = useState(false);
  const readableData = formatLogbookSize(rackets.length, records.length);

  const retrying = useAsyncAction(async () => {
    await loadData();
    setHasRetried(true);
  });
  const sharing = useAsyncAction(shareRawData);
  const continuing = useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Continue with ${readableData}?`,
      message:
        'The original data and its photos stay on this phone. You can share the raw data later from Settings.',
      confirmLabel: 'Continue',
    });
    if (isConfirmed) await continueWithReadableData();
  });

  return (
    <Screen
      footer={
        <Button
          label="Retry"
          icon="refresh"
          isBusy={retrying.isRunning}
          onPress={retrying.runAction}
        />
      }
    >
      <StatusMessage {...(isUnreadable ? UNREADABLE_TEXT : NEWER_VERSION_TEXT)} />
      {hasRetried && <Notice isError message="Your data still does not open." />}
      {(sharing.hasFailed || continuing.hasFailed) && (
        <Notice
          isError
          message="That did not work, and nothing was changed. Check that your phone has free space, or restart it."
        />
      )}
      <ListCard>
        <ListButton
          icon="share-outline"
          title="Share raw data"
          subtitle="Keep a copy of it exactly as it is"
          onPress={sharing.runAction}
        />
        {isUnreadable && (
          <ListButton
            icon="download-outline"
            title="Restore a backup"
            onPress={() => navigation.navigate('RestoreOrImport')}
          />
        )}
        {isUnreadable && (
          <ListButton
            icon="play-outline"
            title="Continue with what is readable"
            subtitle={readableData}
            onPress={continuing.runAction}
          />
        )}
      </ListCard>
    </Screen>
  );
}
