import { readFile } from 'node:fs/promises';

import type { PreviewPage } from './PreviewPage';

/** One screen in one state. */
export interface Scene {
  name: string;
  /** Leads there from the previous scene of the tour. A string or pattern presses that control. */
  steps: (string | RegExp | ((app: PreviewPage) => Promise<unknown>))[];
}

/** Scenes that follow one another in one run of the app. */
export interface Tour {
  query: string;
  scenes: Scene[];
}

const RECORDS_CSV = `racket,sport,date,sets,perceived_lbs,feel,string_type
Radical MP,tennis,2025-03-02,3,48,normal,POLY
Radical MP,tennis,2025-03-09,2,47,dull,POLY
Radical MP,tennis,2025-02-30,2,47,dull,POLY`;
const STRINGINGS_CSV = 'Date,Tension\n03/04/2025,25\n05/06/2025,26';

const createScene = (name: string, ...steps: Scene['steps']): Scene => ({ name, steps });
const fillFields = (fields: Record<string, string>) => (app: PreviewPage) => app.fillFields(fields);
const waitForText = (text: string | RegExp) => (app: PreviewPage) => app.waitForText(text);
const chooseFile = (content: string) => (app: PreviewPage) => app.chooseFile(content);
const selectRacket = (name: string) => (app: PreviewPage) => app.selectOption('Racket', name);
const PICK_EARLIER_DATE = ['Previous month', 'Previous month', /^\d{4}-\d\d-01$/];

function createRestoreScenes(): Scene[] {
  let backupPath = '';
  async function createBackup(app: PreviewPage) {
    const download = app.page.waitForEvent('download');
    await app.pressControls('Create backup');
    backupPath = await (await download).path();
  }
  const chooseBackup = async (app: PreviewPage) => app.chooseFile(await readFile(backupPath));

  return [
    createScene('backup', 'Settings', 'Back up'),
    createScene('backup-done', createBackup),
    createScene('restore-or-import', 'Done', 'Restore or import'),
    createScene('restore-refused', chooseFile('PK\x03\x04 truncated')),
    createScene('restore-preview', chooseBackup),
    createScene('restore-confirmation', 'Restore backup'),
    createScene('restore-done', 'Restore'),
    createScene('undo-restore-confirmation', 'Done', 'Settings', 'Undo restore'),
    createScene('import-preview', 'Cancel', 'Restore or import', chooseFile(RECORDS_CSV)),
    createScene('import-done', fillFields({ 'Strung tension': '52 lbs' }), 'Import 2 records'),
    createScene('import-nothing-new', 'Back', 'Restore or import', chooseFile(RECORDS_CSV)),
    createScene('import-questions', 'Back', 'Restore or import', chooseFile(STRINGINGS_CSV)),
  ];
}

