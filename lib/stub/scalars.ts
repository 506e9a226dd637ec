import { VARIANT, type GodotType } from '@/lib/godot/types';
import { UserError } from '@/lib/model/user-error';

/** One value, written for each stub language. */
export interface Literal {
  gdscript: string;
  csharp: string;
}

export const same = (text: string): Literal => ({ gdscript: text, csharp: text });

export function refuse(reason: string): never {
  throw new UserError(reason);
}

export const refuseType = (type: GodotType): never => refuse(`This is not a value of type ${type.gdscript}.`);

export const fits = (type: GodotType, ...bases: readonly string[]): boolean =>
  type === VARIANT || bases.includes(type.base);

const MAX_INT = 2 ** 31 - 1;
const MAX_SINGLE = 3.4e38;

export const NAMED_NUMBERS = new Map([
  ['PI', Math.PI],
  ['TAU', 2 * Math.PI],
  ['INF', Infinity],
  ['NAN', NaN],
]);

export interface Numeral {
  value: number;
  /** GDScript would read it as an int. */
  isInt: boolean;
}

export function readNumeral(text: string, sign: number): Numeral {
  const named = NAMED_NUMBERS.get(text);
  const value = named ?? Number(text.replaceAll('_', ''));
  if (named === undefined && !Number.isFinite(value)) refuse(`${text} is not a number that Godot can hold.`);
  return { value: sign * value, isInt: /^(?:0[xb]|[\d_]+$)/i.test(text) };
}

export function intLiteral(value: number): Literal {
  if (!Number.isInteger(value)) refuse('This is not a whole number, as an int must be.');
  return value > MAX_INT || value < -MAX_INT - 1
    ? refuse(`An int in the stub holds at most ${MAX_INT.toLocaleString('en-US')}.`)
    : same(String(value));
}

/** Vectors and colours are made of C#'s `float`, and all else of its `double`. */
export function floatLiteral(value: number, precision: 'float' | 'double'): Literal {
  if (Number.isNaN(value)) return { gdscript: 'NAN', csharp: `${precision}.NaN` };
  if (value === Infinity) return { gdscript: 'INF', csharp: `${precision}.PositiveInfinity` };
  if (value === -Infinity) return { gdscript: '-INF', csharp: `${precision}.NegativeInfinity` };
  const digits = String(value).replace(/^-?\d{16,}$/, () => value.toExponential());
  if (precision === 'double') return same(/[.e]/.test(digits) ? digits : `${digits}.0`);
  return Math.abs(value) > MAX_SINGLE
    ? refuse('This number is too large.')
    : { gdscript: digits, csharp: `${digits}f` };
}

export const TEXT_TYPES = ['String', 'StringName', 'NodePath'];

const ESCAPES = new Map([...'ntrabfv"\'\\'].map((letter, at) => [letter, '\n\t\r\x07\b\f\v"\'\\'[at]]));

function unescape(sequence: string): string {
  const code = sequence.length > 2 ? parseInt(sequence.slice(2), 16) : NaN;
  if (code <= 0x10ffff) return String.fromCodePoint(code);
  return ESCAPES.get(sequence.slice(1)) ?? refuse(`GDScript has no escape ${sequence}. Write \\\\ for a backslash.`);
}

/** The text that a quoted token stands for, and the type that its prefix gives it. */
export function readQuoted(token: string): { text: string; base: string } {
  const [, prefix, quote] = /^([&^r]?)("""(?=[^]{3})|[^])/i.exec(token)!;
  const inner = token.slice(prefix.length + quote.length, -quote.length);
  const isRaw = prefix.toLowerCase() === 'r';
  const text = isRaw ? inner : inner.replace(/\\(?:u[\dA-Fa-f]{4}|U[\dA-Fa-f]{6}|[^])/g, unescape);
  return { text, base: prefix === '&' ? 'StringName' : prefix === '^' ? 'NodePath' : 'String' };
}

/** Line separators and direction marks would end the line in C#, or be refused by GDScript. */
export function textLiteral(text: string, base = 'String'): Literal {
  if (/[\0\p{Surrogate}]/u.test(text)) refuse("Godot's text cannot hold one of these characters.");
  const escape = (character: string): string => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
  const quoted = JSON.stringify(text).replace(/[\u0085\u200e\u200f\u2028-\u202e\u2066-\u2069]/g, escape);
  if (base === 'String') return same(quoted);
  return { gdscript: (base === 'NodePath' ? '^' : '&') + quoted, csharp: `new ${base}(${quoted})` };
}
