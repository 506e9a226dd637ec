import { NO_ITEMS, withItem } from '@/lib/collections';
import type { Pausing } from '@/lib/pausing';
import {
  isStatement,
  placeNode,
  readLine,
  type AddonVersion,
  type Line,
  type NumberedLine,
  type SharedExpressions,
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
  directives: readonly NumberedLine[];
  cues: readonly TreeNode[];
  jumps: readonly TreeNode[];
  /** Lines that hold `[…]`. */
  tagged: readonly TreeNode[];
  /** Lines that hold `[ID:…]`. */
  ids: readonly TreeNode[];
  /** How many lines each speaker has, whether or not that is anybody's name. */
  speakers: ReadonlyMap<string, number>;
}

/** Work on a section's lines pauses after about this many characters. */
export const CHARACTERS_PER_PAUSE = 2048;

/** Up to this length, lines such as `else` and `=> END` repeat often enough to be worth looking up. */
const OFTEN_REPEATED = 28;

/** What the sections of one file share while it is read. */
export interface SharedReading extends SharedExpressions {
  version: AddonVersion;
  /** By text: the lines of the sections that were edited, and the short ones met since. */
  lines: Map<string, Line>;
  isEdit: boolean;
}

export const startReading = (version: AddonVersion): SharedReading => ({
  version,
  lines: new Map(),
  isEdit: false,
  conditions: new Map(),
  others: new Map(),
});

interface Growing extends Section {
  lines: Line[];
  nodes: TreeNode[];
  speakers: Map<string, number>;
}

function listNode(section: Section, node: TreeNode): void {
  const { line } = node;
  if (line.kind === 'cue') section.cues = withItem(section.cues, node);
  if (line.jump !== null) section.jumps = withItem(section.jumps, node);
  if (line.markup === null) return;
  section.tagged = withItem(section.tagged, node);
  if (line.markup.id !== null) section.ids = withItem(section.ids, node);
}

function addLines(section: Growing, texts: readonly string[], offset: number, shared: SharedReading): void {
  const { lines, nodes, version, speakers } = section;
  const { lines: known, isEdit } = shared;
  let above = nodes.length > 0 ? nodes[nodes.length - 1] : null;
  for (let at = 0, index = lines.length; at < texts.length; at++, index++) {
    const text = texts[at];
    const isShort = text.length <= OFTEN_REPEATED;
    let line = isShort || isEdit ? known.get(text) : undefined;
    if (line === undefined) {
      line = readLine(text, version, shared);
      if (isShort) known.set(text, line);
    }
    lines[index] = line;
    if (line.isPlain || isStatement(line)) {
      nodes.push((above = placeNode(above, line, line.depth, index, offset)));
      const { speaker } = line;
      if (speaker !== '') speakers.set(speaker, (speakers.get(speaker) ?? 0) + 1);
      if (!line.isPlain) listNode(section, above);
    } else if (line.kind === 'import' || line.kind === 'using') {
      section.directives = withItem(section.directives, { line, index, offset });
    }
    offset += text.length + 1;
  }
}

export function* readSection(text: string, shared: SharedReading): Pausing<Section> {
  const section: Growing = {
    text,
    version: shared.version,
    lines: [],
    nodes: [],
    directives: NO_ITEMS,
    cues: NO_ITEMS,
    jumps: NO_ITEMS,
    tagged: NO_ITEMS,
    ids: NO_ITEMS,
    speakers: new Map(),
  };
  for (let start = 0; ; yield) {
    const end = text.indexOf('\n', start + CHARACTERS_PER_PAUSE);
    addLines(section, text.slice(start, end < 0 ? text.length : end).split('\n'), start, shared);
    if (end < 0) return section;
    start = end + 1;
  }
}
