import { oncePer } from '@/lib/collections';
import type { Project, Script, Section } from '@/lib/project';
import type { TokenType } from '@/lib/script';

/** How often code uses each name, before a dot or after one. */
export type NameCounts = ReadonlyMap<string, number>;

const NAMED: readonly TokenType[] = ['name', 'call', 'index'];

function total(parts: readonly NameCounts[]): NameCounts {
  const counts = new Map<string, number>();
  const add = (count: number, name: string): unknown => counts.set(name, (counts.get(name) ?? 0) + count);
  for (const part of parts) part.forEach(add);
  return counts;
}

const countsInSection = oncePer(({ lines }: Section): NameCounts => {
  const counts = new Map<string, number>();
  for (const { code } of lines)
    for (const { expression } of code)
      for (const { type, text } of expression.tokens)
        if (NAMED.includes(type)) counts.set(text, (counts.get(text) ?? 0) + 1);
  return counts;
});

const countsInScript = oncePer(({ parts }: Script) => total(parts.map(({ section }) => countsInSection(section))));

export const nameCountsIn = oncePer(({ scripts }: Project): NameCounts => total(scripts.map(countsInScript)));
