/** Runs the add-on's unittest modules inside Blender. Each argument selects the modules whose path contains it. */
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { partition, sumBy } from 'remeda';

import { REPOSITORY_DIRECTORY, startBlender } from './support/blenderProcess';

const TESTS_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'addon', 'tests');
const RESULT_PREFIX = 'TEST_RESULT ';

interface TestCounts {
  passedCount: number;
  failedCount: number;
}

function findModuleNames(patterns: string[]): string[] {
  return readdirSync(TESTS_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .map((filePath) => filePath.replaceAll(path.sep, '/'))
    .filter((filePath) => /(^|\/)test_\w+\.py$/.test(filePath))
    .filter((filePath) => patterns.length === 0 || patterns.some((pattern) => filePath.includes(pattern)))
    .map((filePath) => `tests.${filePath.replace(/\.py$/, '').replaceAll('/', '.')}`)
    .sort();
}

async function runModules(moduleNames: string[], windowed: boolean): Promise<TestCounts> {
  if (moduleNames.length === 0) return { passedCount: 0, failedCount: 0 };
  const scriptPath = path.join(TESTS_DIRECTORY, 'run_in_blender.py');
  const blender = await startBlender({ scriptPath, scriptArguments: moduleNames, windowed });
  blender.child.stderr.pipe(process.stderr);

  let counts: TestCounts | null = null;
  for await (const line of createInterface(blender.child.stdout)) {
    if (line.startsWith(RESULT_PREFIX)) counts = JSON.parse(line.slice(RESULT_PREFIX.length));
    else console.log(line);
  }
  const exitCode = await blender.exited;
  if (counts !== null && exitCode === 0) return counts;

  console.error(`Blender ended abnormally with ${blender.child.signalCode ?? `exit code ${exitCode}`}.`);
  return { passedCount: counts?.passedCount ?? 0, failedCount: (counts?.failedCount ?? 0) + 1 };
}

async function main(): Promise<void> {
  const patterns = process.argv.slice(2);
  const moduleNames = findModuleNames(patterns);
  if (moduleNames.length === 0) throw new Error(`No test module matches "${patterns.join('", "')}".`);

  const [windowedNames, backgroundNames] = partition(moduleNames, (name) => name.startsWith('tests.windowed.'));
  const results = [await runModules(backgroundNames, false), await runModules(windowedNames, true)];
  const failedCount = sumBy(results, (counts) => counts.failedCount);
  console.log(`${sumBy(results, (counts) => counts.passedCount)} passed, ${failedCount} failed`);
  process.exitCode = failedCount === 0 ? 0 : 1;
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
