import { useMemo, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { Option } from '@/components/form/options';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { StatTiles } from '@/components/StatTiles';
import { countDaysBetween } from '@/domain/dates';
import type { Racket, Unit } from '@/domain/schemas';
import { buildTensionSeries, type TensionRange } from '@/domain/statistics/tensionSeries';
import { formatCount } from '@/domain/text';
import { formatAverageLoss } from '@/domain/units';
import { useRacketHistory, useToday, useUnit } from '@/hooks/useLogbook';

import { TensionChart } from './TensionChart';

const RANGE_OPTIONS: Option<TensionRange>[] = [
  { value: 'currentStrings', label: 'These strings' },
  { value: 'sixMonths', label: '6 months' },
  { value: 'all', label: 'All' },
];

function describeAverageLoss(lossLbs: number | null, unit: Unit): string {
  if (lossLbs === null) return 'After 2 matches';
  return lossLbs > 0 ? formatAverageLoss(lossLbs, unit) : 'No measurable loss yet';
}

export function TensionCard({ racket }: { racket: Racket }) {
  const unit = useUnit();
  const today = useToday();
  const { lives } = useRacketHistory(racket.id);
  const [chosenRange, setChosenRange] = useState<TensionRange>();
  // Strings without a match would chart as a single point.
  const range = chosenRange ?? (racket.matchesSinceRestring > 0 ? 'currentStrings' : 'all');
  const series = useMemo(() => buildTensionSeries(lives, range, today), [lives, range, today]);
  const dayCount = Math.max(0, countDaysBetween(racket.lastRestringAt, today));

  return (
    <Card>
      {series.length > 0 ? (
        <TensionChart key={range} racket={racket} series={series} />
      ) : (
        <AppText variant="caption">
          Nothing was logged with this racket in the last 6 months.
        </AppText>
      )}
      <SegmentedControl
        label="Chart range"
        options={RANGE_OPTIONS}
        value={range}
        onChange={setChosenRange}
      />
      <StatTiles
        stats={[
          {
            label: 'Average loss per match',
            value: describeAverageLoss(racket.averageLossPerMatchLbs, unit),
          },
          { label: 'On these strings', value: formatCount(dayCount, 'day') },
        ]}
      />
    </Card>
  );
}
