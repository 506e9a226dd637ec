import { contentOf, readExpression, type Code, type TreeNode } from '@/lib/script';
import { insertion, replacement } from '@/lib/text/edits';
import { hasEffect, topLevelTokens } from '../../analysis/effects';
import type { GameState } from '../../analysis/game-state';
import { escapeEdit, KEEP_AS_TEXT } from '../../analysis/misreadings';
import type { SectionAnalysis } from '../../analysis/section';
import { waitsForSignal } from '../../analysis/signals';
import { findingAt, lineFix, quote, type Fix } from '../../problem';
import type { Report } from '../../rule';
import type { Warn } from './warn';

const GLUED_OPERATOR = /\b(?:not|and|or|in)[([]/;

function checkIdleMutation(node: TreeNode, code: Code, warn: Warn, report: Report): void {
  const tokens = topLevelTokens(code.expression);
  const second = tokens.find((token) => token.type === 'comparison' || token.type === 'operator');
  const fixes: Fix[] = [];
  if (second?.text === '==' || (second?.type === 'operator' && second.text !== '%')) {
    const operator = second.text === '==' ? '=' : `${second.text}=`;
    const span = { start: code.start + second.start, end: code.start + second.end };
    const message =
      second.text === '=='
        ? '"==" only compares, so this changes nothing. To assign, write "=".'
        : 'This works out a value and then drops it.';
    return warn(node, span, message, lineFix(node, `Change to "${operator}"`, replacement(span, operator)));
  }
  const last = tokens[tokens.length - 1];
  if (last.type === 'name' && !contentOf(node.line).startsWith('set'))
    fixes.push(lineFix(node, 'Add "()"', insertion(code.start + last.end, '()')));
  if (!code.frame && /^(?:do|set) [a-z]+$/.test(contentOf(node.line)))
    fixes.push(lineFix(node, KEEP_AS_TEXT, escapeEdit(node.line)));
  const message = 'This assigns nothing, calls nothing and waits for no known signal, so it has no effect.';
  report(
    findingAt(node, code, { code: 'misread_syntax', severity: 'warning', message, fixes, yieldsTo: 'unknown_member' }),
  );
}

function checkGluedOperators(node: TreeNode, code: Code, warn: Warn): void {
  code.expression.tokens.forEach((token, at, tokens) => {
    if (!GLUED_OPERATOR.test(code.expression.source.slice(token.start, token.end)) || token.type === 'string') return;
    if (token.type === 'comment' || token.text.length > 3 || tokens[at - 1]?.type === 'dot') return;
    const end = code.start + token.end - 1;
    const message = `Without a space after it, the game reads ${quote(token.text)} as a name.`;
    warn(node, { start: code.start + token.start, end }, message, lineFix(node, 'Add the space', insertion(end, ' ')));
  });
}

/** An `elif` or `else` with text that the game does not take as its condition. */
function checkLaterBranch(node: TreeNode, warn: Warn): void {
  const { line } = node;
  const rest = line.text.slice(line.body, line.end);
  const condition = rest.trim().replace(/^if(?=\W)/, '');
  const isCondition = !readExpression(condition.replace(/:$/, ''), true).fault;
  const asElif = replacement({ start: line.head, end: line.end - condition.trimStart().length }, 'elif ');
  if (line.kind === 'elif') {
    const message = `The game finds no condition after this "elif", so it is always true.`;
    warn(node, line, message, ...(isCondition ? [lineFix(node, 'Add the space', asElif)] : []));
  } else if (!/^\s*:?\s*(?:#.*)?$/.test(rest.slice(0, 200))) {
    const fixes = isCondition && node.parent?.line.kind !== 'match' ? [lineFix(node, 'Change to "elif"', asElif)] : [];
    if (/^:?\.$/.test(rest))
      fixes.push(lineFix(node, 'Remove the full stop', { start: line.end - 1, end: line.end, text: '' }));
    warn(node, line, `The game ignores ${quote(rest.trim())} after "else".`, ...fixes);
  }
}

export function checkCode(section: SectionAnalysis, warn: Warn, report: Report, state: GameState): void {
  section.soundCode.forEach(({ node, code }) => {
    const isIdle = code.role === 'mutation' && !hasEffect(code.expression);
    if (isIdle && !waitsForSignal(node.line, code, state)) checkIdleMutation(node, code, warn, report);
    if (GLUED_OPERATOR.test(code.expression.source)) checkGluedOperators(node, code, warn);
  });
  section.unusual.forEach((node) => {
    const { line } = node;
    if ((line.kind === 'elif' || line.kind === 'else') && line.code.length === 0) checkLaterBranch(node, warn);
    if (line.head > line.start && !line.isRandom) {
      const split = replacement({ start: line.head - 1, end: line.head }, `\n${'\t'.repeat(line.depth + 1)}`);
      const fixes = line.kind === 'mutation' ? [lineFix(node, 'Make it a "%" block', split)] : [];
      warn(
        node,
        { start: line.start, end: line.head - 1 },
        'The game ignores "%" before this kind of line, so it is not random.',
        ...fixes,
      );
    }
  });
  section.directives.forEach((spot) => {
    const { line } = spot;
    if (line.kind !== 'import' || line.importPath) return;
    const straight = [...line.text.matchAll(/[“”]/g)].map(({ index }) => ({ start: index, end: index + 1, text: '"' }));
    const fixes = straight.length > 0 ? [lineFix(spot, 'Straighten the quotes', ...straight)] : [];
    if (line.start > 0) fixes.push(lineFix(spot, 'Unindent this line', { start: 0, end: line.start, text: '' }));
    warn(spot, line, 'The game skips this line. An import is unindented: import "res://a.dialogue" as name', ...fixes);
  });
}
