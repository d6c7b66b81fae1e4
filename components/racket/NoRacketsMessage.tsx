import { useNavigation } from '@react-navigation/native';

import { useSortedRackets } from '@/hooks/useLogbook';

import { Button } from '../Button';
import { StatusMessage } from '../StatusMessage';

const FIRST_RUN_TEXT = {
  title: 'No rackets yet',
  message: 'Add a racket, log your matches and see when it is time to restring.',
};
const ALL_RETIRED_TEXT = {
  title: 'No rackets in play',
  message: 'Add a racket, or reactivate a retired one under Rackets.',
};

export function NoRacketsMessage() {
  const navigation = useNavigation();
  const { retiredRackets } = useSortedRackets();
  return (
    <StatusMessage {...(retiredRackets.length > 0 ? ALL_RETIRED_TEXT : FIRST_RUN_TEXT)}>
      <Button label="Add racket" icon="add" onPress={() => navigation.navigate('RacketForm')} />
      <Button
        label="Restore or import"
        variant="text"
        onPress={() => navigation.navigate('RestoreOrImport')}
      />
    </StatusMessage>
  );
}
