import { oncePer } from '@/lib/collections';
import type { Names, Scope } from '@/lib/game';
import type { Project, Script } from '@/lib/project';
import type { CodeContext } from './typed';

/** The files in which the game could start and come to this one: itself, and those that import it, however indirectly. */
export function entrancesTo(script: Script, project: Project): Script[] {
  const entrances = new Set([script]);
  for (const each of entrances)
    for (const importer of project.importersOf(each)) if (!importer.isSecondVersion) entrances.add(importer);
  return [...entrances];
}

function scopeOf(script: Script, project: Project, names: Names): Scope {
  const entrances = entrancesTo(script, project);
  const usings = entrances.length === 1 ? script.usings : [...new Set(entrances.flatMap((each) => each.usings))];
  return names.scope(
    usings,
    entrances.map(({ path }) => path),
  );
}

/** By file id. Finding each file's entrances anew after every edit would take the square of their number. */
const knownScopes = oncePer((_: Project['links']) => oncePer((_: Names) => new Map<string, Scope>()));

/**
 * What a file's code is read against. Only the `using` lines of the file that the game started count, and that may be
 * any of its entrances. While the names that it reaches stay the same, so does the `scope` object.
 */
export function contextOf(script: Script, project: Project, names: Names): CodeContext {
  const known = knownScopes(project.links)(names);
  let scope = known.get(script.id);
  if (!scope) known.set(script.id, (scope = scopeOf(script, project, names)));
  return { version: project.version, names, scope };
}
