import { CLOSER_OF, isCloser, type Code, type ExpressionToken, type TreeNode } from '@/lib/script';
import { insertion, replacement, shifted, type TextEdit } from '@/lib/text/edits';
import type { SectionAnalysis } from '../../analysis/section';
import { findingAt, lineFix, refusalSeverity, switchVersionFix, type Fix } from '../legacy';
import type { Report } from '../rule';

type Tokens = readonly ExpressionToken[];

/** The token positions of the brackets of an index that follows another: the `["y"]` of `a["x"]["y"]`. */
interface LaterIndex {
  open: number;
  close: number;
}

const ADJACENT_BRACKETS = /\] *\[/;

function laterIndexes(tokens: Tokens): LaterIndex[] {
  const found: LaterIndex[] = [];
  const openers: { at: number; isIndex: boolean }[] = [];
  let lastIndexEnd = -Infinity;
  tokens.forEach(({ type }, at) => {
    if (CLOSER_OF[type]) openers.push({ at, isIndex: type === 'index' || (type === '[' && lastIndexEnd === at - 1) });
    const opener = isCloser(type) ? openers.pop()! : null;
    if (!opener?.isIndex) return;
    lastIndexEnd = at;
    if (tokens[opener.at].type === '[') found.push({ open: opener.at, close: at });
  });
  return found;
}

/** Null where a call would mean something else: `get` does not count from the end, and `set` cannot add. */
function asCall(tokens: Tokens, { open, close }: LaterIndex): TextEdit[] | null {
  if (close === open + 1 || tokens[open + 1].text[0] === '-') return null;
  const opening = { start: tokens[open - 1].end, end: tokens[open].end };
  if (tokens[close + 1]?.type !== 'assignment') return [replacement(opening, '.get('), replacement(tokens[close], ')')];
  const last = tokens.findLastIndex((token) => token.type !== 'comment');
  if (tokens[close + 1].text !== '=' || last === close + 1) return null;
  return [
    replacement(opening, '.set('),
    replacement({ start: tokens[close].start, end: tokens[close + 2].start }, ', '),
    insertion(tokens[last].end, ')'),
  ];
}

function callFixes(node: TreeNode, code: Code, indexes: readonly LaterIndex[]): Fix[] {
  const rewrites = indexes.map((index) => asCall(code.expression.tokens, index));
  if (rewrites.includes(null)) return [];
  const edits = rewrites.flatMap((rewrite) => rewrite!).map((edit) => shifted(edit, code.start));
  return [lineFix(node, edits.some(({ text }) => text === '.set(') ? 'Use ".set()"' : 'Use ".get()"', ...edits)];
}

/** Version 4's compiler breaks on `a["x"]["y"]`, which version 3 reads. */
export function checkChainedIndexes(section: SectionAnalysis, report: Report): void {
  section.soundCode.forEach(({ node, code }) => {
    const { source, tokens } = code.expression;
    const indexes = ADJACENT_BRACKETS.test(source) ? laterIndexes(tokens) : null;
    if (!indexes?.length) return;
    const [{ open, close }] = indexes;
    report(
      findingAt(
        node,
        { start: code.start + tokens[open].start, end: code.start + tokens[close].end },
        {
          code: 'invalid_syntax',
          // It breaks even on a `%` line's condition, whose other faults it lets pass.
          severity: refusalSeverity((code.compiled || code === node.line.gate) && !node.ignored),
          message: 'Version 4 cannot read two indexes in a row. Reach the inner value with ".get()" or ".set()".',
          fixes: [...callFixes(node, code, indexes), switchVersionFix(4)],
        },
      ),
    );
  });
}
