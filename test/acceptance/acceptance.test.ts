import { screen } from '@testing-library/react-native';

import {
  createLogbook,
  createRacket,
  createRecord,
  createRecords,
  createThreeRecords,
} from '../factories';
import {
  addRacket,
  fillFields,
  getControl,
  getRacketCard,
  getSlider,
  logMatch,
  moveSlider,
  pressControls,
  queryControls,
  selectOption,
} from '../interactions';
import { renderApp } from '../renderApp';
import { loadStore } from '../storeHelpers';

test('1. a fresh install shows the empty states of Home and Statistics', async () => {
  await renderApp();
  expect(screen.getByText('No rackets yet')).toBeOnTheScreen();

  await pressControls('Statistics');
  expect(screen.getByText('Log 2 matches to see trends')).toBeOnTheScreen();
});

test('2. a new tennis racket at 52 lbs is fresh, with 20 matches remaining', async () => {
  await renderApp();
  await addRacket({ Name: 'Blade 98', Tension: '52' }, 'Tennis', 'POLY');

  expect(getRacketCard().getByText('52 lbs')).toBeOnTheScreen();
  expect(getRacketCard().getByText('Fresh · 20 matches left')).toBeOnTheScreen();
});

test('3. a first record of 3 sets, perceived 48 lbs, gives an estimate of 47.5 lbs', async () => {
  const services = await renderApp(createLogbook());
  await pressControls('Add record', 'Normal');
  expect(screen.getByLabelText('3 sets')).toBeOnTheScreen();
  await moveSlider(48);
  await pressControls('Save');
  expect(screen.getByLabelText('Perceived 48 lbs → estimated 47.5 lbs')).toBeOnTheScreen();

  await pressControls('Back');
  expect(getRacketCard().getByText('47.5 lbs')).toBeOnTheScreen();
  expect(getRacketCard().getByText('Fresh · 19 matches left')).toBeOnTheScreen();
  expect((await loadStore(services)).getLogbook().records[0].modelTensionLbs).toBeCloseTo(47.22);
});

test('4. after switching to kg, 47.5 lbs is shown as 21.5 kg and the slider is in kg', async () => {
  await renderApp(createLogbook({ records: [createRecord()] }));
  await pressControls('Settings', 'kg', 'Home');
  expect(getRacketCard().getByText('21.5 kg')).toBeOnTheScreen();

  await pressControls('Today, 3 sets · Normal, 21.5 kg');
  expect(screen.getByLabelText('Perceived 21.8 kg → estimated 21.5 kg')).toBeOnTheScreen();

  await pressControls('Edit record');
  expect(getSlider()).toHaveAccessibilityValue({ text: '21.8 kg' });
  expect(screen.getByText('13.6')).toBeOnTheScreen();
  expect(screen.getByText('31.8')).toBeOnTheScreen();
});

test('5. reaching the threshold shows the Restring badge and schedules a notification', async () => {
  const { notifications } = await renderApp();
  await addRacket({ Name: 'Blade 98', Tension: '52', 'Restring after': '2' });
  await logMatch();
  await logMatch();

  expect(getRacketCard().getByTestId('restring-badge')).toHaveTextContent(/Restring$/);
  expect([...notifications.pendingById.values()]).toEqual([
    { at: new Date('2027-01-09T09:00:00'), body: 'Blade 98 is due for a restring.' },
  ]);
});

test('6. marking the racket restrung resets its count and adds to its history', async () => {
  await renderApp();
  await addRacket({ Name: 'Blade 98', Tension: '52', 'Restring after': '2' });
  await logMatch();
  await logMatch();

  await pressControls('Blade 98', 'Mark restrung');
  await fillFields({ Tension: '50' });
  await pressControls('Save');

  expect(screen.getByLabelText('Since restring: 0 of 2')).toBeOnTheScreen();
  expect(screen.getByText('Fresh · 2 matches left')).toBeOnTheScreen();
  expect(getControl('50 lbs · POLY')).toHaveTextContent(/Jan 8 · Current/);
});

test('7. editing the sets of the first record recomputes the later estimates', async () => {
  await renderApp(createLogbook({ records: createThreeRecords() }));
  expect(getRacketCard().getByText('46 lbs')).toBeOnTheScreen();

  await pressControls(
    'Sat, Jan 2',
    'Edit record',
    ...Array(5).fill('Increase sets'),
    'Save',
    'Back',
  );

  expect(getControl('Sat, Jan 2')).toHaveAccessibleName(/8 sets · Normal, 47 lbs$/);
  expect(getControl('Tue, Jan 5')).toHaveAccessibleName(/ 46 lbs$/);
  expect(getRacketCard().getByText('45.5 lbs')).toBeOnTheScreen();
});

test('8. deleting the only record returns the racket to its strung state', async () => {
  await renderApp(createLogbook({ records: [createRecord()] }));
  await pressControls('Today', 'Delete record', 'Delete');

  expect(queryControls('Today')).toHaveLength(0);
  expect(getRacketCard().getByText('52 lbs')).toBeOnTheScreen();
  expect(getRacketCard().getByText('Fresh · 20 matches left')).toBeOnTheScreen();
});

test('9. a record on racket B leaves racket A unchanged, and the dropdown switches', async () => {
  await renderApp(
    createLogbook({ rackets: [createRacket({ name: 'A' }), createRacket({ id: 'b', name: 'B' })] }),
  );
  await logMatch({ racketName: 'B', perceivedTensionLbs: 48 });
  expect(getControl('A')).toHaveAccessibleName(/52 lbs, Fresh, 20 matches left/);
  expect(getControl('B')).toHaveAccessibleName(/47.5 lbs, Fresh, 19 matches left/);

  await selectOption('Racket', 'A');
  expect(screen.getByText('No matches yet')).toBeOnTheScreen();
  await selectOption('Racket', 'B');
  expect(queryControls('Today')).toHaveLength(1);
});

test('10. exporting 2 records shares a file with a header row and 2 data rows', async () => {
  const { share } = await renderApp(createLogbook({ records: createRecords(2) }));
  await pressControls('Settings', 'Export CSV');

  const [{ uri, bytes }] = share.sharedFiles;
  expect(uri).toMatch(/tautline-records-2027-01-08\.csv$/);
  expect(new TextDecoder().decode(bytes).trim().split('\r\n')).toEqual([
    '"racket","sport","date","sets","perceived_lbs","feel","string_type","estimated_lbs","note"',
    '"Blade 98","tennis","2027-01-08","3","48","normal","POLY","47.5",""',
    '"Blade 98","tennis","2027-01-08","3","48","normal","POLY","47",""',
  ]);
});

test('11. offline, the monthly report opens without an ad', async () => {
  const { ads } = await renderApp(createLogbook({ records: createRecords(2) }));
  ads.behavior = 'fail';
  await pressControls('Statistics', 'Monthly report');

  expect(screen.getByText('January 2027')).toBeOnTheScreen();
  expect(ads).toMatchObject({ requestCount: 1, impressionCount: 0 });
});

test('12. with photo permission denied, a message appears and the record still saves', async () => {
  const { photos } = await renderApp(createLogbook());
  photos.outcome = 'denied';
  await pressControls('Add record', 'Add photo', 'Take a photo');
  expect(screen.getByText(/not allowed to use the camera/)).toBeOnTheScreen();

  await pressControls('Save', 'Back');
  expect(queryControls('Today')).toHaveLength(1);
});
