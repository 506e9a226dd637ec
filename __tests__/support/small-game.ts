import { readGame } from '@/lib/game';

const USED_AS = { gd: 'Script', cs: 'Script', tscn: 'PackedScene' };

/**
 * A scene's text. Each node is its path and its lines, in which `<path>` stands for that file. A first line that is only a
 * word is the node's class, and one that is only a file makes it an instance.
 */
export function scene(nodes) {
  const files = [
    ...new Set(
      Object.values(nodes)
        .join()
        .match(/(?<=<)[^<>]+(?=>)/g),
    ),
  ];
  const withIds = (text) => text.replace(/<([^<>]+)>/g, (_, file) => `ExtResource("${files.indexOf(file)}")`);
  const blocks = Object.entries(nodes).map(([path, text]) => {
    const [first, ...lines] = text.split('\n');
    const steps = path.split('/');
    const parent = path === '.' ? '' : ` parent="${steps.slice(0, -1).join('/') || '.'}"`;
    const kind = first === '' ? '' : first[0] === '<' ? ` instance=${first}` : ` type="${first}"`;
    return withIds([`[node name="${path === '.' ? 'Root' : steps.at(-1)}"${parent}${kind}]`, ...lines].join('\n'));
  });
  const used = files.map(
    (file, id) => `[ext_resource type="${USED_AS[file.split('.')[1]] ?? 'Resource'}" path="res://${file}" id="${id}"]`,
  );
  return ['[gd_scene format=3]', ...used, ...blocks].join('\n\n');
}

/** A game of these files. A script at the root whose name starts with a capital is an autoload, if it is GDScript. */
export function smallGame(files) {
  const autoloads = Object.keys(files).filter((path) => /^[A-Z]\w*\.gd$/.test(path));
  const settings = ['[autoload]', ...autoloads.map((path) => `${path.slice(0, -3)}="*res://${path}"`)].join('\n');
  return readGame(Object.entries({ 'project.godot': settings, ...files }).map(([path, text]) => ({ path, text })));
}

export const SHOW = 'DialogueManager.show_dialogue_balloon';
