import { selectionAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';

import { createSystemService } from './systemService';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ currencyCode: 'KRW' }, { currencyCode: 'USD' }],
}));

test("the currency is that of the phone's first locale", () => {
  expect(createSystemService().getCurrencyCode()).toBe('KRW');
});

test('the "inactive" app state is neither foreground nor background', () => {
  const listener = jest.fn();
  createSystemService().subscribeToAppState(listener);
  ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);
  expect(listener.mock.calls).toEqual([['background'], ['foreground']]);
});

test.each([
  ['playHaptic', selectionAsync],
  ['openSettings', openSettings],
])('a failure in %s is logged instead of thrown', async (method, nativeCall) => {
  const error = new Error('Unavailable');
  nativeCall.mockRejectedValue(error);
  console.warn.mockClear().mockImplementation(() => {});
  createSystemService()[method]('step');
  await jest.advanceTimersByTimeAsync(0);
  expect(console.warn).toHaveBeenCalledWith(error);
});
