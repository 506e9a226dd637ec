import type { Code, Line, TreeNode } from '@/lib/script';
import { shiftedSpan } from '@/lib/text/edits';
import type { Analysis } from '../analysis';
import { checkCode, subjectOf } from './check-code';
import type { CodeFinding, Fault, NameUseFinding } from './findings';

export { typeOf } from './check-code';
export type { CodeContext, CodeFinding } from './findings';
export { membersInReach } from './members';
export { referencesTo } from './references';

const WAITING_KEYWORD = /(?:do|\$>) *$/;

/** `do door.opened` calls nothing, and holds the dialogue until that signal is sent. */
const waits = (line: Line, code: Code): boolean =>
  WAITING_KEYWORD.test(line.text.slice(code.frame?.start ?? line.head, code.start));

/** Two indexes in a row break even a `%` line's condition, whose other faults the compiler lets pass. */
const isRefused = ({ check }: Fault, { line, ignored }: TreeNode, code: Code): boolean =>
  check === 'chained-index' && (code.compiled || code === line.gate) && !ignored;

export const codeAnalysis: Analysis<CodeFinding | NameUseFinding> = {
  section(section, report, context) {
    const { soundCode } = section;
    for (let index = 0; index < soundCode.length; index++) {
      const { node, code } = soundCode[index];
      const subject = node.line.kind === 'when' ? subjectOf(node.parent?.line, context) : undefined;
      const { faults } = checkCode(code, context, subject);
      for (let at = 0; at < faults.length; at++) {
        const fault = faults[at];
        if (fault.check === 'idle-mutation' && fault.mayWait && waits(node.line, code)) continue;
        const span = shiftedSpan(fault.span, code.start);
        report({ ...fault, where: node, span, code, refused: isRefused(fault, node, code) } as CodeFinding);
      }
    }
  },
};
