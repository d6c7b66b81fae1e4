import * as fc from 'fast-check';

import { STRUNG_TENSION_RANGE_LBS } from '../limits';
import { FEELS, restringSchema, SPORTS, STRING_TYPES, UNITS } from '../schemas';
import { buildRecordsCsv } from './buildRecordsCsv';
import { parseLogCsv } from './parseLogCsv';

const today = '2027-01-08';
const createdAt = '2027-01-08T10:00:00.000Z';
const RUN_PARAMETERS = { seed: 20270108, numRuns: 500 };

const characterArbitrary = fc.constantFrom(...'\'=+-@\t\r\n",;| \u00A0\uFEFFaA1é磅🎾');
const textArbitrary = fc.string({ unit: characterArbitrary, maxLength: 12 });

function exportAndImport(racketName, entries) {
  const racket = { id: 'racket', name: racketName, sport: 'tennis' };
  const records = entries.map((entry, index) => ({
    ...entry,
    id: String(index),
    racketId: racket.id,
    estimatedTensionLbs: 47,
    createdAt,
  }));
  return parseLogCsv(buildRecordsCsv([racket], records), { today });
}

test('export then import returns every entered value unchanged', async () => {
  const nameArbitrary = textArbitrary.filter((name) => name.trim() !== '');
  const entryArbitrary = fc.record({
    date: fc.constant('2026-09-25'),
    sets: fc.integer({ min: 1, max: 10 }),
    perceivedTensionLbs: fc.double({ min: 30, max: 70, noNaN: true }),
    feel: fc.constantFrom(...FEELS),
    stringType: fc.constantFrom(...STRING_TYPES),
    note: fc.oneof(textArbitrary, fc.constantFrom('Très "mort", 26磅', '=1+1', "'=1+1", "''-")),
  });
  const entriesArbitrary = fc.array(entryArbitrary, { minLength: 1, maxLength: 5 });

  await fc.assert(
    fc.property(nameArbitrary, entriesArbitrary, (racketName, entries) => {
      const expected = entries.map((entry) => ({ ...entry, racketName, sport: 'tennis' }));
      expect(exportAndImport(racketName, entries).records).toEqual(expected);
    }),
    RUN_PARAMETERS,
  );
});

test('arbitrary text below a header is reported as an error, not thrown', async () => {
  await fc.assert(
    fc.property(fc.array(textArbitrary), (cells) => {
      const log = parseLogCsv(`Date,Tension,Cost\n${cells.join(',')}`, { today });
      expect(log.fileError ?? log.rowErrors[0].message).toEqual(expect.any(String));
    }),
    RUN_PARAMETERS,
  );
});

test('a stringing row is either rejected or valid for the schema and its sport', async () => {
  const amountArbitrary = fc.integer({ min: 50, max: 900 }).map((tenths) => tenths / 10);
  const amountsArbitrary = fc.array(amountArbitrary, { minLength: 1, maxLength: 2 });
  const optionsArbitrary = fc.record({
    sport: fc.constantFrom(...SPORTS),
    unit: fc.constantFrom(...UNITS),
  });

  await fc.assert(
    fc.property(amountsArbitrary, optionsArbitrary, (amounts, options) => {
      const text = `Racket,Type,Date,Tension\nAero,poly,2026-09-25,${amounts.join('/')}`;
      const { restrings, rowErrors } = parseLogCsv(text, { today, ...options });
      const { min, max } = STRUNG_TENSION_RANGE_LBS[options.sport];

      expect(restrings.length + rowErrors.length).toBe(1);
      for (const restring of restrings) {
        const stored = { ...restring, id: 'restring', racketId: 'racket', createdAt };
        expect(restringSchema.safeParse(stored).success).toBe(true);
        expect(restring.tensionLbs).toBeGreaterThanOrEqual(min);
        expect(restring.tensionLbs).toBeLessThanOrEqual(max);
      }
    }),
    RUN_PARAMETERS,
  );
});