export const TOURS: Record<string, Tour> = {
  'first-run': {
    query: 'data=empty',
    scenes: [
      createScene('home-empty', waitForText('No rackets yet')),
      createScene('statistics-empty', 'Statistics'),
      createScene('settings-empty', 'Settings'),
      createScene('rackets-empty', 'Rackets'),
      createScene('racket-form', 'Home', 'Add racket'),
      createScene('racket-form-errors', fillFields({ Tension: '500' }), 'Save'),
      createScene('discard-confirmation', 'Close'),
      createScene(
        'home-one-racket',
        'Keep editing',
        fillFields({ Name: 'Blade 98', Tension: '52 lbs' }),
        'Save',
      ),
      createScene('history-empty', 'Blade 98', 'All records'),
      createScene('statistics-one-racket', 'Back', 'Back', 'Statistics'),
      createScene('report-empty', 'Monthly report'),
      createScene(
        'record-form-earlier-date',
        'Back',
        'Home',
        'Add record',
        'Date',
        ...PICK_EARLIER_DATE,
      ),
      createScene('record-detail-first', 'Close', 'Discard', 'Add record', 'Save'),
      createScene('home-one-record', 'Back'),
    ],
  },
  records: {
    query: 'data=season',
    scenes: [
      createScene('home', waitForText('Recent')),
      createScene('record-form', 'Add record'),
      createScene('record-form-practice', 'Practice', 'MULTI'),
      createScene('photo-source-sheet', 'Add photo'),
      createScene('record-form-photo', 'Take a photo'),
      createScene('record-detail', 'Close', 'Discard', 'Yesterday'),
      createScene('photo-viewer', 'View photo 2'),
      createScene('record-delete-confirmation', 'Close', 'Delete record'),
      createScene('history', 'Cancel', 'Back', 'See all'),
      createScene(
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
    scenes: [
      createScene('rackets', 'Rackets'),
      createScene('racket-detail', 'Blade 98'),
      createScene('racket-delete-confirmation', 'Delete racket'),
      createScene('racket-form-edit', 'Cancel', 'Edit racket'),
      createScene(
        'break-form-error',
        'Close',
        'Strings broke',
        'Broke on',
        'Previous month',
        ...PICK_EARLIER_DATE,
        'Save',
      ),
      createScene('racket-broken', 'Close', 'Discard', 'Strings broke', 'Save'),
      createScene('restring-form', 'Mark restrung'),
      createScene('restring-form-details', 'More details'),
      createScene('racket-restrung', 'Save'),
      createScene('record-form-restring-day', 'Back', 'Home', 'Add record'),
      createScene('racket-retired', 'Close', 'Rackets', 'Pure Drive'),
    ],
  },
  statistics: {
    query: 'data=season',
    scenes: [
      createScene('statistics', 'Statistics'),
      createScene('statistics-all', selectRacket('Astrox 88D'), 'All'),
      createScene('report', 'Monthly report', 'Previous month'),
      createScene('settings', 'Back', 'Settings'),
      createScene('about', 'How Tautline works'),
    ],
  },
  'tap-test': {
    query: 'data=season',
    scenes: [
      createScene('tap-instructions', 'Blade 98', 'Tap test'),
      createScene('tap-result', 'Start listening', waitForText(/^About \d+%/)),
      createScene('tap-history', 'Done', 'Test results'),
      createScene(
        'tap-second-round',
        'Back',
        'Back',
        'Astrox 88D',
        'Tap test',
        'Start listening',
        waitForText('Once more'),
      ),
      createScene('tap-reference-saved', 'Start second round', waitForText('First test saved')),
    ],
  },
  'tap-timeout': {
    query: 'microphone=twoTaps',
    scenes: [
      createScene(
        'tap-listening',
        'Astrox 88D',
        'Tap test',
        'Start listening',
        waitForText('2 of 3'),
      ),
      createScene('tap-timeout', waitForText('Try again')),
    ],
  },
  'in-progress': {
    query: 'microphone=interrupted&storage=slow',
    scenes: [
      createScene(
        'tap-interrupted',
        'Blade 98',
        'Tap test',
        'Start listening',
        waitForText('interrupted'),
      ),
      createScene('backup-progress', 'Back', 'Back', 'Settings', 'Back up', 'Create backup'),
    ],
  },
  restore: { query: 'data=season', scenes: createRestoreScenes() },
  failures: {
    query: 'permissions=denied&storage=failing',
    scenes: [
      createScene('photo-denied', 'Add record', 'Add photo', 'Take a photo'),
      createScene('save-failure', 'Save', 'Back'),
      createScene('tap-denied', 'Blade 98', 'Tap test', 'Start listening'),
      createScene('notifications-blocked', 'Back', 'Back', 'Settings'),
    ],
  },
  recovery: {
    query: 'data=damaged',
    scenes: [
      createScene('recovery', waitForText('Retry')),
      createScene('recovery-confirmation', 'Continue with what is readable'),
    ],
  },
  'newer-version': {
    query: 'data=newerVersion',
    scenes: [createScene('newer-version', waitForText('Retry'))],
  },
  loading: { query: 'storage=stalled', scenes: [createScene('loading')] },
  'long-text': {
    query: 'data=longText',
    scenes: [
      createScene('long-home', waitForText('Recent')),
      createScene('long-record-detail', 'Yesterday'),
      createScene('long-record-form', 'Edit record'),
      createScene('long-rackets', 'Close', 'Back', 'Rackets'),
      createScene('long-racket-detail', /^Pro Staff/),
      createScene('long-restring-form', 'Mark restrung', 'More details'),
      createScene('long-delete-confirmation', 'Close', 'Delete racket'),
      createScene('long-statistics', 'Cancel', 'Back', 'Statistics'),
      createScene('long-report', 'Monthly report'),
      createScene('long-settings', 'Back', 'Settings'),
    ],
  },
  large: {
    query: 'data=large&ads=quick',
    scenes: [
      createScene('large-home', waitForText('Recent')),
      createScene('large-statistics', 'Statistics', 'All'),
    ],
  },
};

/** Longer than the app's entry animations. */
const SETTLE_DELAY_MS = 400;

export async function enterScene(app: PreviewPage, { steps }: Scene): Promise<void> {
  for (const step of steps)
    await (typeof step === 'function' ? step(app) : app.pressControls(step));
  await app.page.waitForTimeout(SETTLE_DELAY_MS);
}
