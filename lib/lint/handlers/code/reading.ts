import { contentOf, escapeEdit } from '@/lib/script';
import { insertion, replacement } from '@/lib/text/edits';
import type { ReadingFinding } from '../../analysis/code/findings';
import { lineFix, switchVersionFix } from '../../fixes';
import type { Description, Handlers } from '../handler';
import { expressionFixes } from '../repair/expressions';
import { KEEP_AS_TEXT, quote } from '../../wording';
import { indexCallFix } from './indexes';
import { around, inCode, type Source } from './source';

const CODE = 'misread_syntax';

function idleMutation({ node, where, code }: ReadingFinding & { check: 'idle-mutation' }, source: Source): Description {
  let first = node;
  while ((first.kind === 'arithmetic' || first.kind === 'comparison' || first.kind === 'logic') && 'left' in first.left)
    first = first.left;
  if (first.kind === 'comparison' && first.operator.text === '==')
    return {
      message: '"==" only compares, so this changes nothing. To assign, write "=".',
      fixes: source.change(first.operator, '='),
    };
  if (first.kind === 'arithmetic') {
    const { left, operator } = first;
    const isShort = first === node && operator.text !== '%';
    const store = isShort
      ? source.change(operator, `${operator.text}=`)
      : source.fix('Store the result', [insertion(node.start, `${source.text(left)} = `)]);
    return { message: 'This works out a value and then drops it.', fixes: left.kind === 'literal' ? [] : store };
  }
  const content = contentOf(where.line);
  const fixes =
    node.kind === 'name' && !content.startsWith('set') ? source.guess('Add "()"', [insertion(node.end, '()')]) : [];
  if (!code.frame && /^(?:do|set) [a-z]+$/.test(content))
    fixes.push(lineFix(where, KEEP_AS_TEXT, escapeEdit(where.line)));
  return { message: 'This assigns nothing, calls nothing and waits for no known signal, so it has no effect.', fixes };
}

export const READING_HANDLERS: Handlers<ReadingFinding> = {
  'idle-mutation': inCode(CODE, idleMutation),
  'dropped-result': inCode(CODE, ({ node, keepsType }, source) => ({
    message: `${quote(node.name.text)} returns its result and changes nothing, so this has no effect.`,
    fixes:
      node.receiver?.kind === 'name' && keepsType
        ? source.fix('Store the result', [insertion(node.start, `${source.text(node.receiver)} = `)])
        : [],
  })),
  'text-condition': inCode(CODE, ({ node }, source) => {
    const text = String(node.value);
    return {
      message: `This condition is only text, so the game finds it always ${text === '' ? 'false' : 'true'}.`,
      fixes: source.guess('Remove the quotes', [replacement(node, text)]),
    };
  }),
  'glued-operator': inCode(CODE, ({ word }, source) => ({
    message: `Without a space after it, the game reads ${quote(word.text)} as a name.`,
    fixes: source.fix('Add the space', [insertion(word.end, ' ')]),
  })),
  'ignored-index': inCode(CODE, ({ node }, source) => ({
    message: `The game only indexes a name, so it ignores this and uses the whole of ${source.quoted(node.target)}.`,
    fixes: indexCallFix([node], source),
  })),
  'chained-index': inCode('invalid_syntax', ({ later }, source) => ({
    message: 'Version 4 cannot read two indexes in a row. Reach the inner value with ".get()" or ".set()".',
    fixes: [...indexCallFix(later, source), switchVersionFix(4)],
  })),
  'unjoined-text': inCode(CODE, ({ node }, source) => {
    const joined = node.args
      .map((arg) => (arg.kind === 'literal' && arg.type === 'String' ? source.text(arg) : `str(${source.text(arg)})`))
      .join(' + ');
    const isTight = /^ *[.?%]/.test(source.whole.slice(node.end)) || /% *$/.test(source.whole.slice(0, node.start));
    return {
      message: 'In dialogue "str" takes one value, so the game ignores the rest.',
      fixes: source.fix('Join them with "+"', [replacement(node, isTight ? `(${joined})` : joined)]),
    };
  }),
  'unquoted-key': inCode(CODE, ({ node }, source) => ({
    message: `The game needs text in quotes for a key, and fails on ${source.quoted(node)}.`,
    fixes: node.kind === 'name' && !node.receiver ? source.fix('Put it in quotes', around(node, '"', '"')) : [],
  })),
  'logic-in-dictionary': inCode(CODE, ({ node }, source) => ({
    message: 'Version 4 mixes up the entries of a dictionary when "and" or "or" stands outside brackets.',
    fixes: source.fix('Add brackets', around(node, '(', ')')),
  })),
  'stray-value': inCode(CODE, ({ items, where, code }, source) => ({
    message: `No operator joins this to ${source.quoted(items[0])}, so the game ignores it.`,
    // A comma could stand for "and" or for "or".
    fixes: source.text({ start: items[0].end, end: items[1].start }).includes(',')
      ? []
      : expressionFixes(where, code, source.context),
  })),
  'missing-value': inCode(CODE, ({ node, where, code }, source) => ({
    message: 'A value is missing here, so the game fails.',
    fixes: source.whole.slice(node.end).trim() === '' ? [] : expressionFixes(where, code, source.context),
  })),
  'assigning-condition': inCode(CODE, ({ node: { operator } }, source) => ({
    message: `${quote(operator.text)} assigns, so the game changes the value here and does not compare it.`,
    fixes: operator.text === '=' ? source.change(operator, '==') : [],
  })),
  'named-argument': inCode(CODE, ({ node: { start, left, right } }, source) => ({
    message: `Arguments have no names, so the game tries to set ${source.quoted(left)} here.`,
    fixes: source.guess('Remove the name', [replacement({ start, end: right.start }, '')]),
  })),
  unassignable: inCode(CODE, ({ node }, source) => ({
    message: `The game cannot assign to ${source.quoted(node.left)}, and fails.`,
    fixes: [],
  })),
};
