import { screen } from '@testing-library/react-native';

import * as chartFrame from '@/components/charts/ChartFrame';
import * as recordRow from '@/components/RecordRow';
import {
  createLogbook,
  createRacket,
  createRecord,
  createRestring,
  createThreeRecords,
  TODAY,
} from '@/test/factories';
import {
  fillFields,
  getControl,
  getFieldError,
  getInput,
  getSlider,
  moveSlider,
  pickDate,
  pressControls,
  pressControlTwice,
  queryControls,
  selectOption,
} from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { loadStore } from '@/test/storeHelpers';

const badmintonRacket = createRacket({
  id: 'astrox',
  name: 'Astrox',
  sport: 'badminton',
  defaultTensionLbs: 27,
  minTensionLbs: 19,
});

async function openForm(content = {}) {
  const services = await renderApp(createLogbook(content));
  await pressControls('Add record');
  return services;
}

const getSliderText = () => getSlider().props.accessibilityValue.text;
const loadRecords = async (services) => (await loadStore(services)).getLogbook().records;

describe('the slider', () => {
  test('starts at the model tension and follows sets and string type', async () => {
    await openForm();
    expect(getSliderText()).toBe('47 lbs');
    await pressControls('Decrease sets');
    expect(getSliderText()).toBe('47.5 lbs');
    await pressControls('MULTI');
    expect(getSliderText()).toBe('49 lbs');
  });

  test('follows the date', async () => {
    await openForm({ records: createThreeRecords() });
    expect(getSliderText()).toBe('45.5 lbs');
    await pickDate('Date', '2027-01-01');
    expect(getSliderText()).toBe('47 lbs');
  });

  test("follows the racket, and takes its sport's range", async () => {
    await openForm({ rackets: [createRacket(), badmintonRacket] });
    await selectOption('Racket', 'Astrox');
    expect(getSlider().props).toMatchObject({ value: 24.5, minimumValue: 16, maximumValue: 35 });
  });

  test('stays where the player has moved it', async () => {
    await openForm();
    await moveSlider(44);
    await pressControls('MULTI');
    expect(getSliderText()).toBe('44 lbs');
  });

  test('starts inside its range when the model is above it', async () => {
    await openForm({ rackets: [createRacket({ defaultTensionLbs: 80 })] });
    expect(getSliderText()).toBe('70 lbs');
  });

  test.each([
    [47.50000076, 'lbs', 47.5],
    [70, 'kg', 70],
  ])('emitting %d with the unit %s stores %d lbs', async (emitted, unit, expected) => {
    const services = await openForm({ settings: { unit } });
    await moveSlider(emitted);
    await pressControls('Save');
    expect(await loadRecords(services)).toMatchObject([{ perceivedTensionLbs: expected }]);
  });

  test('renders no chart or list again while it is dragged', async () => {
    const spies = [jest.spyOn(chartFrame, 'ChartFrame'), jest.spyOn(recordRow, 'RecordRow')];
    const countRenders = () => spies.map(({ mock }) => mock.calls.length);
    await renderApp(createLogbook({ records: createThreeRecords() }));
    await pressControls('Today', 'Edit record');
    const renderCounts = countRenders();
    expect(renderCounts).not.toContain(0);

    for (const tensionLbs of [44, 43, 42]) await moveSlider(tensionLbs);
    expect(countRenders()).toEqual(renderCounts);
  });
});

test('the live estimate includes the feel offset', async () => {
  await openForm();
  await moveSlider(48);
  await pressControls('Dead');
  expect(screen.getByText('Estimated tension 46.5 lbs')).toBeOnTheScreen();
});

test("sets start at the racket's previous record, and stop at 10", async () => {
  await openForm({ records: [createRecord({ sets: 10 })] });
  expect(screen.getByLabelText('10 sets')).toBeOnTheScreen();
  expect(getControl('Increase sets')).toBeDisabled();
});

test('Save tapped twice before the next render stores one record', async () => {
  const services = await openForm();
  await pressControlTwice('Save');
  expect(await loadRecords(services)).toHaveLength(1);
});

test('saving gives haptic feedback', async () => {
  const { system } = await openForm();
  await pressControls('Save');
  expect(system.haptics).toEqual(['success']);
});

test('a note over 500 characters gets an error and is kept', async () => {
  await openForm();
  await fillFields({ Note: '🎾'.repeat(501) });
  await pressControls('Save');
  expect(getFieldError('Note')).toHaveTextContent('Use 500 characters or fewer. This note has 501');
  expect(getInput('Note')).toHaveDisplayValue('🎾'.repeat(501));
});

test('the date picker stops at today', async () => {
  await openForm();
  await pressControls('Date');
  expect(getControl('2027-01-09')).toBeDisabled();
});

describe('a date before the first stringing', () => {
  beforeEach(async () => {
    await openForm();
    await pickDate('Date', '2026-12-20');
  });

  test('is explained, and leaves the current state alone', async () => {
    expect(screen.getByText(/before the first stringing on Jan 1/)).toBeOnTheScreen();
    await pressControls('Save');
    expect(screen.getByText('Earlier strings')).toBeOnTheScreen();
    expect(screen.getByText('20 matches left')).toBeOnTheScreen();
  });

  test('moves that stringing back when the strings were already on', async () => {
    await pressControls('These strings were already on', 'Save', '19 matches left');
    expect(screen.getByText(/Dec 20 · First stringing/)).toBeOnTheScreen();
  });
});

describe('the choice of before or after a restring', () => {
  test('moves the record to the old strings', async () => {
    await openForm({ restrings: [createRestring(), createRestring({ date: TODAY })] });
    expect(getControl('After restring')).toBeChecked();
    await pressControls('Before restring', 'Save');
    expect(screen.getByText('Earlier strings')).toBeOnTheScreen();
  });

  test('is not offered on the day of the first stringing', async () => {
    await openForm({ restrings: [createRestring({ date: TODAY })] });
    expect(queryControls('Before restring')).toHaveLength(0);
  });
});

test('another string type offers a restring, and returns to the same form', async () => {
  await openForm();
  await fillFields({ Note: 'New gut' });
  await pressControls('MULTI', 'New strings? Mark restrung');
  expect(getControl('MULTI')).toBeChecked();

  await pressControls('Save');
  expect(queryControls('New strings? Mark restrung')).toHaveLength(0);
  expect(getInput('Note')).toHaveDisplayValue('New gut');
});

describe('practice', () => {
  test('shows its conversion, wears the strings and is listed as practice', async () => {
    await openForm();
    await pressControls('Practice');
    await fillFields({ 'Minutes played': '120' });
    expect(screen.getByText('Counts as 3 sets, at one set per 40 minutes.')).toBeOnTheScreen();

    await pressControls('Save', 'Back');
    expect(getControl('Today')).toHaveAccessibleName('Today, Practice · 120 min · Normal, 47 lbs');
    expect(screen.getByText('Fresh · 19 matches left')).toBeOnTheScreen();
  });

  test.each(['', '0', '1.5', '601', 'an hour'])(
    'of "%s" minutes gets a field error',
    async (text) => {
      await openForm();
      await pressControls('Practice');
      await fillFields({ 'Minutes played': text });
      await pressControls('Save');
      expect(getFieldError('Minutes played')).toHaveTextContent(
        'Enter a whole number from 1 to 600',
      );
    },
  );
});
