import { oncePer } from '@/lib/collections';
import { partsOf, treeOf, ungrouped, walkExpression, type Expression, type ExpressionNode } from '@/lib/script';
import type { Span } from '@/lib/text/edits';

export type Relation = '==' | '!=' | '<' | '<=' | '>' | '>=';

/** A subject's relation to a value. False and empty text count as 0. */
export interface Bound {
  kind: 'bound';
  subject: string;
  relation: Relation;
  value: number | string;
}

/** What a condition says about the game's state. An `unknown` may come out either way, every time. */
export type Claim = Bound | { kind: 'unknown' } | { kind: 'all' | 'any'; parts: readonly Claim[] };

const UNKNOWN: Claim = { kind: 'unknown' };
const OPPOSITE: Record<Relation, Relation> = { '==': '!=', '!=': '==', '<': '>=', '<=': '>', '>': '<=', '>=': '<' };
const MIRRORED: Record<Relation, Relation> = { '==': '==', '!=': '!=', '<': '>', '<=': '>=', '>': '<', '>=': '<=' };
const SIZE_METHODS: readonly string[] = ['size', 'length', 'is_empty'];

/** Stands for the value of a `match`, which is worked out once for all its cases. */
const MATCHED = '(matched)';

export function denial(claim: Claim): Claim {
  if (claim.kind === 'unknown') return claim;
  if (claim.kind === 'bound') return { ...claim, relation: OPPOSITE[claim.relation] };
  return { kind: claim.kind === 'all' ? 'any' : 'all', parts: claim.parts.map(denial) };
}

/** A call that is given only text is taken to look something up. Any other may roll dice or count its calls. */
function mayVary(node: ExpressionNode): boolean {
  if (node.kind !== 'call') return ['missing', 'sequence', 'assignment', 'sign', 'not'].includes(node.kind);
  if (node.args.length === 0) return !(node.receiver && SIZE_METHODS.includes(node.name.text));
  return !node.args.every((arg) => arg.kind === 'literal' && typeof arg.value === 'string');
}

const bound = (subject: string, relation: Relation, value: Bound['value']): Claim => ({
  kind: 'bound',
  subject,
  relation,
  value,
});

class ClaimReader {
  constructor(private readonly expression: Expression) {}

  claimOf(written: ExpressionNode): Claim {
    const node = ungrouped(written);
    switch (node.kind) {
      case 'not':
        return denial(this.claimOf(node.operand));
      case 'logic':
        return {
          kind: ['and', '&&'].includes(node.operator.text) ? 'all' : 'any',
          parts: [this.claimOf(node.left), this.claimOf(node.right)],
        };
      case 'comparison':
        return this.compared(this.termOf(node.left), node.operator.text, this.termOf(node.right));
      default:
        return this.compared(this.termOf(node), '!=', { value: 0 });
    }
  }

  caseOf(node: ExpressionNode): Claim {
    const isRelative = node.kind === 'comparison' && node.left.kind === 'missing';
    return this.compared(
      { subject: MATCHED },
      isRelative ? node.operator.text : '==',
      this.termOf(isRelative ? node.right : node),
    );
  }

  private termOf(written: ExpressionNode): Term | null {
    const node = ungrouped(written);
    if (node.kind === 'literal' && node.value !== null) return { value: node.value === '' ? 0 : node.value };
    let isSteady = true;
    walkExpression(node, (part) => (isSteady &&= !mayVary(part)));
    if (!isSteady) return null;
    const items = node.kind === 'array' ? node.items.map((item) => this.termOf(item)) : undefined;
    return { subject: this.spelling(node), items };
  }

  /** The same for two ways of spacing or quoting one thing. */
  private spelling({ start, end }: Span): string {
    return this.expression.tokens
      .filter((token) => token.start >= start && token.end <= end)
      .map(({ type, text }) => (type === 'string' ? `"${text.slice(text[0] === '&' ? 2 : 1, -1)}"` : text))
      .join(' ');
  }

  private compared(left: Term | null, operator: string, right: Term | null): Claim {
    if (!left || !right) return UNKNOWN;
    if (operator === 'in') {
      if ('items' in right && right.items)
        return { kind: 'any', parts: right.items.map((item) => this.compared(left, '==', item)) };
      return bound(JSON.stringify([left, 'in', right]), '!=', 0);
    }
    const relation = operator as Relation;
    if ('value' in left) return 'value' in right ? UNKNOWN : this.compared(right, MIRRORED[relation], left);
    if (!('value' in right)) {
      // Two subjects are one: their difference.
      if (left.subject > right.subject) return this.compared(right, MIRRORED[relation], left);
      return bound(JSON.stringify([left.subject, right.subject]), relation, 0);
    }
    const { value } = right;
    if (typeof value === 'number') return bound(left.subject, relation, value);
    if (relation !== '==' && relation !== '!=') return UNKNOWN;
    return typeof value === 'string'
      ? bound(left.subject, relation, value)
      : bound(left.subject, value ? OPPOSITE[relation] : relation, 0);
  }
}

type Term = { value: number | string | boolean } | { subject: string; items?: readonly (Term | null)[] };

export const conditionClaim = oncePer((expression: Expression): Claim =>
  expression.fault ? UNKNOWN : new ClaimReader(expression).claimOf(treeOf(expression)),
);

/** Each value of a `when`, with its place in the expression. */
export const caseClaims = oncePer((expression: Expression): { claim: Claim; span: Span }[] => {
  const reader = new ClaimReader(expression);
  return partsOf(treeOf(expression)).map((value) => ({ claim: reader.caseOf(value), span: value }));
});
