import { oncePer, sumCounts } from '@/lib/collections';
import { countSpeakers } from '@/lib/script';
import type { Script } from './script';
import type { Section } from './section';

/** How many lines each speaker has. */
export type Speakers = ReadonlyMap<string, number>;

export const speakersOfSection = oncePer(({ lines }: Section): Speakers => countSpeakers(lines));

export const speakersOf = oncePer(({ parts }: Script): Speakers =>
  sumCounts(parts.map(({ section }) => speakersOfSection(section))),
);
