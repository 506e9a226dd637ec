import { engineType, HEX_COLOUR } from '@/lib/godot/engine';
import { findDeclaration } from '@/lib/godot/notation';
import { pascalCase } from '@/lib/godot/reserved';
import type { GodotType } from '@/lib/godot/types';
import { floatLiteral, intLiteral, refuse, textLiteral, type Literal } from './scalars';

/** How many numbers each type can be made from, in both languages. */
const COMPONENT_COUNTS = new Map([
  ...[2, 3, 4].flatMap((count) => [`Vector${count}`, `Vector${count}i`].map((name) => [name, [count]] as const)),
  ...['Rect2', 'Rect2i', 'Quaternion', 'Plane'].map((name) => [name, [4]] as const),
  ['Color', [3, 4]],
] as [string, number[]][]);

export function fromComponents({ base, csharp }: GodotType, numbers: readonly number[]): Literal {
  const counts = COMPONENT_COUNTS.get(base) ?? refuse(`The stub cannot write a ${base} from its parts.`);
  if (!counts.includes(numbers.length)) refuse(`A ${base} takes ${counts.join(' or ')} numbers.`);
  const parts = numbers.map((number) => (base.endsWith('i') ? intLiteral(number) : floatLiteral(number, 'float')));
  return {
    gdscript: `${base}(${parts.map((part) => part.gdscript).join(', ')})`,
    csharp: `new ${csharp}(${parts.map((part) => part.csharp).join(', ')})`,
  };
}

function hasConstant(base: string, name: string): boolean {
  const declared = findDeclaration(engineType(base)?.members ?? '', name);
  return declared?.kind === 'constant' && declared.type === base;
}

const csharpConstant = (name: string): string =>
  pascalCase(name.replace(/^M(?:IN|AX)$/, '$&_VALUE')).replace(/(?<=^Plane)../, (axes) => axes.toUpperCase());

/** `Vector2.DOWN`, `Color.WHITE`. A member could hide a bare `Colors` in C#, so the namespace is written out. */
export function fromConstant({ base, csharp }: GodotType, name: string): Literal {
  if (!hasConstant(base, name)) refuse(`Godot has no ${base} named ${base}.${name}.`);
  return {
    gdscript: `${base}.${name}`,
    csharp: `Godot.${base === 'Color' ? 'Colors' : csharp}.${csharpConstant(name)}`,
  };
}

/** `"#ff8800"` or `"red"`. */
export function colourFromText(colour: GodotType, text: string): Literal {
  if (!HEX_COLOUR.test(text)) return fromConstant(colour, text.toUpperCase().replaceAll(' ', '_'));
  const code = textLiteral(text).gdscript;
  return { gdscript: `Color(${code})`, csharp: `new Color(${code})` };
}
