import { lazily } from '@/lib/collections';
import { words } from '@/lib/text/words';
import { namesOnNode } from './engine';
import { CSHARP_KEYWORDS } from './names';

/** `get_tree` and `GET_TREE` as `GetTree`, which is how Godot spells its names in C#. */
export const pascalCase = (name: string): string =>
  name
    .toLowerCase()
    .replace(/^(_?)([a-z])|_(.)/g, (_, lead = '', first, later) => lead + (first ?? later).toUpperCase());

/** A script that extends `Node` does not compile, or overrides the engine, if it declares one of these. */
export const reservedByNode = lazily(
  () =>
    new Set([
      ...namesOnNode(),
      // The engine's own list of callbacks leaves out those of Object.
      ...words('_init _static_init _notification _get _set _get_property_list _to_string _validate_property'),
      ...words('_property_can_revert _property_get_revert _iter_init _iter_next _iter_get'),
    ]),
);

const csharpNodeNames = lazily(
  () =>
    new Set([
      ...[...reservedByNode()].map(pascalCase),
      ...words('Equals Finalize GetHashCode GetType MemberwiseClone ReferenceEquals Dispose NativeInstance ToSignal'),
      ...words('InstanceFromId IsInstanceIdValid IsInstanceValid GetChildOrNull GetOwnerOrNull GetParentOrNull'),
      // What Godot's source generators add to every class, and the namespace that values are reached through.
      ...words('MethodName PropertyName SignalName GetGodotMethodList GetGodotPropertyList GetGodotSignalList Godot'),
      ...words('GetGodotClassPropertyValue SetGodotClassPropertyValue GetGodotPropertyDefaultValues'),
      ...words('HasGodotClassMethod HasGodotClassSignal InvokeGodotClassMethod RaiseGodotClassSignalCallbacks'),
      ...words('RestoreGodotObjectData SaveGodotObjectData'),
    ]),
);

export const isReservedInCsharp = (name: string): boolean => csharpNodeNames().has(name);

interface Named {
  kind: string;
  name: string;
}

/** A signal's accessors are methods, which another method may share a name with. */
function isTakenBy(owner: Named, { kind, name }: Named): boolean {
  if (owner.kind !== 'signal' || !name.includes(owner.name)) return false;
  const accessors = kind === 'method' ? [] : [`add_${owner.name}`, `remove_${owner.name}`];
  return [`${owner.name}EventHandler`, `backing_${owner.name}`, `EmitSignal${owner.name}`, ...accessors].includes(name);
}

/** In C# a signal takes several names beside its own. */
export const clashInCsharp = (a: Named, b: Named): boolean => isTakenBy(a, b) || isTakenBy(b, a);

/** Godot's generator writes a signal's name without the `@` that frees a keyword. */
export const isKeywordSignal = ({ kind, name }: Named): boolean => kind === 'signal' && CSHARP_KEYWORDS.has(name);

/** A parameter of one of these names would hide what the stub's own code, or the generated code, reaches by it. */
export const HIDDEN_BY_PARAMETER: readonly string[] = ['Godot', 'SignalName'];
