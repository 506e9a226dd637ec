import { NO_ITEMS, oncePer, sameItems } from '@/lib/collections';
import { speakersOf, type Project, type Script, type Section } from '@/lib/project';
import { Census, type Counts } from './census';
import { countIds } from './links/line-ids';
import { SpeakerSpelling, type Misspellings } from './spelling/speakers';
import { countStringUses, misspeltValues } from './spelling/values';

/** What only the whole project can settle. It is the same object for as long as no file's problems depend on a change. */
export interface Surveys {
  cast: readonly string[];
  /** The uses of each line id that has more than one, spares aside. */
  repeatedIds: Counts;
  misspeltSpeakers: Misspellings;
  misspeltValues: Misspellings;
}

const areAlike = (a: Misspellings, b: Misspellings): boolean =>
  a.size === b.size && [...a].every(([key, meant]) => b.get(key) === meant);

const sectionsOf = oncePer(({ parts }: Script): Section[] => parts.map(({ section }) => section));

export class Surveyor {
  private readonly ids = new Census((script) => (script.isSecondVersion ? NO_ITEMS : sectionsOf(script)), countIds);
  private readonly speakers = new Census((script) => [script], speakersOf);
  private readonly strings = new Census(sectionsOf, countStringUses);
  private readonly spelling = new SpeakerSpelling();
  private latest: Surveys = {
    cast: [],
    repeatedIds: new Map(),
    misspeltSpeakers: new Map(),
    misspeltValues: new Map(),
  };

  take(script: Script): void {
    for (const census of [this.ids, this.speakers, this.strings]) census.take(script);
  }

  survey(project: Project, cast: readonly string[]): Surveys {
    const { ids, speakers, strings } = this;
    if ([...ids.settle(project)].some(([key, before]) => before > 1 || (ids.totals.get(key) ?? 0) > 1))
      this.latest = { ...this.latest, repeatedIds: new Map([...ids.totals].filter(([, count]) => count > 1)) };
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
