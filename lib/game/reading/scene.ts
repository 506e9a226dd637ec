import { addTo, NO_ITEMS, withItem } from '@/lib/collections';
import { isPauseDue, type Pausing } from '@/lib/pausing';
import { innerId } from './declarations';
import { rootedPath, type Paths } from './paths';
import { isPauseBetween } from './stretches';
import { isSingleWord } from './words';

/** A node, or a resource that has a script or names a file. */
export interface SceneNode {
  name: string;
  /** From its scene's root, whose own is empty. */
  path: string;
  isResource: boolean;
  /** Its engine class. An instance of another scene has none of its own. */
  type?: string;
  script?: string;
  /** The path of the scene that it is an instance of. */
  instance?: string;
  /** The lines that set its properties. */
  settings: string;
  /** The files that they name, and the words that they have in quotes. */
  files: readonly string[];
  words: readonly string[];
}

/** A `.tscn` or `.tres` file. */
export interface Scene {
  path: string;
  /** In a scene, the root comes before the other nodes. */
  byPath: Map<string, SceneNode>;
  /** The path of each node that `%Name` finds. */
  uniquePaths: Map<string, string>;
  /** The path for each id of an `ExtResource`. */
  used: Map<string, string>;
  /** The signals that it connects to each method. */
  connections: Map<string, string[]>;
  /** Scripts that are saved inside it. */
  scripts: { id: string; text: string }[];
  /** All that it has in quotes, the names of its nodes and animations included. */
  words: Set<string>;
}

const SCRIPT = /\nscript = (Ext|Sub)Resource\( ?"?([^")\s]*)/;
const INSTANCE = / instance=ExtResource\( ?"?([^")\s]*)/;
const GROUPS = / groups=\[([^\]]*)/;
const SOURCE = /script\/source = "((?:[^"\\]+|\\[^])*)/y;
const FOLLOWED_FILE = /\.(?:gd|cs|t?scn|tres|dialogue)"/;
const NEXT_SETTING = /\n[\w/]+ = /;

export const childPath = (parent: string, child: string): string =>
  parent === '' || child === '' ? parent + child : `${parent}/${child}`;

export const resourcePath = (id: string): string => `::${id}`;

/** The text of the value that the node gives to a property. */
export function settingOf({ settings }: SceneNode, name: string): string | undefined {
  const start = `\n${name} = `;
  const at = settings.indexOf(start);
  return at < 0 ? undefined : settings.slice(at + start.length).split(NEXT_SETTING, 1)[0];
}

function attribute(header: string, name: string): string | undefined {
  const at = header.indexOf(` ${name}="`);
  const start = at + name.length + 3;
  return at < 0 ? undefined : header.slice(start, header.indexOf('"', start));
}

function endOf(text: string, mark: string, from: number): number {
  const at = text.indexOf(mark, from);
  return at < 0 ? text.length : at;
}

function* readQuoted(settings: string, scene: Scene): Pausing<Pick<SceneNode, 'files' | 'words'>> {
  let [files, words]: (readonly string[])[] = [NO_ITEMS, NO_ITEMS];
  const parts = settings.split('"');
  for (let at = 1; at < parts.length - 1; at++) {
    const part = parts[at];
    if (parts[at - 1].endsWith('Resource(')) {
      if (scene.used.has(part)) files = withItem(files, scene.used.get(part)!);
    } else if (isSingleWord(part)) {
      scene.words.add(part);
      words = withItem(words, part);
    } else if (part.startsWith('://', 3)) files = withItem(files, part);
    if (isPauseDue(at)) yield;
  }
  return { files, words };
}

function pathIn(header: string, name: string): string {
  const [parent, id] = [attribute(header, 'parent'), attribute(header, 'id')];
  if (parent !== undefined) return parent === '.' ? name : `${parent}/${name}`;
  return id === undefined ? '' : resourcePath(id);
}

function* readNode(header: string, settings: string, scene: Scene): Pausing {
  const { files, words } = yield* readQuoted(settings, scene);
  const isResource = !header.startsWith('[node ');
  const script = settings.includes('\nscript = ') ? SCRIPT.exec(settings) : null;
  if (isResource && !script && files.length === 0) return;
  const instance = header.includes(' instance=') ? INSTANCE.exec(header) : null;
  const name = attribute(header, 'name') ?? '';
  const path = pathIn(header, name);
  const groups = header.includes(' groups=') ? GROUPS.exec(header)?.[1].split('"') : undefined;
  for (const word of [name, ...(groups ?? [])]) if (isSingleWord(word)) scene.words.add(word);
  scene.byPath.set(path, {
    name,
    path,
    isResource,
    type: isResource ? undefined : attribute(header, 'type'),
    script: script ? (script[1] === 'Ext' ? scene.used.get(script[2]) : innerId(scene.path, script[2])) : undefined,
    instance: instance ? scene.used.get(instance[1]) : undefined,
    settings,
    files,
    words,
  });
  if (settings.includes('\nunique_name_in_owner = true')) scene.uniquePaths.set(`%${name}`, path);
}

/** Reads a file by its headers, since most of its text is geometry and animation. It tells `paths` of each uid. */
export function* readScene(path: string, text: string, paths: Paths): Pausing<Scene> {
  const scene: Scene = {
    path,
    byPath: new Map(),
    uniquePaths: new Map(),
    used: new Map(),
    connections: new Map(),
    scripts: [],
    words: new Set(),
  };
  for (let start = 0, end = 0; start < text.length; start = end + 1) {
    end = endOf(text, '\n[', start);
    const headerEnd = endOf(text, '\n', start);
    const header = text.slice(start, headerEnd);
    if (header.startsWith('[gd_')) {
      paths.addUid(attribute(header, 'uid'), path);
    } else if (header.startsWith('[ext_resource ')) {
      const target = FOLLOWED_FILE.test(header) && rootedPath(attribute(header, 'path') ?? '', path);
      if (target) scene.used.set(attribute(header, 'id') ?? '', target);
      if (target) paths.addUse(attribute(header, 'uid'), target);
    } else if (header.startsWith('[sub_resource type="GDScript"')) {
      SOURCE.lastIndex = endOf(text, 'script/source', start);
      const source = SOURCE.exec(text)?.[1] ?? '';
      scene.scripts.push({ id: innerId(path, attribute(header, 'id') ?? ''), text: source.replace(/\\([^])/g, '$1') });
      end = Math.max(end, SOURCE.lastIndex);
    } else if (header.startsWith('[connection ')) {
      addTo(scene.connections, attribute(header, 'method'), attribute(header, 'signal'));
    } else yield* readNode(header, text.slice(headerEnd, end), scene);
    if (isPauseBetween(start, end + 1)) yield;
  }
  return scene;
}

/** Gives each path in it as the game's own files spell it, which is known only once all are read. */
export function* locateFiles({ used, byPath }: Scene, paths: Paths): Pausing {
  let count = 0;
  for (const [id, path] of used) used.set(id, paths.locate(path));
  for (const node of byPath.values()) {
    node.script &&= paths.locate(node.script);
    node.instance &&= paths.locate(node.instance);
    if (node.files.length > 0) node.files = node.files.map((file) => paths.locate(file));
    if (isPauseDue(count++)) yield;
  }
}
