import type { Project, Script } from '@/lib/project';
import { Census, type Counts } from './census';
import { countIds } from './links/line-ids';

/** What only the whole project can settle. It is the same object for as long as no file's problems depend on a change. */
export interface Surveys {
  /** The uses of each line id that has more than one. */
  repeatedIds: Counts;
}

export class Surveyor {
  private readonly ids = new Census(countIds);
  private latest: Surveys = { repeatedIds: new Map() };

  take(script: Script): void {
    this.ids.take(script);
  }

  survey(project: Project, _cast: readonly string[]): Surveys {
    const { totals } = this.ids;
    const changed = [...this.ids.settle(project)];
    if (changed.some(([key, before]) => before > 1 || (totals.get(key) ?? 0) > 1))
      this.latest = { repeatedIds: new Map([...totals].filter(([, count]) => count > 1)) };
    return this.latest;
  }
}
