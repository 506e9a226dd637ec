import type { Rule } from '../../rule';
import { checkBlocks } from './blocks';
import { checkExpressions } from './expressions';
import { checkImports, checkLineIds } from './identities';
import { checkChainedIndexes } from './indexes';
import { checkLines } from './lines';

/** Whatever the compiler refuses that has no code of its own. */
export const invalidSyntax: Rule = {
  checkSection(section, report, { version }) {
    checkBlocks(section, report);
    checkExpressions(section, report, version);
    if (version === 4) checkChainedIndexes(section, report);
    checkLines(section, report);
  },
  checkFile(file, report, context) {
    checkImports(file, report, context);
    if (file.hasIds) checkLineIds(file, report, context);
  },
};
