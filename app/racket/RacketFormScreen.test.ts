import { screen } from '@testing-library/react-native';

import { createLogbook, createRacket, createRecord } from '@/test/factories';
import {
  addRacket,
  fillFields,
  getFieldError,
  getInput,
  getRacketCard,
  pressControls,
  pressControlTwice,
  queryControls,
} from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { loadStore } from '@/test/storeHelpers';

const emptyLogbookInKg = createLogbook({ rackets: [], settings: { unit: 'kg' } });

test('23 kg stays 23.0 kg through saving, reopening and saving again', async () => {
  const services = await renderApp(emptyLogbookInKg);
  await addRacket({ Name: 'Blade 98', Tension: '23' });
  await pressControls('Blade 98', 'Edit racket');
  expect(getInput('Default tension')).toHaveDisplayValue('23.0');

  await pressControls('Save');
  expect(screen.getByText('23.0 kg')).toBeOnTheScreen();
  expect((await loadStore(services)).getLogbook().restrings[0].tensionLbs).toBe(23 / 0.4536);
});

test('saving in kg does not rewrite tensions that were entered in lbs', async () => {
  const services = await renderApp(
    createLogbook({
      rackets: [createRacket({ isMinTensionCustom: true })],
      settings: { unit: 'kg' },
    }),
  );
  await pressControls('Blade 98', 'Edit racket');
  await fillFields({ Name: 'Renamed' });
  await pressControls('Save');

  expect((await loadStore(services)).getLogbook().rackets).toMatchObject([
    { name: 'Renamed', defaultTensionLbs: 52, currentBaseTensionLbs: 52, minTensionLbs: 36.5 },
  ]);
});

test.each(['23,5', ' 23.5 ', '23.5 kg'])('the tension "%s" is 23.5 kg', async (text) => {
  await renderApp(emptyLogbookInKg);
  await addRacket({ Name: 'Blade 98', Tension: text });
  expect(getRacketCard().getByText('23.5 kg')).toBeOnTheScreen();
});

test.each([
  ['Tension', 'abc', 'Enter a tension from 30 to 80 lbs'],
  ['Tension', '2 3', 'Enter a tension from 30 to 80 lbs'],
  ['Tension', '', 'Enter a tension from 30 to 80 lbs'],
  ['Tension', '80.5', 'Enter a tension from 30 to 80 lbs'],
  ['Tension', '52/50', 'Enter one tension from 30 to 80 lbs'],
  ['Name', '  ', 'Enter a name for this racket'],
  ['Name', 'x'.repeat(41), 'Use 40 characters or fewer'],
  ['Name', 'blade 98', 'You already have a racket with this name. Try “blade 98 #2”'],
  ['Restring after', '201', 'Enter a whole number from 1 to 200'],
  ['Minimum tension', '52', 'The minimum must be below the strung tension, 52 lbs'],
])('%s "%s" gets an error beside it, and everything typed is kept', async (label, text, error) => {
  const fields = { Name: 'Speed', Manufacturer: 'Head', Tension: '52', [label]: text };
  await renderApp(createLogbook());
  await pressControls('Rackets');
  await addRacket(fields);

  expect(getFieldError(label)).toHaveTextContent(error);
  expect(Object.keys(fields).map((name) => getInput(name).props.value)).toEqual(
    Object.values(fields),
  );
});

test('the threshold and the minimum follow the sport, tension and type until edited', async () => {
  await renderApp();
  await pressControls('Add racket', 'Badminton', 'MULTI');
  await fillFields({ Tension: '27' });
  expect(getInput('Restring after')).toHaveDisplayValue('15');
  expect(getInput('Minimum tension')).toHaveDisplayValue('21');
});

test('Save tapped twice before the next render stores one racket', async () => {
  const services = await renderApp();
  await pressControls('Add racket');
  await fillFields({ Name: 'Blade 98', Tension: '52' });
  await pressControlTwice('Save');
  expect((await loadStore(services)).getLogbook().rackets).toHaveLength(1);
});

test('a new player can switch to kg from the form', async () => {
  await renderApp();
  await addRacket({ Name: 'Blade 98', Tension: '24' }, 'Use kg');
  expect(getRacketCard().getByText('24.0 kg')).toBeOnTheScreen();
});

test('the sport is locked once the racket has records', async () => {
  await renderApp(createLogbook({ records: [createRecord()] }));
  await pressControls('Blade 98', 'Edit racket');
  expect(queryControls('Badminton')).toHaveLength(0);
});

test('a duplicate has the next name, the same setup and no records', async () => {
  await renderApp(createLogbook({ records: [createRecord()] }));
  await pressControls('Blade 98', 'Duplicate racket', 'Save');
  expect(queryControls('Blade 98 #2, 52 lbs, Fresh, 20 matches left')).toHaveLength(1);
});
