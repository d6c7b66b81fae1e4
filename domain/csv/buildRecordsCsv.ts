import { BYTE_ORDER_MARK, unparse } from 'papaparse';

import { EXPORT_COLUMNS, FORMULA_PATTERN } from './exportFormat';
import type { MatchRecord, Racket } from '../schemas';
import { compareEntries } from '../stringLives';

/** Returns the text of the export file, byte order mark included, with the oldest record first. */
export function buildRecordsCsv(
  rackets: readonly Racket[],
  records: readonly MatchRecord[],
): string {
  const racketsById = new Map(rackets.map((racket) => [racket.id, racket]));
  const rows = [...records].sort(compareEntries).map((record) => {
    const racket = racketsById.get(record.racketId);
    return [
      racket?.name ?? '',
      racket?.sport ?? '',
      record.date,
      record.sets,
      record.perceivedTensionLbs,
      record.feel,
      record.stringType,
      record.estimatedTensionLbs,
      record.note,
    ];
  });
  const csv = unparse([EXPORT_COLUMNS, ...rows], { quotes: true, escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
