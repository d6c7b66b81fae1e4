import type { Logbook } from '@/domain/logbook';
import { STRING_TYPES } from '@/domain/schemas';

import { buildLogbook, type LifePlan, type RacketPlan } from './buildLogbook';

const RECORDS_PER_LIFE = 20;
const DAYS_PER_LIFE = 30;
const NOTES = [
  '',
  '',
  '',
  'Windy, and the strings moved a lot.',
  'Très bon contrôle.',
  '텐션이 많이 빠진 느낌',
];

interface Options {
  today: string;
  recordCount: number;
  racketCount?: number;
  seed?: number;
}

/** Exactly `recordCount` records when `racketCount` divides it. */
export function buildLargeHistory({
  today,
  recordCount,
  racketCount = 5,
  seed = 1,
}: Options): Logbook {
  const racketRecordCount = Math.floor(recordCount / racketCount);
  // The current life is half used, so that the rackets are not all due.
  const currentRecordCount = Math.min(racketRecordCount, RECORDS_PER_LIFE / 2);
  const recordCounts = [currentRecordCount];
  for (
    let remaining = racketRecordCount - currentRecordCount;
    remaining > 0;
    remaining -= RECORDS_PER_LIFE
  ) {
    recordCounts.unshift(Math.min(remaining, RECORDS_PER_LIFE));
  }

  const lives = recordCounts.map((lifeRecordCount, index): LifePlan => ({
    daysAgo: (recordCounts.length - index) * DAYS_PER_LIFE,
    recordCount: lifeRecordCount,
    tensionLbs: 50 + (index % 5),
    stringType: STRING_TYPES[index % STRING_TYPES.length] ?? 'POLY',
    stringName: `String ${(index % 6) + 1}`,
    cost: 20 + (index % 6) * 3,
  }));
  const rackets = Array.from({ length: racketCount }, (_, index): RacketPlan => ({
    name: `Ezone 100 #${index + 1}`,
    manufacturer: 'Yonex',
    sport: 'tennis',
    lastUsedDaysAgo: index + 1,
    lives,
  }));
  return buildLogbook({ rackets, notes: NOTES, today, seed });
}
