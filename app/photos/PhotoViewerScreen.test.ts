import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createLogbook, createRecord } from '@/test/factories';
import { pressControls } from '@/test/interactions';
import { advanceTime, renderApp } from '@/test/renderApp';

beforeEach(async () => {
  await renderApp(
    createLogbook({
      records: [createRecord({ photoUris: ['photos/a.jpg', 'photos/b.jpg', 'photos/c.jpg'] })],
    }),
  );
  await pressControls('Today', 'View photo 2');
});

test('the viewer opens on the tapped photo', () => {
  expect(screen.getByText('Photo 2 of 3')).toBeOnTheScreen();
});

test('swiping shows the next photo', async () => {
  await fireEvent.scroll(screen.getByTestId('photo-pager'), {
    nativeEvent: { contentOffset: { x: 2 * Dimensions.get('window').width } },
  });
  expect(screen.getByText('Photo 3 of 3')).toBeOnTheScreen();
});

test('after a pinch, dragging no longer changes the photo', async () => {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('pinch-photos/b.jpg'), [
      { scale: 1 },
      { scale: 1.5 },
      { scale: 2 },
    ]),
  );
  await advanceTime();
  expect(screen.getByTestId('photo-pager')).toHaveProp('scrollEnabled', false);
});

test('a missing file shows a placeholder', async () => {
  await fireEvent(screen.getAllByTestId('photo')[1], 'error');
  expect(screen.getByText('Photo missing')).toBeOnTheScreen();
});
