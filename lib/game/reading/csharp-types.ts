import { words } from '@/lib/text/words';

const SAME_AS: [gdscript: string, csharp: string][] = [
  ['int', 'int uint long ulong short ushort byte sbyte Int32 Int64'],
  ['float', 'float double Single Double'],
  ['String', 'string'],
  ['bool', 'Boolean'],
  ['Object', 'GodotObject'],
  ['PackedStringArray', 'string[]'],
  ['Vector2i', 'Vector2I'],
  ['Vector3i', 'Vector3I'],
  ['Vector4i', 'Vector4I'],
  ['', 'object Object Task'],
];

const RESPELT = new Map(SAME_AS.flatMap(([gdscript, csharp]) => words(csharp).map((name) => [name, gdscript])));

/** A C# type as GDScript would write it. Empty where the two have nothing alike. */
export function toGDScriptType(written: string): string {
  const type = written.replace(/[\s?]|global::|\b(?:Godot|System)\.(?:Collections\.|Threading\.Tasks\.)?/g, '');
  const [, outer, inner] = /^(\w+)<([^<>]*)>$/.exec(type) ?? [];
  if (outer === 'Task') return toGDScriptType(inner);
  if (outer === 'Array') return `Array[${toGDScriptType(inner) || 'Variant'}]`;
  if (outer === 'Dictionary') return outer;
  return RESPELT.get(type) ?? (/[<[(]/.test(type) ? '' : type);
}
