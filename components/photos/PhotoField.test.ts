import { screen } from '@testing-library/react-native';

import { waitForDelay } from '@/dev/fakes/waitForDelay';
import { listPhotoFiles } from '@/test/createTestServices';
import { createLogbook, createRacket } from '@/test/factories';
import { pressControls, queryControls } from '@/test/interactions';
import { advanceTime, renderApp, restartApp } from '@/test/renderApp';

const ADD_PHOTO = ['Add photo', 'Choose from gallery'];

let services;

beforeEach(async () => {
  services = await renderApp(
    createLogbook({ rackets: [createRacket({ photoUris: ['photos/frame.jpg'] })] }),
  );
  await pressControls('Blade 98', 'Edit racket');
});

test('no more than 3 photos can be added', async () => {
  await pressControls(...ADD_PHOTO, ...ADD_PHOTO);
  expect(queryControls('Add photo')).toHaveLength(0);
});

test('a saved photo survives a restart', async () => {
  await pressControls(...ADD_PHOTO, 'Save');
  await restartApp(services);
  await pressControls('Blade 98');
  expect(queryControls(/^View photo/)).toHaveLength(2);
  expect(listPhotoFiles(services)).toHaveLength(2);
});

test('a cancelled form leaves exactly the files that were there', async () => {
  await pressControls('Remove photo 1', ...ADD_PHOTO, 'Close', 'Discard');
  expect(listPhotoFiles(services)).toEqual(['photos/frame.jpg']);
});

test('a photo that finishes processing after its form has closed is deleted', async () => {
  const pickPhotos = services.photos.pickPhotos.bind(services.photos);
  jest
    .spyOn(services.photos, 'pickPhotos')
    .mockImplementation(() => waitForDelay(1000).then(pickPhotos));
  await pressControls(...ADD_PHOTO, 'Close');
  await advanceTime(1000);
  expect(listPhotoFiles(services)).toEqual(['photos/frame.jpg']);
});

test('a removed photo is deleted when the form is saved', async () => {
  await pressControls('Remove photo 1', 'Save');
  expect(listPhotoFiles(services)).toEqual([]);
});

test.each([
  ['cancelled', 0],
  ['failed', 1],
])('a %s pick adds nothing and shows %d errors', async (outcome, errorCount) => {
  services.photos.outcome = outcome;
  await pressControls(...ADD_PHOTO);
  expect(screen.getByText('Photos 1/3')).toBeOnTheScreen();
  expect(screen.queryAllByRole('alert')).toHaveLength(errorCount);
});
