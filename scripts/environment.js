const { existsSync } = require('node:fs');
const { resolve } = require('node:path');
const which = require('which');

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const conformanceDir = resolve(process.env.CONFORMANCE_DIR ?? '../shared/conformance');

/** What the checks can use on this machine. */
module.exports = {
  conformanceDir,
  hasConformance: existsSync(resolve(conformanceDir, 'walks.jsonl')),
  browserPath:
    process.env.CHROMIUM_PATH ?? BROWSER_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean),
};
