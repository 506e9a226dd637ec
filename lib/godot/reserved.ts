import { words } from '@/lib/text/words';
import engine from './engine-classes.json';
import { NODE_MEMBERS } from './names';

/** A script that extends `Node` does not compile, or overrides the engine, if it declares one of these. */
export const RESERVED_BY_NODE: ReadonlySet<string> = new Set([
  ...NODE_MEMBERS,
  ...engine.nodeConstants,
  ...engine.nodeCallbacks,
  // The engine's own list of callbacks leaves out those of Object.
  ...words('_init _static_init _notification _get _set _get_property_list _to_string _validate_property script'),
  ...words('_property_can_revert _property_get_revert _iter_init _iter_next _iter_get'),
]);
