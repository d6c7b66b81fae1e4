import { screen } from '@testing-library/react-native';

import { createLogbook, createRecord, createTapTest } from '@/test/factories';
import { changeAppState, getControl, pressControls, queryControls } from '@/test/interactions';
import { advanceTime, renderApp, restartApp } from '@/test/renderApp';
import { loadStore } from '@/test/storeHelpers';

const reference = createTapTest({ date: '2027-01-01', frequencyHz: 600 });

async function openTapTest(content = {}) {
  const services = await renderApp(createLogbook(content));
  await pressControls('Blade 98', 'Tap test');
  return services;
}

async function playRound({ microphone }, frequencyHz) {
  microphone.frequenciesHz = [frequencyHz];
  await pressControls(/^Start/);
  await advanceTime(3000);
}

test('a first test takes two rounds, and says how long after stringing it was taken', async () => {
  const services = await openTapTest();
  await playRound(services, 600);
  expect(screen.getByText('Once more, to be sure')).toBeOnTheScreen();
  await playRound(services, 600);
  expect(screen.getByText(/^Taken 7 days after stringing, ringing at 600 Hz/)).toBeOnTheScreen();
});

test('two rounds that disagree save nothing', async () => {
  const services = await openTapTest();
  await playRound(services, 600);
  await playRound(services, 570);
  expect(screen.getByText('The two rounds did not agree')).toBeOnTheScreen();
  expect((await loadStore(services)).getLogbook().tapTests).toEqual([]);
});

test('a later test stops by itself and reads as a percentage', async () => {
  const services = await openTapTest({ tapTests: [reference] });
  await playRound(services, 572);
  expect(
    screen.getByText('About 9% looser than your first test, taken on stringing day'),
  ).toBeOnTheScreen();
  expect(services.microphone.isCapturing).toBe(false);
});

test('a test is stored, and does not alter the estimate', async () => {
  const services = await openTapTest({ tapTests: [reference], records: [createRecord()] });
  await playRound(services, 520);
  await restartApp(services);
  await pressControls('Blade 98, 47.5 lbs, Fresh, 19 matches left');
  expect(getControl('Test results')).toHaveAccessibleName('Test results, 25% looser');
});

test('each accepted tap gets a mark and a haptic', async () => {
  const { microphone, system } = await openTapTest();
  microphone.behavior = 'twoTaps';
  await playRound({ microphone }, 600);
  expect(screen.getByText('2 of 3 matching taps')).toBeOnTheScreen();
  expect(system.haptics).toEqual(['impact', 'impact']);
});

test('after a restring, a test is offered and becomes a new reference', async () => {
  await renderApp(createLogbook({ tapTests: [reference] }));
  await pressControls('Blade 98', 'Mark restrung', 'Save', 'Take a tap test');
  expect(screen.getByText(/first test takes two short rounds/)).toBeOnTheScreen();
});

test.each([
  ['silence', 20_000, 'No taps heard'],
  ['denied', 0, 'Microphone blocked'],
  ['interrupted', 3000, 'The test was interrupted'],
  ['busy', 0, 'The microphone did not start'],
])('the microphone behaviour "%s" ends after %d ms with "%s"', async (behavior, delayMs, title) => {
  const { microphone } = await openTapTest();
  microphone.behavior = behavior;
  await pressControls('Start listening');
  await advanceTime(delayMs);
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(microphone.isCapturing).toBe(false);
});

test.each([
  ['leaving the screen', () => pressControls('Back')],
  ['Stop', () => pressControls('Stop')],
  ['backgrounding', (services) => changeAppState(services, 'background')],
])('%s releases the microphone', async (_description, interruptTest) => {
  const services = await openTapTest();
  await pressControls('Start listening');
  expect(services.microphone.isCapturing).toBe(true);
  await interruptTest(services);
  expect(services.microphone.isCapturing).toBe(false);
});

test('deleting the reference makes the next test the reference', async () => {
  await renderApp(createLogbook({ tapTests: [reference, createTapTest({ frequencyHz: 572 })] }));
  await pressControls('Blade 98', 'Test results', 'Delete test of Jan 1', 'Delete');
  expect(queryControls(/^Delete test/)).toHaveLength(1);
  expect(screen.getByText('First test · 572 Hz')).toBeOnTheScreen();
});
