import type { Names } from '@/lib/game';
import type { Project, Script } from '@/lib/project';
import type { CodeContext } from './typed';

/** The files in which the game could start and come to this one: itself, and those that import it, however indirectly. */
export function entrancesTo(script: Script, project: Project): Script[] {
  const entrances = new Set([script]);
  for (const each of entrances)
    for (const importer of project.importersOf(each)) if (!importer.isSecondVersion) entrances.add(importer);
  return [...entrances];
}

/**
 * What a file's code is read against. Only the `using` lines of the file that the game started count, and that may be
 * any of its entrances. While the names that it reaches stay the same, so does the `scope` object.
 */
export function contextOf(script: Script, project: Project, names: Names): CodeContext {
  const entrances = entrancesTo(script, project);
  const usings = entrances.length === 1 ? script.usings : [...new Set(entrances.flatMap((each) => each.usings))];
  const paths = entrances.map(({ path }) => path);
  return { version: project.version, names, scope: names.scope(usings, paths) };
}
