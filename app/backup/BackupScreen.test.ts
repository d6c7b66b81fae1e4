import { screen } from '@testing-library/react-native';

import { createLogbook, createRecord } from '@/test/factories';
import { getControl, pressControls } from '@/test/interactions';
import { advanceTime, renderApp } from '@/test/renderApp';

let services;

beforeEach(async () => {
  services = await renderApp(
    createLogbook({ records: [createRecord({ photoUris: ['photos/a.jpg', 'photos/b.jpg'] })] }),
  );
  await pressControls('Settings', 'Back up');
});

const listCachedFiles = () => services.files.listUris(services.files.getCacheUri(''));

test('a backup goes to the share sheet, and Settings shows its date', async () => {
  await pressControls('Create backup', 'Done');
  expect(services.share.sharedFiles).toMatchObject([{ type: 'zip' }]);
  expect(getControl('Back up')).toHaveAccessibleName('Back up, Last on Jan 8');
});

test('cancelling shares nothing and leaves no file', async () => {
  services.files.readLatencyMs = 1000;
  await pressControls('Create backup');
  expect(screen.getByText(/^\d+%$/)).toBeOnTheScreen();
  await pressControls('Cancel');
  await advanceTime(5000);

  expect([services.share.sharedFiles, listCachedFiles()]).toEqual([[], []]);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a full disk gives a message, leaves no file and records no backup', async () => {
  services.files.freeBytes = 200;
  await pressControls('Create backup');
  expect(screen.getByRole('alert')).toHaveTextContent(/free space/);
  expect(listCachedFiles()).toEqual([]);
  await pressControls('Back');
  expect(getControl('Back up')).toHaveAccessibleName('Back up, No backup yet');
});
