import { contentOf, type Code, type TreeNode } from '@/lib/script';
import { insertion, replacement } from '@/lib/text/edits';
import { hasEffect, topLevelTokens } from '../../analysis/effects';
import type { GameState } from '../../analysis/game-state';
import { escapeEdit, KEEP_AS_TEXT } from '../../analysis/misreadings';
import type { SectionAnalysis } from '../../analysis/section';
import { waitsForSignal } from '../../analysis/signals';
import { findingAt, lineFix, quote, type Fix } from '../legacy';
import type { Report } from '../rule';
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

export function checkCode(section: SectionAnalysis, warn: Warn, report: Report, state: GameState): void {
  section.soundCode.forEach(({ node, code }) => {
    const isIdle = code.role === 'mutation' && !hasEffect(code.expression);
    if (isIdle && !waitsForSignal(node.line, code, state)) checkIdleMutation(node, code, warn, report);
    if (GLUED_OPERATOR.test(code.expression.source)) checkGluedOperators(node, code, warn);
  });
}
