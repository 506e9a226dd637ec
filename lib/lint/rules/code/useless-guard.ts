import { sameItems } from '@/lib/collections';
import { pathOf } from '@/lib/script';
import { insertion } from '@/lib/text/edits';
import { isList, NULL, withAllParts, type Typed } from '@/lib/typing';
import { asGuess } from '../../fixes';
import { indexCallFix } from './index-calls';
import { codeRule } from './source';

/** What a test makes sure of about `subject`: that it has `key`, has any items, or is not null. */
type Guard = { subject?: Typed } & ({ of: 'key'; key: Typed } | { of: 'items' | 'object' });

/** Whether both are the same path of names, or the same literal. */
function areAlike(a?: Typed, b?: Typed): boolean {
  if (a?.kind === 'literal') return b?.kind === 'literal' && a.node.value === b.node.value;
  const [first, second] = [a && pathOf(a.node), b && pathOf(b.node)];
  return !!first && !!second && sameItems(first, second);
}

function guardOf(test: Typed): Guard | undefined {
  const { owner: subject, parts } = test;
  if (test.kind === 'not') return guardOf(parts[0]);
  if (test.kind === 'call') {
    const name = test.node.name.text;
    if (name === 'has' && parts.length === 1) return { subject, of: 'key', key: parts[0] };
    return name === 'size' || name === 'is_empty' ? { subject, of: 'items' } : undefined;
  }
  if (test.kind !== 'comparison') return undefined;
  if (test.operator === 'in') return { subject: parts[1], of: 'key', key: parts[0] };
  return parts[1].type === NULL ? { subject: parts[0], of: 'object' } : guardOf(parts[0]);
}

function needsGuard(part: Typed, guard: Guard): boolean {
  if (!areAlike(part.owner, guard.subject)) return false;
  if (guard.of === 'object') return part.kind === 'call' && !part.node.isOptional;
  if (part.kind !== 'index') return false;
  const { key } = part.node;
  return guard.of === 'key' ? areAlike(part.parts[0], guard.key) : key.kind !== 'literal' || key.type === 'int';
}

/** The first part that fails whenever `test` should have kept the game from it. */
function guardedBy(test: Typed, later: readonly Typed[]): Typed | undefined {
  const ofItself = test.type.base === 'Object' ? 'object' : isList(test.type) ? 'items' : undefined;
  const guard: Guard | undefined = ofItself ? { subject: test, of: ofItself } : guardOf(test);
  return guard && later.flatMap(withAllParts).find((part) => needsGuard(part, guard));
}

export const uselessGuard = codeRule({
  check: 'useless-guard',
  code: 'misread_syntax',
  onCode: {
    logic({ purpose, parent, parts, node }, { version }) {
      // `do met and greet()` calls regardless in version 3.
      if (purpose === 'statement')
        return (
          version === 3 &&
          parts[0].kind !== 'call' &&
          parts[1].kind === 'call' && { span: parts[1].node, test: parts[0], part: parts[1] }
        );
      // Version 3 works out both sides of every `and` and `or`, and so does version 4 in an assignment.
      if (version === 4 && (parent?.node.kind !== 'assignment' || parent.node.right !== node)) return false;
      for (let at = 0; at < parts.length - 1; at++) {
        const part = guardedBy(parts[at], parts.slice(at + 1));
        if (part) return { span: part.node, test: parts[at], part };
      }
      return false;
    },
  },
  describe({ test, part, code }, source) {
    // A list's `get` fails past its end too.
    const isEntry = part.kind === 'index' && guardOf(test)?.of === 'key';
    const dot = part.kind === 'call' && code.role !== 'mutation' && part.owner?.written.end;
    return {
      message: `${source.context.version === 3 ? 'Version 3' : 'When it sets a value, the game'} runs this part too, whatever ${source.quoted(test.written)} gives.`,
      fixes: (isEntry ? indexCallFix([part], source) : source.fix('Use "?."', !!dot && [insertion(dot, '?')])).map(
        asGuess,
      ),
    };
  },
});
