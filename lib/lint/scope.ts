import type { Names, Scope } from '@/lib/game';
import type { Project, Script } from '@/lib/project';

/** The names that a file's code reaches. While they stay the same, so does the object. */
export const scopeOf = (script: Script, _project: Project, names: Names): Scope => names.scope(script.usings);
