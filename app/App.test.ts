import { screen } from '@testing-library/react-native';

import * as sparkline from '@/components/charts/Sparkline';
import { createTestServices, setToday } from '@/test/createTestServices';
import { createLogbook, createRecord, RACKET_ID } from '@/test/factories';
import {
  addRacket,
  changeAppState,
  getControl,
  logMatch,
  openNotification,
  pressControls,
  queryControls,
} from '@/test/interactions';
import { advanceTime, launchApp, renderApp, restartApp } from '@/test/renderApp';

test('a racket and its match are there after a restart', async () => {
  const services = await renderApp();
  await addRacket({ Name: 'Blade 98', Tension: '52' });
  await logMatch({ perceivedTensionLbs: 48 });
  await restartApp(services);
  expect(getControl('Blade 98')).toHaveAccessibleName(
    'Blade 98, 47.5 lbs, Fresh, 19 matches left, Restring May 21',
  );
});

test('the splash screen stays until the data has loaded', async () => {
  const services = await createTestServices();
  const { promise, resolve: finishRead } = Promise.withResolvers();
  jest.spyOn(services.storage, 'getItem').mockReturnValueOnce(promise);
  await launchApp(services);
  expect(services.system.isSplashScreenVisible).toBe(true);

  finishRead(null);
  await advanceTime();
  expect(services.system.isSplashScreenVisible).toBe(false);
});

test('a failed save keeps the change on screen, and tapping the message saves it', async () => {
  const services = await renderApp(createLogbook());
  services.storage.remainingWriteCount = 0;
  await logMatch();
  expect(queryControls('Today')).toHaveLength(1);

  services.storage.remainingWriteCount = Infinity;
  await pressControls('Could not save, try again');
  expect(screen.queryByText('Could not save, try again')).toBeNull();
  await restartApp(services);
  expect(queryControls('Today')).toHaveLength(1);
});

test('the projection is recomputed on return to the foreground', async () => {
  const services = await renderApp(createLogbook({ records: [createRecord()] }));
  setToday('2027-04-01');
  await changeAppState(services, 'foreground');
  expect(screen.getByText('Log a match to see a date')).toBeOnTheScreen();
});

test('the date changes at midnight while the app stays open', async () => {
  await renderApp(createLogbook({ records: [createRecord()] }));
  setToday('2027-01-09');
  await advanceTime(60_000);
  expect(queryControls('Yesterday')).toHaveLength(1);
});

describe('tapping a notification', () => {
  test('opens its racket', async () => {
    await openNotification(await renderApp(createLogbook()), RACKET_ID);
    expect(screen.getByText('Restring history')).toBeOnTheScreen();
  });

  test('opens its racket from a cold start', async () => {
    const services = await createTestServices(createLogbook());
    services.notifications.openNotification(RACKET_ID);
    await launchApp(services);
    expect(screen.getByText('Restring history')).toBeOnTheScreen();
  });

  test('of a deleted racket says that it is gone', async () => {
    await openNotification(await renderApp(createLogbook()), 'deleted');
    expect(screen.getByText('This racket is gone')).toBeOnTheScreen();
  });
});

test('after a render error, the player can return to Home', async () => {
  console.error.mockImplementation(() => {});
  const failingSparkline = jest.spyOn(sparkline, 'Sparkline').mockImplementation(() => {
    throw new Error('Rendering failed');
  });
  await renderApp(createLogbook());
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  failingSparkline.mockRestore();
  await pressControls('Back to Home');
  expect(getControl('Blade 98')).toBeOnTheScreen();
});
