import type { Declaration } from '@/lib/godot/declaration';

export type { Declaration, DeclarationKind, DeclaredParam } from '@/lib/godot/declaration';

/** What is learnt from a game's files. It is stored as JSON, so it holds plain data only, and none of the source. */
export interface Game {
  autoloads: Autoload[];
  classes: GameClass[];
  /** Keys of the dictionaries that scripts hand to dialogue. */
  passedKeys: string[];
  nodes: GameNode[];
  /** From `uid://…` to a dialogue file's path from the game's root. */
  dialogueUids: Record<string, string>;
  customTags: string[];
  /** The calls that the game's own copy of the addon builds in, since old and altered copies have others. */
  addonCalls: string[];
  /** Release 1.1 stored none. */
  usage?: Usage;
}

/** How the game runs its dialogue, and what its scripts and scenes spell. */
export interface Usage {
  starts: Start[];
  /** One for each dialogue file that the game names. */
  reaches: Reach[];
  /** The root of each scene that may be the running one. */
  sceneRoots: GameNode[];
  /** What the keys of passed dictionaries were seen to hold. */
  passedNodes: GameNode[];
  /** The nodes that all dialogue can reach, each under its alias. */
  contexts: GameNode[];
  dialoguePaths: string[];
  /** The single words that stand in quotes, the names of nodes and groups included, parted by spaces. */
  quotedWords: string;
  /** Every word of its scripts, likewise. */
  words: string;
}

/** What the bare names of a dialogue file can reach when the game starts it. */
export interface Reach {
  path: string;
  /** Missing unless every start of the file is known. */
  known?: KnownReach;
}

export interface KnownReach {
  /** What is passed, and the roots of the scenes that may be running. */
  objects: GameNode[];
  keys: GameNode[];
  /** The ids of the classes that start it. */
  starters: string[];
  isInAnyScene: boolean;
}

/** One way in which the game starts a dialogue file. */
export interface Start {
  path: string;
  /** Empty for the top of the file. Null where the game works the name out. */
  cue: string | null;
  /** The script, scene or resource that names the cue, or else the file. */
  from: string;
}

/** A node of a scene. Its name is empty where dialogue could not write it, or where it is only its class's. */
export interface GameNode {
  name: string;
  /** Its script's path from the game's root. */
  scriptPath?: string | null;
  /** Its engine class. */
  nodeClass?: string;
}

export interface Autoload extends GameNode {
  scriptPath: string | null;
  /** Listed under State Autoload Shortcuts. */
  shortcut: boolean;
}

/** A script, or a class inside one. */
export interface GameClass {
  /** The script's path, with `::Name` for each class that it lies in. */
  id: string;
  /** What other scripts call it. */
  name?: string;
  /** Dialogue can use that name too. */
  isGlobal?: boolean;
  isCSharp?: boolean;
  /** It may be the running scene's script, or be handed to dialogue, which makes its members bare names. */
  isInScene?: boolean;
  /** A type's name, or a script's path. */
  parent: string;
  members: Declaration[];
  /** The nodes that scenes give to its untyped variables, each under its variable's name. */
  heldNodes?: GameNode[];
  /** It could not be read, or it makes up members as it runs. */
  isOpen?: boolean;
}

export interface DeclaredMember extends Pick<Declaration, 'name' | 'type' | 'params' | 'doc'> {
  kind: 'property' | 'method' | 'signal';
}

/** A global of the Game State form. The Scene group's name is empty. */
export interface DeclaredGlobal {
  autoloadName: string;
  shortcut?: boolean;
  members: readonly DeclaredMember[];
}

export interface GameFile {
  /** From the game's root. */
  path: string;
  text: string;
}

export const emptyGame = (): Game => ({
  autoloads: [],
  classes: [],
  passedKeys: [],
  nodes: [],
  dialogueUids: {},
  customTags: [],
  addonCalls: [],
});
