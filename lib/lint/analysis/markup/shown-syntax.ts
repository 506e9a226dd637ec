import type { Scope } from '@/lib/game';
import { readExpression, type TreeNode } from '@/lib/script';
import type { Found, Report, SectionContext } from '../analysis';
import type { SectionAnalysis } from '../section';

export type ShownSyntax = Found<'single-braces'> | Found<'shown-backslash'>;

function hasSingleBrace(text: string): boolean {
  let at = text.indexOf('{');
  while (at >= 0 && text[at + 1] === '{') at = text.indexOf('{', at + 2);
  return at >= 0;
}

/** A game may fill in `{name}` by itself, so a name that only a scene's script has does not count. */
function isDeclaredValue(source: string, scope: Scope): boolean {
  const { fault, tokens } = readExpression(source, true);
  if (fault) return false;
  const meaning = scope.find(tokens[0].text, tokens[0].type === 'call');
  if (meaning.source === 'autoload') return tokens.length > 1;
  if (meaning.source === 'global' || meaning.source === 'needs_using') return meaning.member.origin !== 'engine';
  return meaning.member?.origin === 'form';
}

function findSingleBraces(where: TreeNode, report: Report<ShownSyntax>, scope: Scope): void {
  const { text, code, speechEnd } = where.line;
  for (const { 0: braces, 1: source, index: start } of text.slice(0, speechEnd).matchAll(/\{+([^{}]+)\}+/g)) {
    const isInCode = code.some(({ frame }) => frame && frame.start <= start && start < frame.end);
    if (braces.length === source.length + 2 && !isInCode && isDeclaredValue(source, scope))
      report({ check: 'single-braces', where, span: { start, end: start + braces.length } });
  }
}

/** Marks that were meant for the game, and that the player would see. */
export function findShownSyntax(
  { marked }: SectionAnalysis,
  report: Report<ShownSyntax>,
  { names, scope, version }: SectionContext,
): void {
  const hasNames = !names.isEmpty;
  for (let index = 0; index < marked.length; index++) {
    const where = marked[index];
    const { text, head } = where.line;
    if (hasNames && hasSingleBrace(text)) findSingleBraces(where, report, scope);
    if (version === 3 && where.parent?.line.kind === 'speech' && text.startsWith('\\-', head))
      report({ check: 'shown-backslash', where, span: { start: head, end: head + 2 } });
  }
}
