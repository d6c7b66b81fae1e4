import { globSync, readFileSync } from 'node:fs';

const RESULTS_DIRECTORY = 'build/results';

/** Reads a summary line such as "# pass 12" from each TAP report, and adds up the counts. */
function sumTapCounts(label: string): number {
  const pattern = new RegExp(`^# ${label} (\\d+)$`, 'm');
  return globSync(`${RESULTS_DIRECTORY}/*.tap`).reduce(
    (sum, path) => sum + Number(pattern.exec(readFileSync(path, 'utf8'))?.[1] ?? 0),
    0,
  );
}

const jestReport: Record<
  'numPassedTests' | 'numFailedTests' | 'numRuntimeErrorTestSuites',
  number
> = JSON.parse(readFileSync(`${RESULTS_DIRECTORY}/jest.json`, 'utf8'));
const passedCount = jestReport.numPassedTests + sumTapCounts('pass');
const failedCount =
  jestReport.numFailedTests +
  jestReport.numRuntimeErrorTestSuites +
  sumTapCounts('fail') +
  sumTapCounts('cancelled');

console.log(`${passedCount} passed, ${failedCount} failed`);
