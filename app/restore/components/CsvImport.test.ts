import { screen } from '@testing-library/react-native';

import { buildRecordsCsv } from '@/domain/csv/buildRecordsCsv';
import { createLogbook, createThreeRecords } from '@/test/factories';
import {
  chooseFile,
  fillFields,
  getControl,
  getFieldError,
  pickDate,
  pressControls,
  queryControls,
} from '@/test/interactions';
import { renderApp, restartApp } from '@/test/renderApp';

const logbook = createLogbook({ records: createThreeRecords() });
const exportedCsv = buildRecordsCsv(logbook.rackets, logbook.records);
const AMBIGUOUS_CSV = 'Date;Tension\n03/04/2026;25';

async function openCsv(text, storedLogbook) {
  const services = await renderApp(storedLogbook);
  await pressControls('Settings', 'Restore or import');
  await chooseFile(services, text);
  return services;
}

test('an export imports to the same state once the player gives the stringing', async () => {
  const services = await openCsv(exportedCsv);
  await fillFields({ 'Strung tension': '52' });
  await pressControls('Import 3 records');
  await restartApp(services);
  expect(getControl('Blade 98')).toHaveAccessibleName(
    'Blade 98, 46 lbs, Fresh, 12 matches left, Restring Feb 5',
  );
});

test("a new racket's strung tension is required", async () => {
  await openCsv(exportedCsv);
  await pressControls('Import 3 records');
  expect(getFieldError('Strung tension')).toHaveTextContent('Enter a tension from 30 to 80 lbs');
});

test('records before the last stringing date do not wear the current strings', async () => {
  await openCsv(exportedCsv);
  await fillFields({ 'Strung tension': '52' });
  await pickDate('Last strung on', '2027-01-06');
  await pressControls('Import 3 records', 'Done');
  expect(getControl('Blade 98')).toHaveAccessibleName(/19 matches left/);
});

test('rows that are already stored are skipped', async () => {
  await openCsv(exportedCsv, logbook);
  expect(screen.getByText('Skipping 3 rows that you already have.')).toBeOnTheScreen();
  expect(queryControls(/^Import/)).toHaveLength(0);
});

test('a bare tension is not imported until its unit is chosen', async () => {
  await openCsv(AMBIGUOUS_CSV);
  await pressControls('Preview import');
  expect(getFieldError('Tensions without a unit are in')).toHaveTextContent('Choose one');
});

test('the answers decide how an ambiguous file is read', async () => {
  await openCsv(AMBIGUOUS_CSV);
  await fillFields({ 'Racket name': 'Speed' });
  await pressControls(
    'Tennis',
    'kg',
    'Day first',
    'MULTI',
    'Preview import',
    'Import 1 stringing',
    'Done',
    'Speed',
  );
  expect(getControl('55 lbs · MULTI')).toHaveTextContent(/Apr 3, 2026/);
});

test("a later stringing becomes a stored racket's current one", async () => {
  await openCsv('Racket,Date,Tension,Type\nblade 98,2027-01-08,56/54 lbs,hybrid', logbook);
  await pressControls('Import 1 stringing', 'Done');
  expect(screen.getByText('HYBRID · strung at 56/54 lbs')).toBeOnTheScreen();
});

test('rejected lines are listed by number and cause', async () => {
  await openCsv(
    'Racket,Date,Tension,Type\nBlade 98,2026-05-01,52 lbs,poly\nBlade 98,2026-06-01,,poly',
    logbook,
  );
  expect(screen.getByText('Line 3')).toBeOnTheScreen();
  expect(screen.getByText('There is no tension.')).toBeOnTheScreen();
});
