import { across, speakersOf, type FileNode } from '@/lib/project';
import { CUT } from '@/lib/script';
import type { TextEdit } from '@/lib/text/edits';
import type { Rename, Renamer } from './rename';

/** A `[#tag]` may stand before, after or even inside the name, and is kept. */
function speakerEdit({ line, offset }: FileNode, name: string): TextEdit {
  const { text, body, speechStart } = line;
  const masked = line.markup?.masked ?? text;
  const head = masked.slice(body, masked.lastIndexOf(':', speechStart - 1)).replaceAll(CUT, ' ');
  const start = body + head.length - head.trimStart().length;
  const end = body + head.trimEnd().length;
  const tags = text.slice(start, end).replace(/[^]/g, (character, at) => (masked[start + at] === CUT ? character : ''));
  return { start: offset + start, end: offset + end, text: name + tags };
}

export const speakerRenamer =
  ({ from, to }: Rename): Renamer =>
  (script) => {
    const spoken = across(script, (section) =>
      section.speakers.has(from) ? section.nodes.filter(({ line }) => line.speaker === from) : [],
    );
    return { edits: spoken.map((each) => speakerEdit(each, to)), joined: speakersOf(script).get(to) ?? 0, lost: 0 };
  };
