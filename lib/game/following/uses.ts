import { oncePer } from '@/lib/collections';
import type { Pausing } from '@/lib/pausing';
import type { World } from './follower';
import type { Routine, SearchedScript } from './routines';
import { nameIn, plainName, type Call, type Expression, type Name } from './syntax';

/* The places that may call a method or assign to a property, found by its name alone. */

export interface Use<Node = Name | Call> {
  node: Node;
  routine: Routine;
}

export interface Caller extends Use<Call> {
  /** It sends a signal to which the method is connected. */
  isSignal?: boolean;
}

const ENDS_WORD = /(?!\w)/y;
const IS_SET = /[ \t]*\+?=[^=]/y;
const IS_ADDED_TO = /\[|\.\w+[ \t]*(?:\(|=[^=])/y;

export function* callsNamed(name: string, { routines }: World, word = name): Pausing<Use<Call>[]> {
  const callers = yield* routines.mentioning(word, ENDS_WORD);
  return callers.flatMap((routine) =>
    routine.body.calls.flatMap((node) => (node.name === name ? { node, routine } : [])),
  );
}

/** The signals that a script or a scene connects to a method of this name. */
function* signalsTo(name: string, { routines, instances }: World): Pausing<Set<string>> {
  const signals = new Set<string>();
  for (const { body } of yield* routines.mentioning(name, ENDS_WORD)) {
    for (const { name: called, receiver, args } of body.calls) {
      const at = plainName(called) === 'connect' ? args.findIndex(({ value }) => nameIn(value) === name) : -1;
      if (at >= 0) signals.add(nameIn(at === 0 ? receiver : args[0].value) ?? '');
    }
  }
  for (const { connections } of instances.scenes.values())
    for (const signal of connections.get(name) ?? []) signals.add(signal);
  return signals;
}

export function* callsOf(method: Routine, world: World): Pausing<Caller[]> {
  const { name } = method.member!;
  if (name === '_init') return method.owner.name ? yield* callsNamed('new', world, method.owner.name) : [];
  let calls = yield* callsNamed(name, world);
  for (const signal of yield* signalsTo(name, world))
    calls = calls.concat((yield* callsNamed(signal, world)).map((use) => ({ ...use, isSignal: true })));
  return calls;
}

/** What a call passes for a parameter. Undefined when it cannot be a call of this method. */
export function argumentFor(
  name: string,
  method: Routine,
  { args, isBound }: Call,
): Expression | 'default' | undefined {
  const { params = [] } = method.member!;
  const lacking = Math.max(0, params.filter(({ defaultValue }) => defaultValue === undefined).length - args.length);
  if (args.length > params.length || (lacking > 0 && !isBound)) return undefined;
  const placed = args[params.findIndex((param) => param.name === name) - lacking];
  return (args.find(({ key }) => nameIn(key) === name) ?? (placed?.key ? undefined : placed))?.value ?? 'default';
}

export function* assignmentsTo(
  property: Routine,
  effect: 'sets' | 'adds',
  { routines }: World,
  scripts?: readonly SearchedScript[],
): Pausing<(Use<Name> & { value: Expression })[]> {
  const { name } = property.member!;
  const assigners = yield* routines.mentioning(name, effect === 'sets' ? IS_SET : IS_ADDED_TO, scripts);
  // Its own setter only passes on what is assigned elsewhere.
  return assigners.flatMap((routine) => {
    const own = routine === property ? [] : routine.body.assignments.filter(({ target }) => target.name === name);
    const isHidden =
      own.some((each) => each.effect === 'declares') || routine.member?.params?.some((each) => each.name === name);
    const meant = own.filter((each) => each.effect === effect && (each.target.receiver || !isHidden));
    return meant.map(({ target, value }) => ({ node: target, routine, value }));
  });
}

/** The addon starts a balloon by a method of this name. */
export const isBalloonStart = ({ member, script }: Routine): boolean =>
  plainName(member!.name) === 'start' &&
  (script.words.has('get_next_dialogue_line') || script.words.has('GetNextDialogueLine'));

const looksAtCues = oncePer(({ text }: SearchedScript) => /[."](?:get_?)?(?:titles|cues)\b/i.test(text));

/** A script that looks at a file's cues may well start only those that it finds. */
export const testsForCues = ({ script }: Routine): boolean => looksAtCues(script);
