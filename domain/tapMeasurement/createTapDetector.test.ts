import { splitSignal } from '@/dev/audio/splitSignal';
import { synthesizeTaps } from '@/dev/audio/synthesizeTaps';
import { SAMPLE_RATE, synthesizeSilence, synthesizeTone } from '@/test/audio/signals';

import { createTapDetector, REQUIRED_TAP_COUNT } from './createTapDetector';

function createDetector(sampleRate = SAMPLE_RATE) {
  return createTapDetector({ sampleRate, sport: 'tennis' });
}

function createTaps(options = {}) {
  return synthesizeTaps({ frequencyHz: 600, sampleRate: SAMPLE_RATE, tapCount: 4, ...options });
}

function collectProgress(samples, bufferLength = SAMPLE_RATE / 10, detector = createDetector()) {
  return splitSignal(samples, bufferLength).map((buffer) => detector.pushSamples(buffer));
}

test('counts agreeing taps one at a time', () => {
  const tapCounts = collectProgress(createTaps()).map((progress) => progress.agreeingTapCount);
  expect(tapCounts.filter((count, index) => count !== tapCounts[index - 1])).toEqual([0, 1, 2, 3]);
});

test('has a frequency exactly when the required taps agree', () => {
  const history = collectProgress(createTaps());
  expect(history.map(({ measurement }) => 'frequencyHz' in measurement)).toEqual(
    history.map(({ agreeingTapCount }) => agreeingTapCount === REQUIRED_TAP_COUNT),
  );
});

test('counts a tap with beating modes once', () => {
  const modes = [1, 1.015].map((ratio) => ({ ratio, gain: 1 }));
  const tap = createTaps({ tapCount: 1, modes, decaySeconds: 0.4, intervalSeconds: 1.5 });
  expect(createDetector().pushSamples(tap).agreeingTapCount).toBe(1);
});

test('keeps the first frequency when other taps follow', () => {
  const detector = createDetector();
  detector.pushSamples(createTaps());
  const { measurement } = detector.pushSamples(createTaps({ frequencyHz: 550, tapCount: 6 }));
  expect(measurement).toEqual({ frequencyHz: expect.closeTo(600, -1) });
});

test.each([1, 7, 441, 4096])('gives the same progress for buffers of %d samples', (length) => {
  const sampleRate = 44_100;
  const taps = createTaps({ sampleRate, tapCount: 3 });
  const expected = createDetector(sampleRate).pushSamples(taps);
  expect(expected.measurement).toHaveProperty('frequencyHz');
  expect(collectProgress(taps, length, createDetector(sampleRate)).at(-1)).toEqual(expected);
});

test('an empty buffer leaves the progress unchanged', () => {
  const detector = createDetector();
  const expected = detector.pushSamples(createTaps({ tapCount: 2 }));
  expect(detector.pushSamples(new Float32Array())).toEqual(expected);
});

test('the caller may overwrite a buffer after pushing it', () => {
  const detector = createDetector();
  const history = splitSignal(createTaps(), 1000).map((buffer) => {
    const progress = detector.pushSamples(buffer);
    buffer.fill(0);
    return progress;
  });
  expect(history.at(-1)).toEqual(createDetector().pushSamples(createTaps()));
});

test('the level is 1 during a loud sound and returns to 0 in silence', () => {
  const detector = createDetector();
  expect(detector.pushSamples(synthesizeTone(600, 0.1)).level).toBe(1);
  expect(detector.pushSamples(synthesizeSilence(0.2)).level).toBe(0);
});

test('the level of a sound at -55 dBFS is half the scale', () => {
  const softTone = synthesizeTone(600, 0.1).map((sample) => sample / 40);
  expect(createDetector().pushSamples(softTone).level).toBeCloseTo(0.5, 1);
});

test.each([0, 4000, NaN])('throws for a sample rate of %d', (sampleRate) => {
  expect(() => createDetector(sampleRate)).toThrow('sampleRate must be at least 8000');
});
