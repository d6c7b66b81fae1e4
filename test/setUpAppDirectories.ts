import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Directory, Paths } from 'expo-file-system';

/** Gives each test empty document and cache directories on the fake expo-file-system. */
export function setUpAppDirectories() {
  let rootPath;
  beforeEach(() => {
    rootPath = mkdtempSync(join(tmpdir(), 'tautline-'));
    Paths.document = new Directory(`file://${rootPath}/documents`);
    Paths.cache = new Directory(`file://${rootPath}/cache`);
  });
  afterEach(() => rmSync(rootPath, { recursive: true }));
}
