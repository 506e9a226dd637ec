import { countLeading } from '@/lib/collections';
import { splitSections, type AddonVersion, type Line, type Spot, type TreeNode } from '@/lib/script';
import { readSection, type Section } from './section';

export interface SourceFile {
  id: string;
  /** What `import` lines are matched against. */
  path: string;
  content: string;
  /** A second version of another file, which the game does not get. */
  isSpare?: boolean;
}

/** A section at its place in a file. */
export interface Part {
  section: Section;
  /** Its index among the file's parts. */
  position: number;
  firstLine: number;
  offset: number;
}

/** A statement at its place in a file. `node` keeps its section's positions. */
export interface Placed extends Spot {
  part: Part;
  node: TreeNode;
}

/** One file, read. */
export interface Script extends SourceFile {
  parts: readonly Part[];
  /** The first line that defines each cue. */
  cues: ReadonlyMap<string, Placed>;
  /** Cue lines whose name was already taken. */
  repeatedCues: readonly Placed[];
  imports: readonly Spot[];
  usings: readonly string[];
}

/** Moves a spot from its section's positions to the file's. */
export const inFile = (part: Part, spot: Spot): Spot => ({
  line: spot.line,
  index: part.firstLine + spot.index,
  offset: part.offset + spot.offset,
});

export const place = (part: Part, node: TreeNode): Placed => ({
  line: node.line,
  index: part.firstLine + node.index,
  offset: part.offset + node.offset,
  part,
  node,
});

/** One of the sections' lists, for the whole file. */
export function across({ parts }: Script, list: (section: Section) => readonly TreeNode[]): Placed[] {
  const placed: Placed[] = [];
  for (let at = 0; at < parts.length; at++) {
    const nodes = list(parts[at].section);
    for (let index = 0; index < nodes.length; index++) placed.push(place(parts[at], nodes[index]));
  }
  return placed;
}

/** The part that holds a line, counted from 0. */
export const partAt = ({ parts }: Script, lineIndex: number): Part =>
  parts[countLeading(parts, ({ firstLine }) => firstLine <= lineIndex) - 1];

/** `number` counts from 1. */
export function lineAt(script: Script, number: number): Line {
  const { section, firstLine } = partAt(script, number - 1);
  return section.lines[number - 1 - firstLine];
}

/** Sections are found by their text, so an edit, a move or an undo leaves all the others as they were. */
function readSections(content: string, version: AddonVersion, parts: readonly Part[]): Section[] {
  const texts = splitSections(content);
  let head = 0;
  let tail = 0;
  const shorter = Math.min(texts.length, parts.length);
  while (head < shorter && texts[head] === parts[head].section.text) head++;
  while (head + tail < shorter && texts[texts.length - 1 - tail] === parts[parts.length - 1 - tail].section.text)
    tail++;

  const between = new Map(parts.slice(head, parts.length - tail).map(({ section }) => [section.text, section]));
  const current = between.size > 0 ? new Set(texts.slice(head, texts.length - tail)) : null;
  const knownLines = { edited: new Map<string, Line>(), short: new Map<string, Line>() };
  for (const section of between.values()) {
    if (!current?.has(section.text)) for (const line of section.lines) knownLines.edited.set(line.text, line);
  }
  return texts.map((text, index) => {
    if (index < head) return parts[index].section;
    if (index >= texts.length - tail) return parts[index - texts.length + parts.length].section;
    return (current && between.get(text)) || readSection(text, version, knownLines);
  });
}

/** Keeps what it can of `previous`, which must have been read for the same addon version. */
export function readScript(file: SourceFile, version: AddonVersion, previous?: Script): Script {
  const { id, path, content, isSpare } = file;
  if (previous?.content === content)
    return previous.path === path && previous.isSpare === isSpare ? previous : { ...previous, path, isSpare };
  const parts: Part[] = [];
  const cues = new Map<string, Placed>();
  const repeatedCues: Placed[] = [];
  const imports: Spot[] = [];
  const usings: string[] = [];
  let firstLine = 0;
  let offset = 0;
  readSections(content, version, previous?.parts ?? []).forEach((section, position) => {
    const part = { section, position, firstLine, offset };
    parts.push(part);
    for (let index = 0; index < section.cues.length; index++) {
      const cue = place(part, section.cues[index]);
      if (cues.has(cue.line.name)) repeatedCues.push(cue);
      else cues.set(cue.line.name, cue);
    }
    for (let index = 0; index < section.directives.length; index++) {
      const directive = section.directives[index];
      if (directive.line.kind === 'using') usings.push(directive.line.name);
      else if (directive.line.importPath) imports.push(inFile(part, directive));
    }
    firstLine += section.lines.length;
    offset += section.text.length + 1;
  });
  return { id, path, content, isSpare, parts, cues, repeatedCues, imports, usings };
}
