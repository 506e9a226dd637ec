import type { Pausing } from '@/lib/pausing';
import type { GameClass, Usage } from '../game';
import { Hierarchy } from '../hierarchy';
import type { DialogueFile } from '../reading/dialogue';
import { readGDScript } from '../reading/gdscript';
import type { Paths } from '../reading/paths';
import type { ProjectSettings } from '../reading/project-settings';
import type { Scene } from '../reading/scene';
import { readWords } from '../reading/words';
import { standInFor } from './addon-nodes';
import { createFollower } from './follower';
import type { Follower } from './world';
import { findContexts, markHeldNodes } from './held-nodes';
import { Instances } from './instances';
import { findMentions } from './mentions';
import { findReaches } from './reach';
import { Routines, type SearchedScript } from './routines';
import { findRunningScenes } from './running-scenes';
import { findRuns } from './runs';
import { findStarts } from './starts';
import { Uses } from './uses';
import { just, UNSEEN, type Values } from './values';

export type { SearchedScript };

/** The game's own files, read. */
export interface ReadFiles {
  settings: ProjectSettings;
  classes: GameClass[];
  scripts: readonly SearchedScript[];
  scenes: ReadonlyMap<string, Scene>;
  dialogue: ReadonlyMap<string, DialogueFile>;
  paths: Paths;
}

function* addonNodes({ classes, scenes }: ReadFiles): Pausing<SearchedScript[]> {
  const used = [...scenes.values()].flatMap((scene) => [...scene.used.values()]);
  const scripts: SearchedScript[] = [];
  for (const path of new Set([...classes.map(({ id }) => id), ...used])) {
    const text = path.includes('dialogue_manager/') && standInFor(path);
    if (text) scripts.push({ ...(yield* readGDScript(path, text)), ...(yield* readWords(text)), path });
  }
  return scripts;
}

function* followerOf(files: ReadFiles): Pausing<Follower> {
  const { settings, classes, scenes, dialogue, paths } = files;
  const standIns = yield* addonNodes(files);
  const autoloads = settings.autoloads.map(({ name, target }) => ({ name, scriptPath: paths.locate(target) }));
  const hierarchy = new Hierarchy({
    classes: [...standIns.flatMap((script) => script.classes), ...classes],
    autoloads,
  });
  yield* hierarchy.prepare();
  const routines = new Routines(hierarchy);
  for (const script of [...files.scripts, ...standIns]) yield* routines.add(script);
  const instances = new Instances(scenes, hierarchy);
  for (const scene of scenes.values()) yield* instances.add(scene);
  for (const { name, scriptPath } of autoloads) instances.addAutoload(name, scriptPath);
  const setByDialogue = new Map<string, Values>();
  for (const { path: from, assignments } of dialogue.values()) {
    for (const { name, file } of assignments) {
      const values = setByDialogue.get(name) ?? UNSEEN;
      setByDialogue.set(name, file ? [...values, ...just({ kind: 'text', text: file, from })] : values);
    }
    yield;
  }
  return createFollower({
    hierarchy,
    routines,
    uses: new Uses(routines, hierarchy, scenes),
    instances,
    paths,
    setByDialogue,
  });
}

/** Follows the game's values to the calls that start dialogue. It also notes on each class the nodes that it holds. */
export function* followGame(files: ReadFiles): Pausing<Omit<Usage, 'words' | 'quotedWords' | 'dialoguePaths'>> {
  const { settings, dialogue, paths } = files;
  const follower = yield* followerOf(files);
  const runs = yield* findRuns(follower);
  const mentions = yield* findMentions(follower, [...dialogue.values()]);
  const { starts, strayed } = yield* findStarts(runs, mentions, dialogue, follower);
  const scenes = yield* findRunningScenes(settings.mainScene && paths.locate(settings.mainScene), follower);
  const reaches = yield* findReaches(runs, { all: [...dialogue.keys()], strayed }, scenes, follower);
  const contexts = yield* findContexts(follower);
  for (const script of files.scripts) {
    yield* markHeldNodes(script, follower);
    yield;
  }
  return { starts, ...reaches, sceneRoots: scenes.roots, contexts };
}
