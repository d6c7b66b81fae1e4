import { screen } from '@testing-library/react-native';

import { createLogbook, createRecord } from '@/test/factories';
import { pressControls } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

async function openLatestRecord(records) {
  await renderApp(createLogbook({ records }));
  await pressControls('Today');
}

test('each bar is marked against the average, and a bar equal to it is not', async () => {
  // The estimates are 48, 47 and 46.
  await openLatestRecord(
    [49, 47.5, 46].map((perceivedTensionLbs) => createRecord({ perceivedTensionLbs })),
  );
  expect(
    screen.getByLabelText('This match, at 46 lbs, is below the average of 47 lbs over 3 matches'),
  ).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^arrow-/).map(({ props }) => props.testID)).toEqual([
    'arrow-up',
    'arrow-down',
  ]);
});

test('the analysis gives the loss since stringing', async () => {
  await openLatestRecord([createRecord(), createRecord()]);
  expect(screen.getByText('5 lbs lost over 6 sets since stringing.')).toBeOnTheScreen();
});

test('the note is shown as typed', async () => {
  await openLatestRecord([createRecord({ note: '<b>Très</b> "mort", 26磅' })]);
  expect(screen.getByText('<b>Très</b> "mort", 26磅')).toBeOnTheScreen();
});

test('cancelling the confirmation keeps the record', async () => {
  await openLatestRecord([createRecord()]);
  await pressControls('Delete record', 'Cancel');
  expect(screen.getByText('19 matches left')).toBeOnTheScreen();
});
