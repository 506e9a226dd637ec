import { checkBlocks } from '../../rules/invalid-syntax/blocks';
import { checkExpressions } from '../../rules/invalid-syntax/expressions';
import type { WordedFinding } from '../../rules/legacy';
import { orphanBranch } from '../../rules/orphan-branch';
import { overIndent } from '../../rules/over-indent';
import { spaceIndent } from '../../rules/space-indent';
import { unbalancedBracket } from '../../rules/unbalanced-bracket';
import type { Analysis } from '../analysis';

export type RepairFinding = never;

export const repairAnalysis: Analysis<RepairFinding | WordedFinding> = {
  section(section, report, context) {
    overIndent.section!(section, report, context);
    orphanBranch.section!(section, report, context);
    unbalancedBracket.section!(section, report, context);
    checkBlocks(section, report);
    checkExpressions(section, report, context.version);
  },
  file: spaceIndent.file,
};
