import { addTo, oncePer } from '@/lib/collections';
import type { Part, Script } from '@/lib/project';
import { isOverlong, type Code, type Expression, type TreeNode } from '@/lib/script';
import { isSound } from '@/lib/typing';

export interface CodeInFile {
  part: Part;
  node: TreeNode;
  code: Code;
}

export function soundCodeIn(part: Part): CodeInFile[] {
  const found: CodeInFile[] = [];
  const { nodes } = part.section;
  for (let at = 0; at < nodes.length; at++) {
    const node = nodes[at];
    if (node.line.code.length === 0 || isOverlong(node.line)) continue;
    for (const code of node.line.code) if (isSound(code)) found.push({ part, node, code });
  }
  return found;
}

const namesIn = oncePer(({ tokens }: Expression): string[] => [
  // A string may name a member, as in `call("wave")`.
  ...new Set(tokens.flatMap(({ text }) => /[^\s"'&([]+/.exec(text)?.[0] ?? [])),
]);

/** A file's sound code, under each word that it holds. */
export const codeByName = oncePer((script: Script): ReadonlyMap<string, readonly CodeInFile[]> => {
  const byName = new Map<string, CodeInFile[]>();
  for (const place of script.parts.flatMap(soundCodeIn))
    for (const name of namesIn(place.code.expression)) addTo(byName, name, place);
  return byName;
});
