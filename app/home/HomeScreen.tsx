import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { Logo } from '@/components/Logo';
import { NoRacketsMessage } from '@/components/racket/NoRacketsMessage';
import { RacketDropdown } from '@/components/racket/RacketDropdown';
import { TabHeader } from '@/components/screen/Headers';
import { Screen } from '@/components/screen/Screen';
import { useSelectedRacket, useSortedRackets } from '@/hooks/useLogbook';

import { BackupHint } from './components/BackupHint';
import { RacketCardButton } from './components/RacketCardButton';
import { RecentRecords } from './components/RecentRecords';

export function HomeScreen() {
  const navigation = useNavigation();
  const { activeRackets } = useSortedRackets();
  const selectedRacket = useSelectedRacket(activeRackets);
  const header = (
    <TabHeader title="Tautline" logo={<Logo size={34} />}>
      {selectedRacket && <RacketDropdown rackets={activeRackets} selectedRacket={selectedRacket} />}
    </TabHeader>
  );

  if (!selectedRacket) {
    return (
      <Screen presentation="tab" header={header}>
        <NoRacketsMessage />
      </Screen>
    );
  }

  const openRecordForm = () => navigation.navigate('RecordForm', { racketId: selectedRacket.id });
  return (
    <Screen
      presentation="tab"
      header={header}
      floatingAction={
        <Button label="Add record" icon="add" variant="floating" onPress={openRecordForm} />
      }
    >
      <BackupHint />
      {activeRackets.map((racket) => (
        <RacketCardButton
          key={racket.id}
          racket={racket}
          isSelected={racket === selectedRacket && activeRackets.length > 1}
        />
      ))}
      <RecentRecords racket={selectedRacket} />
    </Screen>
  );
}
