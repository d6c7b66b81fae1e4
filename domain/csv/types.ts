import type { MatchRecord, Racket, Restring, Sport, StringType, Unit } from '../schemas';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** Apart from `today`, an option applies only where the file does not state the value. */
export interface CsvOptions {
  /** The local calendar date, "YYYY-MM-DD". Rows dated after it are rejected. */
  today: string;
  sport?: Sport;
  unit?: Unit;
  dateOrder?: DateOrder;
  stringType?: StringType;
  racketName?: string;
  /** Stored rackets. A row that names one takes its sport in preference to `sport`. */
  knownRackets?: readonly Pick<Racket, 'name' | 'sport'>[];
}

export type MissingOption = 'sport' | 'unit' | 'dateOrder' | 'stringType' | 'racketName';

export interface RowError {
  /** The 1-based physical line of the file on which the row starts. */
  lineNumber: number;
  /** Displayed to the player. */
  message: string;
}

interface ImportedRacket {
  racketName: string;
  sport: Sport;
}

export type ImportedRecord = ImportedRacket &
  Pick<MatchRecord, 'date' | 'sets' | 'perceivedTensionLbs' | 'feel' | 'stringType' | 'note'>;

export type ImportedRestring = ImportedRacket &
  Omit<Restring, 'id' | 'racketId' | 'brokeOn' | 'createdAt'>;

export interface ParsedLog {
  /** In file order. A file holds either records or restrings. */
  records: ImportedRecord[];
  restrings: ImportedRestring[];
  rowErrors: RowError[];
  /** Rows that depend on one of these options appear in none of the lists above. */
  missingOptions: MissingOption[];
  /** Displayed to the player. When present, the whole file is refused and every list is empty. */
  fileError?: string;
}
