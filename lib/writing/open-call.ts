import { lineAround } from '@/lib/editing/change';
import { codeSiteAt } from '@/lib/editing/code-site';
import type { Member } from '@/lib/game';
import type { CodeContext } from '@/lib/lint';
import { typeOf } from '@/lib/typing';
import type { ExpressionNode } from '@/lib/script';
import { openBrackets } from './open-brackets';

/** No key waits for a line longer than this to be read again. */
export const MAX_LINE_LENGTH = 2000;

function memberOf(
  receiver: ExpressionNode | null,
  name: string,
  isCall: boolean,
  context: CodeContext,
): Member | undefined {
  return receiver ? typeOf(receiver, context).member(name, isCall) : context.scope.find(name, isCall).member;
}

/** The method that the bracket at `at` calls, or the signal that it emits. */
export function calleeAt(text: string, at: number, context: CodeContext): Member | undefined {
  const site = text[at] === '(' ? codeSiteAt(text, at, context.version) : undefined;
  if (!site?.typed) return undefined;
  const { receiver, typed } = site;
  const emitter =
    typed === 'emit' && receiver?.kind === 'name'
      ? memberOf(receiver.receiver, receiver.name.text, false, context)
      : null;
  if (emitter?.kind === 'signal') return emitter;
  const callee = memberOf(receiver, typed, true, context);
  return callee?.kind === 'method' ? callee : undefined;
}

/** `give(item: String, count?: int)`, cut round the parameter that is being typed. */
export type CallHint = readonly [before: string, current: string, after: string];

function hintFor({ name, params, isVariadic }: Member, position: number): CallHint {
  const shown = params.map(
    (param) =>
      `${param.name}${param.isOptional ? '?' : ''}${param.type.base === 'Variant' ? '' : `: ${param.type.name}`}`,
  );
  if (isVariadic) shown.push('…');
  const at = isVariadic ? Math.min(position, params.length) : position;
  if (at >= shown.length) return [`${name}(${shown.join(', ')}`, '', ')'];
  return [
    `${name}(${[...shown.slice(0, at), ''].join(', ')}`,
    shown[at],
    `${['', ...shown.slice(at + 1)].join(', ')})`,
  ];
}

/** The parameters of the innermost known call that the cursor is in. */
export function callHintAt(text: string, cursor: number, context: CodeContext): CallHint | undefined {
  const lineSoFar = text.slice(lineAround(text, cursor).start, cursor);
  if (lineSoFar.length > MAX_LINE_LENGTH || !lineSoFar.includes('(')) return undefined;
  for (const { at, commas } of openBrackets(lineSoFar, context.version).reverse()) {
    const callee = calleeAt(lineSoFar, at, context);
    if (callee) return hintFor(callee, commas);
  }
  return undefined;
}
