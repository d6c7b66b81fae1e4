import { computeSine } from '@/test/audio/signals';

import { getFrameLength } from './createDownsampler';
import { hasStringDecay } from './hasStringDecay';

const FREQUENCY_HZ = 600;

/** Applies `hasStringDecay` to a tone that has one of `levelsDb` in each 40 ms block. */
function checkLevels(levelsDb, sampleRate = 8000) {
  const blockLength = 4 * getFrameLength(sampleRate);
  const sound = new Float32Array(levelsDb.length * blockLength).map((_, index) => {
    const amplitude = 10 ** (levelsDb[Math.floor(index / blockLength)] / 20);
    return amplitude * computeSine(FREQUENCY_HZ, index / sampleRate);
  });
  return hasStringDecay(sound, FREQUENCY_HZ, sampleRate);
}

test.each([8000, 8820, 11_025])(
  'accepts beating that decays in the last block at %d Hz',
  (rate) => {
    expect(checkLevels([0, -3, -6, -3, -2, -4, -10], rate)).toBe(true);
  },
);

test('accepts a heavily damped string bed', () => {
  expect(checkLevels([0, -22, -30, -40, -50, -60, -60])).toBe(true);
});

test('refuses a steady tone that fluctuates after a loud attack', () => {
  expect(checkLevels([0, -10, -12, -11, -12, -12, -12])).toBe(false);
});
