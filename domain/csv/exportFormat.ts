export const EXPORT_COLUMNS = [
  'racket',
  'sport',
  'date',
  'sets',
  'perceived_lbs',
  'feel',
  'string_type',
  'estimated_lbs',
  'note',
];

export const EXPORT_HEADER_LINE = `"${EXPORT_COLUMNS.join('","')}"\r\n`;

/**
 * Text that the export prefixes with an apostrophe. papaparse's default pattern misses multi-line
 * text. Text that already looks escaped matches too, so that `unescapeFormula` is an exact inverse.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
