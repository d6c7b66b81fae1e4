import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createLogbook, createRacket } from './factories';
import { getControl, openPicker, pressControls, queryControls } from './interactions';
import { advanceTime, renderApp } from './renderApp';

const IS_IOS = Platform.OS === 'ios';
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const { width, height } = Dimensions.get('window');

let backHandlers;

beforeEach(async () => {
  useSafeAreaInsets.mockReturnValue(INSETS);
  backHandlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
  await renderApp(
    createLogbook({ rackets: [createRacket(), createRacket({ id: 'spare', name: 'Spare' })] }),
  );
});

/** The dismiss gesture on iOS, and the back button on Android. */
async function dismissWithSystemGesture() {
  if (IS_IOS) {
    const topScreen = screen.container
      .queryAll(({ props }) => props.onNativeDismissCancelled)
      .at(-1);
    expect(topScreen.props.preventNativeDismiss).toBe(true);
    await fireEvent(topScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
  } else {
    await act(async () => [...backHandlers].findLast((handler) => handler()));
  }
  await advanceTime();
}

test('a tab screen clears the status bar, and leaves the bottom inset to the tab bar', () => {
  expect(screen.getByTestId('screen')).toHaveStyle({ paddingTop: INSETS.top, paddingBottom: 0 });
});

test('a form clears the home indicator, and the status bar unless it is an iOS sheet', async () => {
  await pressControls('Add record');
  expect(screen.getByTestId('screen')).toHaveStyle({
    paddingTop: IS_IOS ? 0 : INSETS.top,
    paddingBottom: INSETS.bottom,
  });
});

test('the keyboard lifts the bottom of a form by exactly its overlap', async () => {
  const keyboardHeight = 300;
  const screenHeight = IS_IOS ? height - 57 : height;
  const top = IS_IOS ? 0 : INSETS.top;
  await pressControls('Add record');
  const root = screen.getByTestId('screen');
  const avoidingView = root.children.at(-1);
  const createLayoutEvent = (y, layoutHeight) => ({
    persist() {},
    nativeEvent: { layout: { x: 0, y, width, height: layoutHeight } },
  });
  if (IS_IOS) await fireEvent(root, 'layout', createLayoutEvent(0, screenHeight));
  await fireEvent(
    avoidingView,
    'layout',
    createLayoutEvent(top, screenHeight - top - INSETS.bottom),
  );

  const endCoordinates = {
    screenX: 0,
    screenY: height - keyboardHeight,
    width,
    height: keyboardHeight,
  };
  await act(async () =>
    DeviceEventEmitter.emit(IS_IOS ? 'keyboardWillShow' : 'keyboardDidShow', { endCoordinates }),
  );
  expect(avoidingView).toHaveStyle({ paddingBottom: keyboardHeight - INSETS.bottom });
});

test('the system gesture asks before discarding a changed form', async () => {
  await pressControls('Add record', 'Dull');
  await dismissWithSystemGesture();
  await pressControls('Keep editing');
  expect(getControl('Dull')).toBeChecked();
});

test('an unchanged form closes without a question', async () => {
  await pressControls('Add record', 'Close');
  expect(getControl('Add record')).toBeOnTheScreen();
});

test('a dialog over a modal form hides the form from screen readers', async () => {
  await pressControls('Add record', 'Dull', 'Close');
  expect(queryControls(/./).map(({ props }) => props.accessibilityLabel)).toEqual([
    'Discard',
    'Keep editing',
  ]);
});

if (IS_IOS) {
  test('cancelling the picker sheet keeps the value, wherever the wheel was turned', async () => {
    await fireEvent(await openPicker('Racket'), 'change', {
      nativeEvent: { newValue: 'spare', newIndex: 1 },
    });
    await pressControls('Cancel');
    expect(screen.getByText('Recent · Blade 98')).toBeOnTheScreen();
  });
} else {
  test('the back button closes a dialog, and not the screen under it', async () => {
    await pressControls('Blade 98', 'Delete racket');
    await dismissWithSystemGesture();
    expect(getControl('Mark restrung')).toBeOnTheScreen();
  });
}
