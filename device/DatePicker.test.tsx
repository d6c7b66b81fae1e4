import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'NativeDatePicker');

async function renderPicker() {
  const onClose = jest.fn();
  await render(
    <DatePicker title="Date" initialDate="2026-03-05" maxDate="2026-03-09" onClose={onClose} />,
  );
  const [picker] = screen.container.queryAll(({ type }) => type === 'NativeDatePicker');
  return { picker, onClose };
}

test.each(['America/New_York', 'Pacific/Auckland'])(
  'picking March 1 in %s yields March 1',
  async (timeZone) => {
    setTimeZone(timeZone);
    const { picker, onClose } = await renderPicker();
    await fireEvent(picker, 'valueChange', {}, new Date(2026, 2, 1));
    if (Platform.OS === 'ios') await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onClose.mock.calls).toEqual([['2026-03-01']]);
  },
);

test('the whole of maxDate can be picked', async () => {
  const { picker } = await renderPicker();
  expect(picker.props.maximumDate).toEqual(new Date('2026-03-09T23:59:59.999'));
});

test('cancelling yields no date', async () => {
  const { picker, onClose } = await renderPicker();
  if (Platform.OS === 'ios') await fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  else await fireEvent(picker, 'dismiss');
  expect(onClose.mock.calls).toEqual([[]]);
});
