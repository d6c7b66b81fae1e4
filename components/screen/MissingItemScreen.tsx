import { useNavigation } from '@react-navigation/native';

import { capitalizeText } from '@/domain/text';

import { Button } from '../Button';
import { StatusMessage } from '../StatusMessage';
import { StackHeader } from './Headers';
import { Screen } from './Screen';

/** Shown by a route whose id refers to something that has been deleted. */
export function MissingItemScreen({ itemName }: { itemName: 'racket' | 'record' | 'stringing' }) {
  const navigation = useNavigation();
  return (
    <Screen header={<StackHeader title={capitalizeText(itemName)} />}>
      <StatusMessage
        icon="trash-outline"
        title={`This ${itemName} is gone`}
        message="It was deleted, or replaced when a backup was restored."
      >
        <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
      </StatusMessage>
    </Screen>
  );
}
