import { sameItems } from '@/lib/collections';
import { inFile, speakersOf, speakersOfSection, type Script } from '@/lib/project';
import type { Found, Report } from '../analysis';
import type { Counts } from '../census';
import { isSurelySlip } from '@/lib/text/nearness';

export type Misspellings = ReadonlyMap<string, string>;

export type MisspeltSpeaker = Found<'misspelt-speaker', { name: string }>;

const MAX_RARE = 3;
/** A common speaker has this many times the lines of a rare one, or is in the Cast. */
const COMMON_FACTOR = 4;

/** Holds the rare speakers against the common ones. It compares two names only once while the common ones stay. */
export class SpeakerSpelling {
  private common: readonly string[] = [];
  private readonly likes = new Map<string, string[]>();

  misspelt(lines: Counts, cast: readonly string[]): Misspellings {
    const common = [
      ...new Set([...cast, ...[...lines.keys()].filter((name) => lines.get(name)! >= COMMON_FACTOR)]),
    ].sort();
    if (!sameItems(common, this.common)) this.likes.clear();
    this.common = common;
    const misspelt = new Map<string, string>();
    lines.forEach((count, name) => {
      if (count > MAX_RARE || name.includes('{{')) return;
      if (!this.likes.has(name))
        this.likes.set(
          name,
          common.filter((other) => isSurelySlip(name, other)),
        );
      const likes = this.likes.get(name)!;
      if (likes.length === 0 || cast.includes(name)) return;
      const [meant] = likes
        .filter((other) => cast.includes(other) || lines.get(other)! >= count * COMMON_FACTOR)
        .sort((a, b) => (lines.get(b) ?? 0) - (lines.get(a) ?? 0));
      if (meant !== undefined) misspelt.set(name, meant);
    });
    return misspelt;
  }
}

export function findMisspeltSpeakers(script: Script, report: Report<MisspeltSpeaker>, misspelt: Misspellings): void {
  const here = [...misspelt.keys()].filter((name) => speakersOf(script).has(name));
  for (const part of here.length > 0 ? script.parts : []) {
    if (!here.some((name) => speakersOfSection(part.section).has(name))) continue;
    for (const node of part.section.nodes) {
      const { text, speaker, body } = node.line;
      const meant = misspelt.get(speaker);
      const start = meant === undefined ? -1 : text.indexOf(speaker, body);
      if (start < 0) continue;
      report({
        check: 'misspelt-speaker',
        where: inFile(part, node),
        span: { start, end: start + speaker.length },
        name: meant!,
      });
    }
  }
}
