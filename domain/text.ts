const INTEGER_FORMAT = new Intl.NumberFormat('en-US');

/** "1 match", "2 matches", "10,000 records". */
export function formatCount(count: number, singular: string): string {
  return `${formatInteger(count)} ${pluralizeNoun(count, singular)}`;
}

export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

export function pluralizeNoun(count: number, singular: string): string {
  if (count === 1) return singular;
  return singular.endsWith('ch') ? `${singular}es` : `${singular}s`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The key under which names count as equal: without regard to case, spacing or Unicode form. */
export function normalizeName(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Orders by code unit, which is chronological for ISO dates and UTC timestamps. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** "2 rackets and 47 records". */
export function formatLogbookSize(racketCount: number, recordCount: number): string {
  return `${formatCount(racketCount, 'racket')} and ${formatCount(recordCount, 'record')}`;
}
