import { splitSections, type AddonVersion, type Line, type Spot } from '@/lib/script';
import { analyseSection, type SectionAnalysis } from './section';

export interface LintFile {
  id: string;
  path: string;
  content: string;
}

/** A section at its place in a file. */
export interface Part {
  section: SectionAnalysis;
  firstLine: number;
  offset: number;
}

export interface FileAnalysis extends LintFile {
  parts: readonly Part[];
  /** The first line that defines each cue. */
  cues: ReadonlyMap<string, Spot>;
  /** Cue lines whose name was already taken. */
  repeatedCues: readonly Spot[];
  imports: readonly Spot[];
  usings: readonly string[];
  hasIds: boolean;
}

/** Moves a spot from its section's coordinates to the file's. */
export const inFile = (part: Part, spot: Spot): Spot => ({
  line: spot.line,
  index: part.firstLine + spot.index,
  offset: part.offset + spot.offset,
});

/** One of the sections' lists, for the whole file. */
export function* across<Item extends Spot>(
  file: FileAnalysis,
  list: (section: SectionAnalysis) => readonly Item[],
): Generator<[Spot, Item]> {
  for (let at = 0; at < file.parts.length; at++) {
    const items = list(file.parts[at].section);
    for (let index = 0; index < items.length; index++) yield [inFile(file.parts[at], items[index]), items[index]];
  }
}

/** Sections are found by their text, so an edit, a move or an undo leaves all the others as they were. */
function readSections(content: string, version: AddonVersion, previous: FileAnalysis | undefined): SectionAnalysis[] {
  const texts = splitSections(content);
  const parts = previous?.parts ?? [];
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
    return (current && between.get(text)) || analyseSection(text, version, knownLines);
  });
}

/** `previous` must have been read for the same addon version. */
export function analyseFile(file: LintFile, version: AddonVersion, previous: FileAnalysis | undefined): FileAnalysis {
  const { id, path, content } = file;
  if (previous?.content === content) return previous.path === path ? previous : { ...previous, path };
  const parts: Part[] = [];
  const cues = new Map<string, Spot>();
  const repeatedCues: Spot[] = [];
  const imports: Spot[] = [];
  const usings: string[] = [];
  let hasIds = false;
  let firstLine = 0;
  let offset = 0;
  readSections(content, version, previous).forEach((section) => {
    const part = { section, firstLine, offset };
    parts.push(part);
    for (let index = 0; index < section.cues.length; index++) {
      const cue = inFile(part, section.cues[index]);
      if (cues.has(cue.line.name)) repeatedCues.push(cue);
      else cues.set(cue.line.name, cue);
    }
    for (let index = 0; index < section.directives.length; index++) {
      const directive = section.directives[index];
      if (directive.line.kind === 'using') usings.push(directive.line.name);
      else if (directive.line.importPath) imports.push(inFile(part, directive));
    }
    hasIds ||= section.ids.length > 0;
    firstLine += section.lines.length;
    offset += section.text.length + 1;
  });
  return { id, path, content, parts, cues, repeatedCues, imports, usings, hasIds };
}
