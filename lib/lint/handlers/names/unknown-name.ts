import { oncePer } from '@/lib/collections';
import type { Scope } from '@/lib/game';
import { engineType } from '@/lib/godot/engine';
import { isIdentifier, type CallNode } from '@/lib/script';
import { replacement, shifted } from '@/lib/text/edits';
import type { NameFinding } from '../../analysis/names';
import { isGDScriptCall, oldEmitOf } from '../../analysis/names/homes';
import { changeFix, lineFix } from '../../fixes';
import type { Description, Handler, HandlerContext } from '../handler';
import { didYouMean, quote } from '../../wording';
import { declareFixes } from './declare';
import { likeliestOf } from './likeliest';
import { lengthFixes, quotingFixes } from './rewrites';

type Finding = NameFinding & { check: 'unknown-name' };

const leadingNames = oncePer((scope: Scope) => scope.list(true));
const enumsIn = oncePer((scope: Scope) => leadingNames(scope).filter(({ kind }) => kind === 'enum'));

/** The name with its global in front, where this file needs that. */
function reachable(written: string, scope: Scope, isCall = false): string {
  const name = written.replace('()', '');
  const meaning = scope.find(name, isCall || name !== written);
  return meaning.source === 'needs_using' ? `${meaning.autoloads[0]}.${written}` : written;
}

function describeOldEmit({ where, code }: Finding, call: CallNode, signal: string, scope: Scope): Description {
  const message = 'The addon has no "emit" call. A signal is sent with its own ".emit()".';
  if (!isIdentifier(signal)) return { message, fixes: [] };
  const callee = `${reachable(signal, scope)}.emit`;
  const edit = replacement({ start: call.start, end: call.args[1]?.start ?? call.args[0].end }, `${callee}(`);
  return { message, fixes: [lineFix(where, `Change to ${quote(`${callee}()`)}`, shifted(edit, code.start))] };
}

/** `CALM` for `Mood.CALM`. */
function asEnumValue(name: string, scope: Scope): string | undefined {
  const holder = enumsIn(scope).find(({ type }) => type.member(name)?.kind === 'constant');
  return holder && `${reachable(holder.name, scope)}.${name}`;
}

function lackOf({ name, node }: Finding, { names }: HandlerContext): string {
  if (isGDScriptCall(node)) return `Dialogue cannot call GDScript's ${quote(name)}.`;
  if (engineType(name)) return `Dialogue cannot reach Godot's ${quote(name)}.`;
  return `${quote(name)} is not ${names.game ? "in the game's scripts or" : 'declared'} in Game State.`;
}

export const unknownName: Handler<Finding> = {
  code: 'unknown_member',
  subject: ({ name }) => name,
  describe(finding, context) {
    const { where, span, name, node } = finding;
    const { scope } = context;
    const signal = oldEmitOf(node);
    if (node.kind === 'call' && signal !== undefined) return describeOldEmit(finding, node, signal, scope);
    const near = likeliestOf(leadingNames(scope), finding, context);
    const meant = asEnumValue(name, scope) ?? (near && reachable(near, scope, node.kind === 'call'));
    const changes = meant ? [meant] : [];
    return {
      message: lackOf(finding, context) + didYouMean(changes),
      fixes: [
        ...lengthFixes(finding, context),
        ...changes.map((text) => changeFix(where, span, text)),
        ...quotingFixes(finding, context),
        ...declareFixes(finding, context),
      ],
    };
  },
};
