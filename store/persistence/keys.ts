const KEY_PREFIX = 'tautline/';
const DATA_KEY_PATTERN = /^tautline\/([\w-]+)\/(\d+)\/\d+$/;

export const MANIFEST_KEY = `${KEY_PREFIX}manifest`;
export const DRAFT_KEY = `${KEY_PREFIX}draft`;

export function createDataKey(name: string, revision: number, chunkIndex: number): string {
  return `${KEY_PREFIX}${name}/${revision}/${chunkIndex}`;
}

/** Parses the data keys among `keys`, highest revision first. */
export function parseDataKeys(
  keys: readonly string[],
): { key: string; name: string; revision: number }[] {
  return keys
    .flatMap((key) => {
      const [, name, revision] = DATA_KEY_PATTERN.exec(key) ?? [];
      return name ? [{ key, name, revision: Number(revision) }] : [];
    })
    .sort((left, right) => right.revision - left.revision);
}
