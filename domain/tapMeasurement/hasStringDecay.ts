import { getFrameLength } from './createDownsampler';
import { convertPowerToDb } from './decibels';

/** 40 ms, which separates a mode from sound more than 25 Hz away. */
const BLOCK_FRAME_COUNT = 4;

/** After the first block, 99% of taps have lost under 20 dB. A knock has all but ended. */
const MAX_INITIAL_DROP_DB = 28;

/** An electronic beep holds its level over these blocks, however abruptly it ends afterwards. */
const SUSTAIN_BLOCK_COUNT = 3;
const MIN_SUSTAIN_VARIATION_DB = 0.5;

/** More than a hum fluctuates under a clap. Most taps lose over 20 dB by the end of the sound. */
const MIN_DECAY_DB = 4;

/** Whether the level of `sound` at `frequencyHz` outlasts the attack and then decays. */
export function hasStringDecay(
  sound: Float32Array,
  frequencyHz: number,
  sampleRate: number,
): boolean {
  const [attackDb, ...laterLevelsDb] = computeBlockLevelsDb(sound, frequencyHz, sampleRate);
  const finalDb = laterLevelsDb[laterLevelsDb.length - 1];
  if (attackDb === undefined || finalDb === undefined) return false;

  const sustainLevelsDb = laterLevelsDb.slice(0, SUSTAIN_BLOCK_COUNT);
  const sustainDb = Math.max(...sustainLevelsDb);
  return (
    attackDb - sustainDb <= MAX_INITIAL_DROP_DB &&
    sustainDb - Math.min(...sustainLevelsDb) >= MIN_SUSTAIN_VARIATION_DB &&
    Math.max(...laterLevelsDb) - finalDb >= MIN_DECAY_DB
  );
}

function computeBlockLevelsDb(
  sound: Float32Array,
  frequencyHz: number,
  sampleRate: number,
): number[] {
  const blockLength = BLOCK_FRAME_COUNT * getFrameLength(sampleRate);
  return Array.from({ length: Math.floor(sound.length / blockLength) }, (_, index) => {
    const block = sound.subarray(index * blockLength, (index + 1) * blockLength);
    return convertPowerToDb(computeGoertzelPower(block, frequencyHz / sampleRate));
  });
}

/** The power of `block` at one frequency, by the Goertzel algorithm. */
function computeGoertzelPower(block: Float32Array, cyclesPerSample: number): number {
  const coefficient = 2 * Math.cos(2 * Math.PI * cyclesPerSample);
  let delay1 = 0;
  let delay2 = 0;
  for (let index = 0; index < block.length; index += 1) {
    const output = (block[index] ?? 0) + coefficient * delay1 - delay2;
    delay2 = delay1;
    delay1 = output;
  }
  return delay1 ** 2 + delay2 ** 2 - coefficient * delay1 * delay2;
}
