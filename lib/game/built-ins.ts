import { engineSingletons } from '@/lib/godot/engine';
import { findDeclaration } from '@/lib/godot/notation';

/* What the addon adds to Godot, in the form that `lib/godot/notation.ts` reads. */

const vector = (name: string, axes: string, type: string): string =>
  `${name}(${[...axes].map((axis) => `${axis}:${type}`).join(',')})${name}`;

/** The game tries these before any name of its own. */
export const ADDON_CALLS = [
  '',
  'str(value:Variant,...)String',
  'wait(seconds:Variant,...)void Wait(seconds:Variant,...)void debug(...)void Debug(...)void',
  'load(path:String)Variant Load(path:String)Variant roll_dice(sides:int)int RollDice(sides:int)int',
  vector('Vector2', 'xy', 'float'),
  vector('Vector2i', 'xy', 'int'),
  vector('Vector3', 'xyz', 'float'),
  vector('Vector3i', 'xyz', 'int'),
  vector('Vector4', 'xyzw', 'float'),
  vector('Vector4i', 'xyzw', 'int'),
  vector('Quaternion', 'xyzw', 'float'),
  'Color(r?:Variant,g?:float,b?:float,a?:float)Color Callable(object?:Variant,method?:StringName)Callable',
].join(' ');

/** A value type's name gives a value of that type, through which its constants are reached. */
export const ADDON_VALUES = [
  '',
  'true=bool false=bool null=Variant self=Variant debugger=Dictionary locals:Dictionary',
  'PI=float TAU=float INF=float NAN=float',
  'Vector2=Vector2 Vector3=Vector3 Vector4=Vector4 Quaternion=Quaternion Color=Color',
  'Vector2i=Variant Vector3i=Variant Vector4i=Variant',
].join(' ');

const SIZES = ' Count=int Length=int IsEmpty=bool';

/** Properties that it gives to value types, for writers used to C#. */
export const ADDED_PROPERTIES = new Map(
  ['Array', 'PackedStringArray', 'Dictionary', 'String'].map((type) => [type, SIZES]),
);

export const isAddedProperty = (name: string): boolean => findDeclaration(SIZES, name) !== undefined;

export const ADDON_SINGLETON = 'DialogueManager';

export const singletonNames = (): string[] => [...engineSingletons(), ADDON_SINGLETON];

/** Whether dialogue can use the name with no declaration. */
export const isBuiltInName = (name: string): boolean =>
  findDeclaration(ADDON_CALLS + ADDON_VALUES, name) !== undefined || singletonNames().includes(name);
