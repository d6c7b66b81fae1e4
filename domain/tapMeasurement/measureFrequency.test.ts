import { synthesizeTaps } from '@/dev/audio/synthesizeTaps';
import {
  concatenateSignals,
  mixSignals,
  SAMPLE_RATE,
  synthesizeBeeps,
  synthesizeClaps,
  synthesizeKnocks,
  synthesizeNoise,
  synthesizeSilence,
  synthesizeTone,
  synthesizeVoice,
} from '@/test/audio/signals';

import { measureFrequency } from './measureFrequency';

const NOT_STRINGS = { rejectionReason: 'notStrings' };

function createTaps(frequencyHz, options = {}) {
  return synthesizeTaps({ frequencyHz, sampleRate: SAMPLE_RATE, tapCount: 3, ...options });
}

function createModes(...ratioGainPairs) {
  return ratioGainPairs.map(([ratio, gain]) => ({ ratio, gain }));
}

/** The tolerance of 0.2% is twice the variation between synthetic taps. */
function expectFrequency(measurement, expectedHz) {
  expect(measurement).toEqual({ frequencyHz: expect.any(Number) });
  expect(Math.abs(measurement.frequencyHz / expectedHz - 1)).toBeLessThan(0.002);
}

// The second mode of `lowHz` is still inside the sport's band.
describe.each([
  { sport: 'tennis', lowHz: 450, typicalHz: 600, highHz: 780 },
  { sport: 'badminton', lowHz: 800, typicalHz: 1200, highHz: 1570 },
])('$sport', ({ sport, lowHz, typicalHz, highHz }) => {
  function measureSamples(samples, options = {}) {
    return measureFrequency(samples, { sampleRate: SAMPLE_RATE, sport, ...options });
  }

  describe('measures the fundamental', () => {
    test.each([lowHz, typicalHz, highHz])('at %d Hz', (frequencyHz) => {
      expectFrequency(measureSamples(createTaps(frequencyHz)), frequencyHz);
    });

    test.each([22_050, 32_000, 44_100, 48_000])('at a sample rate of %d Hz', (sampleRate) => {
      const taps = createTaps(typicalHz, { sampleRate });
      expectFrequency(measureSamples(taps, { sampleRate }), typicalHz);
    });

    test('when the second mode is 6 dB stronger', () => {
      const modes = createModes([1, 1], [1.57, 2]);
      expectFrequency(measureSamples(createTaps(lowHz, { modes })), lowHz);
    });

    test('when a few of the modes are multiples of it', () => {
      const modes = createModes([1, 1], [1.6, 0.5], [2, 0.2], [2.3, 0.5], [3, 0.2]);
      expectFrequency(measureSamples(createTaps(lowHz, { modes })), lowHz);
    });

    test.each([1, 2, 3])('in noise at 10 dB SNR (seed %d)', (seed) => {
      const noisyTaps = mixSignals(createTaps(typicalHz), synthesizeNoise(3, seed), 10);
      expectFrequency(measureSamples(noisyTaps), typicalHz);
    });

    test('of taps that are 30 dB quieter', () => {
      const quietTaps = createTaps(typicalHz).map((sample) => sample / 32);
      expectFrequency(measureSamples(quietTaps), typicalHz);
    });

    test('of five taps a second', () => {
      const fastTaps = createTaps(typicalHz, { intervalSeconds: 0.2, tapCount: 4 });
      expectFrequency(measureSamples(fastTaps), typicalHz);
    });

    test('despite one tap that disagrees', () => {
      const taps = concatenateSignals([createTaps(highHz, { tapCount: 1 }), createTaps(typicalHz)]);
      expectFrequency(measureSamples(taps), typicalHz);
    });
  });

  describe('refuses', () => {
    test.each([
      ['an empty recording', () => new Float32Array()],
      ['silence', () => synthesizeSilence(2)],
      ['a quiet room', () => createTaps(typicalHz, { tapCount: 0 })],
    ])('%s as tooQuiet', (_name, createSamples) => {
      expect(measureSamples(createSamples())).toEqual({ rejectionReason: 'tooQuiet' });
    });

    test.each([
      ['a steady tone', () => synthesizeTone(typicalHz, 3)],
      ['beeps', () => synthesizeBeeps(typicalHz)],
      ['noise', () => synthesizeNoise(3)],
      ['claps', () => synthesizeClaps(0.02)],
      ['claps in a reverberant room', () => synthesizeClaps(0.2)],
      [
        'claps over a hum',
        () => mixSignals(synthesizeClaps(0.02), synthesizeTone(typicalHz, 5), 10),
      ],
      ['knocks', () => synthesizeKnocks(typicalHz)],
      ['a low voice', () => synthesizeVoice(110, typicalHz)],
      ['a high voice', () => synthesizeVoice(290, typicalHz)],
      ['taps below the band', () => createTaps(lowHz * 0.8)],
      ['taps above the band', () => createTaps(highHz * 1.05)],
    ])('%s as notStrings', (_name, createSamples) => {
      expect(measureSamples(createSamples())).toEqual(NOT_STRINGS);
    });

    test('two taps as tooFewTaps', () => {
      const taps = createTaps(typicalHz, { tapCount: 2 });
      expect(measureSamples(taps)).toEqual({ rejectionReason: 'tooFewTaps' });
    });

    test('taps 1% apart as inconsistentTaps', () => {
      const taps = [1, 1.01, 1.02, 1.03].map((ratio) =>
        createTaps(typicalHz * ratio, { tapCount: 1 }),
      );
      expect(measureSamples(concatenateSignals(taps))).toEqual({
        rejectionReason: 'inconsistentTaps',
      });
    });
  });

  describe('with a reference', () => {
    const options = { referenceFrequencyHz: typicalHz };

    test.each([0.76, 0.95, 1.05])('measures a fundamental at %d times it', (ratio) => {
      expectFrequency(measureSamples(createTaps(typicalHz * ratio), options), typicalHz * ratio);
    });

    test("measures strings that have loosened to below the sport's band", () => {
      const taps = createTaps(lowHz * 0.8);
      expectFrequency(measureSamples(taps, { referenceFrequencyHz: lowHz }), lowHz * 0.8);
    });

    test.each([0.45, 0.6, 0.74, 1.07])('refuses a fundamental at %d times it', (ratio) => {
      expect(measureSamples(createTaps(typicalHz * ratio), options)).toEqual(NOT_STRINGS);
    });

    test('refuses a stronger second mode that matches it', () => {
      const taps = createTaps(typicalHz / 1.57, { modes: createModes([1, 1], [1.57, 2]) });
      expect(measureSamples(taps, options)).toEqual(NOT_STRINGS);
    });

    test('refuses a side peak of a tighter racket that matches it', () => {
      const taps = createTaps(typicalHz / 0.9, { modes: createModes([1, 1], [0.9, 0.2]) });
      expect(measureSamples(taps, options)).toEqual(NOT_STRINGS);
    });
  });
});

test('finds a badminton fundamental 18 dB below its second mode', () => {
  const taps = createTaps(950, { modes: createModes([1, 0.25], [1.57, 2]) });
  expectFrequency(measureFrequency(taps, { sampleRate: SAMPLE_RATE, sport: 'badminton' }), 950);
});

test("does not take a tennis frame's resonance near 400 Hz for the fundamental", () => {
  const taps = createTaps(630, { modes: createModes([1, 1], [400 / 630, 0.15]) });
  expectFrequency(measureFrequency(taps, { sampleRate: SAMPLE_RATE, sport: 'tennis' }), 630);
});
