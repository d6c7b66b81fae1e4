import { screen } from '@testing-library/react-native';

import { MANIFEST_KEY } from '@/store/persistence/keys';
import { createTestServices, listPhotoFiles } from '@/test/createTestServices';
import { createLogbook, createRacket, createRecord } from '@/test/factories';
import {
  changeAppState,
  chooseFile,
  getControl,
  logMatch,
  pressControls,
  queryControls,
} from '@/test/interactions';
import { launchApp, restartApp } from '@/test/renderApp';
import { createBackupBytes, createTestStore } from '@/test/storeHelpers';

const RECORDS_KEY = 'tautline/records/1/0';
const logbook = createLogbook({
  records: [createRecord({ photoUris: ['photos/a.jpg'] }), createRecord()],
});
const damagedRecordsText = JSON.stringify(logbook.records).replace('"sets":3', '"sets":"three"');

const DAMAGES = {
  'an invalid record': (values) => values.set(RECORDS_KEY, damagedRecordsText),
  'truncated JSON': (values) => values.set(RECORDS_KEY, '[{"id":'),
  'a missing collection': (values) => values.delete(RECORDS_KEY),
  'a corrupt manifest': (values) => values.set(MANIFEST_KEY, '{'),
  'a missing manifest': (values) => values.delete(MANIFEST_KEY),
};

async function launchWithDamage(applyDamage = DAMAGES['an invalid record']) {
  const services = await createTestServices(logbook);
  applyDamage(services.storage.values);
  const originalValues = Object.fromEntries(services.storage.values);
  await launchApp(services);
  return { services, originalValues };
}

const readSharedJson = ({ share }) =>
  JSON.parse(new TextDecoder().decode(share.sharedFiles[0].bytes));

test.each(Object.entries(DAMAGES))(
  '%s is reported and never overwritten',
  async (_name, applyDamage) => {
    const { services, originalValues } = await launchWithDamage(applyDamage);
    await changeAppState(services, 'background');
    await pressControls('Retry');

    expect(screen.getByText('Your data could not be read')).toBeOnTheScreen();
    expect(Object.fromEntries(services.storage.values)).toEqual(originalValues);
    expect(listPhotoFiles(services)).toEqual(['photos/a.jpg']);
  },
);

test('data of a newer version asks for an update, and offers no way to replace it', async () => {
  await launchWithDamage((values) => values.set(MANIFEST_KEY, '{"formatVersion":2}'));
  expect(screen.getByText('Update Tautline')).toBeOnTheScreen();
  expect(queryControls(/^(Continue|Restore)/)).toHaveLength(0);
});

test('Retry opens the app after a transient read failure', async () => {
  const services = await createTestServices(logbook);
  jest
    .spyOn(services.storage, 'getItem')
    .mockRejectedValueOnce(new Error('The database is locked'));
  await launchApp(services);
  await pressControls('Retry');
  expect(queryControls('Today')).toHaveLength(2);
});

test('the raw data is shared exactly as stored', async () => {
  const { services, originalValues } = await launchWithDamage();
  await pressControls('Share raw data');
  expect(readSharedJson(services)).toEqual(originalValues);
});

test.each([
  ['an invalid record', 1],
  ['a corrupt manifest', 2],
])('continuing after %s keeps %d records', async (name, recordCount) => {
  const { services } = await launchWithDamage(DAMAGES[name]);
  await pressControls('Continue with what is readable', 'Continue');
  await restartApp(services);
  expect(queryControls('Today')).toHaveLength(recordCount);
});

test('after continuing, the original and its photos survive later saves', async () => {
  const { services } = await launchWithDamage();
  await pressControls('Continue with what is readable', 'Continue');
  await logMatch();
  await restartApp(services);
  await pressControls('Settings', 'Share raw data');

  expect(readSharedJson(services)[RECORDS_KEY]).toBe(damagedRecordsText);
  expect(listPhotoFiles(services)).toEqual(['photos/a.jpg']);
});

test('a backup can be restored, with the original kept', async () => {
  const backupBytes = await createBackupBytes(
    await createTestStore(createLogbook({ rackets: [createRacket({ name: 'Saved' })] })),
  );
  const { services } = await launchWithDamage();
  await pressControls('Restore a backup');
  await chooseFile(services, backupBytes);
  await pressControls('Restore backup', 'Restore', 'Done');

  expect(getControl('Saved')).toBeOnTheScreen();
  expect(services.storage.values.get(RECORDS_KEY)).toBe(damagedRecordsText);
});
