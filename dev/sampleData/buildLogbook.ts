import { addRacket } from '@/domain/changes/racketChanges';
import { createRecord } from '@/domain/changes/recordChanges';
import type { RestringInput } from '@/domain/changes/restringChanges';
import { addCalendarDays } from '@/domain/dates';
import { DEFAULT_THRESHOLD } from '@/domain/limits';
import { EMPTY_LOGBOOK, type Logbook, recomputeLogbook } from '@/domain/logbook';
import type { Feel, MatchRecord, Racket, Restring, TapTest } from '@/domain/schemas';
import { getMainsTension } from '@/domain/stringSetup';
import {
  computeDefaultMinTension,
  computeModelTension,
  convertMinutesToSets,
  snapPerceivedTension,
} from '@/domain/tensionModel';

import { createRandom } from '../createRandom';

export interface LifePlan extends Omit<RestringInput, 'date'> {
  daysAgo: number;
  recordCount: number;
  isBroken?: boolean;
  /** The frequencies of the life's tap tests, spread from its first day to its last. */
  tapFrequenciesHz?: number[];
}

export interface RacketPlan extends Pick<Racket, 'name' | 'manufacturer' | 'sport' | 'isRetired'> {
  /** Oldest first. */
  lives: LifePlan[];
  lastUsedDaysAgo: number;
}

interface LogbookPlan {
  rackets: RacketPlan[];
  /** Each record takes one at random. */
  notes: string[];
  today: string;
  seed: number;
}

const FEELS_BY_AGE: Feel[] = [
  'crisp',
  'crisp',
  ...Array<Feel>(7).fill('normal'),
  ...Array<Feel>(7).fill('dull'),
];
const PRACTICE_SHARE = 0.15;
const PRACTICE_MINUTES = 60;
/** How much faster than the model the simulated player feels the strings drop. */
const PERCEIVED_LOSS_PER_SET = 0.0012;

function createGenerator({ notes, today, seed }: LogbookPlan) {
  const random = createRandom(seed);
  const createId = () =>
    [random(), random()].map((value) => value.toString(36).slice(2, 10)).join('');

  function createEntry(racketId: string, daysAgo: number, hour: string) {
    const date = addCalendarDays(today, -Math.round(daysAgo));
    return { id: createId(), racketId, date, createdAt: `${date}T${hour}:00:00.000Z` };
  }

  function createLife({ sport }: RacketPlan, racketId: string, plan: LifePlan, endDaysAgo: number) {
    const { daysAgo, recordCount, isBroken, tapFrequenciesHz = [], ...setup } = plan;
    const getDaysAgo = (progress: number) => daysAgo - (daysAgo - endDaysAgo) * progress;
    const restring: Restring = { ...createEntry(racketId, daysAgo, '08'), ...setup };
    if (isBroken) restring.brokeOn = addCalendarDays(today, -endDaysAgo);

    let setCount = 0;
    const records = Array.from({ length: recordCount }, (_, index): MatchRecord => {
      const { id, createdAt, date } = createEntry(
        racketId,
        getDaysAgo((index + 1) / recordCount),
        '19',
      );
      const isPractice = random() < PRACTICE_SHARE;
      const sets = isPractice
        ? convertMinutesToSets(PRACTICE_MINUTES, sport)
        : 2 + Math.round(random());
      setCount += sets;
      const perceivedRatio = 1 - PERCEIVED_LOSS_PER_SET * setCount + 0.02 * (random() - 0.5);
      const modelTensionLbs = computeModelTension(setup.tensionLbs, setup.stringType, setCount);
      const input = {
        racketId,
        date,
        sets,
        perceivedTensionLbs: snapPerceivedTension(modelTensionLbs * perceivedRatio, sport),
        feel: FEELS_BY_AGE[index] ?? 'dead',
        stringType: setup.stringType,
        note: notes[Math.floor(random() * notes.length)] ?? '',
        photoUris: [],
        ...(isPractice && { practiceMinutes: PRACTICE_MINUTES }),
      };
      return createRecord(id, input, createdAt);
    });

    const tapTests = tapFrequenciesHz.map((frequencyHz, index): TapTest => {
      const progress = index / Math.max(1, tapFrequenciesHz.length - 1);
      return { ...createEntry(racketId, getDaysAgo(progress ** 2), '09'), frequencyHz };
    });
    return { restring, records, tapTests };
  }

  return { createId, createLife };
}

/** Generates a history with the app's own model. The same plan always gives the same logbook. */
export function buildLogbook(logbookPlan: LogbookPlan): Logbook {
  const { createId, createLife } = createGenerator(logbookPlan);

  function addPlannedRacket(logbook: Logbook, plan: RacketPlan): Logbook {
    const { lives: lifePlans, lastUsedDaysAgo, ...details } = plan;
    const racketId = createId();
    const lives = lifePlans.map((lifePlan, index) => {
      const nextLife = lifePlans[index + 1];
      return createLife(
        plan,
        racketId,
        lifePlan,
        nextLife ? nextLife.daysAgo + 1 : lastUsedDaysAgo,
      );
    });
    const current = lives.at(-1)?.restring;
    if (!current) throw new Error(`lives is empty in the plan for "${plan.name}"`);

    const racket = {
      ...details,
      defaultTensionLbs: getMainsTension(current),
      stringType: current.stringType,
      photoUris: [],
      restringAfterMatches: DEFAULT_THRESHOLD[plan.sport],
      minTensionLbs: computeDefaultMinTension(current.tensionLbs, current.stringType),
    };
    return {
      ...addRacket(logbook, racket, current),
      restrings: [...logbook.restrings, ...lives.map(({ restring }) => restring)],
      records: [...logbook.records, ...lives.flatMap(({ records }) => records)],
      tapTests: [...logbook.tapTests, ...lives.flatMap(({ tapTests }) => tapTests)],
    };
  }

  return recomputeLogbook(
    logbookPlan.rackets.reduce(addPlannedRacket, EMPTY_LOGBOOK),
    logbookPlan.today,
  );
}
