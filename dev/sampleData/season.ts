import { addCalendarDays } from '@/domain/dates';
import { type Logbook, updateSettings } from '@/domain/logbook';
import { combineTensions } from '@/domain/stringSetup';

import { buildLogbook, type RacketPlan } from './buildLogbook';

const POLY = {
  stringType: 'POLY',
  stringName: 'Hyper-G',
  gauge: '1.25',
  cost: 28,
  stringer: 'Club shop',
} as const;
const HYBRID = {
  ...combineTensions(54, 52),
  stringType: 'HYBRID',
  stringName: 'ALU Power',
  crossStringName: 'NXT',
  cost: 36,
  stringer: 'Club shop',
} as const;
const THIN = { stringType: 'MULTI', stringName: 'BG66', cost: 18, tensionLbs: 27 } as const;
const DURABLE = { stringType: 'MULTI', stringName: 'BG80', cost: 19, tensionLbs: 27 } as const;

const RACKETS: RacketPlan[] = [
  {
    name: 'Blade 98',
    manufacturer: 'Wilson',
    sport: 'tennis',
    lastUsedDaysAgo: 1,
    lives: [
      { ...POLY, tensionLbs: 53, daysAgo: 250, recordCount: 18 },
      { ...HYBRID, daysAgo: 175, recordCount: 12, isBroken: true },
      { ...POLY, tensionLbs: 52, daysAgo: 118, recordCount: 17, tapFrequenciesHz: [604, 566] },
      {
        ...POLY,
        tensionLbs: 52,
        daysAgo: 41,
        recordCount: 10,
        tapFrequenciesHz: [602, 584, 572, 565],
      },
    ],
  },
  {
    name: 'Astrox 88D',
    manufacturer: 'Yonex',
    sport: 'badminton',
    lastUsedDaysAgo: 2,
    lives: [
      { ...THIN, daysAgo: 190, recordCount: 7, isBroken: true },
      { ...THIN, daysAgo: 163, recordCount: 8, isBroken: true },
      { ...DURABLE, daysAgo: 134, recordCount: 13, isBroken: true },
      { ...DURABLE, daysAgo: 90, recordCount: 15 },
      { ...DURABLE, daysAgo: 44, recordCount: 12 },
    ],
  },
  {
    name: 'Blade 98 #2',
    manufacturer: 'Wilson',
    sport: 'tennis',
    lastUsedDaysAgo: 4,
    lives: [
      { ...HYBRID, daysAgo: 140, recordCount: 13 },
      { ...HYBRID, daysAgo: 9, recordCount: 1 },
    ],
  },
  {
    name: 'Pure Drive',
    manufacturer: 'Babolat',
    sport: 'tennis',
    isRetired: true,
    lastUsedDaysAgo: 255,
    lives: [{ stringType: 'MULTI', tensionLbs: 55, daysAgo: 330, recordCount: 14 }],
  },
];

const NOTES = [
  '',
  '',
  'Good control all the way through.',
  'Mains are notching. A few shots flew long in the last set.',
  'Cold evening, and the strings felt stiff at first.',
];

/** A club player's year, ending on `today`. */
export function buildSeason(today: string): Logbook {
  const logbook = buildLogbook({ rackets: RACKETS, notes: NOTES, today, seed: 11 });
  return updateSettings(logbook, { lastBackupAt: `${addCalendarDays(today, -9)}T12:00:00.000Z` });
}
