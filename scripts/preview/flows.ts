import { readFile } from 'node:fs/promises';

import type { PreviewPage } from './PreviewPage';

/** One screen in one state. */
export interface ScreenState {
  name: string;
  /** Leads there from the previous state of the flow. A string or pattern presses that control. */
  steps: (string | RegExp | ((app: PreviewPage) => Promise<unknown>))[];
}

/** States that follow one another in one run of the app. */
export interface Flow {
  query: string;
  states: ScreenState[];
}

const RECORDS_CSV = `racket,sport,date,sets,perceived_lbs,feel,string_type
Radical MP,tennis,2025-03-02,3,48,normal,POLY
Radical MP,tennis,2025-03-09,2,47,dull,POLY
Radical MP,tennis,2025-02-30,2,47,dull,POLY`;
const STRINGINGS_CSV = 'Date,Tension\n03/04/2025,25\n05/06/2025,26';

const createState = (name: string, ...steps: ScreenState['steps']): ScreenState => ({
  name,
  steps,
});
const fillFields = (fields: Record<string, string>) => (app: PreviewPage) => app.fillFields(fields);
const waitForText = (text: string | RegExp) => (app: PreviewPage) => app.waitForText(text);
const chooseFile = (content: string) => (app: PreviewPage) => app.chooseFile(content);
const selectRacket = (name: string) => (app: PreviewPage) => app.selectOption('Racket', name);
const PICK_EARLIER_DATE = ['Previous month', 'Previous month', /^\d{4}-\d\d-01$/];

function createRestoreStates(): ScreenState[] {
  let backupPath = '';
  async function createBackup(app: PreviewPage) {
    const download = app.page.waitForEvent('download');
    await app.pressControls('Create backup');
    backupPath = await (await download).path();
  }
  const chooseBackup = async (app: PreviewPage) => app.chooseFile(await readFile(backupPath));

  return [
    createState('backup', 'Settings', 'Back up'),
    createState('backup-done', createBackup),
    createState('restore-or-import', 'Done', 'Restore or import'),
    createState('restore-refused', chooseFile('PK\x03\x04 truncated')),
    createState('restore-preview', chooseBackup),
    createState('restore-confirmation', 'Restore backup'),
    createState('restore-done', 'Restore'),
    createState('undo-restore-confirmation', 'Done', 'Settings', 'Undo restore'),
    createState('import-preview', 'Cancel', 'Restore or import', chooseFile(RECORDS_CSV)),
    createState('import-done', fillFields({ 'Strung tension': '52 lbs' }), 'Import 2 records'),
    createState('import-nothing-new', 'Back', 'Restore or import', chooseFile(RECORDS_CSV)),
    createState('import-questions', 'Back', 'Restore or import', chooseFile(STRINGINGS_CSV)),
  ];
}

