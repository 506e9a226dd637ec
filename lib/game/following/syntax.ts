/* As much of GDScript and C# as it takes to follow a value. Both read into the same few forms. */

/** Stands in a text for a part that is worked out as the game runs. */
export const HOLE = '\0';

/** `at` orders it among its routine's assignments. With no receiver, it is a variable or a member of `self`. */
export interface Name {
  kind: 'name';
  name: string;
  receiver?: Expression;
  at: number;
}

/** `talk.call(a)`, `call("talk", a)` and `talk.emit(a)` are all read as `talk(a)`. */
export interface Call extends Omit<Name, 'kind'> {
  kind: 'call';
  args: Entry[];
  /** `talk.bind(a)`, whose arguments come after any others. */
  isBound?: boolean;
}

/** An item of a list, a dictionary or a call. */
export interface Entry {
  key?: Expression;
  value: Expression;
}

export type Expression =
  | Name
  | Call
  | { kind: 'self' | 'none' | 'unknown' }
  | { kind: 'text'; text: string }
  | { kind: 'collection'; entries: Entry[] }
  | { kind: 'element'; receiver: Expression; key: Expression }
  | { kind: 'either' | 'sum' | 'format'; left: Expression; right: Expression };

export interface Assignment {
  target: Name;
  value: Expression;
  at: number;
  /** Whatever stands between `at` and its end can only run after it. */
  block: { end: number };
  /** `declares` a local variable, `sets` a variable, or `adds` to the collection that it holds. */
  effect: 'declares' | 'sets' | 'adds';
}

/** What a method or a property's declaration does, wherever in it that stands. */
export interface Body {
  calls: Call[];
  assignments: Assignment[];
  /** What a method returns, or a property starts as. */
  results: Expression[];
  defaults: Map<string, Expression>;
  texts: string[];
}

export const UNKNOWN: Expression = { kind: 'unknown' };

/** The same for `get_node` and for C#'s `GetNode`. */
export const plainName = (name: string): string => name.replaceAll('_', '').toLowerCase();

/** The member that `"talk"`, `talk` or `MethodName.Talk` stands for. */
export const nameIn = (expression: Expression | undefined): string | undefined =>
  expression?.kind === 'text' ? expression.text : expression?.kind === 'name' ? expression.name : undefined;
