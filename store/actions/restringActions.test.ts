import {
  createLogbook,
  createRacket,
  createRecord,
  createRestring,
  RACKET_ID,
} from '@/test/factories';
import { createRestringOutput, createTestStore } from '@/test/storeHelpers';

const listRecordTypes = ({ records }) => records.map(({ stringType }) => stringType);

test("the latest restring's type becomes the racket's type", async () => {
  const { actions, getLogbook } = await createTestStore(createLogbook());
  actions.addRestring(RACKET_ID, createRestringOutput({ stringType: 'MULTI' }));
  actions.addRestring(
    RACKET_ID,
    createRestringOutput({ stringType: 'HYBRID', date: '2027-01-03' }),
  );
  expect(getLogbook().rackets[0].stringType).toBe('MULTI');
});

test.each([
  [false, 47],
  [true, 36.5],
])(
  'with isMinTensionCustom %p, the minimum after MULTI at 60 lbs is %d lbs',
  async (isMinTensionCustom, expected) => {
    const { actions, getLogbook } = await createTestStore(
      createLogbook({ rackets: [createRacket({ isMinTensionCustom })] }),
    );
    actions.addRestring(RACKET_ID, createRestringOutput({ tensionLbs: 60, stringType: 'MULTI' }));
    expect(getLogbook().rackets[0].minTensionLbs).toBe(expected);
  },
);

test("editing a restring's type updates only the records that had the old type", async () => {
  const logbook = createLogbook({
    records: [createRecord(), createRecord({ stringType: 'HYBRID' })],
  });
  const { actions, getLogbook } = await createTestStore(logbook);
  actions.updateRestring(logbook.restrings[0].id, createRestringOutput({ stringType: 'MULTI' }));
  expect(listRecordTypes(getLogbook())).toEqual(['MULTI', 'HYBRID']);
});

test('deleting a restring gives its records the type of the life before it', async () => {
  const restrings = [createRestring(), createRestring({ date: '2027-01-04', stringType: 'MULTI' })];
  const { actions, getLogbook } = await createTestStore(
    createLogbook({ restrings, records: [createRecord({ stringType: 'MULTI' })] }),
  );
  actions.deleteRestring(restrings[1].id);
  expect(listRecordTypes(getLogbook())).toEqual(['POLY']);
});

test("a racket's only stringing cannot be deleted", async () => {
  const { actions, getLogbook } = await createTestStore(createLogbook());
  actions.deleteRestring(getLogbook().restrings[0].id);
  expect(getLogbook().restrings).toHaveLength(1);
});
