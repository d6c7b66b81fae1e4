import { AppText } from './AppText';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { StatusMessage } from './StatusMessage';

interface Props {
  title: string;
  transfer: { completedRatio: number; cancelTransfer(): void };
}

export function TransferProgress({ title, transfer: { completedRatio, cancelTransfer } }: Props) {
  return (
    <StatusMessage
      icon="hourglass-outline"
      title={title}
      message="Keep Tautline open until this finishes."
    >
      <ProgressBar ratio={completedRatio} />
      <AppText variant="strong" isCentered>{`${Math.round(100 * completedRatio)}%`}</AppText>
      <Button label="Cancel" variant="neutral" onPress={cancelTransfer} />
    </StatusMessage>
  );
}
