import { oncePer, sumCounts } from '@/lib/collections';
import type { Project, Script, Section } from '@/lib/project';
import { isDot, isNameToken } from '@/lib/script';

/** How often code uses each name. */
type NameCounts = ReadonlyMap<string, number>;

function counter(isAfterDot: boolean): (project: Project) => NameCounts {
  const inSection = oncePer(({ lines }: Section): NameCounts => {
    const counts = new Map<string, number>();
    for (const { code } of lines)
      for (const { expression } of code)
        expression.tokens.forEach(({ type, text }, at, tokens) => {
          if (isNameToken(type) && isDot(tokens[at - 1]) === isAfterDot) counts.set(text, (counts.get(text) ?? 0) + 1);
        });
    return counts;
  });
  const inScript = oncePer(({ parts }: Script) => sumCounts(parts.map(({ section }) => inSection(section))));
  return oncePer(({ scripts }: Project) => sumCounts(scripts.map(inScript)));
}

export const leadingNamesIn = counter(false);
export const dottedNamesIn = counter(true);
