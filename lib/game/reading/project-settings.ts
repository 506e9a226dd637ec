export interface ProjectSettings {
  /** Each with a script's or a scene's `res://` path, or a `uid://`. */
  autoloads: { name: string; target: string }[];
  shortcuts: string[];
  mainScene?: string;
}

const AUTOLOAD = /^"?([^\s;="]+)"?[ \t]*=[ \t]*"\*?([^"\n]*)"/gm;
/** Older projects have the setting under its earlier names. */
const SHORTCUTS = /^(?:runtime\/state_autoload_shortcuts|general\/states)[ \t]*=(.*)/gm;

/** A merge can leave a section in the file twice. */
const sectionOf = (text: string, name: string): string =>
  `\n${text}`
    .split('\n[')
    .filter((section) => section.startsWith(`${name}]`))
    .join('\n');

/** Godot writes a version and at least one section, so a text with neither is something else under that name. */
export const isProjectSettings = (text: string): boolean => /^\ufeff?(?:config_version\s*=|\[\w+\]\s*$)/m.test(text);

/** Reads `project.godot`. */
export function readProjectSettings(text: string): ProjectSettings {
  const autoloads = [...sectionOf(text, 'autoload').matchAll(AUTOLOAD)];
  const lists = [...sectionOf(text, 'dialogue_manager').matchAll(SHORTCUTS)];
  return {
    mainScene: /^run\/main_scene[ \t]*=[ \t]*"([^"\n]*)"/m.exec(text)?.[1],
    autoloads: [...new Map(autoloads.map(([, name, target]) => [name, { name, target }])).values()],
    shortcuts: lists.flatMap(([, list]) => list.split('"').filter((_, at) => at % 2 === 1)),
  };
}
