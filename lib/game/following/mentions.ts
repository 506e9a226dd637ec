import type { Pausing } from '@/lib/pausing';
import type { DialogueFile } from '../reading/dialogue';
import type { World } from './follower';
import type { Routine, SearchedScript } from './routines';

/** A place that names a dialogue file, whether or not it was followed from there to the addon. */
export interface Mention {
  from: string;
  path: string;
  /** The words in quotes beside it. */
  words: () => Pausing<readonly string[]>;
  /** A word that is passed straight after it, as a cue would be. */
  nextWord?: string;
}

const ANYTHING = /(?:)/y;
const QUOTED_NEXT = /^["']\)[ \t]*,\s*&?["']([a-z]\w*)["']\s*[,)]/;

export const isDialogue = (path: string): boolean => path.endsWith('.dialogue');

function* textsIn(scripts: readonly SearchedScript[], { routines }: World): Pausing<string[]> {
  const quoting = [
    ...(yield* routines.mentioning('"', ANYTHING, scripts)),
    ...(yield* routines.mentioning("'", ANYTHING, scripts)),
  ];
  return quoting.flatMap(({ body }) => body.texts);
}

const inRoutine = ({ body, from, script, text }: Routine, world: World): Mention[] =>
  body.texts.flatMap((written) => {
    const path = isDialogue(written) || written.startsWith('uid://') ? world.paths.locate(written, from) : '';
    if (!isDialogue(path)) return [];
    const nextWord = QUOTED_NEXT.exec(text.slice(text.indexOf(written) + written.length))?.[1];
    return { from, path, nextWord, words: () => textsIn([script], world) };
  });

export function* findMentions(world: World, dialogue: readonly DialogueFile[]): Pausing<Mention[]> {
  const { routines, instances, hierarchy, paths } = world;
  const byPath = yield* routines.mentioning('.dialogue', /["']/y, routines.scriptsWith('dialogue'));
  const byUid = yield* routines.mentioning('uid', /:\/\//y);
  const mentions = [...new Set([...byPath, ...byUid])].flatMap((routine) => inRoutine(routine, world));
  for (const scene of instances.scenes.values()) {
    for (const node of scene.byPath.values()) {
      if (!node.files.some(isDialogue)) continue;
      const script = instances.at(scene, node.path)?.script;
      const scripts = script ? hierarchy.ancestryOf(script).classes.flatMap((each) => routines.scriptsOf(each)) : [];
      const words = function* (): Pausing<string[]> {
        return [...node.words, ...(yield* textsIn(scripts, world))];
      };
      for (const path of node.files.filter(isDialogue)) mentions.push({ from: scene.path, path, words });
    }
    yield;
  }
  for (const { path: from, linesWithFiles } of dialogue) {
    for (const quoted of linesWithFiles) {
      const words = function* (): Pausing<string[]> {
        return quoted;
      };
      for (const written of quoted.filter(isDialogue)) mentions.push({ from, path: paths.locate(written), words });
    }
  }
  return mentions;
}
