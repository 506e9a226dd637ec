import { groupBy, keyed, oncePer } from '@/lib/collections';
import { isPauseDue, pausingOncePer, type Pausing } from '@/lib/pausing';
import type { GameClass } from '../game';
import type { Hierarchy } from '../hierarchy';
import type { Scene } from '../reading/scene';
import type { Routine, Routines, SearchedScript } from './routines';
import { nameIn, plainName, type Call, type Expression, type Name } from './syntax';

export interface Use<Node = Name | Call> {
  node: Node;
  routine: Routine;
}

export interface Caller extends Use<Call> {
  /** It sends a signal to which the method is connected. */
  isSignal?: boolean;
}

export interface Assigner extends Use<Name> {
  value: Expression;
}

export type Effect = 'sets' | 'adds';

const ENDS_WORD = /(?!\w)/y;
const FOLLOWS = { sets: /[ \t]*\+?=[^=]/y, adds: /\[|\.\w+[ \t]*(?:\(|=[^=])/y };

export const isOnSelf = ({ receiver }: Name | Call): boolean => (receiver?.kind ?? 'self') === 'self';

/** Those on `self` by their class, and the others under `undefined`. */
const byClass = oncePer((uses: readonly Use[]) =>
  groupBy(uses, ({ node, routine }) => (isOnSelf(node) ? routine.owner : undefined)),
);

/** The places that may call a method or assign to a property, found by its name. */
export class Uses {
  /** One object for each name, under which its answers are kept. */
  private readonly question = keyed((name: string) => ({ name }));

  constructor(
    private readonly routines: Routines,
    private readonly hierarchy: Hierarchy,
    private readonly scenes: ReadonlyMap<string, Scene>,
  ) {}

  callsNamed(name: string): Pausing<Caller[]> {
    return this.calls.pausing(this.question(name));
  }

  /** The same call always gives the same object. */
  readonly callsOf = pausingOncePer((method: Routine) => this.findCallers(method)).pausing;

  *assignmentsTo(property: Routine, effect: Effect): Pausing<Assigner[]> {
    const all = yield* this.assigners[effect].pausing(this.question(property.member!.name));
    // Its own setter only passes on what is assigned elsewhere.
    return this.mayMean(property, all).filter(({ routine }) => routine !== property);
  }

  private *findAssigners(name: string, effect: Effect): Pausing<Assigner[]> {
    return (yield* this.routines.mentioning(name, FOLLOWS[effect])).flatMap((routine) => {
      const own = routine.body.assignments.filter(({ target }) => target.name === name);
      const isHidden =
        own.some((each) => each.effect === 'declares') || routine.member?.params?.some((each) => each.name === name);
      const meant = own.filter((each) => each.effect === effect && (each.target.receiver || !isHidden));
      return meant.map(({ target, value }) => ({ node: target, routine, value }));
    });
  }

  private readonly assigners = {
    sets: pausingOncePer(({ name }: { name: string }) => this.findAssigners(name, 'sets')),
    adds: pausingOncePer(({ name }: { name: string }) => this.findAssigners(name, 'adds')),
  };

  private readonly calls = pausingOncePer(({ name }: { name: string }) => this.findCalls(name, name));

  private readonly signalCalls = pausingOncePer(({ name }: { name: string }) => this.findSignalCalls(name));

  /** Leaves out the uses on `self` in classes that are neither above nor below the member's. */
  private mayMean<Each extends Use>({ owner }: Routine, uses: readonly Each[]): Each[] {
    const { hierarchy } = this;
    const related = new Set<GameClass>([...hierarchy.ancestryOf(owner).classes, ...hierarchy.familyOf(owner)]);
    return [undefined, ...related].flatMap((each) => (byClass(uses).get(each) ?? []) as Each[]);
  }

  private *findCalls(name: string, word: string): Pausing<Caller[]> {
    const calls: Caller[] = [];
    for (const [count, routine] of (yield* this.routines.mentioning(word, ENDS_WORD)).entries()) {
      for (const node of routine.body.calls) if (node.name === name) calls.push({ node, routine });
      if (isPauseDue(count)) yield;
    }
    return calls;
  }

  private *findCallers(method: Routine): Pausing<Caller[]> {
    const { name } = method.member!;
    if (name === '_init') return method.owner.name ? yield* this.findCalls('new', method.owner.name) : [];
    const direct = this.mayMean(method, yield* this.callsNamed(name));
    return direct.concat(yield* this.signalCalls.pausing(this.question(name)));
  }

  /** Where the signals are sent that a script or a scene connects to a method of this name. */
  private *findSignalCalls(name: string): Pausing<Caller[]> {
    const signals = new Set<string>();
    for (const { body } of yield* this.routines.mentioning(name, ENDS_WORD)) {
      for (const { name: called, receiver, args } of body.calls) {
        const at = /^connect$/i.test(called) ? args.findIndex(({ value }) => nameIn(value) === name) : -1;
        if (at >= 0) signals.add(nameIn(at === 0 ? receiver : args[0].value) ?? '');
      }
    }
    for (const { connections } of this.scenes.values()) connections.get(name)?.forEach(signals.add, signals);
    let calls: Caller[] = [];
    for (const signal of signals)
      calls = calls.concat((yield* this.callsNamed(signal)).map((use) => ({ ...use, isSignal: true })));
    return calls;
  }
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

/** The addon starts a balloon by a method of this name. */
export const isBalloonStart = ({ member, script }: Routine): boolean =>
  plainName(member!.name) === 'start' &&
  (script.words.has('get_next_dialogue_line') || script.words.has('GetNextDialogueLine'));

const looksAtCues = oncePer(({ text }: SearchedScript) => /[."](?:get_?)?(?:titles|cues)\b/i.test(text));

/** A script that looks at a file's cues may well start only those that it finds. */
export const testsForCues = ({ script }: Routine): boolean => looksAtCues(script);
