import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';

import { buildSeason } from '@/dev/sampleData/season';
import { updateSettings } from '@/domain/logbook';

import { createTestServices } from './createTestServices';
import { TODAY } from './factories';
import { chooseFile, pressControls } from './interactions';
import { launchApp } from './renderApp';

const season = updateSettings(buildSeason(TODAY), { unit: 'kg' });
const logbook = {
  ...season,
  rackets: season.rackets.map((racket) => ({ ...racket, photoUris: ['photos/frame.jpg'] })),
};

const OPEN_IMPORT = ['Settings', 'Restore or import'];
const RECORDS_CSV =
  'racket,sport,date,sets,perceived_lbs,feel,string_type\nNew,tennis,2026-05-01,3,48,dull,POLY';

/** The steps from launch to each screen: a control's name, or a function of the services. */
const SCREENS = Object.entries({
  Home: [],
  Rackets: ['Rackets'],
  Statistics: ['Statistics'],
  Settings: ['Settings'],
  'Racket detail': ['Blade 98'],
  'Add racket': ['Rackets', 'Add racket', 'More details', 'Save'],
  'Edit racket': ['Blade 98', 'Edit racket'],
  'Mark restrung': ['Blade 98 #2', 'Mark restrung', 'More details'],
  'Strings broke': ['Blade 98', 'Strings broke'],
  'Add record': ['Add record'],
  'Photo source sheet': ['Add record', 'Add photo'],
  'Record detail': ['Yesterday'],
  'Confirmation dialog': ['Yesterday', 'Delete record'],
  'All records': ['See all'],
  'Photo viewer': ['Blade 98', 'View photo 1'],
  'Tap test': ['Blade 98', 'Tap test', 'Start listening'],
  'Tap tests': ['Blade 98', 'Test results'],
  'Monthly report': ['Statistics', 'Monthly report'],
  'Back up': ['Settings', 'Back up'],
  'Restore or import': OPEN_IMPORT,
  'Restore preview': [
    'Settings',
    'Back up',
    'Create backup',
    'Done',
    ...OPEN_IMPORT,
    (services) => chooseFile(services, services.share.sharedFiles[0].bytes),
  ],
  'Import questions': [
    ...OPEN_IMPORT,
    (services) => chooseFile(services, 'date,tension\n3/4/26,24kg'),
  ],
  'Import preview': [...OPEN_IMPORT, (services) => chooseFile(services, RECORDS_CSV)],
  About: ['Settings', 'How Tautline works'],
  Recovery: [],
});

async function openScreen(name, steps) {
  const services = await createTestServices(
    name === 'Recovery' ? { ...logbook, settings: 'invalid' } : logbook,
  );
  await launchApp(services);
  for (const step of steps)
    await (typeof step === 'function' ? step(services) : pressControls(step));
}

/** These have their role built in. */
const NATIVE_CONTROL_TYPE = /TextInput|Slider|Picker/;

/** The host elements that a player can operate. */
function listControls() {
  return screen.container
    .queryAll(({ type, props }) => props.onClick || NATIVE_CONTROL_TYPE.test(type))
    .filter((element) => !isHiddenFromAccessibility(element));
}

describe.each(SCREENS)('%s', (name, steps) => {
  beforeEach(() => openScreen(name, steps));

  test('gives every control a role and a name', () => {
    const controls = listControls().map(({ type, props }) => ({
      role: NATIVE_CONTROL_TYPE.test(type) ? type : (props.role ?? props.accessibilityRole),
      name: props['aria-label'] ?? props.accessibilityLabel,
    }));
    expect(controls).not.toHaveLength(0);
    expect(controls.filter((control) => !control.role || !control.name)).toEqual([]);
  });

  test('mentions no lbs while the unit is kg', () => {
    expect(screen.queryAllByText(/.lbs/).map(({ children }) => children)).toEqual([]);
    expect(screen.queryAllByLabelText(/.lbs/)).toHaveLength(0);
    // On its own, "lbs" appears only as the option in the unit switch.
    expect(screen.queryAllByText('lbs')).toHaveLength(
      screen.queryAllByRole('radio', { name: 'lbs' }).length,
    );
  });
});

test("the tension chart's axis is in kg", async () => {
  await openScreen('Statistics', ['Statistics']);
  const chart = within(screen.getByRole('img', { name: /^Tension went/ }));
  expect(chart.getAllByText(/^\d+$/).map(({ children }) => children[0])).toEqual([
    '16',
    '18',
    '20',
    '22',
  ]);
});
