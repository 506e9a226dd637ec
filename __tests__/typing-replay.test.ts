import * as fc from 'fast-check';
import { writeOver } from '@/lib/editing/change';
import { findUndeclared } from '@/lib/found';
import { withoutPauses } from '@/lib/pausing';
import { saveNow } from '@/store/autosave-store';
import { useProject } from '@/store/project-store';
import { analysed } from '@/store/workspace-store';
import { conformanceRows, hasConformance, realGame } from './support/conformance';
import { declare, writerIn } from './support/editor';
import { importAndOpen, installServices } from './support/services';

const LINES_A_GAME = 6;
const MAX_LENGTH = 70;
const TIMEOUT_MS = 240_000;

/** Opens a game with its names declared, and gives its sound lines that are more than plain speech. */
async function openGame({ project, addon }) {
  await installServices();
  const files = Object.values(realGame(project)).slice(0, 5);
  await importAndOpen(Object.fromEntries(files.map((text, at) => [`f${at}.dialogue`, text])), addon);
  const before = await analysed();
  const found = withoutPauses(findUndeclared(before.project, before.names));
  await declare(found.flatMap(({ suggested }) => suggested?.declaration ?? []));
  const { texts, reports } = await analysed();
  return useProject.getState().files.flatMap((file) =>
    texts
      .get(file.id)
      .split('\n')
      .map((text, index) => ({ file, text: text.trimStart(), index }))
      .filter(({ text }) => /^[^A-Z#]|[[{(]/.test(text) && text.length <= MAX_LENGTH)
      .filter(({ index }) => !reports.get(file.id).problems.some(({ line }) => line === index + 1)),
  );
}

/** Wipes a line and types it again, pausing at every key. Gives the starts of it that drew a complaint. */
async function retype({ file, text, index }) {
  const { editor, type, pause, close } = await writerIn(file);
  const end = editor.state.document.offsetOf(index, Infinity);
  editor.act(() => writeOver({ start: end - text.length, end }, ''));
  const complaints = [];
  let typed = '';
  for (const key of text) {
    const { reports } = await type(key);
    const { problems, counts, isWaiting } = editor.state;
    typed += key;
    if (problems.some(({ line }) => line === index + 1)) complaints.push(typed);

    // Nothing is lost: what is held bars the all-clear, and is shown on release.
    const all = reports.get(file.id).problems;
    expect([isWaiting, counts.error + counts.warning]).toEqual([problems.length < all.length, problems.length]);
    editor.showAllProblems();
    await pause();
    expect(editor.state.problems.map(({ cause }) => cause)).toEqual(all.map(({ cause }) => cause));
  }
  close();
  return complaints;
}

(hasConformance ? test : test.skip)(
  'real lines typed key by key draw a complaint at 1 pause in 100 at most',
  async () => {
    const complaints = [];
    let pauses = 0;
    for (const game of conformanceRows('real.jsonl')) {
      const lines = await openGame(game);
      const sample =
        lines.length > 0 ? fc.sample(fc.noBias(fc.constantFrom(...lines)), { seed: 1, numRuns: LINES_A_GAME }) : [];
      for (const line of sample) {
        complaints.push(...(await retype(line)));
        pauses += line.text.length;
      }
      await saveNow();
    }
    expect(pauses).toBeGreaterThan(1500);
    expect(complaints.slice(Math.floor(pauses / 100))).toEqual([]);
  },
  TIMEOUT_MS,
);
