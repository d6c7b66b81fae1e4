import { addTap, EMPTY_TALLY } from './tally';

const ACCEPTED_BAND_HZ = { min: 450, max: 650 };

function tallyTaps(frequenciesHz) {
  return frequenciesHz.reduce(
    (tally, frequencyHz) => addTap(tally, frequencyHz, ACCEPTED_BAND_HZ),
    EMPTY_TALLY,
  );
}

test('the frequency is the median of the agreeing taps', () => {
  expect(tallyTaps([604, 550, 600, 601]).frequencyHz).toBe(601);
});

test('taps that agree only with their neighbours are not one group', () => {
  expect(tallyTaps([597, 600, 603])).toMatchObject({ agreeingTapCount: 2, frequencyHz: null });
});

test('taps outside the band are not counted', () => {
  expect(tallyTaps([700, 700, 700])).toMatchObject({ agreeingTapCount: 0, isOutOfBand: true });
});

test('a larger group outside the band prevents a measurement', () => {
  expect(tallyTaps([380, 380, 597, 380, 597, 380, 597]).frequencyHz).toBeNull();
});

describe('when two agreeing taps are followed by eight unrelated ones', () => {
  const frequenciesHz = [600, 600, 460, 470, 480, 490, 500, 510, 520, 530];

  test('a third tap does not complete the old group', () => {
    expect(tallyTaps([...frequenciesHz, 600]).frequencyHz).toBeNull();
  });

  test('agreeingTapCount does not decrease', () => {
    expect(tallyTaps(frequenciesHz).agreeingTapCount).toBe(2);
  });
});
