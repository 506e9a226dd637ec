import { oncePer } from '@/lib/collections';
import type { Names, Scope } from '@/lib/game';
import type { Code, Line, TreeNode } from '@/lib/script';
import type { WordedFinding } from '../../rules/legacy';
import { checkMembers, type SectionContext } from '../../rules/unknown-member';
import type { Analysis } from '../analysis';
import { GameState } from '../game-state';
import { checkCode, subjectOf } from './check-code';
import type { CodeFinding, Fault } from './findings';

export { typeOf } from './check-code';
export type { CodeContext, CodeFinding, NameUseFinding } from './findings';
export { referencesTo, type Referent } from './references';

const WAITING_KEYWORD = /(?:do|\$>) *$/;

/** `do door.opened` calls nothing, and holds the dialogue until that signal is sent. */
const waits = (line: Line, code: Code): boolean =>
  WAITING_KEYWORD.test(line.text.slice(code.frame?.start ?? line.head, code.start));

/** Two indexes in a row break even a `%` line's condition, whose other faults the compiler lets pass. */
const isRefused = ({ check }: Fault, { line, ignored }: TreeNode, code: Code): boolean =>
  check === 'chained-index' && (code.compiled || code === line.gate) && !ignored;

// Shim, until the names area words these three checks.
const NAME_CHECKS: readonly string[] = ['unknown-name', 'unknown-member', 'missing-using'];
const stateOf = oncePer((names: Names) => new GameState(names['declared']));
const contexts = new WeakMap<Scope, SectionContext>();

export const codeAnalysis: Analysis<CodeFinding | WordedFinding> = {
  section(section, report, context) {
    // Shim.
    const { names, scope } = context;
    if (!contexts.has(scope)) contexts.set(scope, { state: stateOf(names), usings: scope.usings });
    checkMembers(section, report, contexts.get(scope)!);

    const { soundCode } = section;
    for (let index = 0; index < soundCode.length; index++) {
      const { node, code } = soundCode[index];
      const { faults } = checkCode(code, context, subjectOf(node.line, node.parent?.line, context));
      for (let at = 0; at < faults.length; at++) {
        const fault = faults[at];
        if (NAME_CHECKS.includes(fault.check)) continue; // Shim.
        if (fault.check === 'idle-mutation' && fault.mayWait && waits(node.line, code)) continue;
        const span = { start: code.start + fault.span.start, end: code.start + fault.span.end };
        report({ ...fault, spot: node, span, code, refused: isRefused(fault, node, code) } as CodeFinding);
      }
    }
  },
};
