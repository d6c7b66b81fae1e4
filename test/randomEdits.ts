import * as fc from 'fast-check';

import { createPhotoUri } from '@/domain/ids';
import { FEELS, STRING_TYPES } from '@/domain/schemas';

import { TODAY } from './factories';
import {
  createRacketOutput,
  createRecordOutput,
  createRestringOutput,
  waitUntilIdle,
} from './storeHelpers';

const EDITS = {
  addRacket: ({ actions, photoUris }) => actions.addRacket(createRacketOutput({ photoUris })),
  updateRacket: ({ actions, racketId, stringing }) =>
    actions.updateRacket(racketId, {
      defaultTensionLbs: stringing.tensionLbs,
      stringType: stringing.stringType,
    }),
  retireRacket: ({ actions, racketId, index }) =>
    actions.setRacketRetired(racketId, index % 2 === 0),
  deleteRacket: ({ actions, racketId }) => actions.deleteRacket(racketId),
  addRecord: ({ actions, record }) => actions.saveRecord(createRecordOutput(record)),
  updateRecord: ({ actions, record, pickId }) =>
    actions.saveRecord(createRecordOutput({ ...record, id: pickId('records') })),
  deleteRecord: ({ actions, pickId }) => actions.deleteRecord(pickId('records')),
  addRestring: ({ actions, racketId, stringing }) =>
    actions.addRestring(racketId, createRestringOutput(stringing)),
  updateRestring: ({ actions, pickId, stringing }) =>
    actions.updateRestring(pickId('restrings'), createRestringOutput(stringing)),
  deleteRestring: ({ actions, pickId }) => actions.deleteRestring(pickId('restrings')),
  breakStrings: ({ actions, pickId }) => actions.setBreakDate(pickId('restrings'), TODAY),
  addTapTest: ({ actions, racketId, index }) => actions.addTapTest(racketId, 500 + index / 7),
  setDefault: ({ actions, racketId }) => actions.updateSettings({ defaultRacketId: racketId }),
};

const date = fc.constantFrom('2026-10-01', '2026-12-31', '2027-01-07', TODAY);
const stringType = fc.constantFrom(...STRING_TYPES);

export const editSequence = fc.array(
  fc.record({
    name: fc.oneof(
      { weight: 2, arbitrary: fc.constantFrom(...Object.keys(EDITS)) },
      fc.constant('addRecord'),
    ),
    index: fc.nat(100),
    photoBytes: fc.option(fc.uint8Array({ maxLength: 300, size: 'max' }), { freq: 2 }),
    stringing: fc.record({
      date,
      stringType,
      tensionLbs: fc.double({ min: 30, max: 80, noNaN: true }),
    }),
    record: fc.record({
      date,
      stringType,
      sets: fc.integer({ min: 1, max: 10 }),
      perceivedTensionLbs: fc.integer({ min: 30, max: 70 }),
      feel: fc.constantFrom(...FEELS),
      note: fc.string({ unit: 'grapheme' }),
      restringOrder: fc.constantFrom(undefined, 'before', 'after'),
    }),
  }),
  { minLength: 1, maxLength: 30, size: 'max' },
);

/** Applies `edits` through the store's actions. An edit's `index` selects its target. */
export async function applyEdits({ actions, getLogbook, services: { files } }, edits) {
  for (const { name, index, photoBytes, stringing, record } of edits) {
    if (getLogbook().rackets.length === 0) actions.addRacket(createRacketOutput());
    const pickId = (collection) =>
      getLogbook()[collection].at(index % getLogbook()[collection].length)?.id ?? 'absent';
    const racketId = pickId('rackets');

    const resumeCleanup = actions.pausePhotoCleanup();
    const photoUris = photoBytes ? [createPhotoUri()] : [];
    for (const photoUri of photoUris) files.writeFile(files.getDocumentUri(photoUri), photoBytes);
    EDITS[name]({
      actions,
      index,
      pickId,
      racketId,
      photoUris,
      stringing,
      record: { ...record, racketId, photoUris },
    });
    resumeCleanup();
    // Leaves some edits unsaved, so that one write covers several.
    if (index % 3 === 0) await actions.savePendingChanges();
  }
  await waitUntilIdle();
}
