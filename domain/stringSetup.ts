import type { Racket, Restring, Unit } from './schemas';
import { compareEntries } from './stringLives';
import { normalizeName } from './text';
import { formatTension } from './units';

type StrungTension = Pick<Restring, 'tensionLbs' | 'splitTension'>;

/** With two different tensions, the base tension is their mean. */
export function combineTensions(mainsLbs: number, crossesLbs?: number): StrungTension {
  if (crossesLbs === undefined || crossesLbs === mainsLbs) {
    return { tensionLbs: mainsLbs, splitTension: undefined };
  }
  return { tensionLbs: (mainsLbs + crossesLbs) / 2, splitTension: { mainsLbs, crossesLbs } };
}

export function getMainsTension({ tensionLbs, splitTension }: StrungTension): number {
  return splitTension?.mainsLbs ?? tensionLbs;
}

function joinWords(...words: (string | undefined)[]): string {
  return words.filter(Boolean).join(' ');
}

function getStringLabels(restring: Restring): { mains: string; crosses: string } {
  const mains = joinWords(restring.stringName, restring.gauge);
  const hasOwnCrosses = restring.crossStringName !== undefined || restring.crossGauge !== undefined;
  const crosses = joinWords(restring.crossStringName ?? restring.stringName, restring.crossGauge);
  return { mains, crosses: hasOwnCrosses ? crosses : mains };
}

/** "Lynx Tour 1.25 / Velocity 1.30". Empty when the player named no string. */
export function formatStringNames(restring: Restring): string {
  if (!restring.stringName && !restring.crossStringName) return '';
  const { mains, crosses } = getStringLabels(restring);
  return [...new Set([mains, crosses])].filter(Boolean).join(' / ');
}

export function buildStringerMessage(racket: Racket, restring: Restring, unit: Unit): string {
  const { mains, crosses } = getStringLabels(restring);
  const describeStrings = (label: string, tensionLbs: number) =>
    [label, formatTension(tensionLbs, unit)].filter(Boolean).join(' at ');
  const mainsText = describeStrings(mains, getMainsTension(restring));
  const crossesText = describeStrings(
    crosses,
    restring.splitTension?.crossesLbs ?? restring.tensionLbs,
  );

  return [
    `Restring request: ${joinWords(racket.manufacturer, racket.name)} (${racket.sport})`,
    ...(mainsText === crossesText
      ? [`Mains and crosses: ${mainsText}`]
      : [`Mains: ${mainsText}`, `Crosses: ${crossesText}`]),
    `String type: ${restring.stringType}`,
  ].join('\n');
}

const MAX_SUGGESTION_COUNT = 3;

/** Earlier entries that contain `typedText`, most recent first. */
export function suggestEarlierEntries(
  restrings: readonly Restring[],
  kind: 'string' | 'stringer',
  typedText: string,
): string[] {
  const query = normalizeName(typedText);
  const names = [...restrings]
    .sort((left, right) => compareEntries(right, left))
    .flatMap((restring) =>
      kind === 'stringer' ? [restring.stringer] : [restring.stringName, restring.crossStringName],
    );

  const suggestions = new Map<string, string>();
  for (const name of new Set(names)) {
    if (!name) continue;
    const key = normalizeName(name);
    if (key !== query && key.includes(query) && !suggestions.has(key)) suggestions.set(key, name);
  }
  return [...suggestions.values()].slice(0, MAX_SUGGESTION_COUNT);
}
