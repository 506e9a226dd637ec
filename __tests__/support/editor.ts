import { Editor } from '@/store/editor-store';
import { writeDeclarations } from '@/store/state-actions';
import { Step } from '@/store/step';
import { analysed } from '@/store/workspace-store';
import { parse } from './cursor';
import { fileNamed, importAndOpen } from './services';

export const declare = (declarations) =>
  new Step({ write: (tables, project) => writeDeclarations(tables, project, declarations) }).apply();

/** The editor of a file of the open project, driven as a writer would. Each move ends with a pause for lint. */
export async function writerIn(file, cursor = 0) {
  const { texts } = await analysed();
  const editor = new Editor({ ...file, cursor }, texts.get(file.id), () => undefined);
  const pause = () => editor.reviewed();
  const press = (key) => {
    const { document, selection } = editor.state;
    const [start, typed] = key === '⌫' ? [selection.start - 1, ''] : [selection.start, key];
    editor.type(
      document.shown.slice(0, document.toShown(start)) + typed + document.shown.slice(document.toShown(selection.end)),
    );
  };
  return {
    editor,
    pause,
    close: editor.connect(),
    moveTo(offset) {
      editor.select(editor.state.document.toShownSpan({ start: offset, end: offset }));
      return pause();
    },
    /** "⌫" is Backspace. */
    type(keys) {
      [...keys].forEach(press);
      return pause();
    },
  };
}

/** Opens a project's file `a`, with the cursor at its "¦". */
export async function openWriter(marked, globals, others = {}) {
  const { text, selection } = parse(marked);
  await importAndOpen({ 'a.dialogue': text, ...others });
  await declare(globals.flatMap(({ autoloadName, members }) => members.map((member) => ({ autoloadName, member }))));
  return writerIn(fileNamed('a'), selection.start);
}
