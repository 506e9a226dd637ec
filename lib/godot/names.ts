import { words } from '@/lib/text/words';
import { ENGINE_SINGLETONS, engineDeclarations } from './engine';

/** What every autoload inherits from `Node`. */
export const NODE_MEMBERS: ReadonlySet<string> = new Set(engineDeclarations('Node').map(({ name }) => name));

export const SINGLETONS: ReadonlySet<string> = new Set([...ENGINE_SINGLETONS, 'DialogueManager']);

/** The names that dialogue can use with no declaration. */
export const BUILT_IN_NAMES: ReadonlySet<string> = new Set([
  ...words('true false null self debugger locals PI TAU INF NAN'),
  ...words('str load roll_dice wait debug Load RollDice Wait Debug'),
  ...words('Vector2 Vector2i Vector3 Vector3i Vector4 Vector4i Quaternion Color Callable'),
  ...SINGLETONS,
]);

export const GDSCRIPT_KEYWORDS: ReadonlySet<string> = new Set([
  ...words('and as assert await break breakpoint class class_name const continue elif else enum extends false for'),
  ...words('func if in is match namespace not null or pass preload return self signal static super trait true var'),
  ...words('void when while yield PI TAU INF NAN _'),
]);

export const CSHARP_KEYWORDS: ReadonlySet<string> = new Set([
  ...words('abstract as base bool break byte case catch char checked class const continue decimal default delegate'),
  ...words('do double else enum event explicit extern false finally fixed float for foreach goto if implicit in int'),
  ...words('interface internal is lock long namespace new null object operator out override params private'),
  ...words('protected public readonly ref return sbyte sealed short sizeof stackalloc static string struct switch'),
  ...words('this throw true try typeof uint ulong unchecked unsafe ushort using virtual void volatile while'),
]);
