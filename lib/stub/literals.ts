import { findType, VARIANT, type GodotType } from '@/lib/godot/types';
import { UserError } from '@/lib/model/user-error';
import {
  fits,
  floatLiteral,
  intLiteral,
  NAMED_NUMBERS,
  readNumeral,
  readQuoted,
  refuse,
  refuseType,
  same,
  TEXT_TYPES,
  textLiteral,
  type Literal,
  type Numeral,
} from './scalars';
import { colourFromText, fromComponents, fromConstant } from './structs';
import { tokensOf, type Token } from './tokens';

const MAX_LENGTH = 1000;
const QUOTE = /^[&^]?["'“„‘]/;
const LOOKS_LIKE_CODE = /^(?:null|[\w.]+\([^]*\)|[A-Z]\w*\.[A-Z][A-Z\d_]+)$/;
const ONLY_VALUES = 'The stub can only write a plain value here, not a sum, a call or a name from the game.';

const listOf = (items: readonly Literal[], language: keyof Literal): string =>
  items.map((item) => item[language]).join(', ');

const initialiser = ({ csharp }: GodotType, items: string): string => `new ${csharp} { ${items && `${items} `}}`;

/** Reads a value token by token and writes it anew, so that nothing the writer typed reaches the stub as code. */
class LiteralReader {
  private at = 0;

  constructor(private readonly tokens: readonly Token[]) {}

  whole(type: GodotType): Literal {
    const literal = this.value(type);
    return this.at === this.tokens.length ? literal : refuse(ONLY_VALUES);
  }

  private peek(ahead = 0): Token | undefined {
    return this.tokens[this.at + ahead];
  }

  private next(): Token {
    return this.tokens[this.at++] ?? refuse('This value ends too soon. Is a closing bracket missing?');
  }

  private take(symbol: string): boolean {
    return this.peek()?.text === symbol && ++this.at > 0;
  }

  private list<Item>(closer: string, readItem: () => Item): Item[] {
    const items: Item[] = [];
    while (!this.take(closer)) {
      items.push(readItem());
      if (!this.take(',') && this.peek()?.text !== closer) refuse(`A comma or "${closer}" is missing.`);
    }
    return items;
  }

  private numeral(): Numeral | undefined {
    const sign = this.peek()?.text;
    const skip = Number(sign === '-' || sign === '+');
    const token = this.peek(skip);
    if (!token || (token.type !== 'number' && !NAMED_NUMBERS.has(token.text))) return undefined;
    this.at += skip + 1;
    return readNumeral(token.text, sign === '-' ? -1 : 1);
  }

  private value(type: GodotType): Literal {
    const numeral = this.numeral();
    if (numeral) {
      if (type.base === 'int' || (type === VARIANT && numeral.isInt)) return intLiteral(numeral.value);
      return fits(type, 'float') ? floatLiteral(numeral.value, 'double') : refuseType(type);
    }
    const token = this.next();
    if (token.type === 'text') return this.text(token.text, type);
    if (token.type === 'name') return this.named(token.text, type);
    if (token.text === '[') return this.array(type);
    if (token.text === '{') return this.dictionary(type);
    return refuse(QUOTE.test(token.text) ? 'This text has no closing quote.' : ONLY_VALUES);
  }

  private text(token: string, type: GodotType): Literal {
    const { text, base } = readQuoted(token);
    if (type.base === 'Color') return colourFromText(type, text);
    return fits(type, ...TEXT_TYPES) ? textLiteral(text, type === VARIANT ? base : type.base) : refuseType(type);
  }

  private named(name: string, type: GodotType): Literal {
    if (name === 'null') return type.zero.gdscript === 'null' ? type.zero : refuseType(type);
    if (/^(?:true|false)$/i.test(name)) return fits(type, 'bool') ? same(name.toLowerCase()) : refuseType(type);
    const isConstant = this.take('.');
    if (!isConstant && !this.take('('))
      return fits(type, ...TEXT_TYPES) ? refuse(`Put text in quotes: "${name}".`) : refuseType(type);
    const own = findType(name);
    if (own?.base !== name || own.zero.gdscript === 'null') return refuse(ONLY_VALUES);
    if (!fits(type, name)) return refuseType(type);
    if (!isConstant) return this.constructed(type === VARIANT ? own : type);
    const constant = this.next().text;
    return this.take('(') ? refuse(ONLY_VALUES) : fromConstant(own, constant);
  }

  /** What follows `Type(`. */
  private constructed(type: GodotType): Literal {
    if (this.take(')')) return { ...type.zero, csharp: type.zero.csharp.replace(/^default$/, `$&(${type.csharp})`) };
    if (this.peek()?.type !== 'text' && this.peek()?.text !== '[')
      return fromComponents(
        type,
        this.list(')', () => this.numeral()?.value ?? refuse(ONLY_VALUES)),
      );
    const [literal, extra] = this.list(')', () => this.value(type));
    return extra ? refuse(ONLY_VALUES) : literal;
  }

  private array(expected: GodotType): Literal {
    const packed = /^Packed([A-Z][a-z]+(?:\d(?!\d))?)\d*Array$/.exec(expected.base)?.[1];
    if (!packed && !fits(expected, 'Array')) return refuseType(expected);
    const type = expected === VARIANT ? findType('Array')! : expected;
    const items = this.list(']', () =>
      packed ? this.packedItem(packed, type) : this.value(type.elements[0] ?? VARIANT),
    );
    const gdscript = `[${listOf(items, 'gdscript')}]`;
    return {
      gdscript: packed ? `${type.base}(${gdscript})` : gdscript,
      csharp: initialiser(type, listOf(items, 'csharp')),
    };
  }

  private packedItem(element: string, array: GodotType): Literal {
    if (array.csharp === 'float[]') return floatLiteral(this.numeral()?.value ?? refuseType(array), 'float');
    const item = this.value(findType(element === 'Byte' ? 'int' : element)!);
    const isOverByte = element === 'Byte' && (Number(item.csharp) & 0xff) !== Number(item.csharp);
    return isOverByte ? refuse('A byte runs from 0 to 255.') : item;
  }

  private dictionary(expected: GodotType): Literal {
    if (!fits(expected, 'Dictionary')) return refuseType(expected);
    const type = expected === VARIANT ? findType('Dictionary')! : expected;
    const [keyType = VARIANT, valueType = VARIANT] = type.elements;
    const pairs = this.list('}', () => {
      const isBare = this.peek()?.type === 'name' && this.peek(1)?.text === '=';
      const key = isBare ? this.text(`"${this.next().text}"`, keyType) : this.value(keyType);
      return this.take(':') || this.take('=') ? [key, this.value(valueType)] : refuse('A key needs ":" and a value.');
    });
    if (new Set(pairs.map(([key]) => key.gdscript.replace(/^&/, ''))).size < pairs.length)
      refuse('Two keys are the same.');
    return {
      gdscript: `{${pairs.map(([key, value]) => `${key.gdscript}: ${value.gdscript}`).join(', ')}}`,
      csharp: initialiser(type, pairs.map((pair) => `{ ${listOf(pair, 'csharp')} }`).join(', ')),
    };
  }
}

/** Words without quotes, which a text type takes for the text itself. */
export const isBareText = (written: string, type: GodotType): boolean =>
  TEXT_TYPES.includes(type.base) && !/^r"/.test(written) && !QUOTE.test(written) && !LOOKS_LIKE_CODE.test(written);

function read(written: string, type: GodotType): Literal {
  if (written.length > MAX_LENGTH) refuse(`Use at most ${MAX_LENGTH.toLocaleString('en-US')} characters.`);
  if (isBareText(written, type)) return textLiteral(written, type.base);
  return new LiteralReader(tokensOf(written)).whole(type);
}

/** The value, or why the stub cannot hold it. */
export function readLiteral(written: string, type: GodotType): { literal?: Literal; complaint?: string } {
  try {
    return { literal: read(written.trim(), type) };
  } catch (error) {
    if (error instanceof UserError) return { complaint: error.message };
    throw error;
  }
}
