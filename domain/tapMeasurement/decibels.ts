/** Keeps the level of digital silence finite, at -200 dB. */
const MIN_POWER = 1e-20;

export function convertPowerToDb(power: number): number {
  return 10 * Math.log10(Math.max(power, MIN_POWER));
}
