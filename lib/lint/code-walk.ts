import { NO_ITEMS, withItem } from '@/lib/collections';
import type { Scope, Type } from '@/lib/game';
import type { AddonVersion, Code, Expression, TreeNode } from '@/lib/script';
import { shiftedSpan } from '@/lib/text/edits';
import { isSound, subjectOf, typeCode, type CodeContext, type Typed } from '@/lib/typing';
import type { CodeFault, CodeTopic } from './code-rule';
import type { Finding, Rule, RuleFinding } from './rule';
import { RULES } from './rules';

interface Listener {
  rule: Rule;
  visit: (part: Typed, context: CodeContext, earlier: readonly CodeFault[]) => unknown;
}

type RuleFault = CodeFault & { rule: Rule };

const BY_TOPIC: Partial<Record<CodeTopic, Listener[]>> = {};

for (const rule of RULES)
  for (const [topic, visit] of Object.entries(rule.onCode ?? {}))
    (BY_TOPIC[topic as CodeTopic] ??= []).push({ rule, visit: visit as Listener['visit'] });

function hand(
  listeners: Listener[] | undefined,
  part: Typed,
  context: CodeContext,
  faults: readonly RuleFault[],
): readonly RuleFault[] {
  for (let at = 0; listeners !== undefined && at < listeners.length; at++) {
    const found = listeners[at].visit(part, context, faults);
    if (!found) continue;
    const { rule } = listeners[at];
    for (const facts of Array.isArray(found) ? found : [found])
      faults = withItem(faults, { ...facts, check: rule.check, rule });
  }
  return faults;
}

/** The one walk over an expression: each of its parts goes to the rules for its kind. */
export function walkCode(code: Code, context: CodeContext, subject?: Type): readonly RuleFault[] {
  const parts = typeCode(code, context, subject);
  let faults: readonly RuleFault[] = NO_ITEMS;
  for (let at = 0; at < parts.length; at++) {
    const part = parts[at];
    const { kind, purpose } = part;
    if (kind === 'name' || kind === 'call')
      faults = hand(part.owner ? BY_TOPIC.dotted : BY_TOPIC.leading, part, context, faults);
    if (kind !== 'name' && kind !== 'literal') faults = hand(BY_TOPIC[kind], part, context, faults);
    if (part.type !== part.ownType) faults = hand(BY_TOPIC.unusable, part, context, faults);
    if (purpose === 'statement' || purpose === 'condition') faults = hand(BY_TOPIC[purpose], part, context, faults);
  }
  return faults;
}

/** An expression's faults, with everything else that they were worked out from. A scope belongs to one `Names`. */
interface WalkedCode {
  faults: readonly RuleFault[];
  role: Code['role'];
  subject: Type | undefined;
  scope: Scope;
  version: AddonVersion;
  /** For what a `match` tests, its type. */
  type?: Type;
}

/** Lines share their expressions, so the driver keeps the latest walk of each. */
export type WalkedExpressions = WeakMap<Expression, WalkedCode>;

/** A `match` is walked just before its cases, which can then share its type. */
function sharedSubject(where: TreeNode, context: CodeContext, walked: WalkedExpressions): Type | undefined {
  const header = where.parent?.line;
  const known = header?.kind === 'match' ? walked.get(header.code[0].expression) : undefined;
  const isCurrent = known?.scope === context.scope && known.version === context.version && known.role === 'subject';
  return isCurrent ? (known.type ??= subjectOf(where, context)) : subjectOf(where, context);
}

/** Adds the findings in a line's code to `found`, and gives the list to keep. */
export function withCodeFindings(
  found: readonly RuleFinding[],
  where: TreeNode,
  context: CodeContext,
  walked: WalkedExpressions,
): readonly RuleFinding[] {
  const { scope, version } = context;
  const { line } = where;
  const subject = line.kind === 'when' ? sharedSubject(where, context, walked) : undefined;
  for (let index = 0; index < line.code.length; index++) {
    const code = line.code[index];
    const { expression, role } = code;
    if (!isSound(code)) continue;
    let known = walked.get(expression);
    if (known?.scope !== scope || known.role !== role || known.subject !== subject || known.version !== version)
      walked.set(expression, (known = { faults: walkCode(code, context, subject), role, subject, scope, version }));
    for (let at = 0; at < known.faults.length; at++) {
      const { rule, span } = known.faults[at];
      const placed: Finding = { ...known.faults[at], ...{ code }, where, span: shiftedSpan(span, code.start) };
      const finding = rule.inLine ? rule.inLine(placed) : placed;
      if (finding) found = withItem(found, { rule, finding });
    }
  }
  return found;
}
