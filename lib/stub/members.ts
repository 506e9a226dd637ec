import { findType, isVoid, nearestType, type GodotType } from '@/lib/godot/types';
import type { MemberKind, StateMember } from '@/lib/model/records';
import { readLiteral } from './literals';
import type { Literal } from './scalars';

export interface StubParam {
  name: string;
  type: GodotType;
  /** Makes it optional. */
  fallback?: Literal;
}

/** A member with everything the writer typed made safe to write as code or as a comment. */
export interface StubMember {
  kind: MemberKind;
  name: string;
  /** Null for a signal, and for a method that returns nothing. */
  type: GodotType | null;
  params: StubParam[];
  /** A property's first value. */
  initial?: Literal;
  doc: string;
  /** What could not be written as code. */
  notes: string[];
}

const oneLine = (text: string): string => text.replace(/[\s\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu, ' ').trim();

export function prepareMember(member: StateMember): StubMember {
  const notes: string[] = [];
  const typeOf = (written: string, label: string): GodotType => {
    if (written.trim() !== '' && !findType(written)) notes.push(`${label}: ${oneLine(written)}`);
    return nearestType(written);
  };
  const valueOf = (written: string | null, type: GodotType, label: string): Literal => {
    const literal = written ? readLiteral(written, type).literal : undefined;
    if (written && !literal) notes.push(`${label}: ${oneLine(written)}`);
    return literal ?? type.zero;
  };
  const { kind, name } = member;
  const common = { kind, name, doc: oneLine(member.doc), notes };
  if (kind === 'property') {
    const type = typeOf(member.type, 'Declared type');
    return { ...common, type, params: [], initial: valueOf(member.defaultValue, type, 'Declared default') };
  }
  const returns = kind === 'method' && member.type.trim() !== '' && !isVoid(member.type);
  return {
    ...common,
    type: returns ? typeOf(member.type, 'Declared type') : null,
    params: member.params.map(({ name, type: written, defaultValue }) => {
      const type = typeOf(written, `Type of ${name}`);
      const isOptional = kind === 'method' && defaultValue !== undefined;
      return { name, type, fallback: isOptional ? valueOf(defaultValue, type, `Default of ${name}`) : undefined };
    }),
  };
}
