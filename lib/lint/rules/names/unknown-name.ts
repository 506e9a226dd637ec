import { oncePer } from '@/lib/collections';
import type { Scope } from '@/lib/game';
import { engineType } from '@/lib/godot/engine';
import { isIdentifier, pathOf, type CallNode } from '@/lib/script';
import { replacement, type Span } from '@/lib/text/edits';
import { isText, type CodeContext, type TypedCall, type TypedName } from '@/lib/typing';
import { guessUse, isGDScriptOnly, isUnknownLeading, oldEmitOf, type UnknownName } from '@/lib/undeclared';
import { readings } from '../../fixes';
import type { Description, DraftFix } from '../../rule';
import { didYouMean, fileNameIn, quote } from '../../wording';
import { around, codeRule, type Source } from '../code/source';
import { declareFixes } from './declare';
import { reachable, subjectOfUnknown } from './every-use';
import { describeUnknown } from './replacements';

type Leading = TypedName | TypedCall;

const leadingNames = oncePer((scope: Scope) => scope.list(true));
const enumsIn = oncePer((scope: Scope) => leadingNames(scope).filter(({ kind }) => kind === 'enum'));

function describeOldEmit({ start, args }: CallNode, signal: string, source: Source): Description {
  const callee = `${reachable(signal, source.context.scope)}.emit`;
  const edit = replacement({ start, end: args[1]?.start ?? args[0].end }, `${callee}(`);
  return {
    message: 'The addon has no "emit" call. A signal is sent with its own ".emit()".',
    fixes: source.fix(`Change to ${quote(`${callee}()`)}`, isIdentifier(signal) && [edit]),
  };
}

/** `Mood.CALM` for `CALM`. */
const asEnumValues = (name: string, scope: Scope): string[] =>
  enumsIn(scope).flatMap((holder) =>
    holder.type.member(name)?.kind === 'constant' ? `${reachable(holder.name, scope)}.${name}` : [],
  );

/** Where text is what a writer would put: as an argument, a `when` case, or on the right of `==` or `=`. */
function quotingFix(part: Leading, source: Source): DraftFix[] {
  const { node, parent } = part;
  const isGiven =
    parent?.kind === 'call' ||
    ((parent?.kind === 'comparison' || parent?.kind === 'assignment') && parent.parts[1] === part);
  return source.fix(
    'Put it in quotes',
    node.kind === 'name' && isGiven && guessUse(part).type === 'String' && around(node, '"', '"'),
  );
}

/** `items.size()` for `len(items)`. */
function lengthFix({ node, parts: [first, second] }: Leading, source: Source): DraftFix[] {
  if (node.name.text !== 'len' || !first || second || !pathOf(first.node)) return [];
  return source.change(node, `${source.text(first.node)}.${isText(first.type) ? 'length' : 'size'}()`);
}

function lackOf({ node }: Leading, { names, scope }: CodeContext): string {
  const name = quote(node.name.text);
  if (isGDScriptOnly(node)) return `Dialogue cannot use ${name}, which only the game's own scripts have.`;
  if (engineType(node.name.text)) return `Dialogue cannot reach Godot's ${name}.`;
  const elsewhere = scope.outOfReach(node.name.text, node.kind === 'call');
  const script = elsewhere && fileNameIn(elsewhere.script);
  if (elsewhere?.isStarter) return `${name} is in ${script}, which starts this file but does not pass itself to it.`;
  if (elsewhere) return `${name} is in ${script}, which belongs to no scene that starts this file.`;
  return `${name} is not ${names.game ? "in the game's scripts or" : 'declared'} in Game State.`;
}

export const unknownName = codeRule<UnknownName & { kind: 'leading'; span: Span }>({
  check: 'unknown-name',
  code: 'unknown_member',
  onCode: {
    leading: (part) =>
      !part.member &&
      isUnknownLeading(part) && { kind: 'leading', span: part.node.name, name: part.node.name.text, part },
  },
  subject: subjectOfUnknown,
  describesProject: true,
  describe(finding, source) {
    const { name, part } = finding;
    const { scope } = source.context;
    const signal = oldEmitOf(part.node);
    if (part.kind === 'call' && signal !== undefined) return describeOldEmit(part.node, signal, source);
    const lack = lackOf(part, source.context);
    const values = asEnumValues(name, scope);
    const rewrites = [...lengthFix(part, source), ...values.flatMap((value) => source.change(part.node.name, value))];
    if (rewrites.length > 0)
      return {
        message: lack + didYouMean(values),
        fixes: [...readings(rewrites), ...declareFixes(finding, source.context)],
      };
    // What is only out of reach has not been renamed.
    const heirs = scope.outOfReach(name, part.kind === 'call') && [];
    return describeUnknown(
      finding,
      lack,
      { members: leadingNames(scope), heirs, others: quotingFix(part, source) },
      source,
    );
  },
});
