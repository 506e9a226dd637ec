import { oncePer } from '@/lib/collections';
import { countSpeakers } from '@/lib/script';
import type { Script } from './script';
import type { Section } from './section';

/** How many lines each speaker has. */
export type Speakers = ReadonlyMap<string, number>;

export const speakersOfSection = oncePer(({ lines }: Section): Speakers => countSpeakers(lines));

export const speakersOf = oncePer(({ parts }: Script): Speakers => {
  const speakers = new Map<string, number>();
  const add = (count: number, name: string): unknown => speakers.set(name, (speakers.get(name) ?? 0) + count);
  parts.forEach(({ section }) => speakersOfSection(section).forEach(add));
  return speakers;
});
