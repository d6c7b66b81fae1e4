import { screen } from '@testing-library/react-native';

import { createLogbook, createRacket, createRecord, createRecords } from '@/test/factories';
import { getRacketCard, logMatch, pressControls, queryControls } from '@/test/interactions';
import { renderApp, restartApp } from '@/test/renderApp';

const rackets = ['A', 'B', 'C'].map((name) => createRacket({ id: name, name }));

test('a usual match takes two taps', async () => {
  await renderApp(createLogbook());
  await pressControls('Add record', 'Save');
  expect(screen.getByText('Match-day analysis · Blade 98')).toBeOnTheScreen();
});

test('the default racket is preselected', async () => {
  await renderApp(createLogbook({ rackets, settings: { defaultRacketId: 'B' } }));
  expect(screen.getByText('Recent · B')).toBeOnTheScreen();
});

test('deleting the default racket selects the next one in sort order', async () => {
  await renderApp(createLogbook({ rackets, settings: { defaultRacketId: 'B' } }));
  await pressControls('B', 'Delete racket', 'Delete');
  expect(screen.getByText('Recent · C')).toBeOnTheScreen();
});

test('only the last 5 records are listed', async () => {
  await renderApp(createLogbook({ records: createRecords(7) }));
  expect(queryControls('Today')).toHaveLength(5);
});

test('"See all" lists the whole history by month', async () => {
  await renderApp(
    createLogbook({ records: [createRecord({ date: '2026-12-30' }), ...createRecords(2)] }),
  );
  await pressControls('See all');
  await screen.findByText('December 2026 · 1 record');
  expect(screen.getByText('January 2027 · 2 records')).toBeOnTheScreen();
  expect(queryControls(/3 sets/)).toHaveLength(3);
});

test('a tension limit from fewer than 5 records is labelled as early', async () => {
  await renderApp(
    createLogbook({
      records: [50, 45].map((perceivedTensionLbs) => createRecord({ perceivedTensionLbs })),
    }),
  );
  expect(getRacketCard().getByText('Worn · 3 matches left · Early estimate')).toBeOnTheScreen();
});

describe('the backup hint', () => {
  test('appears with the 25th record', async () => {
    await renderApp(createLogbook({ records: createRecords(24) }));
    expect(screen.queryByText(/not backed up/)).toBeNull();
    await logMatch();
    expect(screen.getByText('25 records not backed up')).toBeOnTheScreen();
  });

  test.each([
    ['dismissal', ['Dismiss backup reminder']],
    ['a backup', ['Back up', 'Create backup']],
  ])('stays away after %s', async (_description, controls) => {
    const services = await renderApp(createLogbook({ records: createRecords(25) }));
    await pressControls(...controls);
    await restartApp(services);
    expect(screen.queryByText(/not backed up/)).toBeNull();
  });
});
