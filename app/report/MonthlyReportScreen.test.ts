import { screen } from '@testing-library/react-native';

import { createLogbook, createRecord, createRestring } from '@/test/factories';
import { getControl, pressControls } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

let services;

beforeEach(async () => {
  const records = [
    createRecord({ date: '2026-11-20' }),
    createRecord(),
    createRecord({ practiceMinutes: 80, sets: 2 }),
  ];
  services = await renderApp(
    createLogbook({ restrings: [createRestring({ date: '2026-11-01' })], records }),
  );
  await pressControls('Statistics', 'Monthly report');
});

test('the report opens on the current month, which is the last page', () => {
  expect(screen.getByText('1 more match than in December')).toBeOnTheScreen();
  expect(getControl('Next month')).toBeDisabled();
});

test('practice is reported apart from matches', () => {
  expect(screen.getByLabelText('1 match')).toBeOnTheScreen();
  expect(screen.getByText('Plus 1 practice session (80 min)')).toBeOnTheScreen();
});

test('a month without entries says so', async () => {
  await pressControls('Previous month');
  expect(screen.getByText('Nothing logged in December')).toBeOnTheScreen();
});

test('paging stops at the first month with an entry', async () => {
  await pressControls('Previous month', 'Previous month');
  expect(screen.getByText('Ended the month at 47.5 lbs.')).toBeOnTheScreen();
  expect(getControl('Previous month')).toBeDisabled();
});

test('the report is shared as text', async () => {
  await pressControls('Share report');
  expect(services.share.sharedTexts[0].split('\n')).toEqual([
    'Tautline report for January 2027',
    '1 match, 1 practice session (80 min), 5 sets',
    '',
    'Blade 98: 1 match, 1 practice session (80 min), 5 sets, 0.5 lbs lost',
  ]);
});
