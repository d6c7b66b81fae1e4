import * as z from 'zod/mini';

import {
  MAX_COST,
  MAX_GAUGE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PHOTO_COUNT,
  type NumberRange,
  PRACTICE_MINUTE_RANGE,
  SET_RANGE,
  STRUNG_TENSION_RANGE_LBS,
  THRESHOLD_RANGE,
} from './limits';

// Forms, storage and backups all validate with these schemas. Forms display the messages.

export const SPORTS = ['tennis', 'badminton'] as const;
export const STRING_TYPES = ['POLY', 'MULTI', 'HYBRID'] as const;
export const FEELS = ['crisp', 'normal', 'dull', 'dead'] as const;
export const UNITS = ['lbs', 'kg'] as const;
const SORT_ORDERS = ['name', 'recentlyUsed', 'mostWorn'] as const;

function createTextSchema(maxLength: number) {
  return z.string().check(z.maxLength(maxLength, `Use ${maxLength} characters or fewer`));
}

function createIntegerSchema({ min, max }: NumberRange) {
  const message = `Enter a whole number from ${min} to ${max}`;
  return z.int(message).check(z.gte(min, message), z.lte(max, message));
}

const idSchema = z.string().check(z.minLength(1));
const nameSchema = createTextSchema(MAX_NAME_LENGTH);
const gaugeSchema = createTextSchema(MAX_GAUGE_LENGTH);
const tensionSchema = z
  .number()
  .check(z.gte(STRUNG_TENSION_RANGE_LBS.badminton.min), z.lte(STRUNG_TENSION_RANGE_LBS.tennis.max));

/** Relative to the document directory, whose absolute path changes between iOS builds. */
const photoUriSchema = z.string().check(z.regex(/^photos\/[a-z0-9-]{1,64}\.jpg$/));
const photoUrisSchema = z
  .array(photoUriSchema)
  .check(z.maxLength(MAX_PHOTO_COUNT, `Keep ${MAX_PHOTO_COUNT} photos or fewer`));

export const racketSchema = z.object({
  id: idSchema,
  name: nameSchema.check(z.minLength(1, 'Enter a name for this racket')),
  manufacturer: nameSchema,
  sport: z.enum(SPORTS),
  defaultTensionLbs: tensionSchema,
  stringType: z.enum(STRING_TYPES),
  photoUris: photoUrisSchema,
  restringAfterMatches: createIntegerSchema(THRESHOLD_RANGE),
  minTensionLbs: z.number().check(z.positive('Enter a tension above 0')),
  /** Set when the player edits `minTensionLbs`, which otherwise follows each restring. */
  isMinTensionCustom: z.optional(z.boolean()),
  isRetired: z.optional(z.boolean()),
  createdAt: z.iso.datetime(),

  // Derived fields: recomputed on load and after every change.
  lastRestringAt: z.iso.date(),
  currentBaseTensionLbs: tensionSchema,
  totalMatches: z.number(),
  matchesSinceRestring: z.number(),
  matchesRemaining: z.number(),
  estimatedTensionLbs: z.number(),
  averageLossPerMatchLbs: z.nullable(z.number()),
  condition: z.enum(['fresh', 'good', 'worn', 'restring']),
  projectedRestringDate: z.nullable(z.iso.date()),
  hasBrokenStrings: z.optional(z.boolean()),
  isDefault: z.boolean(),
  /** Local midnight of the latest record's date, or `createdAt` when there is no record. */
  lastUsedAt: z.iso.datetime({ local: true }),
});

export const matchRecordSchema = z.object({
  id: idSchema,
  racketId: idSchema,
  date: z.iso.date(),
  sets: createIntegerSchema(SET_RANGE),
  perceivedTensionLbs: tensionSchema,
  feel: z.enum(FEELS),
  stringType: z.enum(STRING_TYPES),
  note: createTextSchema(MAX_NOTE_LENGTH),
  photoUris: photoUrisSchema,
  /** Present on a practice session, whose `sets` is converted from it. */
  practiceMinutes: z.optional(createIntegerSchema(PRACTICE_MINUTE_RANGE)),
  /** Overrides the `createdAt` order against a restring of the same date. */
  restringOrder: z.optional(z.enum(['before', 'after'])),
  createdAt: z.iso.datetime(),

  // Derived fields: recomputed on load and after every change.
  modelTensionLbs: z.number(),
  estimatedTensionLbs: z.number(),
  lossFromBaseLbs: z.number(),
});

export const restringSchema = z.object({
  id: idSchema,
  racketId: idSchema,
  date: z.iso.date(),
  /** The base tension: the mean of mains and crosses when `splitTension` is present. */
  tensionLbs: tensionSchema,
  splitTension: z.optional(z.object({ mainsLbs: tensionSchema, crossesLbs: tensionSchema })),
  stringType: z.enum(STRING_TYPES),
  stringName: z.optional(nameSchema),
  gauge: z.optional(gaugeSchema),
  crossStringName: z.optional(nameSchema),
  crossGauge: z.optional(gaugeSchema),
  cost: z.optional(
    z
      .number()
      .check(z.gte(0, 'A cost cannot be negative'), z.lte(MAX_COST, 'That cost is too high')),
  ),
  stringer: z.optional(nameSchema),
  brokeOn: z.optional(z.iso.date()),
  createdAt: z.iso.datetime(),
});

export const tapTestSchema = z.object({
  id: idSchema,
  racketId: idSchema,
  date: z.iso.date(),
  frequencyHz: z.number().check(z.positive()),
  createdAt: z.iso.datetime(),
});

export const settingsSchema = z.object({
  unit: z.enum(UNITS),
  sortOrder: z.enum(SORT_ORDERS),
  defaultRacketId: z.nullable(idSchema),
  notificationsOn: z.boolean(),
  lastAdShownAt: z.nullable(z.iso.datetime()),
  lastBackupAt: z.optional(z.iso.datetime()),
  backupHintDismissedAt: z.optional(z.iso.datetime()),
});

export type Racket = z.infer<typeof racketSchema>;
export type MatchRecord = z.infer<typeof matchRecordSchema>;
export type Restring = z.infer<typeof restringSchema>;
export type TapTest = z.infer<typeof tapTestSchema>;
export type Settings = z.infer<typeof settingsSchema>;

export type Sport = Racket['sport'];
export type StringType = Racket['stringType'];
export type Condition = Racket['condition'];
export type Feel = MatchRecord['feel'];
export type Unit = Settings['unit'];
export type SortOrder = Settings['sortOrder'];
