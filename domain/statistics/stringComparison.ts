import { groupBy } from '../arrays';
import { countDaysBetween } from '../dates';
import type { Logbook } from '../logbook';
import { formatCost } from '../money';
import { divideOrNull, roundToStep, sumBy } from '../numbers';
import { getRacketHistory } from '../racketHistory';
import { computeAverageLoss } from '../restringForecast';
import type { Sport } from '../schemas';
import { getLifeEndDate, type StringLife } from '../stringLives';
import { formatStringNames } from '../stringSetup';
import { formatCount, normalizeName } from '../text';

/** One life can be chance, so a finding compares only strings with at least this many. */
const MIN_FINDING_LIFE_COUNT = 2;
const MIN_FINDING_RATIO = 1.1;

/**
 * One string's figures over its finished lives. The per-match figures ignore lives without records,
 * such as imported stringings, and are null when no life supplies them.
 */
export interface StringSummary {
  name: string;
  lifeCount: number;
  playedLifeCount: number;
  brokenCount: number;
  averageDays: number;
  averageMatches: number | null;
  lossPerMatchLbs: number | null;
  costPerMatch: number | null;
}

interface FinishedLife extends StringLife {
  name: string;
  dayCount: number;
}

function listFinishedLives(logbook: Logbook, sport: Sport): FinishedLife[] {
  return logbook.rackets
    .filter((racket) => racket.sport === sport)
    .flatMap(({ id }) => getRacketHistory(logbook, id).lives)
    .flatMap((life) => {
      const name = formatStringNames(life.restring);
      const endDate = getLifeEndDate(life);
      return name && endDate
        ? [{ ...life, name, dayCount: countDaysBetween(life.restring.date, endDate) }]
        : [];
    });
}

function countMatches(lives: FinishedLife[]): number {
  return sumBy(lives, ({ entries }) => entries.length);
}

function summarizeString(lives: FinishedLife[]): StringSummary {
  const playedLives = lives.filter(({ entries }) => entries.length > 0);
  const pricedLives = playedLives.filter(({ restring }) => restring.cost !== undefined);
  const lostLbs = sumBy(
    playedLives,
    ({ entries }) => (computeAverageLoss(entries) ?? 0) * (entries.length - 1),
  );
  const totalCost = sumBy(pricedLives, ({ restring }) => restring.cost ?? 0);

  return {
    name: lives[0]?.name ?? '',
    lifeCount: lives.length,
    playedLifeCount: playedLives.length,
    brokenCount: lives.filter(({ restring }) => restring.brokeOn).length,
    averageDays: sumBy(lives, ({ dayCount }) => dayCount) / lives.length,
    averageMatches: divideOrNull(countMatches(playedLives), playedLives.length),
    lossPerMatchLbs: divideOrNull(lostLbs, countMatches(playedLives) - playedLives.length),
    costPerMatch: divideOrNull(totalCost, countMatches(pricedLives)),
  };
}

/** Compares the named strings on every racket of `sport`, longest-lasting first. */
export function compareStrings(logbook: Logbook, sport: Sport): StringSummary[] {
  const livesByName = groupBy(listFinishedLives(logbook, sport), ({ name }) => normalizeName(name));
  return [...livesByName.values()]
    .map(summarizeString)
    .sort(
      (left, right) =>
        (right.averageMatches ?? 0) - (left.averageMatches ?? 0) ||
        right.averageDays - left.averageDays,
    );
}

/** The values of `field` that can support a finding, in ascending order. */
function rankStrings(
  summaries: readonly StringSummary[],
  field: 'averageMatches' | 'costPerMatch',
) {
  return summaries
    .filter(({ playedLifeCount }) => playedLifeCount >= MIN_FINDING_LIFE_COUNT)
    .flatMap(({ name, [field]: value }) => (value === null ? [] : [{ name, value }]))
    .sort((left, right) => left.value - right.value);
}

/** One sentence on the string that clearly lasts longest or, failing that, costs least. */
export function describeStringFinding(
  summaries: readonly StringSummary[],
  currencyCode: string | null,
): string | null {
  const [longest, nextLongest] = rankStrings(summaries, 'averageMatches').reverse();
  if (longest && nextLongest && longest.value > nextLongest.value * MIN_FINDING_RATIO) {
    const matches = formatCount(roundToStep(longest.value, 0.1), 'match');
    return `${longest.name} lasts you longest: ${matches} on average, against ${roundToStep(nextLongest.value, 0.1)} for ${nextLongest.name}.`;
  }

  const [cheapest, nextCheapest] = rankStrings(summaries, 'costPerMatch');
  if (cheapest && nextCheapest && nextCheapest.value > cheapest.value * MIN_FINDING_RATIO) {
    return `${cheapest.name} costs you least: ${formatCost(cheapest.value, currencyCode)} a match, against ${formatCost(nextCheapest.value, currencyCode)} for ${nextCheapest.name}.`;
  }
  return null;
}
