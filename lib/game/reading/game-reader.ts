import { isPauseDue, type Pausing } from '@/lib/pausing';
import { ADDON_SINGLETON } from '../built-ins';
import { followGame, type SearchedScript } from '../following';
import type { Autoload, Game, GameClass, GameFile, GameNode, Usage } from '../game';
import { isAddonRuntime, readAddonCalls } from './addon';
import { Unreadable } from './brackets';
import { joinPartials, readCSharp } from './csharp';
import { MAX_NESTING, scriptOf, type ReadScript } from './declarations';
import { readDialogue, type DialogueFile } from './dialogue';
import { readGDScript } from './gdscript';
import { readCustomTags, readHandovers } from './handovers';
import { Paths } from './paths';
import { readProjectSettings, type ProjectSettings } from './project-settings';
import { salvage } from './salvage';
import { locateFiles, readScene, type Scene, type SceneNode } from './scene';
import { readWords, storedWords } from './words';

const UID = /uid:\/\/\w+/;
const IDENTIFIER = /^[^\s\d!-/:-@[-^`{-~][^\s!-/:-@[-^`{-~]*$/;

const addonOf = (path: string): string | undefined => (path.startsWith('addons/') ? path.split('/', 2)[1] : undefined);

/** Takes in a game's files one at a time, and links up what they say at the end. */
export class GameReader {
  private settings: ProjectSettings = { autoloads: [], shortcuts: [] };
  private readonly gdscript: GameClass[] = [];
  private readonly csharp: GameClass[] = [];
  private readonly scenes = new Map<string, Scene>();
  private readonly scripts: (SearchedScript & { quoted: ReadonlySet<string> })[] = [];
  private readonly dialogue = new Map<string, DialogueFile>();
  private readonly words = new Set<string>();
  private readonly paths = new Paths();
  private readonly dialogueUids: Record<string, string> = {};
  private readonly passedKeys = new Set<string>();
  /** Autoloads by name, and scripts that hand themselves over by path. */
  private readonly passedObjects = new Set<string>();
  /** The scripts that speak of dialogue, and so may hand it an object of a class inside them. */
  private readonly starters = new Set<string>();
  /** The other addons that use this one. */
  private readonly talkingAddons = new Set<string | undefined>();
  private readonly customTags = new Set<string>();
  private addonCalls: string[] = [];

  *add(file: GameFile): Pausing {
    const { path } = file;
    const text = file.text.replace(/^\ufeff/, '');
    this.paths.add(path);
    if (path === 'project.godot') this.settings = readProjectSettings(text);
    else if (path.endsWith('.tscn') || path.endsWith('.tres')) yield* this.addScene(path, text);
    else if (path.endsWith('.gd') || path.endsWith('.cs')) yield* this.addScript(path, path, text);
    else if (path.endsWith('.dialogue')) this.dialogue.set(path, yield* readDialogue(path, text));
    else {
      const uid = UID.exec(text)?.[0];
      const target = path.slice(0, path.lastIndexOf('.'));
      if (uid && target.endsWith('.dialogue')) this.dialogueUids[uid] = target;
      this.paths.addUid(uid, target);
    }
  }

  *finish(): Pausing<Game> {
    const { paths, dialogueUids, addonCalls } = this;
    for (const scene of this.scenes.values()) yield* locateFiles(scene, paths);
    const classes = [...this.gdscript, ...joinPartials(this.csharp)];
    const settings = this.settings.autoloads.filter(({ name }) => name !== ADDON_SINGLETON);
    const autoloads = settings.map(({ name, target }) => this.autoload(name, paths.locate(target)));
    const nodes = yield* this.distinctNodes(new Set(settings.map(({ target }) => paths.locate(target))));
    yield* this.markInScene(classes, nodes, autoloads);
    for (const [count, each] of classes.entries()) {
      if (/^uid:|\.gd$/.test(each.parent)) each.parent = paths.locate(each.parent);
      for (const member of each.members) if (member.kind === 'class') this.linkPreload(member);
      if (isPauseDue(count)) yield;
    }
    const usage = yield* this.usage(classes);
    const [passedKeys, customTags] = [[...this.passedKeys], [...this.customTags]];
    return { autoloads, classes, passedKeys, nodes, dialogueUids, customTags, addonCalls, usage };
  }

  private *usage(classes: GameClass[]): Pausing<Usage> {
    const { settings, dialogue, paths } = this;
    const scripts = this.scripts.filter(({ path }) => this.isGamesOwn(path));
    const scenes = new Map([...this.scenes].filter(([path]) => this.isGamesOwn(path)));
    const quoted = new Set<string>();
    for (const each of [...scripts.map((script) => script.quoted), ...[...scenes.values()].map(({ words }) => words)]) {
      each.forEach(quoted.add, quoted);
      yield;
    }
    return {
      ...(yield* followGame({ settings, classes, scripts, scenes, dialogue, paths })),
      dialoguePaths: [...dialogue.keys()],
      quotedWords: yield* storedWords(quoted),
      words: yield* storedWords(this.words),
    };
  }

  /** Of the game's own scenes, less the roots that are autoloads. */
  private *distinctNodes(autoloadScenes: ReadonlySet<string>): Pausing<GameNode[]> {
    const distinct = new Map<string, GameNode>();
    let seen = 0;
    for (const [path, { byPath }] of this.scenes) {
      if (!this.isGamesOwn(path)) continue;
      for (const node of byPath.values()) {
        if (isPauseDue(seen++)) yield;
        const { type, script } = this.resolved(node);
        // A node that only changes part of an instanced scene says nothing of its own class.
        if (node.isResource || (!type && !script) || (node.path === '' && autoloadScenes.has(path))) continue;
        const name = IDENTIFIER.test(node.name) && !(type && node.name.startsWith(type)) ? node.name : '';
        const known = { name, ...(type && { nodeClass: type }), ...(script && { scriptPath: script }) };
        distinct.set(`${name} ${type} ${script}`, known);
      }
    }
    return [...distinct.values()];
  }

  /** Most addons hold editor tools, which are not in a running scene. The stock balloon is. */
  private isGamesOwn(path: string): boolean {
    const addon = addonOf(path);
    return addon === undefined || this.talkingAddons.has(addon) || /balloon/i.test(path);
  }

  /** Any of the game's scripts may be the scene's, but an autoload's is only if it is attached or handed over too. */
  private *markInScene(classes: GameClass[], nodes: readonly GameNode[], autoloads: readonly Autoload[]): Pausing {
    const { passedObjects: passed } = this;
    const attached = new Set(nodes.map(({ scriptPath }) => scriptPath));
    const apart = new Set(autoloads.map(({ name, scriptPath }) => (passed.has(name) ? null : scriptPath)));
    for (const [count, each] of classes.entries()) {
      if (isPauseDue(count)) yield;
      const { id, name = id } = each;
      const script = scriptOf(id);
      const isLikely = script === id ? !apart.has(id) : this.starters.has(script);
      if (attached.has(id) || (this.isGamesOwn(id) && (isLikely || passed.has(id) || passed.has(name))))
        each.isInScene = true;
    }
  }

  private *readScript(id: string, text: string): Pausing<ReadScript> {
    try {
      return yield* id.endsWith('.cs') ? readCSharp(id, text) : readGDScript(id, text);
    } catch (error) {
      // A pattern that meets a string of many megabytes runs out of stack.
      if (!(error instanceof Unreadable || error instanceof RangeError)) throw error;
      return { classes: [yield* salvage(id, text)], heads: [], text, isCSharp: false };
    }
  }

  private *addScript(id: string, path: string, text: string): Pausing {
    const script = yield* this.readScript(id, text);
    for (const each of script.classes) (script.isCSharp ? this.csharp : this.gdscript).push(each);
    this.scripts.push({ ...script, ...(yield* readWords(text, this.words)), path });
    for (const tag of readCustomTags(text)) this.customTags.add(tag);
    if (isAddonRuntime(id)) this.addonCalls = readAddonCalls(text);
    const isTalking = addonOf(id) !== 'dialogue_manager' && text.includes(`${ADDON_SINGLETON}.`);
    if (isTalking) this.talkingAddons.add(addonOf(id));
    const handovers = isTalking || this.isGamesOwn(id) ? yield* readHandovers(text) : undefined;
    if (!handovers) return;
    this.starters.add(id);
    for (const key of handovers.keys) this.passedKeys.add(key);
    for (const name of handovers.objects) this.passedObjects.add(name === 'self' || name === 'this' ? id : name);
  }

  private *addScene(path: string, text: string): Pausing {
    const scene = yield* readScene(path, text, this.paths);
    this.scenes.set(path, scene);
    for (const script of scene.scripts) yield* this.addScript(script.id, path, script.text);
  }

  /** A `uid://` does not show whether it is a script. */
  private linkPreload(member: GameClass['members'][number]): void {
    if (!/^uid:|\.gd$/.test(member.type)) return;
    const path = this.paths.locate(member.type);
    Object.assign(member, path.endsWith('.gd') ? { type: path } : { kind: 'constant', type: '' });
  }

  /** An instance has the class and script of its scene's root, unless it has its own. */
  private resolved(node: Pick<SceneNode, 'type' | 'script' | 'instance'>, depth = 0): typeof node {
    const root = node.instance === undefined ? undefined : this.scenes.get(node.instance)?.byPath.get('');
    if (!root || depth > MAX_NESTING) return node;
    const { type, script } = this.resolved(root, depth + 1);
    return { type, script: node.script ?? script };
  }

  private autoload(name: string, path: string): Autoload {
    const shortcut = this.settings.shortcuts.includes(name);
    if (/\.(?:gd|cs)$/.test(path)) return { name, scriptPath: path, shortcut };
    const { type, script = null } = this.resolved({ instance: path });
    return { name, scriptPath: script, shortcut, ...(type && { nodeClass: type }) };
  }
}
