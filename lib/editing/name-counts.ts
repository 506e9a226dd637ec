import { oncePer, sumCounts } from '@/lib/collections';
import type { Project, Script, Section } from '@/lib/project';
import { isDot, isNameToken, type Expression, type ExpressionToken } from '@/lib/script';

/** How often code uses each name. */
type NameCounts = ReadonlyMap<string, number>;

/** Counts, over a project, the keys that each of its expressions gives. */
export function codeCounter(keysOf: (expression: Expression) => readonly string[]): (project: Project) => NameCounts {
  const inSection = oncePer(({ lines }: Section): NameCounts => {
    const counts = new Map<string, number>();
    for (const { code } of lines)
      for (const { expression } of code)
        for (const key of keysOf(expression)) counts.set(key, (counts.get(key) ?? 0) + 1);
    return counts;
  });
  const inScript = oncePer(({ parts }: Script) => sumCounts(parts.map(({ section }) => inSection(section))));
  return oncePer(({ scripts }: Project) => sumCounts(scripts.map(inScript)));
}

/** Counts each name in code under its key, unless it has none. */
export const nameCounter = (
  keyOf: (tokens: readonly ExpressionToken[], at: number) => string | null,
): ((project: Project) => NameCounts) =>
  codeCounter(
    oncePer(({ tokens }) => tokens.flatMap(({ type }, at) => (isNameToken(type) ? keyOf(tokens, at) : null) ?? [])),
  );

export const leadingNamesIn = nameCounter((tokens, at) => (isDot(tokens[at - 1]) ? null : tokens[at].text));
export const dottedNamesIn = nameCounter((tokens, at) => (isDot(tokens[at - 1]) ? tokens[at].text : null));
