import { screen } from '@testing-library/react-native';

import { createLogbook, createRacket, createRecord } from '@/test/factories';
import {
  changeAppState,
  getControl,
  pressControls,
  queryControls,
  selectOption,
} from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

async function openSettings(content = {}) {
  const services = await renderApp(createLogbook(content));
  await pressControls('Settings');
  return services;
}

test('the sort order applies to the racket list', async () => {
  await openSettings({
    rackets: [createRacket(), createRacket({ id: 'aero', name: 'Aero' })],
    records: [createRecord()],
  });
  await selectOption('Sort order', 'Name');
  await pressControls('Rackets');
  expect(queryControls(/Strung/)[0]).toHaveAccessibleName(/^Aero/);
});

test('the only racket can be chosen as the default', async () => {
  await openSettings({ settings: { defaultRacketId: null } });
  await selectOption('Default racket', 'Blade 98');
  await pressControls('Rackets');
  expect(screen.getByText('Tennis · Default')).toBeOnTheScreen();
});

test('without records, export is disabled with a hint', async () => {
  await openSettings();
  expect(getControl('Export CSV, Nothing to export')).toBeDisabled();
});

test('a failed export says what to do', async () => {
  const { files } = await openSettings({ records: [createRecord()] });
  files.freeBytes = 0;
  await pressControls('Export CSV');
  expect(screen.getByRole('alert')).toHaveTextContent(/free space/);
});

test('exporting twice shares the same content', async () => {
  const { share } = await openSettings({ records: [createRecord()] });
  await pressControls('Export CSV', 'Export CSV');
  expect(share.sharedFiles[1]).toEqual(share.sharedFiles[0]);
});

describe('when the player refuses notifications', () => {
  let services;

  beforeEach(async () => {
    services = await openSettings({ settings: { notificationsOn: false } });
    services.notifications.promptAnswer = 'denied';
    await pressControls('Restring notifications');
  });

  test('they are shown as blocked, with a link to system settings', async () => {
    expect(screen.getByText('Notifications blocked')).toBeOnTheScreen();
    await pressControls('Open settings');
    expect(services.system.openSettingsCount).toBe(1);
  });

  test('the permission is read again on return from system settings', async () => {
    services.notifications.permission = 'granted';
    await changeAppState(services, 'foreground');
    expect(screen.queryByText('Notifications blocked')).toBeNull();
  });
});
