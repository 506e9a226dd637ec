import type { Pausing } from '@/lib/pausing';
import type { Follower } from './world';
import type { Routine } from './routines';
import { HOLE, nameIn, plainName, type Call, type Expression } from './syntax';
import { testsForCues } from './uses';
import { isUnsure, NONE, PERHAPS, under, type Value, type Values } from './values';

/** One call of the addon, with one of the files that may reach it, and the cues and states that go with that file. */
export interface Run {
  routine: Routine;
  file: Value;
  /** From the game's root, with a `HOLE` for each part that is worked out. Missing when there is no file. */
  path?: string;
  cues: Values;
  states: Values;
  /** The addon adds a balloon, which adds states of its own. */
  hasBalloon: boolean;
}

const STARTING_CALLS = [
  'show_dialogue_balloon',
  'show_example_dialogue_balloon',
  'show_dialogue_balloon_scene',
  'get_next_dialogue_line',
].flatMap(withCSharpName);

export function withCSharpName(name: string): string[] {
  return [name, name.replace(/(?:^|_)(.)/g, (_, letter: string) => letter.toUpperCase())];
}

/** `DialogueManager`, a variable named after it, or `Engine.get_singleton("DialogueManager")`. */
const isAddon = (receiver: Expression | undefined): boolean =>
  /dialogue_?manager/i.test(nameIn(receiver?.kind === 'call' ? receiver.args[0]?.value : receiver) ?? '');

/** The file, the cue and the states. Empty for a method of the game's own that has the same name. */
function argumentsOf({ name, receiver, args }: Call, follower: Follower): (Expression | undefined)[] {
  if (!isAddon(receiver) && follower.routines.named(name).length > 0) return [];
  const all = args.flatMap(({ key, value }) => (key ? [] : value));
  const named = (pattern: RegExp): Expression | undefined =>
    args.find(({ key }) => pattern.test(nameIn(key) ?? ''))?.value;
  const plain = plainName(name);
  const isOnFile = plain.startsWith('get') && !isAddon(receiver);
  const [file, cue, states] = isOnFile ? [receiver, ...all] : all.slice(plain.endsWith('scene') ? 1 : 0);
  return [file ?? named(/Resource$/), cue ?? named(/^key$/), states ?? named(/States$/)];
}

export function pathOf({ thing }: Value, follower: Follower): string | undefined {
  if (thing.kind !== 'text') return thing.kind === 'unknown' ? HOLE : undefined;
  const path = follower.paths.locate(thing.text);
  return path.endsWith('.dialogue') || path.endsWith(HOLE) ? path : undefined;
}

export function* findRuns(follower: Follower): Pausing<Run[]> {
  const runs: Run[] = [];
  for (const name of STARTING_CALLS) {
    for (const { node, routine } of yield* follower.uses.callsNamed(name)) {
      const [fileArgument, cue, passed] = argumentsOf(node, follower);
      if (!fileArgument) continue;
      const files = yield* follower.valuesOf(fileArgument, routine);
      const written = cue ? yield* follower.valuesOf(cue, routine) : NONE;
      // A balloon asks for each further line by its id, which starts nothing.
      const isForNextLine = cue?.kind === 'name' && /^(?:next)?id$/.test(plainName(cue.name));
      const asked = isForNextLine ? written.filter((value) => !isUnsure(value)) : written;
      const allCues = testsForCues(routine) ? under(PERHAPS, asked) : asked;
      const states = passed ? yield* follower.valuesOf(passed, routine) : NONE;
      const hasBalloon = /^show/i.test(name);
      for (const file of files) {
        const [path, cues] = [pathOf(file, follower), under(file, allCues)];
        if (!path || cues.length > 0 || !isForNextLine)
          runs.push({ routine, file, path, cues, states: under(file, states), hasBalloon });
        yield;
      }
    }
  }
  return runs;
}

/** The files that a path with holes in it may be. */
export function filesMatching(path: string, all: readonly string[]): readonly string[] {
  if (!path.includes(HOLE)) return [path];
  const parts = path.split(HOLE);
  return all.filter((file) => {
    let at = 0;
    const holdsAll = parts.every((part) => (at = file.indexOf(part, at)) >= 0);
    return holdsAll && file.startsWith(parts[0]) && file.endsWith(parts[parts.length - 1]);
  });
}
