import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '@/test/createTestServices';
import { createLogbook, createRecord, createRestring, createThreeRecords } from '@/test/factories';
import { pressControls } from '@/test/interactions';
import { advanceTime, launchApp, restartApp } from '@/test/renderApp';

async function openStatistics({ adBehavior = 'refuse', ...content } = {}) {
  const services = await createTestServices(
    createLogbook({ records: createThreeRecords(), ...content }),
  );
  services.ads.behavior = adBehavior;
  await launchApp(services);
  await pressControls('Statistics');
  return services;
}

test('one record shows the empty state', async () => {
  await openStatistics({ records: [createRecord()] });
  expect(screen.getByText('Log 2 matches to see trends')).toBeOnTheScreen();
});

test('the projection card gives the restring date', async () => {
  await openStatistics();
  expect(screen.getByText('At current pace, restring recommended on')).toBeOnTheScreen();
  expect(screen.getByText('Fri, Feb 5')).toBeOnTheScreen();
});

test.each([
  [createThreeRecords(), '0.75 lbs'],
  [
    [48, 50].map((perceivedTensionLbs) => createRecord({ perceivedTensionLbs })),
    'No measurable loss yet',
  ],
])('the average loss is shown (%#)', async (records, expected) => {
  await openStatistics({ records });
  expect(screen.getByLabelText(`Average loss per match: ${expected}`)).toBeOnTheScreen();
});

test('touching the chart shows the nearest value', async () => {
  await openStatistics();
  expect(screen.getByText('Jan 8 · 46 lbs')).toBeOnTheScreen();
  await fireEvent(screen.getByTestId('chart-touch-layer'), 'responderGrant', {
    nativeEvent: { locationX: 0, locationY: 0 },
  });
  expect(screen.getByText('Jan 1 · Strung at 52 lbs')).toBeOnTheScreen();
});

test('the range "All" includes earlier strings', async () => {
  await openStatistics({
    restrings: [createRestring({ date: '2026-02-01', tensionLbs: 55 }), createRestring()],
  });
  expect(
    screen.getByLabelText('Tension went from 52 lbs on Jan 1 to 46 lbs on Jan 8'),
  ).toBeOnTheScreen();
  await pressControls('All');
  expect(
    screen.getByLabelText('Tension went from 55 lbs on Feb 1, 2026 to 46 lbs on Jan 8'),
  ).toBeOnTheScreen();
});

test('the monthly charts show match counts and average sets', async () => {
  await openStatistics({ records: [createRecord({ sets: 2 }), createRecord({ sets: 5 })] });
  expect(screen.getByLabelText(/^Matches by month: .*December 0, January 2$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Average sets by month: .*January 3.5$/)).toBeOnTheScreen();
});

test('the string comparison is empty until a named string has finished', async () => {
  await openStatistics({ restrings: [createRestring({ stringName: 'RPM' })] });
  expect(screen.getByText('No strings to compare yet')).toBeOnTheScreen();
});

describe('ads', () => {
  const queryReport = () => screen.queryByText('January 2027');

  test('a quick interstitial is shown before the report', async () => {
    const { ads } = await openStatistics({ adBehavior: 'quick' });
    await pressControls('Monthly report');
    await advanceTime(500);
    expect([ads.impressionCount, queryReport()]).toEqual([1, null]);
    await advanceTime(1000);
    expect(queryReport()).toBeOnTheScreen();
  });

  test('a slow interstitial is abandoned after 3 seconds and never shown', async () => {
    const { ads } = await openStatistics({ adBehavior: 'slow' });
    await pressControls('Monthly report');
    await advanceTime(2999);
    expect(queryReport()).toBeNull();
    await advanceTime(1);
    expect(queryReport()).toBeOnTheScreen();
    await advanceTime(10_000);
    expect(ads.impressionCount).toBe(0);
  });

  test('a failing show still opens the report', async () => {
    const { ads } = await openStatistics({ adBehavior: 'quick' });
    jest.spyOn(ads, 'show').mockRejectedValue(new Error('show failed'));
    await pressControls('Monthly report');
    await advanceTime(500);
    expect(queryReport()).toBeOnTheScreen();
  });

  test.each([
    [9, 1],
    [10, 2],
  ])(
    'a second report after %d minutes and a restart makes %d requests in all',
    async (minutes, expected) => {
      const services = await openStatistics({ adBehavior: 'quick' });
      await pressControls('Monthly report');
      await advanceTime(2000);
      jest.setSystemTime(Date.now() + minutes * 60_000);
      await restartApp(services);
      await pressControls('Statistics', 'Monthly report');
      await advanceTime(2000);
      expect(services.ads.requestCount).toBe(expected);
    },
  );

  test.each([
    ['quick', 1],
    ['fail', 0],
  ])('with the behaviour "%s", %d banners are rendered', async (adBehavior, expected) => {
    await openStatistics({ adBehavior });
    await advanceTime(500);
    expect(screen.queryAllByText('Sample banner ad')).toHaveLength(expected);
  });
});
