import type { Scope } from '@/lib/game';
import { isSpoken, readExpression, type TreeNode } from '@/lib/script';
import type { Found, Report, SectionContext } from '../analysis';
import type { SectionAnalysis } from '../section';

export type ShownSyntax = Found<'single-braces'> | Found<'shown-backslash'>;

const SINGLE_BRACES = /(?:^|[^{])\{[^{}\n]{1,200}\}(?!\})/;

/** A game may fill in `{name}` by itself, so a name that only a scene's script has does not count. */
function isDeclaredValue(source: string, scope: Scope): boolean {
  const { fault, tokens } = readExpression(source, true);
  if (fault) return false;
  const meaning = scope.find(tokens[0].text, tokens[0].type === 'call');
  if (meaning.source === 'autoload') return tokens.length > 1;
  if (meaning.source === 'global' || meaning.source === 'needs_using') return meaning.member.origin !== 'engine';
  return meaning.member?.origin === 'form';
}

function findSingleBraces(spot: TreeNode, report: Report<ShownSyntax>, scope: Scope): void {
  const { text, code, speechEnd } = spot.line;
  for (const { 0: braces, 1: source, index: start } of text.slice(0, speechEnd).matchAll(/\{+([^{}]+)\}+/g)) {
    const isInCode = code.some(({ frame }) => frame && frame.start <= start && start < frame.end);
    if (braces.length === source.length + 2 && !isInCode && isDeclaredValue(source, scope))
      report({ check: 'single-braces', spot, span: { start, end: start + braces.length } });
  }
}

/** Marks that were meant for the game, and that the player would see. */
export function findShownSyntax(
  { text, nodes }: SectionAnalysis,
  report: Report<ShownSyntax>,
  { names, scope, version }: SectionContext,
): void {
  const mayHaveBraces = !names.isEmpty && text.includes('{') && SINGLE_BRACES.test(text);
  const mayHaveBackslash = version === 3 && text.includes('\\-');
  if (!mayHaveBraces && !mayHaveBackslash) return;
  for (const spot of nodes) {
    const { line } = spot;
    if (line.isPlain || !isSpoken(line)) continue;
    if (mayHaveBraces) findSingleBraces(spot, report, scope);
    if (mayHaveBackslash && spot.parent?.line.kind === 'speech' && line.text.startsWith('\\-', line.head))
      report({ check: 'shown-backslash', spot, span: { start: line.head, end: line.head + 2 } });
  }
}
