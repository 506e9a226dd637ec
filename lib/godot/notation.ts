import type { Declaration, DeclaredParam } from './declaration';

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

/** In a list of words that are parted by spaces. */
export function hasWord(list: string, word: string): boolean {
  for (let at = list.indexOf(word); at >= 0 && word !== ''; at = list.indexOf(word, at + 1))
    if ((list[at - 1] ?? ' ') === ' ' && (list[at + word.length] ?? ' ') === ' ') return true;
  return false;
}

const WORD = /[^ :=!(]*/y;

/** The words of such a list, or the names of a class's members, that have this first letter. */
export function wordsStartingWith(list: string, letter: string): string[] {
  const found: string[] = [];
  const spaced = ` ${list}`;
  for (let at = spaced.indexOf(` ${letter}`); at >= 0; at = spaced.indexOf(` ${letter}`, at + 1)) {
    WORD.lastIndex = at + 1;
    found.push(WORD.exec(spaced)![0]);
  }
  return found;
}
