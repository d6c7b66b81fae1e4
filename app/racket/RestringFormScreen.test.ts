import { screen } from '@testing-library/react-native';

import { combineTensions } from '@/domain/stringSetup';
import { createLogbook, createRacket, createRecord, createRestring } from '@/test/factories';
import {
  fillFields,
  getControl,
  getFieldError,
  getInput,
  pickDate,
  pressControls,
  queryControls,
} from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

async function openRacket(content = {}) {
  await renderApp(createLogbook(content));
  await pressControls('Blade 98');
}

test("tension and type are prefilled from the racket's defaults", async () => {
  await openRacket({
    rackets: [createRacket({ defaultTensionLbs: 55, stringType: 'MULTI' })],
    restrings: [createRestring(), createRestring()],
  });
  await pressControls('Mark restrung');
  expect(getInput('Tension')).toHaveDisplayValue('55');
  expect(getControl('MULTI')).toBeChecked();
});

test('the setup is prefilled from the previous stringing', async () => {
  await openRacket({
    restrings: [createRestring({ ...combineTensions(54, 52), stringName: 'RPM', cost: 28.5 })],
  });
  await pressControls('Mark restrung', 'More details');
  const texts = ['Mains tension', 'Crosses tension', 'String name', 'Cost'].map(
    (label) => getInput(label).props.value,
  );
  expect(texts).toEqual(['54', '52', 'RPM', '28.5']);
});

test('with two tensions, the base is their mean and both are displayed', async () => {
  await openRacket();
  await pressControls('Mark restrung', 'More details');
  await fillFields({ 'Crosses tension': '50' });
  await pressControls('Save');
  expect(screen.getByText('51 lbs')).toBeOnTheScreen();
  expect(screen.getByText('POLY · strung at 52/50 lbs')).toBeOnTheScreen();
});

test('a string name is suggested from earlier entries', async () => {
  await openRacket({ restrings: [createRestring({ stringName: 'Lynx Tour' }), createRestring()] });
  await pressControls('Mark restrung', 'More details');
  await fillFields({ 'String name': 'lyn' });
  await pressControls('String name: Lynx Tour');
  expect(getInput('String name')).toHaveDisplayValue('Lynx Tour');
});

test.each([
  ['Cost', '-5', 'A cost cannot be negative'],
  ['Crosses tension', '90', 'Enter a tension from 30 to 80 lbs'],
])('%s "%s" reopens More details with its error, and is kept', async (label, text, error) => {
  await openRacket();
  await pressControls('Mark restrung', 'More details');
  await fillFields({ [label]: text });
  await pressControls('More details', 'Save');
  expect(getFieldError(label)).toHaveTextContent(error);
  expect(getInput(label)).toHaveDisplayValue(text);
});

test('a custom minimum that is not below the new tension is refused, with an offer to change it', async () => {
  await openRacket({ rackets: [createRacket({ minTensionLbs: 45, isMinTensionCustom: true })] });
  await pressControls('Mark restrung');
  await fillFields({ Tension: '44' });
  await pressControls('Save');
  expect(getFieldError('Minimum tension')).toHaveTextContent(/below the strung tension, 44 lbs/);

  await pressControls('Change to 31 lbs', 'Save');
  expect(screen.getByLabelText('Minimum: 31 lbs')).toBeOnTheScreen();
});

test('editing a stringing recomputes its records', async () => {
  await openRacket({ records: [createRecord()] });
  await pressControls('52 lbs · POLY');
  await fillFields({ Tension: '56' });
  await pressControls('Save');
  expect(screen.getByText('49.5 lbs')).toBeOnTheScreen();
});

test('deleting a restring returns the racket to the strings before it', async () => {
  await openRacket({ restrings: [createRestring(), createRestring({ tensionLbs: 58 })] });
  await pressControls('58 lbs · POLY', 'Delete stringing', 'Delete');
  expect(screen.getByText('POLY · strung at 52 lbs')).toBeOnTheScreen();
});

test('the only stringing has no delete button', async () => {
  await openRacket();
  await pressControls('52 lbs · POLY');
  expect(queryControls('Delete stringing')).toHaveLength(0);
});

test('a stringing cannot be moved past its break', async () => {
  await openRacket({ restrings: [createRestring({ brokeOn: '2027-01-03' })] });
  await pressControls('52 lbs · POLY');
  await pickDate('Strung on', '2027-01-05');
  await pressControls('Save');
  expect(getFieldError('Strung on')).toHaveTextContent(/broke on Jan 3/);
});
