import { oncePer, sumCounts } from '@/lib/collections';
import type { Project, Script, Section } from '@/lib/project';
import { isDot, isNameToken, type ExpressionToken } from '@/lib/script';

/** How often code uses each name. */
type NameCounts = ReadonlyMap<string, number>;

/** Counts each name in code under its key, unless it has none. */
export function nameCounter(
  keyOf: (tokens: readonly ExpressionToken[], at: number) => string | null,
): (project: Project) => NameCounts {
  const inSection = oncePer(({ lines }: Section): NameCounts => {
    const counts = new Map<string, number>();
    for (const { code } of lines)
      for (const { expression } of code)
        expression.tokens.forEach(({ type }, at, tokens) => {
          const key = isNameToken(type) ? keyOf(tokens, at) : null;
          if (key !== null) counts.set(key, (counts.get(key) ?? 0) + 1);
        });
    return counts;
  });
  const inScript = oncePer(({ parts }: Script) => sumCounts(parts.map(({ section }) => inSection(section))));
  return oncePer(({ scripts }: Project) => sumCounts(scripts.map(inScript)));
}

export const leadingNamesIn = nameCounter((tokens, at) => (isDot(tokens[at - 1]) ? null : tokens[at].text));
export const dottedNamesIn = nameCounter((tokens, at) => (isDot(tokens[at - 1]) ? tokens[at].text : null));
