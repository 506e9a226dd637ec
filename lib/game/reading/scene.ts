import { innerId, rootedPath } from './declarations';
import { isPauseBetween, type Pausing } from './pausing';

export interface SceneNode {
  name: string;
  /** Its engine class. An instance of another scene has none of its own. */
  type?: string;
  script?: string;
  /** The path of the scene that it is an instance of. */
  instance?: string;
}

export interface Scene {
  uid?: string;
  /** The root first. */
  nodes: SceneNode[];
  /** Scripts that are saved inside the scene. */
  scripts: { id: string; text: string }[];
  /** The files that it uses, where it gives both a uid and a path. */
  uids: [uid: string, path: string][];
  /** The names under which its `DialogueStateContext` nodes offer a node to dialogue. */
  aliases: string[];
}

const SCRIPT = /\nscript = (Ext|Sub)Resource\( ?"?([^")\s]*)/;
const INSTANCE = / instance=ExtResource\( ?"?([^")\s]*)/;
const SOURCE = /script\/source = "((?:[^"\\]+|\\[^])*)/y;
const ALIAS = /\nalias = "([^"\n]+)"/;

function attribute(header: string, name: string): string | undefined {
  const at = header.indexOf(` ${name}="`);
  const start = at + name.length + 3;
  return at < 0 ? undefined : header.slice(start, header.indexOf('"', start));
}

function endOf(text: string, mark: string, from: number): number {
  const at = text.indexOf(mark, from);
  return at < 0 ? text.length : at;
}

/** Reads a `.tscn` file by its headers, since most of its text is geometry and animation. */
export function* readScene(path: string, text: string): Pausing<Scene> {
  const scene: Scene = { nodes: [], scripts: [], uids: [], aliases: [] };
  const used = new Map<string | undefined, string>();
  for (let start = 0, end = 0; start < text.length; start = end + 1) {
    end = endOf(text, '\n[', start);
    const headerEnd = endOf(text, '\n', start);
    const header = text.slice(start, headerEnd);
    if (header.startsWith('[node ')) {
      const body = text.slice(headerEnd, end);
      const script = body.includes('\nscript = ') ? SCRIPT.exec(body) : null;
      const instance = header.includes(' instance=') ? INSTANCE.exec(header) : null;
      scene.nodes.push({
        name: attribute(header, 'name') ?? '',
        type: attribute(header, 'type'),
        script: script ? (script[1] === 'Ext' ? used.get(script[2]) : innerId(path, script[2])) : undefined,
        instance: instance ? used.get(instance[1]) : undefined,
      });
      if (body.includes('\nalias = ')) scene.aliases.push(...(ALIAS.exec(body)?.slice(1) ?? []));
    } else if (header.startsWith('[ext_resource ') && /\.(?:gd|cs|t?scn)"/.test(header)) {
      const [uid, target] = [attribute(header, 'uid'), rootedPath(attribute(header, 'path') ?? '', path)];
      used.set(attribute(header, 'id'), target);
      if (uid) scene.uids.push([uid, target]);
    } else if (header.startsWith('[sub_resource type="GDScript"')) {
      SOURCE.lastIndex = endOf(text, 'script/source', start);
      const source = SOURCE.exec(text)?.[1] ?? '';
      scene.scripts.push({ id: innerId(path, attribute(header, 'id') ?? ''), text: source.replace(/\\([^])/g, '$1') });
      end = Math.max(end, SOURCE.lastIndex);
    } else if (start === 0) scene.uid = attribute(header, 'uid');
    if (isPauseBetween(start, end + 1)) yield;
  }
  return scene;
}
