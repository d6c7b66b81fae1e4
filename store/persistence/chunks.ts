import { sumBy } from '@/domain/numbers';

/** Android cannot read a value of more than about 2 MB. */
export const MAX_CHUNK_BYTES = 1_000_000;
const MAX_UTF8_BYTES_PER_CHARACTER = 3;

/** Consecutive items of a collection, stored as one JSON array. */
export interface Chunk {
  key: string;
  items: readonly unknown[];
  characterCount: number;
}

export interface ChunkPlan {
  chunks: Chunk[];
  /** The entries that must be written for all of `chunks` to exist. */
  writes: [key: string, value: string][];
}

function countRequiredChunks(text: string): number {
  if (text.length * MAX_UTF8_BYTES_PER_CHARACTER <= MAX_CHUNK_BYTES) return 1;
  return Math.ceil(new TextEncoder().encode(text).length / MAX_CHUNK_BYTES);
}

/** Splits evenly, which leaves each part room to grow before it must split again. */
function serializeItems(items: readonly unknown[]): { items: readonly unknown[]; text: string }[] {
  if (items.length === 0) return [];
  const text = JSON.stringify(items);
  const partCount = countRequiredChunks(text);
  if (partCount === 1 || items.length === 1) return [{ items, text }];

  const partLength = Math.ceil(items.length / partCount);
  return Array.from({ length: partCount }, (_, index) =>
    items.slice(index * partLength, (index + 1) * partLength),
  ).flatMap(serializeItems);
}

function isChunkAt(chunk: Chunk, items: readonly unknown[], startIndex: number): boolean {
  return chunk.items.every((item, index) => item === items[startIndex + index]);
}

/** Finds the stored chunks at both ends of `items` whose items have kept their identity. */
function findUnchangedEnds(items: readonly unknown[], storedChunks: readonly Chunk[]) {
  const leadingChunks: Chunk[] = [];
  let startIndex = 0;
  // One stored chunk is always rewritten, so that an inserted item never gets a chunk to itself.
  for (const chunk of storedChunks.slice(0, -1)) {
    if (!isChunkAt(chunk, items, startIndex)) break;
    leadingChunks.push(chunk);
    startIndex += chunk.items.length;
  }

  const trailingChunks: Chunk[] = [];
  let endIndex = items.length;
  for (const chunk of storedChunks.slice(leadingChunks.length + 1).reverse()) {
    const chunkIndex = endIndex - chunk.items.length;
    if (chunkIndex < startIndex || !isChunkAt(chunk, items, chunkIndex)) break;
    trailingChunks.unshift(chunk);
    endIndex = chunkIndex;
  }
  return { leadingChunks, changedItems: items.slice(startIndex, endIndex), trailingChunks };
}

/** Plans how to store `items`, serializing only what differs from `storedChunks`. */
export function planChunks(
  items: readonly unknown[],
  storedChunks: Chunk[],
  createKey: (index: number) => string,
): ChunkPlan {
  const { leadingChunks, changedItems, trailingChunks } = findUnchangedEnds(items, storedChunks);
  const [rewrittenChunk] = storedChunks.slice(leadingChunks.length);
  const isUnchanged =
    rewrittenChunk === storedChunks.at(-1) &&
    rewrittenChunk?.items.length === changedItems.length &&
    isChunkAt(rewrittenChunk, changedItems, 0);
  if (isUnchanged) return { chunks: storedChunks, writes: [] };

  const parts = serializeItems(changedItems).map((part, index) => ({
    ...part,
    key: createKey(index),
  }));
  const chunks = [
    ...leadingChunks,
    ...parts.map(({ text, ...chunk }) => ({ ...chunk, characterCount: text.length })),
    ...trailingChunks,
  ];
  const mayFitOneKey = sumBy(chunks, ({ characterCount }) => characterCount) <= MAX_CHUNK_BYTES;
  if (mayFitOneKey && chunks.length > parts.length) return planChunks(items, [], createKey);
  return { chunks, writes: parts.map(({ key, text }) => [key, text]) };
}
