import { VARIANT, type GodotType } from '@/lib/godot/types';
import { tokenise, type ExpressionToken } from '@/lib/script';

/** One value, written for each stub language. */
export interface Literal {
  gdscript: string;
  csharp: string;
}

const TEXT_TYPES = ['String', 'StringName', 'NodePath'];
const COMPONENT_COUNTS: Record<string, number[]> = {
  Vector2: [2],
  Vector2i: [2],
  Vector3: [3],
  Vector3i: [3],
  Vector4: [4],
  Vector4i: [4],
  Color: [3, 4],
};
const MAX_INT = 2 ** 31 - 1;
const MAX_LENGTH = 1000;

const same = (text: string): Literal => ({ gdscript: text, csharp: text });

/** Line separators and direction marks would end the line in C#, or be refused by GDScript. */
function textLiteral(text: string): Literal {
  const escape = (character: string): string => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return same(JSON.stringify(text).replace(/[\u0085\u200e\u200f\u2028-\u202e\u2066-\u2069]/g, escape));
}

/** Reads a literal token by token and writes it anew, so that nothing the writer typed reaches the stub as code. */
class LiteralReader {
  private at = 0;

  constructor(private readonly tokens: readonly ExpressionToken[]) {}

  whole(type: GodotType): Literal | null {
    const literal = this.value(type);
    return this.at === this.tokens.length ? literal : null;
  }

  private take(type: string): boolean {
    return this.tokens[this.at]?.type === type && ++this.at > 0;
  }

  private list<Item>(closer: string, readItem: () => Item | null): Item[] | null {
    const items: Item[] = [];
    while (!this.take(closer)) {
      const item = items.length === 0 || this.take(',') ? readItem() : null;
      if (item === null) return null;
      items.push(item);
    }
    return items;
  }

  private value(type: GodotType): Literal | null {
    const token: ExpressionToken | undefined = this.tokens[this.at++];
    const fits = (...bases: string[]): boolean => type === VARIANT || bases.includes(type.base);
    switch (token?.type) {
      case 'number': {
        const number = Number(token.text);
        if (!token.text.includes('.') && Math.abs(number) <= MAX_INT && fits('int')) return same(String(number));
        return fits('float') && Math.abs(number) < 1e21
          ? same(Number.isInteger(number) ? number.toFixed(1) : String(number))
          : null;
      }
      case 'string':
        return fits(...TEXT_TYPES) ? textLiteral(token.text.replace(/^&/, '').slice(1, -1)) : null;
      case 'name':
        if (token.text === 'null') return type.zero.gdscript === 'null' ? type.zero : null;
        return /^(?:true|false)$/i.test(token.text) && fits('bool') ? same(token.text.toLowerCase()) : null;
      case '[':
        return fits('Array') ? this.array(type) : null;
      case '{':
        return fits('Dictionary') ? this.dictionary(type) : null;
      case 'call':
        return fits(token.text) ? this.components(token.text) : null;
      default:
        return null;
    }
  }

  private array(type: GodotType): Literal | null {
    const items = this.list(']', () => this.value(type.elements[0] ?? VARIANT));
    if (!items) return null;
    const name = type === VARIANT ? 'Godot.Collections.Array' : type.csharp;
    return {
      gdscript: `[${items.map((item) => item.gdscript).join(', ')}]`,
      csharp: `new ${name} { ${items.map((item) => item.csharp).join(', ')} }`.replace('{  }', '{ }'),
    };
  }

  private dictionary(type: GodotType): Literal | null {
    const pairs = this.list('}', (): [Literal, Literal] | null => {
      const key = this.value(type.elements[0] ?? VARIANT);
      const value = key && this.take(':') ? this.value(type.elements[1] ?? VARIANT) : null;
      return key && value && [key, value];
    });
    if (!pairs || new Set(pairs.map(([key]) => key.gdscript)).size < pairs.length) return null;
    const name = type === VARIANT ? 'Godot.Collections.Dictionary' : type.csharp;
    return {
      gdscript: `{${pairs.map(([key, value]) => `${key.gdscript}: ${value.gdscript}`).join(', ')}}`,
      csharp: `new ${name} {${pairs.map(([key, value]) => ` { ${key.csharp}, ${value.csharp} }`).join(',')} }`,
    };
  }

  private components(name: string): Literal | null {
    const isWhole = name.endsWith('i');
    const numbers = this.list(')', () => {
      const number = this.take('number') ? Number(this.tokens[this.at - 1].text) : NaN;
      return Math.abs(number) <= MAX_INT && (!isWhole || Number.isInteger(number)) ? number : null;
    });
    if (!numbers || !Object.hasOwn(COMPONENT_COUNTS, name) || !COMPONENT_COUNTS[name].includes(numbers.length))
      return null;
    const csharp = numbers.map((number) => (isWhole ? number : `${number}f`)).join(', ');
    return { gdscript: `${name}(${numbers.join(', ')})`, csharp: `new ${name.replace(/i$/, 'I')}(${csharp})` };
  }
}

/** Null when the text is not a value of that type. For a text type, words without quotes are the text itself. */
export function readLiteral(written: string, type: GodotType): Literal | null {
  if (written.length > MAX_LENGTH) return null;
  const isText = TEXT_TYPES.includes(type.base);
  const straightened = written.trim().replace(/^“([^]*)”$/, '"$1"');
  return new LiteralReader(tokenise(straightened)).whole(type) ?? (isText ? textLiteral(written) : null);
}
