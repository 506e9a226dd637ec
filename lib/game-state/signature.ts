import { HIDDEN_BY_PARAMETER } from '@/lib/godot/reserved';
import { findType, isVoid, nearestType } from '@/lib/godot/types';
import type { MemberKind, Param } from '@/lib/model/records';
import type { Complaint } from '@/lib/model/validation';
import { isBareText, readLiteral } from '@/lib/stub/literals';
import { splitOutside } from '@/lib/stub/tokens';
import { checkCodeName } from './name-rules';

function parseParam(text: string): Param {
  const [declared, ...value] = splitOutside(text, '=');
  const [name, ...type] = declared.split(':');
  const param = { name: name.trim(), type: type.join(':').trim() };
  return value.length > 0 ? { ...param, defaultValue: value.join('=').trim() } : param;
}

/** Reads `item: String, count: int = 1`. */
export const parseParams = (text: string): Param[] =>
  splitOutside(text, ',')
    .filter((part) => part.trim() !== '')
    .map(parseParam);

type ShownParam = Omit<Param, 'defaultValue'> & { defaultValue?: string | null };

/** A game's script may give a parameter a default that was not kept. */
export const formatParams = (params: readonly ShownParam[]): string =>
  params
    .map(({ name, type, defaultValue: value }) =>
      [name, type && `: ${type}`, value === undefined ? '' : ` = ${value || '…'}`].join(''),
    )
    .join(', ');

interface Signed {
  kind: string;
  name: string;
  type: string;
  params?: readonly ShownParam[];
  defaultValue?: string | null;
}

/** `gold: int = 0`, `owns(item: String): bool` */
export function signatureOf({ kind, name, type, params = [], defaultValue }: Signed): string {
  const list = kind === 'method' || kind === 'signal' ? `(${formatParams(params)})` : '';
  const isTyped = kind !== 'signal' && type !== '' && type !== name && !isVoid(type);
  return `${name}${list}${isTyped ? `: ${type}` : ''}${defaultValue ? ` = ${defaultValue}` : ''}`;
}

const TYPE = /^([\p{L}_][\p{L}\p{Nd}_.]*)(?:\[([\p{L}\p{Nd}_., ]+)\])?$/u;
const ELEMENT_COUNTS = new Map([
  ['Array', 1],
  ['Dictionary', 2],
]);

export function checkType(type: string): Complaint {
  if (isVoid(type)) return 'Only a method can be void.';
  const [match, name = '', elements] = TYPE.exec(type) ?? [];
  const isSound = elements ? elements.split(',').length === ELEMENT_COUNTS.get(findType(name)?.base ?? '') : match;
  return type === '' || isSound ? undefined : 'Write a type such as int, String or Array[String].';
}

export const checkReturnType = (type: string): Complaint => (isVoid(type) ? undefined : checkType(type));

/** A default is refused unless the stub can write it with its meaning. */
export const checkDefault = (written: string, type: string): Complaint =>
  written === '' ? undefined : readLiteral(written, nearestType(type)).complaint;

function checkOptional({ type, defaultValue }: Param, previous: Param | undefined, kind: MemberKind): Complaint {
  if (defaultValue === undefined)
    return previous?.defaultValue === undefined ? undefined : 'It needs a default, since the one before has one.';
  if (kind === 'signal') return "A signal's parameters cannot have defaults.";
  // Two stray brackets or apostrophes pair up, and swallow the parameters between them.
  if (defaultValue.includes(',') && isBareText(defaultValue, nearestType(type)))
    return `Its default would be all of ${defaultValue}. Put each text in quotes.`;
  return defaultValue === '' ? 'Write a value after "=".' : checkDefault(defaultValue, type);
}

export function checkParams(text: string, kind: MemberKind): Complaint {
  const params = parseParams(text);
  for (const [index, param] of params.entries()) {
    const { name, type } = param;
    const complaint = checkCodeName(name) ?? checkType(type) ?? checkOptional(param, params[index - 1], kind);
    if (complaint) return `Parameter ${index + 1}: ${complaint}`;
    if (HIDDEN_BY_PARAMETER.includes(name)) return `In C#, a parameter cannot be named "${name}".`;
    if (params.findIndex((other) => other.name === name) < index) return `Two parameters are named "${name}".`;
  }
  return undefined;
}
