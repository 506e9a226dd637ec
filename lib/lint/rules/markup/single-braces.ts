import type { Scope } from '@/lib/game';
import { readExpression, type TreeNode } from '@/lib/script';
import { sliceOf } from '@/lib/text/edits';
import { changeFix } from '../../fixes';
import type { FindingStream, Rule } from '../../rule';
import { quote } from '../../wording';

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

function* singleBracesIn(where: TreeNode, scope: Scope): FindingStream<unknown> {
  const { text, code, speechEnd } = where.line;
  for (const { 0: braces, 1: source, index: start } of text.slice(0, speechEnd).matchAll(/\{+([^{}]+)\}+/g)) {
    const isInCode = code.some(({ frame }) => frame && frame.start <= start && start < frame.end);
    if (braces.length === source.length + 2 && !isInCode && isDeclaredValue(source, scope))
      yield { where, span: { start, end: start + braces.length } };
  }
}

export const singleBraces: Rule = {
  check: 'single-braces',
  code: 'misread_syntax',
  on: {
    withSigns: (where, { names, scope }) =>
      hasSingleBrace(where.line.text) && !names.isEmpty && singleBracesIn(where, scope),
  },
  describe({ where, span }) {
    const written = sliceOf(where.line.text, span);
    return {
      message: `The game will show ${quote(written)} as text. A value needs two braces on each side.`,
      fixes: [{ ...changeFix(where, span, `{${written}}`), remedy: 'double the braces' }],
    };
  },
};
