import { contentOf, escapeEdit, pathOf, type BinaryNode, type ExpressionNode } from '@/lib/script';
import { insertion, replacement } from '@/lib/text/edits';
import { isKnown, isNamedLikeSignal, withAllParts, type Typed } from '@/lib/typing';
import { asGuess, lineFix, readings } from '../../fixes';
import type { Description } from '../../rule';
import { KEEP_AS_TEXT } from '../../wording';
import { codeRule, hasFaultIn, type Source } from './source';

const WAITING_KEYWORD = /(?:do|\$>) *$/;

const changesSomething = (part: Typed): boolean =>
  part.kind === 'call' || (part.kind === 'assignment' && part.node.right.kind !== 'missing');

/** `gold == count("key")` calls something, and is still an assignment gone wrong. */
function isIdle(part: Typed): boolean {
  const { written } = part;
  if (written.kind === 'assignment' || written.kind === 'call' || written.kind === 'missing') return false;
  const isAboutName = (written.kind === 'comparison' || written.kind === 'arithmetic') && pathOf(written.left) !== null;
  return isAboutName || !withAllParts(part).some(changesSomething);
}

function mayBeSignal({ node, type, member }: Typed): boolean {
  if (isKnown(type)) return type.base === 'Signal';
  return node.kind === 'name' && (member?.kind === 'signal' || isNamedLikeSignal(node.name.text));
}

/** The operation that the line starts with. */
function firstOperation(node: ExpressionNode): ExpressionNode {
  return 'left' in node && 'left' in node.left ? firstOperation(node.left) : node;
}

function describeSum(node: ExpressionNode, { left, operator }: BinaryNode, source: Source): Description {
  const message = `This works out a value and stores it nowhere. To change ${source.quoted(left)}, it needs an "=".`;
  if (left.kind === 'literal') return { message: 'This works out a value and stores it nowhere.', fixes: [] };
  const store =
    firstOperation(node) === node && operator.text !== '%'
      ? source.change(operator, `${operator.text}=`)
      : source.fix('Store the result', [insertion(node.start, `${source.text(left)} = `)]);
  return { message, fixes: readings([...store, ...source.attempt('Change to "="', [replacement(operator, '=')])]) };
}

export const idleMutation = codeRule({
  check: 'idle-mutation',
  code: 'misread_syntax',
  onCode: {
    statement: (part, _context, earlier) =>
      isIdle(part) && !hasFaultIn(part.written, earlier) && { span: part.written, part },
  },
  // `do door.opened` calls nothing, and holds the dialogue until that signal is sent.
  inLine(finding) {
    const {
      where: { line },
      code,
      part,
    } = finding;
    return (
      !(mayBeSignal(part) && WAITING_KEYWORD.test(line.text.slice(code.frame?.start ?? line.head, code.start))) &&
      finding
    );
  },
  describe({ part: { written }, where, code }, source) {
    const first = firstOperation(written);
    if (first.kind === 'arithmetic') return describeSum(written, first, source);
    if (first.kind === 'comparison' && first.operator.text === '==')
      return {
        message: '"==" only compares, so this changes nothing. To set a value, write "=".',
        fixes: source.change(first.operator, '='),
      };
    const content = contentOf(where.line);
    const isSet = content.startsWith('set');
    const fixes = source.attempt('Add "()"', written.kind === 'name' && !isSet && [insertion(written.end, '()')]);
    if (!code.frame && /^(?:do|set) [a-z]+$/.test(content))
      fixes.push(lineFix(where, KEEP_AS_TEXT, escapeEdit(where.line)));
    const example = isSet ? 'A value is set as in "set gold = 5"' : 'An action needs brackets, as in "do wave()"';
    return { message: `The game does nothing with ${source.quoted(written)}. ${example}.`, fixes: fixes.map(asGuess) };
  },
});
