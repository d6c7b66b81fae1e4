import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { FakeStorageService } from '@/dev/fakes/FakeStorageService';

import { createTestServices } from './createTestServices';

export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp(services) {
  await render(<App services={services} />);
  await advanceTime();
  return services;
}

/** Renders the whole app on fakes that hold `logbook`, and returns the fakes. */
export async function renderApp(logbook) {
  return launchApp(await createTestServices(logbook));
}

/** Ends the app as the system would: nothing that it writes while unmounting is stored. */
export async function terminateApp(services) {
  const survivingStorage = new FakeStorageService(services.storage.values);
  services.storage.remainingWriteCount = 0;
  await screen.unmount();
  await advanceTime();
  services.storage = survivingStorage;
}

export async function restartApp(services) {
  await terminateApp(services);
  await launchApp(services);
}
