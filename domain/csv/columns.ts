import type { Unit } from '../schemas';
import { CsvError } from './CsvError';
import { buildHeaderKey, findHeaderUnit } from './headers';

const DATE_SYNONYMS = ['date', 'date time', 'timestamp', 'day'];

/** The headers of each field. When a file has several of them, the earliest synonym wins. */
const HEADER_SYNONYMS = {
  racketName: ['racket', 'racket name', 'racket model', 'frame', 'model'],
  sport: ['sport'],
  stringType: ['string type', 'type', 'string material', 'material'],
  unit: ['tension unit', 'unit'],

  matchDate: ['match date', 'date played', 'played on', ...DATE_SYNONYMS],
  sets: ['sets', 'sets played', 'set count', 'number of sets'],
  perceivedTension: ['perceived', 'perceived tension', 'felt tension'],
  feel: ['feel', 'string feel'],
  note: ['note', 'comment', 'remark', 'memo'],

  stringingDate: [
    'date strung',
    'date restrung',
    'strung on',
    'string date',
    'stringing date',
    'restring date',
    ...DATE_SYNONYMS,
    'strung',
    'restrung',
  ],
  tension: ['main tension', 'tension', 'string tension', 'strung tension', 'main/cross tension'],
  crossTension: ['cross tension'],
  stringName: ['main string', 'string', 'string name', 'string used', 'main/cross string'],
  crossStringName: ['cross string'],
  gauge: ['main gauge', 'gauge', 'string gauge'],
  crossGauge: ['cross gauge'],
  cost: ['total cost', 'cost', 'price', 'fee'],
  stringer: ['stringer', 'strung by', 'shop'],
};

const KEYS_BY_FIELD = Object.entries(HEADER_SYNONYMS).map(([field, synonyms]) => ({
  field,
  keys: synonyms.map(buildHeaderKey),
}));

/** Headers of either tensions or string names, which only the cells below can tell apart. */
const DIRECTION_KEYS = ['mains', 'crosses', 'mains/crosses'].map(buildHeaderKey);
const TENSION_CELL = /^\s*\d\d?(?:[.,]\d+)?\s*(?:$|[/x×#]|lb|kg)/i;

const KNOWN_KEYS = new Set([...KEYS_BY_FIELD.flatMap(({ keys }) => keys), ...DIRECTION_KEYS]);
const DATE_KEYS = [...HEADER_SYNONYMS.matchDate, ...HEADER_SYNONYMS.stringingDate].map(
  buildHeaderKey,
);
const TENSION_KEYS = [...HEADER_SYNONYMS.perceivedTension, ...HEADER_SYNONYMS.tension]
  .map(buildHeaderKey)
  .concat(DIRECTION_KEYS);

export type Field = keyof typeof HEADER_SYNONYMS;

interface Column {
  index: number;
  header: string;
  key: string;
  /** The unit that `header` states. */
  unit?: Unit;
}

export type Columns = Partial<Record<Field, Column>>;

/** Returns '' for an unknown header. An unknown remark in brackets is ignored: "Cost (CHF)". */
function findKnownKey(header: string): string {
  const key = buildHeaderKey(header);
  if (key === '' && findHeaderUnit(header)) return 'tension';
  const unbracketedKey = buildHeaderKey(header.replace(/[([][^]*/, ''));
  return [key, unbracketedKey].find((candidate) => KNOWN_KEYS.has(candidate)) ?? '';
}

export function isHeaderRow(cells: string[]): boolean {
  const keys = cells.map(findKnownKey);
  return (
    DATE_KEYS.some((key) => keys.includes(key)) && TENSION_KEYS.some((key) => keys.includes(key))
  );
}

function selectColumn(columns: Column[], keys: string[]): Column | undefined {
  const [first, second] = keys.flatMap((key) => columns.filter((column) => column.key === key));
  // Equal keys with different units are one tension, given in both lbs and kg.
  if (first && first.key === second?.key && first.unit === second.unit) {
    throw new CsvError(
      `The columns "${first.header}" and "${second.header}" seem to hold the same thing. Rename or remove one of them.`,
    );
  }
  return first;
}

export function mapColumns(headers: string[], rows: { cells: string[] }[]): Columns {
  const columns = headers.map((header, index): Column => {
    let key = findKnownKey(header);
    if (DIRECTION_KEYS.includes(key)) {
      const hasTensions = rows.some(({ cells }) => TENSION_CELL.test(cells[index] ?? ''));
      key = buildHeaderKey(`${key} ${hasTensions ? 'tension' : 'string'}`);
    }
    return { index, header: header.trim(), key, unit: findHeaderUnit(header) };
  });
  return Object.fromEntries(
    KEYS_BY_FIELD.map(({ field, keys }) => [field, selectColumn(columns, keys)]),
  );
}
