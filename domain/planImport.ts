import { groupBy } from './arrays';
import type { ImportedRecord, ImportedRestring } from './csv/types';
import type { Logbook } from './logbook';
import { getRacketHistory } from './racketHistory';
import { findRacketByName } from './rackets';
import type { MatchRecord, Racket, Restring, Sport } from './schemas';
import { compareText, normalizeName } from './text';
import { formatStrungTension } from './units';

/** The rows to add to one racket, oldest first. */
export interface RacketImport {
  name: string;
  sport: Sport;
  /** Undefined when the import creates the racket. */
  storedRacket?: Racket;
  records: ImportedRecord[];
  restrings: ImportedRestring[];
}

export interface ImportPlan {
  rackets: RacketImport[];
  /** The rows that are already stored. */
  skippedRowCount: number;
}

function getRecordKey(record: ImportedRecord | MatchRecord): string {
  const { date, sets, perceivedTensionLbs, feel, stringType, note } = record;
  // Spreadsheets change the line endings and outer spaces of a note.
  return [date, sets, perceivedTensionLbs, feel, stringType, note && normalizeName(note)].join('|');
}

function getRestringKey(restring: ImportedRestring | Restring): string {
  const { date, stringType, stringName, gauge, crossStringName, crossGauge, cost, stringer } =
    restring;
  const setup = [stringType, stringName, gauge, crossStringName, crossGauge, cost, stringer];
  return normalizeName([date, formatStrungTension(restring, 'lbs'), ...setup].join('|'));
}

/** Each stored item cancels one row, so that identical rows beyond the stored ones are kept. */
function subtractStoredRows<Row extends { date: string }, Stored>(
  rows: readonly Row[],
  storedItems: readonly Stored[],
  getKey: (item: Row | Stored) => string,
): Row[] {
  const storedByKey = groupBy(storedItems, getKey);
  const isNewestFirst = (rows[0]?.date ?? '') > (rows.at(-1)?.date ?? '');
  return (isNewestFirst ? [...rows].reverse() : rows)
    .filter((row) => storedByKey.get(getKey(row))?.pop() === undefined)
    .sort((left, right) => compareText(left.date, right.date));
}

/** Assigns the rows to stored or new rackets by name, and drops the rows that are already stored. */
export function planImport(
  logbook: Logbook,
  rows: { records: readonly ImportedRecord[]; restrings: readonly ImportedRestring[] },
): ImportPlan {
  const allRows = [...rows.records, ...rows.restrings];
  const rackets: RacketImport[] = [];
  let skippedRowCount = allRows.length;

  for (const racketRows of groupBy(allRows, ({ racketName }) =>
    normalizeName(racketName),
  ).values()) {
    const [firstRow] = racketRows;
    if (!firstRow) continue;
    const storedRacket = findRacketByName(logbook.rackets, firstRow.racketName);
    const stored = getRacketHistory(logbook, storedRacket?.id);
    const records = subtractStoredRows(
      racketRows.filter((row) => 'sets' in row),
      stored.records,
      getRecordKey,
    );
    const restrings = subtractStoredRows(
      racketRows.filter((row) => 'tensionLbs' in row),
      stored.restrings,
      getRestringKey,
    );
    if (records.length + restrings.length === 0) continue;

    skippedRowCount -= records.length + restrings.length;
    const name = storedRacket?.name ?? firstRow.racketName;
    rackets.push({ name, sport: firstRow.sport, storedRacket, records, restrings });
  }
  return { rackets, skippedRowCount };
}

/** True for a new racket whose rows do not say how it was strung. */
export function needsFirstStringing({ storedRacket, restrings }: RacketImport): boolean {
  return !storedRacket && restrings.length === 0;
}