export const FLOWS: Record<string, Flow> = {
  'first-run': {
    query: 'data=empty',
    states: [
      createState('home-empty', waitForText('No rackets yet')),
      createState('statistics-empty', 'Statistics'),
      createState('settings-empty', 'Settings'),
      createState('rackets-empty', 'Rackets'),
      createState('racket-form', 'Home', 'Add racket'),
      createState('racket-form-errors', fillFields({ Tension: '500' }), 'Save'),
      createState('discard-confirmation', 'Close'),
      createState(
        'home-one-racket',
        'Keep editing',
        fillFields({ Name: 'Blade 98', Tension: '52 lbs' }),
        'Save',
      ),
      createState('history-empty', 'Blade 98', 'All records'),
      createState('statistics-one-racket', 'Back', 'Back', 'Statistics'),
      createState('report-empty', 'Monthly report'),
      createState(
        'record-form-earlier-date',
        'Back',
        'Home',
        'Add record',
        'Date',
        ...PICK_EARLIER_DATE,
      ),
      createState('record-detail-first', 'Close', 'Discard', 'Add record', 'Save'),
      createState('home-one-record', 'Back'),
    ],
  },
  records: {
    query: 'data=season',
    states: [
      createState('home', waitForText('Recent')),
      createState('record-form', 'Add record'),
      createState('record-form-practice', 'Practice', 'MULTI'),
      createState('photo-source-sheet', 'Add photo'),
      createState('record-form-photo', 'Take a photo'),
      createState('record-detail', 'Close', 'Discard', 'Yesterday'),
      createState('photo-viewer', 'View photo 2'),
      createState('record-delete-confirmation', 'Close', 'Delete record'),
      createState('history', 'Cancel', 'Back', 'See all'),
      createState(
        'record-deleted',
        'Yesterday',
        /matches left/,
        'All records',
        'Yesterday',
        'Delete record',
        'Delete',
        'Back',
        'Back',
      ),
    ],
  },
  rackets: {
    query: 'data=season',
    states: [
      createState('rackets', 'Rackets'),
      createState('racket-detail', 'Blade 98'),
      createState('racket-delete-confirmation', 'Delete racket'),
      createState('racket-form-edit', 'Cancel', 'Edit racket'),
      createState(
        'break-form-error',
        'Close',
        'Strings broke',
        'Broke on',
        'Previous month',
        ...PICK_EARLIER_DATE,
        'Save',
      ),
      createState('racket-broken', 'Close', 'Discard', 'Strings broke', 'Save'),
      createState('restring-form', 'Mark restrung'),
      createState('restring-form-details', 'More details'),
      createState('racket-restrung', 'Save'),
      createState('record-form-restring-day', 'Back', 'Home', 'Add record'),
      createState('racket-retired', 'Close', 'Rackets', 'Pure Drive'),
    ],
  },
  statistics: {
    query: 'data=season',
    states: [
      createState('statistics', 'Statistics'),
      createState('statistics-all', selectRacket('Astrox 88D'), 'All'),
      createState('report', 'Monthly report', 'Previous month'),
      createState('settings', 'Back', 'Settings'),
      createState('about', 'How Tautline works'),
    ],
  },
  'tap-test': {
    query: 'data=season',
    states: [
      createState('tap-instructions', 'Blade 98', 'Tap test'),
      createState('tap-result', 'Start listening', waitForText(/^About \d+%/)),
      createState('tap-history', 'Done', 'Test results'),
      createState(
        'tap-second-round',
        'Back',
        'Back',
        'Astrox 88D',
        'Tap test',
        'Start listening',
        waitForText('Once more'),
      ),
      createState('tap-reference-saved', 'Start second round', waitForText('First test saved')),
    ],
  },
  'tap-timeout': {
    query: 'microphone=twoTaps',
    states: [
      createState(
        'tap-listening',
        'Astrox 88D',
        'Tap test',
        'Start listening',
        waitForText('2 of 3'),
      ),
      createState('tap-timeout', waitForText('Try again')),
    ],
  },
  'in-progress': {
    query: 'microphone=interrupted&storage=slow',
    states: [
      createState(
        'tap-interrupted',
        'Blade 98',
        'Tap test',
        'Start listening',
        waitForText('interrupted'),
      ),
      createState('backup-progress', 'Back', 'Back', 'Settings', 'Back up', 'Create backup'),
    ],
  },
  restore: { query: 'data=season', states: createRestoreStates() },
  failures: {
    query: 'permissions=denied&storage=failing',
    states: [
      createState('photo-denied', 'Add record', 'Add photo', 'Take a photo'),
      createState('save-failure', 'Save', 'Back'),
      createState('tap-denied', 'Blade 98', 'Tap test', 'Start listening'),
      createState('notifications-blocked', 'Back', 'Back', 'Settings'),
    ],
  },
  recovery: {
    query: 'data=damaged',
    states: [
      createState('recovery', waitForText('Retry')),
      createState('recovery-confirmation', 'Continue with what is readable'),
    ],
  },
  'newer-version': {
    query: 'data=newerVersion',
    states: [createState('newer-version', waitForText('Retry'))],
  },
  loading: { query: 'storage=stalled', states: [createState('loading')] },
  'long-text': {
    query: 'data=longText',
    states: [
      createState('long-home', waitForText('Recent')),
      createState('long-record-detail', 'Yesterday'),
      createState('long-record-form', 'Edit record'),
      createState('long-rackets', 'Close', 'Back', 'Rackets'),
      createState('long-racket-detail', /^Pro Staff/),
      createState('long-restring-form', 'Mark restrung', 'More details'),
      createState('long-delete-confirmation', 'Close', 'Delete racket'),
      createState('long-statistics', 'Cancel', 'Back', 'Statistics'),
      createState('long-report', 'Monthly report'),
      createState('long-settings', 'Back', 'Settings'),
    ],
  },
  large: {
    query: 'data=large&ads=quick',
    states: [
      createState('large-home', waitForText('Recent')),
      createState('large-statistics', 'Statistics', 'All'),
    ],
  },
};

/** Longer than the app's entry animations. */
const SETTLE_DELAY_MS = 400;

export async function enterState(app: PreviewPage, { steps }: ScreenState): Promise<void> {
  for (const step of steps)
    await (typeof step === 'function' ? step(app) : app.pressControls(step));
  await app.page.waitForTimeout(SETTLE_DELAY_MS);
}
