import { screen, within } from '@testing-library/react-native';

import { fillFields, logMatch, pressControls, returnOnDate } from '../interactions';
import { renderApp } from '../renderApp';

// Each match has 3 sets. For MULTI at 27 lbs, the model gives 25.407, 25.164, 24.921 and 24.678.
const MONTHS = [
  { perceivedTensions: [26, 24], brokeOn: '2027-02-25', restrungOn: '2027-03-01' }, // 25.5 to 24.5.
  { perceivedTensions: [26, 25, 23], brokeOn: '2027-03-29', restrungOn: '2027-04-01' }, // 25.5 to 24.
  { perceivedTensions: [26, 25, 24, 22], brokeOn: '2027-04-30', restrungOn: '2027-05-01' }, // 25.5 to 23.5.
];

test('a badminton player at 27 lbs who breaks strings every month', async () => {
  const services = await renderApp();
  await returnOnDate(services, '2027-02-01');
  await pressControls('Add racket', 'Badminton', 'MULTI', 'More details');
  await fillFields({ Name: 'Astrox', Tension: '27', 'String name': 'BG66', Cost: '18' });
  await pressControls('Save');

  for (const { perceivedTensions, brokeOn, restrungOn } of MONTHS) {
    for (const perceivedTensionLbs of perceivedTensions) await logMatch({ perceivedTensionLbs });
    await returnOnDate(services, brokeOn);
    await pressControls('Astrox', 'Strings broke', 'Save');
    expect(screen.getByText('Broken · 0 matches left')).toBeOnTheScreen();
    expect(services.notifications.pendingById.size).toBe(0);

    await returnOnDate(services, restrungOn);
    await pressControls('Mark restrung', 'Save', 'Back');
  }

  await pressControls('Statistics');
  const summary = within(screen.getByTestId('string-BG66'));
  expect(summary.getByText('3 stringings · 3 broke')).toBeOnTheScreen();
  expect(summary.getByText('3 matches · 27 days')).toBeOnTheScreen(); // (24 + 28 + 29) / 3 days.
  expect(summary.getByLabelText('Lost per match: 0.75 lbs')).toBeOnTheScreen(); // (1 + 1.5 + 2) / 6.
  expect(summary.getByLabelText(/^Cost per match: \D*6[.,]00/)).toBeOnTheScreen(); // 54 / 9.
});
