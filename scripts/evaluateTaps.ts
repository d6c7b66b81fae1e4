import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'papaparse';
import { WaveFile } from 'wavefile';
import * as z from 'zod/mini';

import { divideOrNull } from '@/domain/numbers';
import { type Sport, SPORTS } from '@/domain/schemas';
import type { TapMeasurement } from '@/domain/tapMeasurement/createTapDetector';
import { measureFrequency } from '@/domain/tapMeasurement/measureFrequency';
import { computeLossRatio } from '@/domain/tapTests';

const USAGE = `Usage: npm run evaluate:taps -- DIRECTORY

DIRECTORY holds WAV files and a labels.csv with the columns file, sport and frequency_hz.
An optional DIRECTORY/series holds files named <sport>-<hours since stringing>h.wav.`;

const MIN_ACCEPTED_SHARE = 0.94;
const MIN_ACCURATE_SHARE = 0.95;
/** A measurement within this relative error of its label is accurate. */
const MAX_ACCURATE_ERROR = 0.01;
const MAX_ERROR = 0.03;

const INT16_SCALE = 2 ** 15;

const labelSchema = z.object({
  file: z.string(),
  sport: z.enum(SPORTS, `Expected ${SPORTS.join(' or ')}`),
  frequency_hz: z.coerce.number('Expected a number').check(z.positive('Expected a number above 0')),
});
const labelsSchema = z.array(labelSchema).check(z.minLength(1));
const wavFormatSchema = z.object({ sampleRate: z.number(), numChannels: z.number() });

type Label = z.infer<typeof labelSchema>;

function readLabels(path: string): Label[] {
  const { data } = parse(readFileSync(path, 'utf8'), { header: true, skipEmptyLines: true });
  const result = labelsSchema.safeParse(data);
  if (!result.success)
    throw new Error(`Invalid labels in ${path}:\n${z.prettifyError(result.error)}`);
  return result.data;
}

/** Returns the first channel, from -1 to 1. */
function readWav(path: string): { samples: Float32Array; sampleRate: number } {
  try {
    const wav = new WaveFile(readFileSync(path));
    if (wav.bitDepth !== '16') wav.toBitDepth('16');
    const { sampleRate, numChannels } = wavFormatSchema.parse(wav.fmt);
    const channel = wav.getSamples(true).filter((_, index) => index % numChannels === 0);
    return { samples: new Float32Array(channel).map((sample) => sample / INT16_SCALE), sampleRate };
  } catch (error) {
    throw new Error(`Cannot read ${path} as WAV (${String(error)})`);
  }
}

function measureFile(path: string, sport: Sport, referenceFrequencyHz?: number): TapMeasurement {
  const { samples, sampleRate } = readWav(path);
  return measureFrequency(samples, { sampleRate, sport, referenceFrequencyHz });
}

function formatPercent(ratio: number, digitCount = 0): string {
  return `${(100 * ratio).toFixed(digitCount)}%`;
}

/** Returns the relative error of each accepted file, and prints the refused and inaccurate ones. */
function measureErrors(directory: string, labels: readonly Label[]): number[] {
  return labels.flatMap(({ file, sport, frequency_hz: labelHz }) => {
    const measurement = measureFile(join(directory, file), sport);
    if ('rejectionReason' in measurement) {
      console.log(`  ${file}: refused (${measurement.rejectionReason})`);
      return [];
    }
    const error = Math.abs(measurement.frequencyHz / labelHz - 1);
    if (error > MAX_ACCURATE_ERROR) console.log(`  ${file}: off by ${formatPercent(error, 2)}`);
    return [error];
  });
}

/** Prints the figures of one sport beside their targets, and returns whether all are met. */
function evaluateSport(directory: string, sport: Sport, allLabels: readonly Label[]): boolean {
  const labels = allLabels.filter((label) => label.sport === sport);
  console.log(`${sport}: ${labels.length} recordings`);
  if (labels.length === 0) return true;

  const errors = measureErrors(directory, labels);
  const acceptedShare = errors.length / labels.length;
  const accurateCount = errors.filter((error) => error <= MAX_ACCURATE_ERROR).length;
  const accurateShare = divideOrNull(accurateCount, errors.length) ?? 0;
  const worstError = Math.max(0, ...errors);
  return [
    reportFigure('accepted', acceptedShare, 'at least', MIN_ACCEPTED_SHARE),
    reportFigure(
      `within ${formatPercent(MAX_ACCURATE_ERROR)}`,
      accurateShare,
      'at least',
      MIN_ACCURATE_SHARE,
    ),
    reportFigure('worst error', worstError, 'at most', MAX_ERROR),
  ].every(Boolean);
}

/** Prints `ratio` beside `target`, and returns whether the target is met. */
function reportFigure(
  name: string,
  ratio: number,
  bound: 'at least' | 'at most',
  target: number,
): boolean {
  const isMet = bound === 'at least' ? ratio >= target : ratio <= target;
  const figure = `${name.padEnd(12)}${formatPercent(ratio, 2).padStart(8)}`;
  console.log(
    `  ${isMet ? 'PASS' : 'FAIL'}  ${figure}  (target: ${bound} ${formatPercent(target)})`,
  );
  return isMet;
}

function listSeriesFiles(directory: string, sport: Sport): { file: string; hours: number }[] {
  const pattern = new RegExp(`^${sport}-(\\d+)h\\.wav$`);
  return readdirSync(directory)
    .flatMap((file) => {
      const match = pattern.exec(file);
      return match ? [{ file, hours: Number(match[1]) }] : [];
    })
    .sort((left, right) => left.hours - right.hours);
}

/** Prints each loss against the first accepted recording, which is the reference as in the app. */
function printSeries(directory: string, sport: Sport): void {
  const seriesFiles = listSeriesFiles(directory, sport);
  console.log(`${sport} series: ${seriesFiles.length} recordings`);
  let referenceFrequencyHz: number | undefined;
  for (const { file, hours } of seriesFiles) {
    const measurement = measureFile(join(directory, file), sport, referenceFrequencyHz);
    if ('rejectionReason' in measurement) {
      console.log(`  ${hours} h: refused (${measurement.rejectionReason})`);
      continue;
    }
    const { frequencyHz } = measurement;
    referenceFrequencyHz ??= frequencyHz;
    const loss = computeLossRatio(frequencyHz, referenceFrequencyHz);
    console.log(`  ${hours} h: ${frequencyHz.toFixed(1)} Hz, loss ${formatPercent(loss, 1)}`);
  }
}

/** Returns whether every target is met. */
function evaluateDirectory(directory: string): boolean {
  const labelsPath = join(directory, 'labels.csv');
  if (!existsSync(labelsPath)) throw new Error(`${labelsPath} does not exist.`);
  const labels = readLabels(labelsPath);
  const results = SPORTS.map((sport) => evaluateSport(directory, sport, labels));

  const seriesDirectory = join(directory, 'series');
  if (existsSync(seriesDirectory)) SPORTS.forEach((sport) => printSeries(seriesDirectory, sport));
  return results.every(Boolean);
}

try {
  const [directory, ...extraArguments] = process.argv.slice(2);
  if (!directory || extraArguments.length > 0) throw new Error('Expected exactly one argument.');
  process.exitCode = evaluateDirectory(directory) ? 0 : 1;
} catch (error) {
  console.error(`${error instanceof Error ? error.message : String(error)}\n\n${USAGE}`);
  process.exitCode = 2;
}
