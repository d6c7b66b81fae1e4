import * as fc from 'fast-check';

import { MAX_CHUNK_BYTES, planChunks } from './chunks';

const createItem = (id) => ({ id, text: '가'.repeat(20_000) });
const createItems = (itemCount) =>
  Array.from({ length: itemCount }, (_, index) => createItem(index));
const planRevision = (items, chunks, revision) =>
  planChunks(items, chunks, (index) => `${revision}/${index}`);

test('a collection under 1 MB takes one key', () => {
  expect(planRevision(createItems(16), [], 1).writes).toHaveLength(1);
});

test('the limit counts UTF-8 bytes, not characters', () => {
  const { writes } = planRevision(createItems(40), [], 1);
  expect(Math.max(...writes.map(([, text]) => Buffer.byteLength(text)))).toBeLessThanOrEqual(
    MAX_CHUNK_BYTES,
  );
});

test('an unchanged collection is not written', () => {
  const items = createItems(100);
  expect(planRevision([...items], planRevision(items, [], 1).chunks, 2).writes).toEqual([]);
});

test('changing one item writes one chunk', () => {
  const items = createItems(100);
  expect(
    planRevision(items.with(50, createItem('new')), planRevision(items, [], 1).chunks, 2).writes,
  ).toHaveLength(1);
});

test('a collection that shrinks under 1 MB returns to one key', () => {
  const items = createItems(20);
  expect(
    planRevision(items.slice(0, 12), planRevision(items, [], 1).chunks, 2).chunks,
  ).toHaveLength(1);
});

test('after any sequence of splices, the stored chunks hold the items in order', async () => {
  const splice = fc.tuple(fc.nat(90), fc.nat(25), fc.nat(25));
  await fc.assert(
    fc.property(fc.array(splice, { maxLength: 5 }), (splices) => {
      const storedIds = new Map();
      let items = [];
      let chunks = [];
      for (const [revision, [start, deleteCount, insertCount]] of [
        [0, 0, 80],
        ...splices,
      ].entries()) {
        const insertedItems = Array.from({ length: insertCount }, (_, index) =>
          createItem(`${revision}-${index}`),
        );
        items = items.toSpliced(start, deleteCount, ...insertedItems);
        const plan = planRevision(items, chunks, revision);
        chunks = plan.chunks;
        for (const [key, text] of plan.writes)
          storedIds.set(
            key,
            JSON.parse(text).map(({ id }) => id),
          );
        expect(chunks.flatMap(({ key }) => storedIds.get(key))).toEqual(items.map(({ id }) => id));
      }
    }),
    { seed: 4, numRuns: 25 },
  );
});
