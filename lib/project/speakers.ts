import { isPauseDue, pausingOncePer, type Pausing } from '@/lib/pausing';
import { isSpeakerName } from '@/lib/script';
import type { Script } from './script';

/** How many lines each speaker has. */
export type Speakers = ReadonlyMap<string, number>;

export const speakersOf = pausingOncePer(function* ({ sections }: Script): Pausing<Speakers> {
  const sums = new Map<string, number>();
  const add = (count: number, name: string): void => {
    const sum = sums.get(name);
    if (sum !== undefined || isSpeakerName(name)) sums.set(name, (sum ?? 0) + count);
  };
  for (let at = 0; at < sections.length; at++) {
    sections[at].speakers.forEach(add);
    if (isPauseDue(at)) yield;
  }
  return sums;
});
