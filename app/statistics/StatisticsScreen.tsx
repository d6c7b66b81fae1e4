import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { RacketDropdown } from '@/components/racket/RacketDropdown';
import { TabHeader } from '@/components/screen/Headers';
import { Screen } from '@/components/screen/Screen';
import { StatusMessage } from '@/components/StatusMessage';
import { useActions } from '@/contexts/StoreContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSelectedRacket, useSortedRackets } from '@/hooks/useLogbook';

import { AdBanner } from './components/AdBanner';
import { MonthlyCharts } from './components/MonthlyCharts';
import { ProjectionCard } from './components/ProjectionCard';
import { StringComparison } from './components/StringComparison';
import { TensionCard } from './components/TensionCard';

const MIN_TREND_RECORD_COUNT = 2;

function ReportButton() {
  const navigation = useNavigation();
  const { showInterstitialIfDue } = useActions();
  const opening = useAsyncAction(async () => {
    await showInterstitialIfDue();
    if (navigation.isFocused()) navigation.navigate('MonthlyReport');
  });
  return (
    <Button
      label="Monthly report"
      icon="document-text-outline"
      variant="secondary"
      isBusy={opening.isRunning}
      onPress={opening.runAction}
    />
  );
}

export function StatisticsScreen() {
  const { activeRackets, retiredRackets } = useSortedRackets();
  const rackets = [...activeRackets, ...retiredRackets];
  const racket = useSelectedRacket(rackets);

  return (
    <Screen
      presentation="tab"
      header={
        <TabHeader title="Statistics">
          {racket && <RacketDropdown rackets={rackets} selectedRacket={racket} />}
        </TabHeader>
      }
    >
      {racket && racket.totalMatches >= MIN_TREND_RECORD_COUNT ? (
        <>
          <ProjectionCard racket={racket} />
          <TensionCard key={racket.id} racket={racket} />
          <MonthlyCharts racket={racket} />
        </>
      ) : (
        <StatusMessage
          icon="stats-chart-outline"
          title="Log 2 matches to see trends"
          message={
            racket
              ? `Then you can see how fast ${racket.name} loses tension.`
              : 'Add a racket on Home, then log your matches there.'
          }
        />
      )}
      {racket && (
        <>
          <ReportButton />
          <StringComparison sport={racket.sport} />
          <AdBanner />
        </>
      )}
    </Screen>
  );
}
