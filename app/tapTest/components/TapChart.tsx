import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { TimeChart } from '@/components/charts/TimeChart';
import { Column } from '@/components/Stack';
import type { TapTest } from '@/domain/schemas';
import { MAX_POINT_COUNT } from '@/domain/statistics/tensionSeries';
import { computeLossPercent, describeTapTest } from '@/domain/tapTests';

export function TapChart({ tapTests, reference }: { tapTests: TapTest[]; reference: TapTest }) {
  const points = tapTests.slice(-MAX_POINT_COUNT).map((tapTest) => ({
    date: tapTest.date,
    value: 100 - computeLossPercent(tapTest.frequencyHz, reference.frequencyHz),
    text: describeTapTest(tapTest, reference),
    isMarked: tapTest.id === reference.id,
  }));

  return (
    <Card>
      <Column gap={4}>
        <AppText variant="overline">Tension · % of first test</AppText>
        <TimeChart
          label={`Tension is at ${points.at(-1)?.value}% of the first tap test`}
          points={points}
        />
      </Column>
    </Card>
  );
}
