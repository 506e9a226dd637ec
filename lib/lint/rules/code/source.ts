import { VARIANT } from '@/lib/game';
import { readExpression, type BinaryNode, type ExpressionNode } from '@/lib/script';
import { applyEdits, insertion, replacement, shifted, sliceOf, type Span, type TextEdit } from '@/lib/text/edits';
import type { CodeFault, CodeVisitors, InCode } from '../../code-rule';
import { asGuess, lineFix, ranked } from '../../fixes';
import type { Description, DraftFix, FileContext, Finding, Rule } from '../../rule';
import { quote } from '../../wording';

export const around = ({ start, end }: Span, before: string, after: string): TextEdit[] => [
  insertion(start, before),
  insertion(end, after),
];

/** Turns `a = b` into `a.method(b)`. */
export const asMethodCall = ({ left, right }: BinaryNode, method: string): TextEdit[] => [
  replacement({ start: left.end, end: right.start }, `.${method}(`),
  insertion(right.end, ')'),
];

/** Whether something is already wrong within the span. A missing `using` leaves the code itself sound. */
export const hasFaultIn = ({ start, end }: Span, earlier: readonly CodeFault[]): boolean =>
  earlier.some(({ check, span }) => start <= span.start && span.end <= end && check !== 'missing-using');

const TIGHT_KINDS: readonly string[] = ['literal', 'name', 'call', 'index', 'group', 'array', 'dictionary'];

/** The text of the expression that a finding is about. Spans and edits count from its start, as its nodes do. */
export class Source {
  readonly whole: string;

  constructor(
    private readonly finding: InCode,
    readonly context: FileContext,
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
  faultsIn(text: string): readonly CodeFault[] {
    const { where, code } = this.finding;
    const subject = where.line.kind === 'when' ? VARIANT : undefined;
    return this.context.walkCode({ ...code, expression: readExpression(text, false) }, this.context, subject);
  }

  /** Nothing, if there are no edits or the compiler would refuse their result. A guess, if they bring a new kind of fault. */
  fix(title: string, edits: readonly TextEdit[] | null | false): DraftFix[] {
    const { where, code } = this.finding;
    if (!edits || edits.length === 0) return [];
    const result = applyEdits(this.whole, edits);
    if (readExpression(result, false).fault) return [];
    const fix = lineFix(where, title, ...edits.map((edit) => shifted(edit, code.start)));
    const known = this.faultsIn(this.whole);
    return [
      this.faultsIn(result).every(({ check }) => known.some((each) => each.check === check)) ? fix : asGuess(fix),
    ];
  }

  /** A fix that is worth offering only if it brings no new kind of fault. */
  attempt(title: string, edits: readonly TextEdit[] | null | false): DraftFix[] {
    return this.fix(title, edits).filter(({ isGuess }) => !isGuess);
  }

  change(span: Span, text: string): DraftFix[] {
    return this.fix(`Change to ${quote(text)}`, [replacement(span, text)]);
  }
}

interface CodeRule<Facts> extends Omit<Rule<Facts & InCode>, 'onCode' | 'describe'> {
  onCode: CodeVisitors<Facts>;
  describe(finding: Finding<Facts & InCode>, source: Source): Omit<Description, 'fixes'> & Partial<Description>;
}

/** A rule for code that compiles. Each of its fixes after the first is another reading, and so a guess. */
export const codeRule = <Facts extends { span: Span }>({
  describe,
  ...rule
}: CodeRule<Facts>): Rule<Facts & InCode> => ({
  ...rule,
  describe(finding, context) {
    const { fixes = [], ...words } = describe(finding, new Source(finding, context));
    return { ...words, fixes: ranked(fixes, true) };
  },
});
