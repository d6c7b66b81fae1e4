import * as z from 'zod/mini';

import { EMPTY_LOGBOOK, type Logbook } from './logbook';
import {
  matchRecordSchema,
  type Racket,
  racketSchema,
  type Restring,
  restringSchema,
  settingsSchema,
  tapTestSchema,
} from './schemas';

/** The version of the logbook's format, in storage and in backup files. */
export const FORMAT_VERSION = 1;

export type UnparsedLogbook = Record<Exclude<keyof Logbook, 'settings'>, readonly unknown[]> & {
  settings: unknown;
};

// Compiled schemas validate about ten times faster in an interpreter. Only the two collections
// that grow with every match repay the time to compile.
const compiledRecordSchema = z.compile(matchRecordSchema);
const compiledRestringSchema = z.compile(restringSchema);

const newerFormatSchema = z.object({ formatVersion: z.number().check(z.gt(FORMAT_VERSION)) });

export function hasNewerFormatVersion(value: unknown): boolean {
  return z.validate(newerFormatSchema, value);
}

/** Keeps the items that match `schema` and `isAccepted`, and of each id only the first. */
function filterValidItems<Item extends { id: string }>(
  items: readonly unknown[],
  schema: z.ZodMiniType<Item, Item>,
  isAccepted: (item: Item) => boolean = () => true,
): Item[] {
  const ids = new Set<string>();
  return items.filter((item): item is Item => {
    if (!z.validate(schema, item) || ids.has(item.id) || !isAccepted(item)) return false;
    ids.add(item.id);
    return true;
  });
}

/** A racket's derived fields describe its current stringing, so a lost one can be rebuilt. */
function rebuildCurrentStringing(racket: Racket): Restring {
  return {
    id: `${racket.id}-recovered`,
    racketId: racket.id,
    date: racket.lastRestringAt,
    tensionLbs: racket.currentBaseTensionLbs,
    stringType: racket.stringType,
    createdAt: racket.createdAt,
  };
}

/**
 * Returns the largest consistent logbook that `input` contains, with its derived fields as stored.
 * `isIntact` is false when anything had to be omitted or rebuilt.
 */
export function parseLogbook(input: UnparsedLogbook): { logbook: Logbook; isIntact: boolean } {
  const rackets = filterValidItems(input.rackets, racketSchema);
  const racketIds = new Set(rackets.map(({ id }) => id));
  const hasRacket = (entry: { racketId: string }) => racketIds.has(entry.racketId);
  const records = filterValidItems(input.records, compiledRecordSchema, hasRacket);
  const restrings = filterValidItems(input.restrings, compiledRestringSchema, hasRacket);
  const tapTests = filterValidItems(input.tapTests, tapTestSchema, hasRacket);
  const settings = z.validate(settingsSchema, input.settings) ? input.settings : undefined;

  const strungRacketIds = new Set(restrings.map(({ racketId }) => racketId));
  const rebuiltStringings = rackets
    .filter(({ id }) => !strungRacketIds.has(id))
    .map(rebuildCurrentStringing);

  return {
    logbook: {
      rackets,
      records,
      restrings: restrings.concat(rebuiltStringings),
      tapTests,
      settings: settings ?? EMPTY_LOGBOOK.settings,
    },
    isIntact:
      settings !== undefined &&
      rebuiltStringings.length === 0 &&
      rackets.length === input.rackets.length &&
      records.length === input.records.length &&
      restrings.length === input.restrings.length &&
      tapTests.length === input.tapTests.length,
  };
}
