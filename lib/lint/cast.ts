import { checkCharacterName } from '@/lib/model/validation';
import { withoutPauses } from '@/lib/pausing';
import { speakersOf, type Project, type Speakers } from '@/lib/project';
import { misspeltSpeakers } from './rules/spelling/misspelt-speaker';

export function speakersIn({ scripts }: Project): Speakers {
  const lines = new Map<string, number>();
  for (const script of scripts.filter(({ isSecondVersion }) => !isSecondVersion))
    speakersOf(script).forEach((count, name) => lines.set(name, (lines.get(name) ?? 0) + count));
  return lines;
}

/**
 * The speakers who could join the Cast, most lines first. A `{{computed}}` one is nobody in particular, and a misspelt
 * one would lose its warning.
 */
export function speakersToOffer(project: Project, lines: Speakers, cast: readonly string[]): string[] {
  const misspelt = withoutPauses(misspeltSpeakers(lines, cast));
  return [...lines.keys()]
    .filter((name) => !name.includes('{{') && !misspelt.has(name) && !checkCharacterName(name, cast, project.version))
    .sort((a, b) => lines.get(b)! - lines.get(a)!);
}
