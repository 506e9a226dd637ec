// Runs every check, and ends with one line that counts them. In CI, a check that cannot run is a failure.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import environment from './environment.js';

const { browserPath, conformanceDir, hasConformance } = environment;
const isCi = Boolean(process.env.CI);
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const totals = { passed: 0, failed: 0, skipped: 0 };
const notes = [];

/** `countsIn` names a JSON report and reads it; without one, the command counts as a single check. */
function check(name, command, countsIn) {
  console.log(`\n== ${name}`);
  const isOk = spawnSync(command, { shell: true, stdio: 'inherit', env }).status === 0;
  const hasReport = countsIn && existsSync(countsIn.file);
  const [passed, failed, skipped] = hasReport
    ? countsIn.read(JSON.parse(readFileSync(countsIn.file, 'utf8')))
    : [Number(isOk), 0, 0];
  totals.passed += passed;
  totals.failed += Math.max(failed + (isCi ? skipped : 0), Number(!isOk));
  totals.skipped += isCi ? 0 : skipped;
  if (!isOk) notes.push(`Failed: ${name}.`);
  return isOk;
}

function skip(name, reason) {
  totals[isCi ? 'failed' : 'skipped']++;
  notes.push(`${isCi ? 'Could not run' : 'Skipped'}: ${name}. ${reason}`);
}

rmSync('test-results', { recursive: true, force: true });
mkdirSync('test-results');

check('ESLint', 'eslint . --max-warnings 0');
check('Formatting', 'prettier --check .');
check('Types', 'tsc --noEmit');
check('Jest', 'jest --json --outputFile test-results/jest.json', {
  file: 'test-results/jest.json',
  read: (report) => [report.numPassedTests, report.numFailedTests, report.numPendingTests],
});

if (hasConformance)
  check(
    'Conformance',
    `node "${join(conformanceDir, 'score.mjs')}" rules slips thumbs real runtime traps mends reports`,
  );
else
  skip(
    'the conformance scores, and the tests on walks and real games',
    `Nothing at ${conformanceDir}; set CONFORMANCE_DIR.`,
  );

if (!browserPath) {
  skip('the browser tests', 'No Chromium on PATH; install it or set CHROMIUM_PATH.');
} else if (check('Web build', 'expo export --platform web --output-dir dist')) {
  check('Browser tests', 'playwright test --project app', {
    file: 'test-results/browser.json',
    read: ({ stats }) => [stats.expected, stats.unexpected + stats.flaky, stats.skipped],
  });
}

console.log(['', ...notes].join('\n'));
console.log(
  `${totals.passed} passed, ${totals.failed} failed${totals.skipped > 0 ? `, ${totals.skipped} skipped` : ''}`,
);
process.exit(totals.failed > 0 ? 1 : 0);
