import { addTo, countLeading, groupBy, keyed } from '@/lib/collections';
import type { Declaration } from '@/lib/godot/declaration';
import { isPauseDue, type Pausing } from '@/lib/pausing';
import type { GameClass } from '../game';
import type { Hierarchy } from '../hierarchy';
import type { ReadScript } from '../reading/declarations';
import { parseBody } from './parser';
import type { Body } from './syntax';

/** The text of one member of a class. Most are never parsed. */
export class Routine {
  private parsed?: Body;

  constructor(
    readonly script: SearchedScript,
    readonly owner: GameClass,
    readonly member: Declaration | undefined,
    readonly start: number,
    private readonly end: number,
  ) {}

  /** The path of the file that it stands in. */
  get from(): string {
    return this.script.path;
  }

  get text(): string {
    return this.script.text.slice(this.start, this.end);
  }

  get body(): Body {
    return (this.parsed ??= parseBody(this.text, this.script.isCSharp, this.member));
  }
}

export interface SearchedScript extends ReadScript {
  path: string;
  words: ReadonlySet<string>;
}

/** Finds the few routines of a game that have to do with a name. */
export class Routines {
  private readonly scriptsByWord = new Map<string, SearchedScript[]>();
  private readonly scriptsByClass = new Map<GameClass | undefined, SearchedScript[]>();

  constructor(private readonly hierarchy: Hierarchy) {}

  *add(script: SearchedScript): Pausing {
    let count = 0;
    for (const word of script.words) {
      addTo(this.scriptsByWord, word, script);
      if (isPauseDue(count++)) yield;
    }
    yield;
    for (const { id } of script.classes) addTo(this.scriptsByClass, this.hierarchy.withId(id), script);
  }

  readonly of = keyed((script: SearchedScript): Routine[] =>
    script.heads.map(({ owner, member, start }) => {
      const end = script.heads[countLeading(script.heads, (head) => head.start <= start)]?.start;
      // The parts of a partial class share its id.
      return new Routine(script, this.hierarchy.withId(owner.id)!, member, start, end ?? script.text.length);
    }),
  );

  scriptsWith(word: string): readonly SearchedScript[] {
    return this.scriptsByWord.get(word) ?? [];
  }

  /** The scripts of a class and of those that it extends. */
  scriptsBehind(owner: GameClass | undefined): SearchedScript[] {
    const classes = owner ? this.hierarchy.ancestryOf(owner).classes : [];
    return classes.flatMap((each) => this.scriptsByClass.get(each) ?? []);
  }

  /** Those in which `text` stands before a match of `follows`, which must be sticky. Each is parsed, with a pause. */
  *mentioning(text: string, follows: RegExp, scripts = this.scriptsWith(text)): Pausing<Routine[]> {
    const found = new Set<Routine>();
    for (const script of scripts) {
      for (let at = script.text.indexOf(text); at >= 0; at = script.text.indexOf(text, at + text.length)) {
        follows.lastIndex = at + text.length;
        if (!follows.test(script.text)) continue;
        const routine = this.of(script)[countLeading(script.heads, ({ start }) => start <= at) - 1];
        if (!routine || found.has(routine) || !routine.body) continue;
        found.add(routine);
        yield;
      }
      yield;
    }
    return [...found];
  }

  private readonly declaredBy = keyed((owner: GameClass) => {
    const routines = (this.scriptsByClass.get(owner) ?? []).flatMap(this.of);
    return groupBy(routines, (routine) => routine.owner === owner && routine.member?.name);
  });

  /** The member that an object of this class has under the name. */
  memberOf(owner: GameClass, name: string): Routine | undefined {
    const declarer = this.hierarchy.ancestryOf(owner).classes.find((each) => this.declaredBy(each).has(name));
    return declarer && this.declaredBy(declarer).get(name)![0];
  }

  /** The members of that name, in any class. */
  readonly named = keyed((name: string): Routine[] =>
    this.scriptsWith(name).flatMap((script) =>
      script.heads.flatMap(({ member }, at) => (member?.name === name ? this.of(script)[at] : [])),
    ),
  );
}
