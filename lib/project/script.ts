import { countLeading } from '@/lib/collections';
import { isPauseDue, type Pausing } from '@/lib/pausing';
import { splitSections, type AddonVersion, type Line, type NumberedLine, type TreeNode } from '@/lib/script';
import { sharedEnds } from '@/lib/text/shared-ends';
import { CHARACTERS_PER_PAUSE, readSection, startReading, type Section } from './section';

export interface SourceFile {
  id: string;
  /** What `import` lines are matched against. */
  path: string;
  content: string;
  /** A second version of another file, which the game does not get. */
  isSecondVersion?: boolean;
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
export interface FileNode extends NumberedLine {
  part: Part;
  node: TreeNode;
}

/** One file, read. */
export interface Script extends SourceFile {
  sections: readonly Section[];
  parts: readonly Part[];
  /** The first line that defines each cue. */
  cues: ReadonlyMap<string, FileNode>;
  /** Cue lines whose name was already taken. */
  repeatedCues: readonly FileNode[];
  imports: readonly NumberedLine[];
  usings: readonly string[];
}

/** Moves a line from its section's positions to the file's. */
export const inFile = (part: Part, where: NumberedLine): NumberedLine => ({
  line: where.line,
  index: part.firstLine + where.index,
  offset: part.offset + where.offset,
});

export const fileNode = (part: Part, node: TreeNode): FileNode => ({
  line: node.line,
  index: part.firstLine + node.index,
  offset: part.offset + node.offset,
  part,
  node,
});

/** One of the sections' lists, for the whole file. */
export function across({ parts }: Script, list: (section: Section) => readonly TreeNode[]): FileNode[] {
  const placed: FileNode[] = [];
  for (let at = 0; at < parts.length; at++) {
    const nodes = list(parts[at].section);
    for (let index = 0; index < nodes.length; index++) placed.push(fileNode(parts[at], nodes[index]));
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
function* readSections(content: string, version: AddonVersion, before: readonly Section[]): Pausing<Section[]> {
  const texts = yield* splitSections(content);
  const { head, tail } = sharedEnds(
    before.map(({ text }) => text),
    texts,
  );
  const between = new Map<string, Section>();
  for (let at = head; at < before.length - tail; at++) {
    between.set(before[at].text, before[at]);
    if (isPauseDue(at)) yield;
  }
  const shared = startReading(version);
  // Typing changes one section, whose other lines need no reading.
  if (between.size === 1) {
    shared.isEdit = true;
    const { lines } = before[head];
    for (let at = 0; at < lines.length; at++) {
      shared.lines.set(lines[at].text, lines[at]);
      if (isPauseDue(at)) yield;
    }
  }
  const sections = before.slice(0, head);
  for (let at = head, characters = 0; at < texts.length - tail; at++) {
    sections.push(between.get(texts[at]) ?? (yield* readSection(texts[at], shared)));
    if ((characters += texts[at].length) < CHARACTERS_PER_PAUSE) continue;
    characters = 0;
    yield;
  }
  return sections.concat(before.slice(before.length - tail));
}

/** Keeps what it can of `previous`, which must have been read for the same addon version. */
export function* readScript(file: SourceFile, version: AddonVersion, previous?: Script): Pausing<Script> {
  const { id, path, content, isSecondVersion } = file;
  if (previous?.content === content)
    return previous.path === path && previous.isSecondVersion === isSecondVersion
      ? previous
      : { ...previous, path, isSecondVersion };
  const parts: Part[] = [];
  const cues = new Map<string, FileNode>();
  const repeatedCues: FileNode[] = [];
  const imports: NumberedLine[] = [];
  const usings: string[] = [];
  let firstLine = 0;
  let offset = 0;
  const sections = yield* readSections(content, version, previous?.sections ?? []);
  for (let position = 0; position < sections.length; position++) {
    const section = sections[position];
    const part = { section, position, firstLine, offset };
    parts.push(part);
    for (let index = 0; index < section.cues.length; index++) {
      const cue = fileNode(part, section.cues[index]);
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
    if (isPauseDue(position)) yield;
  }
  return { id, path, content, isSecondVersion, sections, parts, cues, repeatedCues, imports, usings };
}
