import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { StatusMessage } from '@/components/StatusMessage';

export function TapInstructions({ hasReference }: { hasReference: boolean }) {
  return (
    <>
      <StatusMessage
        icon="mic-outline"
        title="Listen to your strings"
        message={
          hasReference
            ? 'Looser strings ring lower. This test is compared with your first one on these strings.'
            : 'Looser strings ring lower. This first test takes two short rounds, and later tests are compared with it.'
        }
      />
      <ListCard>
        <ListRow icon="remove-circle-outline" title="Take the dampener off" />
        <ListRow icon="volume-mute-outline" title="Find a quiet room" />
        <ListRow
          icon="hand-left-outline"
          title="Tap the middle of the strings"
          subtitle="With the heel of your hand, once a second, close to the phone."
        />
      </ListCard>
      <AppText variant="small" isCentered>
        The sound is never stored.
      </AppText>
    </>
  );
}
