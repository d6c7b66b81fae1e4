import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useConfirm } from '@/components/overlay/useConfirm';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { RacketCard } from '@/components/racket/RacketCard';
import { StackHeader } from '@/components/screen/Headers';
import { MissingItemScreen } from '@/components/screen/MissingItemScreen';
import { Screen } from '@/components/screen/Screen';
import { StatTiles } from '@/components/StatTiles';
import { colors } from '@/constants/colors';
import { useActions } from '@/contexts/StoreContext';
import type { Racket } from '@/domain/schemas';
import { formatCount } from '@/domain/text';
import { formatTension } from '@/domain/units';
import { useRacket, useUnit } from '@/hooks/useLogbook';

import type { ScreenProps } from '../navigation/routes';
import { CurrentStrings } from './components/CurrentStrings';
import { RacketActions } from './components/RacketActions';
import { RacketInsights } from './components/RacketInsights';
import { RestringHistory } from './components/RestringHistory';

export function RacketDetailScreen({ navigation, route }: ScreenProps<'RacketDetail'>) {
  const { racketId } = route.params;
  const { deleteRacket, setRacketRetired } = useActions();
  const askConfirmation = useConfirm();
  const unit = useUnit();
  const racket = useRacket(racketId);
  if (!racket) return <MissingItemScreen itemName="racket" />;

  async function confirmDelete({ name, totalMatches }: Racket) {
    const isConfirmed = await askConfirmation({
      title: `Delete ${name}?`,
      message: `This also deletes its ${formatCount(totalMatches, 'record')}, restring history, tap tests and photos. It cannot be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.popToTop();
    deleteRacket(racketId);
  }

  const header = (
    <StackHeader title="Racket">
      <IconButton
        icon="create-outline"
        label="Edit racket"
        onPress={() => navigation.navigate('RacketForm', { mode: 'edit', racketId })}
      />
      <IconButton
        icon="trash-outline"
        label="Delete racket"
        color={colors.danger}
        onPress={() => confirmDelete(racket)}
      />
    </StackHeader>
  );
  const footer = racket.isRetired ? (
    <Button
      label="Reactivate racket"
      icon="arrow-undo"
      onPress={() => setRacketRetired(racketId, false)}
    />
  ) : (
    <Button
      label="Mark restrung"
      icon="refresh"
      onPress={() => navigation.navigate('RestringForm', { racketId })}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <RacketCard racket={racket} />
      <StatTiles
        stats={[
          { label: 'All matches', value: racket.totalMatches },
          {
            label: 'Since restring',
            value: `${racket.matchesSinceRestring} of ${racket.restringAfterMatches}`,
          },
          { label: 'Minimum', value: formatTension(racket.minTensionLbs, unit) },
        ]}
      />
      <RacketInsights racket={racket} />
      <CurrentStrings racket={racket} />
      <RestringHistory racket={racket} />
      <PhotoGallery photoUris={racket.photoUris} />
      <RacketActions racket={racket} />
    </Screen>
  );
}
