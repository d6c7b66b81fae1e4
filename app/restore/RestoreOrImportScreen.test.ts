import { screen } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';

import { listPhotoFiles } from '@/test/createTestServices';
import { createLogbook, createRacket, createRecord, createRecords } from '@/test/factories';
import { chooseFile, getControl, pressControls, queryControls } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { createBackupBytes, createTestStore } from '@/test/storeHelpers';

let backupBytes;

beforeAll(async () => {
  const rackets = [createRacket({ name: 'From backup', photoUris: ['photos/frame.jpg'] })];
  backupBytes = await createBackupBytes(
    await createTestStore(createLogbook({ rackets, records: createRecords(2) })),
  );
});

async function openFromSettings() {
  const services = await renderApp(createLogbook({ records: [createRecord()] }));
  await pressControls('Settings', 'Restore or import');
  return services;
}

test("a backup is restored from Home's empty state", async () => {
  const services = await renderApp();
  await pressControls('Restore or import');
  await chooseFile(services, backupBytes);
  await pressControls('Restore backup', 'Restore', 'Done');
  expect(getControl('From backup')).toHaveAccessibleName(/18 matches left/);
});

test('the preview lists the content and says what will be replaced', async () => {
  await chooseFile(await openFromSettings(), backupBytes);
  expect(screen.getByText('2 records · 1 stringing')).toBeOnTheScreen();
  expect(screen.getByText(/replaces the 1 racket and 1 record on this phone/)).toBeOnTheScreen();
});

test('leaving the preview changes nothing and leaves no file', async () => {
  const services = await openFromSettings();
  await chooseFile(services, backupBytes);
  await pressControls('Restore backup', 'Cancel', 'Back', 'Home');
  expect(getControl('Blade 98')).toBeOnTheScreen();
  expect(services.files.listUris()).toEqual([]);
});

test('"Undo restore" brings the earlier data back', async () => {
  await chooseFile(await openFromSettings(), backupBytes);
  await pressControls('Restore backup', 'Restore', 'Done');
  expect(queryControls('Blade 98')).toHaveLength(0);

  await pressControls('Settings', 'Undo restore', 'Swap data', 'Home');
  expect(queryControls('Blade 98')).toHaveLength(1);
});

test('cancelling the file picker shows no error', async () => {
  await chooseFile(await openFromSettings(), null);
  expect(screen.getByText('Bring your log')).toBeOnTheScreen();
});

test.each([
  ['a truncated zip', () => backupBytes.slice(0, -30), /incomplete or damaged/],
  ["another app's zip", () => zipSync({ 'data.json': strToU8('{}') }), /not a Tautline backup/],
  [
    'a newer version',
    () => zipSync({ 'tautline.json': strToU8('{"formatVersion":2}') }),
    /newer Tautline/,
  ],
  [
    'a workbook',
    () => zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }),
    /workbook.*save it as CSV UTF-8/,
  ],
  [
    'Latin-1 text',
    () => Buffer.from('date,tension,string\n2026-01-02,52,Très', 'latin1'),
    /save it as CSV UTF-8/,
  ],
  ['a CSV over 20 MB', () => new Uint8Array(20_000_001), /over 20 MB/],
  [
    'a CSV over 50,000 rows',
    () => `date,tension\n${'2026-01-02,52\n'.repeat(50_001)}`,
    /50,000 rows/,
  ],
])('%s gets a clear message and changes nothing', async (_description, createContent, message) => {
  const services = await openFromSettings();
  const storedValues = new Map(services.storage.values);
  await chooseFile(services, createContent());
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(services.storage.values).toEqual(storedValues);
});

describe('a full disk', () => {
  test('while unpacking photos gets a clear message', async () => {
    const services = await openFromSettings();
    services.files.freeBytes = 0;
    await chooseFile(services, backupBytes);
    expect(screen.getByText(/free space/)).toBeOnTheScreen();
  });

  test('while saving gets a clear message and changes nothing', async () => {
    const services = await openFromSettings();
    await chooseFile(services, backupBytes);
    services.storage.remainingWriteCount = 2;
    await pressControls('Restore backup', 'Restore');
    expect(screen.getByText(/free space/)).toBeOnTheScreen();

    await pressControls('Back', 'Home');
    expect(getControl('Blade 98')).toBeOnTheScreen();
    expect(listPhotoFiles(services)).toEqual([]);
  });
});
