import { oncePer } from '@/lib/collections';
import type { Scope } from '@/lib/game';
import type { Script, Section } from '@/lib/project';
import { analysisOf } from '../section';

const namesIn = oncePer(
  (section: Section): ReadonlySet<string> =>
    new Set(analysisOf(section).soundCode.flatMap(({ code }) => code.expression.tokens.map(({ text }) => text))),
);

/** True for a name that is declared, or that the file's sound code uses. */
export const isKnownName = (name: string, script: Script, scope: Scope): boolean =>
  scope.find(name).member !== undefined || scope.find(name, true).member !== undefined || usedIn(script).has(name);

/** The text of every token in the file's sound code. */
export const usedIn = oncePer((script: Script): ReadonlySet<string> => {
  const names = new Set<string>();
  for (const { section } of script.parts) namesIn(section).forEach((name) => names.add(name));
  return names;
});
