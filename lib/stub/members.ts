import { findType, VARIANT, type GodotType } from '@/lib/godot/types';
import type { MemberKind, StateMember } from '@/lib/model/records';
import type { Complaint } from '@/lib/model/validation';
import { readLiteral, type Literal } from './literals';

/** A member with everything the writer typed made safe to write as code or as a comment. */
export interface StubMember {
  kind: MemberKind;
  name: string;
  /** Null for a signal, and for a method that returns nothing. */
  type: GodotType | null;
  params: { name: string; type: GodotType }[];
  initial: Literal | null;
  doc: string;
  /** What could not be written as code. */
  notes: string[];
}

const oneLine = (text: string): string => text.replace(/[\s\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu, ' ').trim();

export function prepareMember(member: StateMember): StubMember {
  const notes: string[] = [];
  const typeOf = (written: string, label: string): GodotType => {
    const type = findType(written);
    if (!type && written.trim() !== '') notes.push(`${label}: ${oneLine(written)}`);
    return type ?? VARIANT;
  };
  const { kind, name } = member;
  const isVoid = kind === 'signal' || (kind === 'method' && ['', 'void'].includes(member.type.trim().toLowerCase()));
  const type = isVoid ? null : typeOf(member.type, 'Declared type');
  const params =
    kind === 'property'
      ? []
      : member.params.map((param) => ({ name: param.name, type: typeOf(param.type, `Type of ${param.name}`) }));
  const written = kind === 'property' ? member.defaultValue : null;
  const initial = written && type ? readLiteral(written, type) : null;
  if (written && !initial) notes.push(`Declared default: ${oneLine(written)}`);
  return { kind, name, type, params, initial, doc: oneLine(member.doc), notes };
}

export function checkDefault(written: string, typeName: string): Complaint {
  const type = findType(typeName);
  if (written === '' || !type || type.zero.csharp === 'null' || readLiteral(written, type)) return undefined;
  return ['bool', 'int', 'float'].includes(type.base) ? `This is not a value of type ${type.gdscript}.` : undefined;
}
