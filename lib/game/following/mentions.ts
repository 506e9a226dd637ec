import type { Pausing } from '@/lib/pausing';
import type { DialogueFile } from '../reading/dialogue';
import type { World } from './world';
import type { Routine, SearchedScript } from './routines';

/** A place that names a dialogue file, whether or not it was followed from there to the addon. */
export interface Mention {
  from: string;
  path: string;
  /** The words in quotes on the same node, or the same line of dialogue. */
  ownWords: readonly string[];
  /** The scripts whose quoted words stand beside it. */
  scripts: readonly SearchedScript[];
  /** A word that is passed straight after it, as a cue would be. */
  nextWord?: string;
}

const QUOTED_NEXT = /^["']\)[ \t]*,\s*&?["']([a-z]\w*)["']\s*[,)]/;

const isDialogue = (path: string): boolean => path.endsWith('.dialogue');

const inRoutine = ({ body, from, script, text }: Routine, world: World): Mention[] =>
  body.texts.flatMap((written) => {
    const path = isDialogue(written) || written.startsWith('uid://') ? world.paths.locate(written, from) : '';
    if (!isDialogue(path)) return [];
    const nextWord = QUOTED_NEXT.exec(text.slice(text.indexOf(written) + written.length))?.[1];
    return { from, path, nextWord, ownWords: [], scripts: [script] };
  });

export function* findMentions(world: World, dialogue: readonly DialogueFile[]): Pausing<Mention[]> {
  const { routines, instances, paths } = world;
  const byPath = yield* routines.mentioning('.dialogue', /["']/y, routines.scriptsWith('dialogue'));
  const byUid = yield* routines.mentioning('uid', /:\/\//y);
  const mentions: Mention[] = [];
  for (const routine of new Set([...byPath, ...byUid])) {
    mentions.push(...inRoutine(routine, world));
    yield;
  }
  for (const scene of instances.scenes.values()) {
    for (const node of scene.byPath.values()) {
      if (!node.files.some(isDialogue)) continue;
      const scripts = routines.scriptsBehind(instances.at(scene, node.path)?.script);
      for (const path of node.files.filter(isDialogue))
        mentions.push({ from: scene.path, path, ownWords: node.words, scripts });
    }
    yield;
  }
  for (const { path: from, linesWithFiles } of dialogue) {
    for (const ownWords of linesWithFiles)
      for (const written of ownWords.filter(isDialogue))
        mentions.push({ from, path: paths.locate(written), ownWords, scripts: [] });
  }
  return mentions;
}
