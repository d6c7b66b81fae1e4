import { EMPTY_LOGBOOK } from '@/domain/logbook';
import {
  createLogbook,
  createRecord,
  createRestring,
  createTapTest,
  RACKET_ID,
} from '@/test/factories';
import { createRacketOutput, createTestStore } from '@/test/storeHelpers';

test('only the first racket becomes the default', async () => {
  const { actions, getLogbook } = await createTestStore();
  actions.addRacket(createRacketOutput());
  actions.addRacket(createRacketOutput({ name: 'Second' }));
  expect(getLogbook().rackets.map(({ isDefault }) => isDefault)).toEqual([true, false]);
});

test('editing the default tension and type corrects the only stringing', async () => {
  const { actions, getLogbook } = await createTestStore(createLogbook());
  actions.updateRacket(RACKET_ID, { defaultTensionLbs: 55, stringType: 'MULTI' });
  expect(getLogbook().restrings).toMatchObject([{ tensionLbs: 55, stringType: 'MULTI' }]);
});

test('editing the default tension and type of a restrung racket leaves its history alone', async () => {
  const restrings = [createRestring(), createRestring({ date: '2027-01-04' })];
  const { actions, getLogbook } = await createTestStore(createLogbook({ restrings }));
  actions.updateRacket(RACKET_ID, { defaultTensionLbs: 55, stringType: 'MULTI' });
  expect(getLogbook()).toMatchObject({
    restrings,
    rackets: [{ defaultTensionLbs: 55, stringType: 'MULTI' }],
  });
});

test('deleting a racket deletes its records, restrings and tap tests, and clears the default', async () => {
  const { actions, getLogbook } = await createTestStore(
    createLogbook({ records: [createRecord()], tapTests: [createTapTest()] }),
  );
  actions.deleteRacket(RACKET_ID);
  expect(getLogbook()).toEqual(EMPTY_LOGBOOK);
});
