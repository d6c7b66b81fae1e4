import { useNavigation } from '@react-navigation/native';

import { ListCard } from '@/components/Card';
import { ListButton, ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { useServices } from '@/contexts/ServicesContext';
import { formatCost } from '@/domain/money';
import { isPlayable } from '@/domain/rackets';
import type { Racket, Restring, TapTest } from '@/domain/schemas';
import { buildStringerMessage, formatStringNames } from '@/domain/stringSetup';
import { describeTapTest } from '@/domain/tapTests';
import { joinDetails } from '@/domain/text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useTapTestLives, useToday, useUnit } from '@/hooks/useLogbook';

import { describeStringAge } from '../usageText';

function summarizeTapTests([reference, ...laterTests]: TapTest[]): string | undefined {
  const latest = laterTests.at(-1);
  return reference && latest && describeTapTest(latest, reference);
}

export function CurrentStrings({ racket }: { racket: Racket }) {
  const navigation = useNavigation();
  const { share, system } = useServices();
  const unit = useUnit();
  const today = useToday();
  const tapTestLives = useTapTestLives(racket.id);
  const sharing = useAsyncAction((stringing: Restring) =>
    share.shareText(buildStringerMessage(racket, stringing, unit)),
  );
  const currentLife = tapTestLives.at(-1);
  if (!currentLife) return null;

  const { restring, entries: tapTests } = currentLife;
  const routeParams = { racketId: racket.id };
  const cost = restring.cost !== undefined && formatCost(restring.cost, system.getCurrencyCode());

  return (
    <Section title="Current strings">
      <ListCard>
        <ListRow
          icon="grid-outline"
          title={formatStringNames(restring) || `${restring.stringType} strings`}
          subtitle={joinDetails(describeStringAge(racket, today), restring.stringer, cost)}
        />
        {isPlayable(racket) && (
          <ListButton
            icon="mic-outline"
            title="Tap test"
            onPress={() => navigation.navigate('TapTest', routeParams)}
          />
        )}
        {tapTestLives.some(({ entries }) => entries.length > 0) && (
          <ListButton
            icon="pulse-outline"
            title="Test results"
            value={summarizeTapTests(tapTests)}
            onPress={() => navigation.navigate('TapHistory', routeParams)}
          />
        )}
        <ListButton
          icon="share-outline"
          title="Share with stringer"
          onPress={() => sharing.runAction(restring)}
        />
        {isPlayable(racket) && (
          <ListButton
            icon="flash-outline"
            title="Strings broke"
            onPress={() => navigation.navigate('BreakForm', routeParams)}
          />
        )}
      </ListCard>
      {sharing.hasFailed && <Notice isError message="Sharing did not open. Try again." />}
    </Section>
  );
}
