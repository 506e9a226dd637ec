import type { Declaration, DeclaredParam } from '@/lib/game/game';

/*
 * A class's members as one string, which costs nothing until a name is looked for in it. Each follows a space:
 *   name:Type   NAME=Type   signal!(a:Type)   method(a:Type,optional?:Type,...)Returned
 */

const ENTRY = / (\w+)(?:([:=])(\S*)|(!?)\((\S*)\)(\S*))/y;

function readParam(written: string): DeclaredParam {
  const [name, type] = written.split(':');
  return name.endsWith('?') ? { name: name.slice(0, -1), type, defaultValue: '' } : { name, type };
}

function readEntry([, name, sign, type, bang, list, returned]: RegExpExecArray): Declaration {
  if (sign) return { kind: sign === ':' ? 'property' : 'constant', name, type };
  const written = list === '' ? [] : list.split(',');
  const isVariadic = list.endsWith('...');
  const params = (isVariadic ? written.slice(0, -1) : written).map(readParam);
  return { kind: bang ? 'signal' : 'method', name, type: returned, params, isVariadic };
}

export function findDeclaration(members: string, name: string): Declaration | undefined {
  const start = ` ${name}`;
  for (let at = members.indexOf(start); at >= 0; at = members.indexOf(start, at + 1)) {
    ENTRY.lastIndex = at;
    const entry = ENTRY.exec(members);
    if (entry?.[1] === name) return readEntry(entry);
  }
  return undefined;
}

export const listDeclarations = (members: string): Declaration[] =>
  [...members.matchAll(new RegExp(ENTRY.source, 'g'))].map(readEntry);
