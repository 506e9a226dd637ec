import { addTo } from '@/lib/collections';
import type { Job } from './job';

/** From this likeness on, two texts are taken for versions of one file. */
export const ALIKE = 0.5;
/** A name, a line or a text that more files share than this says nothing about any of them. */
export const MAX_SHARERS = 32;

interface Text {
  content: string;
}

const linesOf = (text: string): Set<string> => new Set(text.split('\n').map((line) => line.trim()));

/** By characters, so that `~ start` and `=> END` count for little. */
const sizeOf = (lines: Iterable<string>): number => [...lines].reduce((size, line) => size + line.length, 0);

/** The share of the longer text that stands in lines of the other, from 0 to 1. */
export function likeness(a: Text, b: Text): number {
  const [ours, theirs] = [linesOf(a.content), linesOf(b.content)];
  return sizeOf([...ours].filter((line) => theirs.has(line))) / Math.max(1, sizeOf(ours), sizeOf(theirs));
}

/** Gives a search for the texts that are like one, in a time that does not grow with their number. */
export async function searchAmong<Item extends Text>(items: Iterable<Item>, job: Job): Promise<(text: Text) => Item[]> {
  const byLine = new Map<string, Item[]>();
  const sizes = new Map<Item, number>();
  for (const item of items) {
    await job.step();
    const lines = linesOf(item.content);
    sizes.set(item, sizeOf(lines));
    for (const line of lines) addTo(byLine, line, item);
  }
  return ({ content }) => {
    const lines = linesOf(content);
    const shared = new Map<Item, number>();
    for (const line of lines) {
      const holders = byLine.get(line) ?? [];
      if (holders.length <= MAX_SHARERS)
        for (const item of holders) shared.set(item, (shared.get(item) ?? 0) + line.length);
    }
    const size = Math.max(1, sizeOf(lines));
    return [...shared].flatMap(([item, common]) => (common >= ALIKE * Math.max(size, sizes.get(item)!) ? [item] : []));
  };
}

/** Whether every line of `text` stands in `other`, in order. */
export function isContainedIn(text: Text, other: Text): boolean {
  const lines = other.content.split('\n');
  let at = 0;
  return text.content.split('\n').every((line) => (at = lines.indexOf(line, at) + 1) > 0);
}
