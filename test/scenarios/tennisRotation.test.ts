import { screen, within } from '@testing-library/react-native';

import { fillFields, logMatch, pressControls, returnOnDate } from '../interactions';
import { renderApp, restartApp } from '../renderApp';

async function playMatches(racketName, ...perceivedTensions) {
  for (const perceivedTensionLbs of perceivedTensions)
    await logMatch({ racketName, perceivedTensionLbs });
}

async function restringWithPoly(racketName) {
  await pressControls(racketName, 'Mark restrung', 'POLY', 'More details');
  await fillFields({
    'Crosses tension': '',
    'Crosses string': '',
    Tension: '50',
    'String name': 'Lynx',
    Cost: '20',
  });
  await pressControls('Save', 'Back');
}

test('three identical frames, first with a hybrid and then with a poly', async () => {
  const services = await renderApp();
  await returnOnDate(services, '2027-02-01');
  await pressControls('Add racket', 'HYBRID', 'More details');
  await fillFields({
    Name: 'Blade 98',
    Tension: '52',
    'Crosses tension': '48',
    'String name': 'RPM',
    'Crosses string': 'Xcel',
    Cost: '35',
  });
  await pressControls('Save');
  await pressControls('Blade 98', 'Duplicate racket', 'Save');
  await pressControls('Blade 98', 'Duplicate racket', 'Save');

  // Each match has 3 sets. For HYBRID at a mean of 50 lbs, the model gives 46.225, 45.7 and 45.175.
  await playMatches('Blade 98', 47, 44); // Estimates: 46.5, 45.
  await playMatches('Blade 98 #2', 47, 45, 42); // Estimates: 46.5, 45.5, 44.
  await playMatches('Blade 98 #3', 47); // Never restrung, so not compared.

  await returnOnDate(services, '2027-02-21');
  await restringWithPoly('Blade 98');
  await returnOnDate(services, '2027-03-03');
  await restringWithPoly('Blade 98 #2');

  // For POLY at 50 lbs, the model gives 45.4, 44.8, 44.2 and 43.6.
  await playMatches('Blade 98', 46, 45, 44, 43); // Estimates: 45.5 to 43.5.
  await playMatches('Blade 98 #2', 46, 45, 44, 41); // Estimates: 45.5 to 42.5.
  await returnOnDate(services, '2027-04-02');
  await pressControls(
    'Blade 98',
    'Mark restrung',
    'Save',
    'Back',
    'Blade 98 #2',
    'Mark restrung',
    'Save',
  );

  await restartApp(services);
  await pressControls('Statistics');

  const hybrid = within(screen.getByTestId('string-RPM / Xcel'));
  expect(hybrid.getByText('2 stringings · none broke')).toBeOnTheScreen();
  expect(hybrid.getByText('2.5 matches · 25 days')).toBeOnTheScreen(); // (20 + 30) / 2 days.
  expect(hybrid.getByLabelText('Lost per match: 1.33 lbs')).toBeOnTheScreen(); // (1.5 + 2.5) / 3.
  expect(hybrid.getByLabelText(/^Cost per match: \D*14[.,]00/)).toBeOnTheScreen(); // 70 / 5.

  const poly = within(screen.getByTestId('string-Lynx'));
  expect(poly.getByText('4 matches · 35 days')).toBeOnTheScreen(); // (40 + 30) / 2 days.
  expect(poly.getByLabelText('Lost per match: 0.83 lbs')).toBeOnTheScreen(); // (2 + 3) / 6.
  expect(poly.getByLabelText(/^Cost per match: \D*5[.,]00/)).toBeOnTheScreen(); // 40 / 8.

  expect(
    screen.getByText('Lynx lasts you longest: 4 matches on average, against 2.5 for RPM / Xcel.'),
  ).toBeOnTheScreen();
});
