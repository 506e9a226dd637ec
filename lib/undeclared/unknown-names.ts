import type { Type } from '@/lib/game';
import type { Script } from '@/lib/project';
import { isIdentifier, type Line } from '@/lib/script';
import {
  isKnown,
  isReachable,
  isWordOperator,
  subjectOf,
  typeCode,
  type CodeContext,
  type Dotted,
  type Typed,
  type TypedCall,
  type TypedName,
} from '@/lib/typing';
import { soundCodeIn, type CodeInFile } from './code-index';

/** A name in code that the game does not find, or the name in a `using` line that is no autoload's. */
export type UnknownName = { name: string } & (
  | { kind: 'leading' | 'needs-using'; part: TypedName | TypedCall }
  | { kind: 'member'; part: Dotted }
  /** What stands before its dot has no known type, and nothing in the game has the name. */
  | { kind: 'untyped'; part: Dotted }
  | { kind: 'using'; part?: undefined }
);

/** Its place in a file. The spans of its `part` count from `offset`. */
export type UnknownUse = UnknownName & { line: number; offset: number };

export const isUnknownLeading = ({ meaning, node }: TypedName | TypedCall): boolean =>
  meaning!.source === 'unknown' && !isWordOperator(node.name.text);

export const isUnknownMember = ({ member, node, owner: { type } }: Dotted): boolean =>
  !member && isReachable(type) && !type.isOpen(node.kind === 'call');

export const isUnknownUsing = ({ kind, name }: Line, { names }: CodeContext): boolean =>
  kind === 'using' && !names.isEmpty && isIdentifier(name) && !names.isAutoload(name);

/** Of no known type, or an object that may have any of the game's scripts. One whose own script was not read is neither. */
const mayBeAnything = (type: Type): boolean =>
  !isKnown(type) || (type.base === 'Object' && type.layers.every(({ open, isGuess }) => isGuess || !open));

const isDotted = (part: TypedName | TypedCall): part is Dotted => part.owner !== undefined;

function asUnknown(part: Typed, { names }: CodeContext): UnknownName | undefined {
  if (part.kind !== 'name' && part.kind !== 'call') return undefined;
  const name = part.node.name.text;
  if (!isDotted(part)) {
    if (part.meaning!.source === 'needs_using') return { kind: 'needs-using', name, part };
    return isUnknownLeading(part) ? { kind: 'leading', name, part } : undefined;
  }
  if (isUnknownMember(part)) return { kind: 'member', name, part };
  const isUntyped = !part.member && mayBeAnything(part.owner.type) && names.standsNowhere(name);
  return isUntyped ? { kind: 'untyped', name, part } : undefined;
}

/** The unknown names in one expression. What follows one after a dot is left out, as is what follows a member of an unread script. */
export function unknownNamesAt({ part, node, code }: CodeInFile, context: CodeContext): UnknownUse[] {
  const place = { line: part.firstLine + node.index, offset: part.offset + node.offset + code.start };
  const lost = new Set<Typed>();
  return typeCode(code, context, subjectOf(node, context)).flatMap((each) => {
    const isLost = each.owner !== undefined && lost.has(each.owner);
    const unknown = isLost ? undefined : asUnknown(each, context);
    const isInUnreadScript = !each.member && each.owner?.type.base === 'Object' && !mayBeAnything(each.owner.type);
    if (isLost || isInUnreadScript || (unknown && unknown.kind !== 'needs-using')) lost.add(each);
    return unknown ? { ...unknown, ...place } : [];
  });
}

/** Every use of an unknown name in one file. It also yields `undefined`, which lets its caller pause. */
export function* unknownNamesIn(script: Script, context: CodeContext): Generator<UnknownUse | undefined> {
  for (const part of script.parts) {
    for (const { line, index, offset } of part.section.directives)
      if (isUnknownUsing(line, context))
        yield { kind: 'using', name: line.name, line: part.firstLine + index, offset: part.offset + offset };
    for (const place of soundCodeIn(part)) yield* [...unknownNamesAt(place, context), undefined];
  }
}
