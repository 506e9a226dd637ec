import { VARIANT } from '@/lib/game';
import {
  readExpression,
  treeOf,
  walkExpression,
  type BinaryNode,
  type Code,
  type ExpressionNode,
  type NumberedLine,
} from '@/lib/script';
import { applyEdits, insertion, replacement, shifted, sliceOf, type Span, type TextEdit } from '@/lib/text/edits';
import { checkCode } from '../../analysis/code/check-code';
import type { Fault } from '../../analysis/code/findings';
import type { ProblemCode } from '../../problem';
import { lineFix } from '../../fixes';
import type { Description, DraftFix, Handler, HandlerContext } from '../handler';
import { quote } from '../../wording';

interface InCode {
  where: NumberedLine;
  code: Code;
}

export const around = ({ start, end }: Span, before: string, after: string): TextEdit[] => [
  insertion(start, before),
  insertion(end, after),
];

/** Turns `a = b` into `a.method(b)`. */
export const asMethodCall = ({ left, right }: BinaryNode, method: string): TextEdit[] => [
  replacement({ start: left.end, end: right.start }, `.${method}(`),
  insertion(right.end, ')'),
];

const TIGHT_KINDS: readonly string[] = ['literal', 'name', 'call', 'index', 'group', 'array', 'dictionary'];

/** The text of the expression that a finding is about. Spans and edits count from its start, as its nodes do. */
export class Source {
  readonly whole: string;

  constructor(
    private readonly finding: InCode,
    readonly context: HandlerContext,
  ) {
    this.whole = finding.code.expression.source;
  }

  text(span: Span): string {
    return sliceOf(this.whole, span);
  }

  /** A string keeps its own quotation marks. */
  quoted(span: Span): string {
    return quote(this.text(span).replace(/^"([^"]*)"$/, '$1'));
  }

  /** Fit to stand before a dot. */
  receiver(node: ExpressionNode): string {
    return TIGHT_KINDS.includes(node.kind) ? this.text(node) : `(${this.text(node)})`;
  }

  /** What would be wrong with `text` in this expression's place. */
  faultsIn(text: string): readonly Fault[] {
    const { where, code } = this.finding;
    const subject = where.line.kind === 'when' ? VARIANT : undefined;
    return checkCode({ ...code, expression: readExpression(text, false) }, this.context, subject).faults;
  }

  /** Parents come before their children. */
  operations(kind: BinaryNode['kind']): BinaryNode[] {
    const found: BinaryNode[] = [];
    walkExpression(
      treeOf(this.finding.code.expression),
      (node) => node.kind === kind && found.push(node as BinaryNode),
    );
    return found;
  }

  /** Nothing, if there are no edits or the compiler would refuse their result. */
  fix(title: string, edits: readonly TextEdit[] | null): DraftFix[] {
    const { where, code } = this.finding;
    if (!edits?.length || readExpression(applyEdits(this.whole, edits), false).fault) return [];
    return [lineFix(where, title, ...edits.map((edit) => shifted(edit, code.start)))];
  }

  /** A fix that may not be what was meant, so it is dropped if it brings a new kind of fault. */
  guess(title: string, edits: readonly TextEdit[] | null): DraftFix[] {
    if (!edits) return [];
    const known = new Set(this.faultsIn(this.whole).map(({ check }) => check));
    return this.faultsIn(applyEdits(this.whole, edits)).every(({ check }) => known.has(check))
      ? this.fix(title, edits)
      : [];
  }

  change(span: Span, text: string): DraftFix[] {
    return this.fix(`Change to ${quote(text)}`, [replacement(span, text)]);
  }

  guessChange(span: Span, text: string): DraftFix[] {
    return this.guess(`Change to ${quote(text)}`, [replacement(span, text)]);
  }
}

/** A handler whose wording reads the expression's source. */
export const inCode = <Finding extends InCode>(
  code: ProblemCode,
  describe: (finding: Finding, source: Source) => Description,
): Handler<Finding> => ({ code, describe: (finding, context) => describe(finding, new Source(finding, context)) });
