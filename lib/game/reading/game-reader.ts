import { ADDON_SINGLETON } from '../built-ins';
import type { Autoload, Game, GameClass, GameFile, GameNode, Start } from '../game';
import { isAddonRuntime, readAddonCalls } from './addon';
import { Unreadable } from './brackets';
import { joinPartials, readCSharp } from './csharp';
import { MAX_NESTING, rootedPath } from './declarations';
import { readGDScript } from './gdscript';
import { readCustomTags, readHandovers } from './handovers';
import { forEachMatch, type Pausing } from './pausing';
import { readProjectSettings, type ProjectSettings } from './project-settings';
import { salvage } from './salvage';
import { readScene, type Scene, type SceneNode } from './scene';

const UID = /uid:\/\/\w+/;
const IDENTIFIER = /^[^\s\d!-/:-@[-^`{-~][^\s!-/:-@[-^`{-~]*$/;

const QUOTED_WORD = /"(\w+)"/g;
const PLAIN_START = /^[^#\n]*dialogue_balloon\((?:pre)?load\("res:\/\/([^"]+\.dialogue)"\)(?:\)|, *"(\w+)" *[,)])/gm;

const NODES_BETWEEN_PAUSES = 1000;

const addonOf = (path: string): string | undefined => (path.startsWith('addons/') ? path.split('/', 2)[1] : undefined);

/** The id of the script that a class lies in, or is. */
const scriptOf = (id: string): string => id.replace(/(\.(?:gd|cs))::.*/, '$1');

/** Takes in a game's files one at a time, and links up what they say at the end. */
export class GameReader {
  private settings: ProjectSettings = { autoloads: [], shortcuts: [] };
  private readonly gdscript: GameClass[] = [];
  private readonly csharp: GameClass[] = [];
  private readonly scenes = new Map<string, Scene>();
  private readonly uids = new Map<string, string>();
  private readonly dialogueUids: Record<string, string> = {};
  private readonly passedKeys = new Set<string>();
  /** Autoloads by name, and scripts that hand themselves over by path. */
  private readonly passedObjects = new Set<string>();
  /** The scripts that speak of dialogue, and so may hand it an object of a class inside them. */
  private readonly starters = new Set<string>();
  /** The other addons that use this one. */
  private readonly talkingAddons = new Set<string | undefined>();
  private readonly customTags = new Set<string>();
  private readonly starts: Start[] = [];
  private readonly quotedWords = new Set<string>();
  private addonCalls: string[] = [];

  *add(file: GameFile): Pausing {
    const { path } = file;
    const text = file.text.replace(/^\ufeff/, '');
    if (path === 'project.godot') this.settings = readProjectSettings(text);
    else if (path.endsWith('.tscn')) yield* this.addScene(path, text);
    else if (path.endsWith('.gd') || path.endsWith('.cs')) yield* this.addScript(path, text);
    else {
      const uid = UID.exec(text)?.[0];
      const target = path.slice(0, path.lastIndexOf('.'));
      if (uid && target.endsWith('.dialogue')) this.dialogueUids[uid] = target;
      else if (uid) this.uids.set(uid, target);
    }
  }

  *finish(): Pausing<Game> {
    const classes = [...this.gdscript, ...joinPartials(this.csharp)];
    const settings = this.settings.autoloads.filter(({ name }) => name !== ADDON_SINGLETON);
    const autoloads = settings.map(({ name, target }) => this.autoload(name, this.pathOf(target)));
    const autoloadScenes = new Set(settings.map(({ target }) => this.pathOf(target)));
    const nodes = yield* this.distinctNodes(autoloadScenes);
    this.markInScene(classes, nodes, autoloads);
    for (const each of classes) {
      each.parent = this.uids.get(each.parent) ?? each.parent;
      for (const member of each.members) if (member.kind === 'class') this.linkPreload(member);
    }
    const { dialogueUids, addonCalls } = this;
    const [passedKeys, customTags] = [[...this.passedKeys], [...this.customTags]];
    const usage = { starts: this.starts, quotedWords: [...this.quotedWords] };
    return { autoloads, classes, passedKeys, nodes, dialogueUids, customTags, addonCalls, usage };
  }

  /** Of the game's own scenes, less the roots that are autoloads. */
  private *distinctNodes(autoloadScenes: ReadonlySet<string>): Pausing<GameNode[]> {
    const distinct = new Map<string, GameNode>();
    let seen = 0;
    for (const [path, { nodes }] of this.scenes) {
      if (!this.isGamesOwn(path)) continue;
      for (const node of nodes.slice(autoloadScenes.has(path) ? 1 : 0)) {
        if (++seen % NODES_BETWEEN_PAUSES === 0) yield;
        const { name: written, type, script } = this.resolved(node);
        // A node that only changes part of an instanced scene says nothing of its own class.
        if (!type && !script) continue;
        const name = IDENTIFIER.test(written) && !(type && written.startsWith(type)) ? written : '';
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
  private markInScene(classes: GameClass[], nodes: readonly GameNode[], autoloads: readonly Autoload[]): void {
    const { passedObjects: passed } = this;
    const attached = new Set(nodes.map(({ scriptPath }) => scriptPath));
    const apart = new Set(autoloads.map(({ name, scriptPath }) => (passed.has(name) ? null : scriptPath)));
    for (const each of classes) {
      const { id, name = id } = each;
      const script = scriptOf(id);
      const isLikely = script === id ? !apart.has(id) : this.starters.has(script);
      if (attached.has(id) || (this.isGamesOwn(id) && (isLikely || passed.has(id) || passed.has(name))))
        each.isInScene = true;
    }
  }

  private *addScript(id: string, text: string): Pausing {
    const isCSharp = id.endsWith('.cs');
    try {
      if (isCSharp) for (const each of yield* readCSharp(id, text)) this.csharp.push(each);
      else for (const each of yield* readGDScript(id, text)) this.gdscript.push(each);
    } catch (error) {
      // A pattern that meets a string of many megabytes runs out of stack.
      if (!(error instanceof Unreadable || error instanceof RangeError)) throw error;
      this.gdscript.push(yield* salvage(id, text));
    }
    for (const tag of readCustomTags(text)) this.customTags.add(tag);
    if (this.isGamesOwn(id)) {
      yield* forEachMatch(text, QUOTED_WORD, ([, word]) => this.quotedWords.add(word));
      yield* forEachMatch(text, PLAIN_START, ([, path, cue = '']) => this.starts.push({ path, cue, from: id }));
    }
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
    const scene = yield* readScene(path, text);
    this.scenes.set(path, scene);
    if (scene.uid) this.uids.set(scene.uid, path);
    for (const [uid, target] of scene.uids) if (!this.uids.has(uid)) this.uids.set(uid, target);
    for (const script of scene.scripts) yield* this.addScript(script.id, script.text);
    for (const alias of scene.aliases) this.passedKeys.add(alias);
  }

  private pathOf(target: string): string {
    return this.uids.get(target) ?? rootedPath(target, '');
  }

  /** A `uid://` does not show whether it is a script. */
  private linkPreload(member: GameClass['members'][number]): void {
    if (!member.type.startsWith('uid://')) return;
    const path = this.pathOf(member.type);
    Object.assign(member, path.endsWith('.gd') ? { type: path } : { kind: 'constant', type: '' });
  }

  /** An instance has the class and script of its scene's root, unless it has its own. */
  private resolved(node: SceneNode, depth = 0): SceneNode {
    const root = node.instance === undefined ? undefined : this.scenes.get(node.instance)?.nodes[0];
    if (!root || depth > MAX_NESTING) return node;
    const { type, script } = this.resolved(root, depth + 1);
    return { name: node.name, type, script: node.script ?? script };
  }

  private autoload(name: string, path: string): Autoload {
    const shortcut = this.settings.shortcuts.includes(name);
    if (/\.(?:gd|cs)$/.test(path)) return { name, scriptPath: path, shortcut };
    const { type, script = null } = this.resolved({ name, instance: path });
    return { name, scriptPath: script, shortcut, ...(type && { nodeClass: type }) };
  }
}
