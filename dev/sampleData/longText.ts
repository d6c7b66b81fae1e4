import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/domain/limits';
import type { Logbook } from '@/domain/logbook';
import { combineTensions } from '@/domain/stringSetup';

import { buildLogbook, type LifePlan, type RacketPlan } from './buildLogbook';

function repeatToLength(text: string, length: number): string {
  return [...text.repeat(length)].slice(0, length).join('');
}

const SETUP = {
  ...combineTensions(57.5, 55.5),
  stringType: 'HYBRID',
  stringName: repeatToLength('Tour Championship Rough Spin Edition ', MAX_NAME_LENGTH),
  gauge: '1.275 mm L',
  crossStringName: repeatToLength('천연 거트 프리미엄 ', MAX_NAME_LENGTH),
  cost: 125_000,
  stringer: repeatToLength('Riverside Tennis and Badminton Centre ', MAX_NAME_LENGTH),
} as const satisfies Partial<LifePlan>;

const NAMES = ['Pro Staff RF97 Autograph Limited Edition', '주말 대회용 라켓 🎾 '];

/** Every text field at its maximum length, with Korean and emoji. */
export function buildLongTextLogbook(today: string): Logbook {
  const rackets = NAMES.map((name, index): RacketPlan => ({
    name: repeatToLength(name, MAX_NAME_LENGTH),
    manufacturer: repeatToLength('Sportartikelfabrik', MAX_NAME_LENGTH),
    sport: 'tennis',
    lastUsedDaysAgo: 1 + index,
    lives: [
      { ...SETUP, daysAgo: 500, recordCount: 12, isBroken: true },
      { ...SETUP, daysAgo: 200, recordCount: index === 0 ? 4 : 21, tapFrequenciesHz: [600, 570] },
    ],
  }));
  const note = repeatToLength(
    '스트링이 많이 늘어난 느낌이었다 🎾 Balls flew long in the third set. ',
    MAX_NOTE_LENGTH,
  );
  return buildLogbook({ rackets, notes: [note], today, seed: 3 });
}
