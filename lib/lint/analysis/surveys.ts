import { oncePer, sameItems } from '@/lib/collections';
import { speakersOf, type Project, type Script, type Section } from '@/lib/project';
import { Census } from './census';
import { SpeakerSpelling, type Misspellings } from './spelling/speakers';
import { countStringUses, misspeltValues } from './spelling/values';

/** What only the whole project can settle. It is the same object for as long as no file's problems depend on a change. */
export interface Surveys {
  cast: readonly string[];
  misspeltSpeakers: Misspellings;
  misspeltValues: Misspellings;
}

const areAlike = (a: Misspellings, b: Misspellings): boolean =>
  a.size === b.size && [...a].every(([key, meant]) => b.get(key) === meant);

const sectionsOf = oncePer(({ parts }: Script): Section[] => parts.map(({ section }) => section));

export class Surveyor {
  private readonly speakers = new Census((script) => [script], speakersOf);
  private readonly strings = new Census(sectionsOf, countStringUses);
  private readonly spelling = new SpeakerSpelling();
  private latest: Surveys = {
    cast: [],
    misspeltSpeakers: new Map(),
    misspeltValues: new Map(),
  };

  take(script: Script): void {
    for (const census of [this.speakers, this.strings]) census.take(script);
  }

  survey(project: Project, cast: readonly string[]): Surveys {
    const { speakers, strings } = this;
    const isRecast = !sameItems(cast, this.latest.cast);
    if (speakers.settle(project).size > 0 || isRecast)
      this.adopt('misspeltSpeakers', this.spelling.misspelt(speakers.totals, cast));
    if (strings.settle(project).size > 0) this.adopt('misspeltValues', misspeltValues(strings.totals));
    if (isRecast) this.latest = { ...this.latest, cast };
    return this.latest;
  }

  private adopt(survey: 'misspeltSpeakers' | 'misspeltValues', found: Misspellings): void {
    if (!areAlike(found, this.latest[survey])) this.latest = { ...this.latest, [survey]: found };
  }
}
