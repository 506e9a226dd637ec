import { applyEdits } from '@/lib/text/edits';

/** "¦" marks the cursor, and two of them a selection. */
export function parse(marked) {
  const start = marked.indexOf('¦');
  return { text: marked.replaceAll('¦', ''), selection: { start, end: Math.max(start, marked.lastIndexOf('¦') - 1) } };
}

export function show(text, { edit, selection }) {
  const marks = [...new Set([selection.start, selection.end])].map((at) => ({ start: at, end: at, text: '¦' }));
  return applyEdits(applyEdits(text, [edit]), marks);
}
