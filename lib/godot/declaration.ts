export type DeclarationKind = 'property' | 'method' | 'signal' | 'constant' | 'enum' | 'class';

export interface DeclaredParam {
  name: string;
  type: string;
  /** Present when the argument may be left out. */
  defaultValue?: string | null;
}

/** A member as it is written, in a script, the engine's table or the Game State form. */
export interface Declaration {
  kind: DeclarationKind;
  name: string;
  /** As GDScript writes it, or empty. A method's is what it returns, and a class's is that class's id. */
  type: string;
  params?: readonly DeclaredParam[];
  /** Takes any number of arguments after `params`. */
  isVariadic?: boolean;
  isStatic?: boolean;
  /** An enum's. */
  values?: readonly string[];
  doc?: string;
}
