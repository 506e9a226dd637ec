import { NO_ITEMS, withItem } from '@/lib/collections';
import {
  buildTree,
  readLines,
  type AddonVersion,
  type KnownLines,
  type Line,
  type Spot,
  type TreeNode,
} from '@/lib/script';

/**
 * The lines from one unindented cue up to the next. It knows nothing of its place in a file, so its positions count
 * from its own start, and whatever is worked out from it holds for as long as the object lives.
 */
export interface Section {
  text: string;
  version: AddonVersion;
  lines: readonly Line[];
  nodes: readonly TreeNode[];
  /** `import` and `using` lines. */
  directives: readonly Spot[];
  cues: readonly TreeNode[];
  jumps: readonly TreeNode[];
  /** Spoken lines that are not plain. */
  marked: readonly TreeNode[];
  /** Lines that hold `[…]`. */
  tagged: readonly TreeNode[];
  /** Lines that hold `[ID:…]`. */
  ids: readonly TreeNode[];
}

export function readSection(text: string, version: AddonVersion, known?: KnownLines): Section {
  const lines = readLines(text, version, known);
  const { nodes, directives } = buildTree(lines);
  let cues: readonly TreeNode[] = NO_ITEMS;
  let jumps: readonly TreeNode[] = NO_ITEMS;
  let marked: readonly TreeNode[] = NO_ITEMS;
  let tagged: readonly TreeNode[] = NO_ITEMS;
  let ids: readonly TreeNode[] = NO_ITEMS;
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index];
    const { line } = node;
    if (line.isPlain) continue;
    if (line.kind === 'speech' || line.kind === 'response') marked = withItem(marked, node);
    else if (line.kind === 'cue') cues = withItem(cues, node);
    if (line.jump !== null) jumps = withItem(jumps, node);
    if (line.markup === null) continue;
    tagged = withItem(tagged, node);
    if (line.markup.id !== null) ids = withItem(ids, node);
  }
  return {
    text,
    version,
    lines,
    nodes,
    directives,
    cues,
    jumps,
    marked,
    tagged,
    ids,
  };
}
