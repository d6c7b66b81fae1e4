import { screen } from '@testing-library/react-native';

import { listPhotoFiles } from '@/test/createTestServices';
import { createLogbook, createRecord } from '@/test/factories';
import {
  fillFields,
  getControl,
  getInput,
  pressControls,
  queryControls,
} from '@/test/interactions';
import { launchApp, renderApp, restartApp, terminateApp } from '@/test/renderApp';

async function startDraft() {
  const services = await renderApp(createLogbook());
  await pressControls('Add record');
  await fillFields({ Note: 'Half written' });
  await pressControls('Dull');
  return services;
}

async function restartWhileTakingPhoto(services) {
  jest.spyOn(services.photos, 'pickPhotos').mockReturnValue(new Promise(() => {}));
  await pressControls('Add photo', 'Take a photo');
  await terminateApp(services);
  services.photos.hasPendingPhoto = true;
  await launchApp(services);
}

test('an unsaved form reopens after the app is ended', async () => {
  await restartApp(await startDraft());
  expect(getInput('Note')).toHaveDisplayValue('Half written');
  expect(getControl('Dull')).toBeChecked();
});

test('a reopened edit updates its record instead of adding one', async () => {
  const services = await renderApp(createLogbook({ records: [createRecord()] }));
  await pressControls('Today', 'Edit record', 'Dead');
  await restartApp(services);
  await pressControls('Save');
  expect(queryControls('Today')).toHaveLength(1);
  expect(getControl('Today')).toHaveAccessibleName(/Dead/);
});

test.each([
  ['saved', ['Save']],
  ['discarded', ['Close', 'Discard']],
])('a %s form does not reopen', async (_description, controls) => {
  const services = await startDraft();
  await pressControls(...controls);
  await restartApp(services);
  expect(queryControls('Save')).toHaveLength(0);
});

test('the draft outlives a save that never reached storage', async () => {
  const services = await startDraft();
  services.storage.remainingWriteCount = 0;
  await pressControls('Save');
  await restartApp(services);
  expect(getInput('Note')).toHaveDisplayValue('Half written');
});

test('when the app is ended with the camera open, the draft and the photo are restored', async () => {
  const services = await startDraft();
  await pressControls('Add photo', 'Choose from gallery');
  await restartWhileTakingPhoto(services);

  expect(getInput('Note')).toHaveDisplayValue('Half written');
  expect(screen.getByText('Photos 2/3')).toBeOnTheScreen();
  expect(listPhotoFiles(services)).toHaveLength(2);
});

test('an unchanged form also reopens when the app is ended with the camera open', async () => {
  const services = await renderApp(createLogbook());
  await pressControls('Add record');
  await restartWhileTakingPhoto(services);
  expect(screen.getByText('Photos 1/3')).toBeOnTheScreen();
});
