import { screen } from '@testing-library/react-native';

import { combineTensions } from '@/domain/stringSetup';
import {
  createLogbook,
  createRacket,
  createRecord,
  createRecords,
  createRestring,
  createThreeRecords,
} from '@/test/factories';
import {
  getControl,
  getFieldError,
  openPicker,
  pickDate,
  pressControls,
  queryControls,
} from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

async function openRacket(content = {}) {
  const services = await renderApp(createLogbook(content));
  await pressControls('Rackets', 'Blade 98');
  return services;
}

test.each([
  [[], 'So far, your 20-match limit comes before your minimum of 36.5 lbs.'],
  [createThreeRecords(), /^Tension reaches your minimum of 36.5 lbs before your 20-match limit/],
  [createRecords(20, { sets: 1 }), 'These strings have reached your 20-match limit.'],
  [
    createRecords(4, { sets: 10, perceivedTensionLbs: 30 }),
    'Tension has reached your minimum of 36.5 lbs.',
  ],
])('a sentence says which limit applies (%#)', async (records, sentence) => {
  await openRacket({ records });
  expect(screen.getByText(sentence)).toBeOnTheScreen();
});

test('the delete confirmation says how many records go with the racket', async () => {
  await openRacket({ records: createRecords(3) });
  await pressControls('Delete racket');
  expect(screen.getByText(/also deletes its 3 records/)).toBeOnTheScreen();
});

test('the days since stringing and the last-used date are shown', async () => {
  await openRacket({ records: [createRecord({ date: '2027-01-05' })] });
  expect(screen.getByText('Strung 7 days ago')).toBeOnTheScreen();
  expect(screen.getByText('1 record · Last used Jan 5')).toBeOnTheScreen();
});

test('"Share with stringer" shares the setup as text', async () => {
  const setup = {
    ...combineTensions(52, 50),
    stringType: 'HYBRID',
    stringName: 'RPM',
    gauge: '1.25',
    crossStringName: 'Xcel',
  };
  const { share } = await openRacket({
    rackets: [createRacket({ manufacturer: 'Wilson' })],
    restrings: [createRestring(setup)],
  });
  await pressControls('Share with stringer');
  expect(share.sharedTexts[0].split('\n')).toEqual([
    'Restring request: Wilson Blade 98 (tennis)',
    'Mains: RPM 1.25 at 52 lbs',
    'Crosses: Xcel at 50 lbs',
    'String type: HYBRID',
  ]);
});

describe('broken strings', () => {
  test('leave no matches, and appear in the history', async () => {
    await openRacket();
    await pressControls('Strings broke', 'Save');
    expect(screen.getByTestId('restring-badge')).toHaveTextContent('Restring');
    expect(screen.getByText('Broken · 0 matches left')).toBeOnTheScreen();
    expect(getControl('52 lbs · POLY')).toHaveTextContent(/Broke Jan 8/);
  });

  test.each([
    ['undo', ['Undo break']],
    ['a restring', ['Mark restrung', 'Save']],
  ])('are cleared by %s', async (_description, controls) => {
    await openRacket();
    await pressControls('Strings broke', 'Save', ...controls);
    expect(screen.getByText('Fresh · 20 matches left')).toBeOnTheScreen();
  });

  test('cannot be dated before the stringing', async () => {
    await openRacket();
    await pressControls('Strings broke');
    await pickDate('Broke on', '2026-12-31');
    await pressControls('Save');
    expect(getFieldError('Broke on')).toHaveTextContent(/went in on Jan 1/);
    expect(getControl('Broke on')).toHaveAccessibleName('Broke on, Dec 31');
  });
});

describe('a retired racket', () => {
  beforeEach(async () => {
    await openRacket({
      rackets: [createRacket(), createRacket({ id: 'spare', name: 'Spare' })],
      records: [createRecord()],
    });
    await pressControls('Retire racket');
  });

  test('leaves Home and the record form', async () => {
    await pressControls('Back', 'Home');
    expect(queryControls('Blade 98')).toHaveLength(0);
    await pressControls('Add record');
    expect((await openPicker('Racket')).props.items).toMatchObject([{ label: 'Spare' }]);
  });

  test('returns with its history when reactivated', async () => {
    await pressControls('Reactivate racket', 'Back', 'Home');
    expect(getControl('Blade 98')).toHaveAccessibleName(/47.5 lbs/);
  });
});

describe('insights', () => {
  function createLives(...matchCounts) {
    return {
      restrings: [...matchCounts, 0].map((_, index) =>
        createRestring({ date: `2026-0${index + 1}-01` }),
      ),
      records: matchCounts.flatMap((matchCount, index) =>
        createRecords(matchCount, { date: `2026-0${index + 1}-10` }),
      ),
    };
  }

  test('point out strings marked dead while the badge says OK', async () => {
    await openRacket({ records: [createRecord({ feel: 'dead' })] });
    expect(screen.getByText(/last marked these strings dead/)).toBeOnTheScreen();
  });

  test('offer the median of 3 finished lives as the threshold', async () => {
    await openRacket(createLives(4, 15, 6));
    await pressControls('Set the limit to 6');
    expect(screen.getByLabelText('Since restring: 0 of 6')).toBeOnTheScreen();
    expect(queryControls(/^Set the limit/)).toHaveLength(0);
  });

  test('offer no threshold from 2 played lives', async () => {
    await openRacket(createLives(4, 0, 6));
    expect(queryControls(/^Set the limit/)).toHaveLength(0);
  });
});
