import { readExpression, type Code, type ExpressionNode, type Spot } from '@/lib/script';
import { applyEdits, insertion, replacement, shifted, sliceOf, type Span, type TextEdit } from '@/lib/text/edits';
import type { ProblemCode } from '../../problem';
import { lineFix } from '../fixes';
import type { Description, DraftFix, Handler, HandlerContext } from '../handler';
import { quote } from '../wording';

interface InCode {
  spot: Spot;
  code: Code;
}

export const around = ({ start, end }: Span, before: string, after: string): TextEdit[] => [
  insertion(start, before),
  insertion(end, after),
];

const TIGHT_KINDS: readonly string[] = ['literal', 'name', 'call', 'index', 'group', 'array', 'dictionary'];

/** The text of the expression that a finding is about. Spans and edits count from its start, as its nodes do. */
export class Source {
  readonly whole: string;

  constructor(private readonly finding: InCode) {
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

  /** Nothing, if there are no edits or the compiler would refuse their result. */
  fix(title: string, edits: readonly TextEdit[] | null): DraftFix[] {
    const { spot, code } = this.finding;
    if (!edits?.length || readExpression(applyEdits(this.whole, edits), false).fault) return [];
    return [lineFix(spot, title, ...edits.map((edit) => shifted(edit, code.start)))];
  }

  change(span: Span, text: string | null): DraftFix[] {
    if (text === null) return [];
    const shown = /^"[^"]*"$/.test(text) ? quote(text.slice(1, -1)) : quote(text);
    return this.fix(`Change to ${shown}`, [replacement(span, text)]);
  }
}

/** A handler whose wording reads the expression's source. */
export const inCode = <Finding extends InCode>(
  code: ProblemCode,
  describe: (finding: Finding, source: Source, context: HandlerContext) => Description,
): Handler<Finding> => ({ code, describe: (finding, context) => describe(finding, new Source(finding), context) });
