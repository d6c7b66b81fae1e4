import type { Unit } from '../schemas';
import { normalizeName } from '../text';
import { splitUnitSuffix } from '../units';

const WORD_ALIASES = new Map([
  ['racquet', 'racket'],
  ['m', 'main'],
  ['c', 'cross'],
  ['x', 'cross'],
]);
const IGNORED_WORDS = ['', 'of', 'in', 'mm', 'usd', 'eur', 'gbp'];
const PLURAL_WORD = /^(.+ss)es$|^(.+[^s])s$/;

function splitWords(header: string): string[] {
  const spacedHeader = header.replace(/([a-z])([A-Z][a-z]{2})/g, '$1 $2');
  return normalizeName(spacedHeader).split(/[^a-z\d]+/);
}

/** The key under which headers are equal regardless of case, plurals, units and word order. */
export function buildHeaderKey(header: string): string {
  return splitWords(header)
    .map((word) => splitUnitSuffix(word).valueText.replace(PLURAL_WORD, '$1$2'))
    .map((word) => WORD_ALIASES.get(word) ?? word)
    .filter((word) => !IGNORED_WORDS.includes(word))
    .sort()
    .join(' ');
}

/** Returns undefined when `header` names no unit, or both, as in "Tension (lbs/kg)". */
export function findHeaderUnit(header: string): Unit | undefined {
  const units = splitWords(header).flatMap((word) => splitUnitSuffix(word).unit ?? []);
  return units.length === 1 ? units[0] : undefined;
}
