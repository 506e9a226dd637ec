import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { diffArrays } from 'diff';
import * as fc from 'fast-check';
import { Linter } from '@/lib/lint';
import { speechOf } from '@/lib/play/speech';
import { buildTree, isSpoken, readLine } from '@/lib/script';
import { applyEdits } from '@/lib/text/edits';
import { layoutSlipsOf } from './support/layout-slips';
import { GLOBALS, lint } from './support/lint';
import { SEEDED } from './support/scripts';
import { slipsOf, withSlip } from './support/slip-generator';

const wordsOf = (line) => {
  const { speaker, text } = speechOf(line, () => true);
  return `${speaker}: ${text}`;
};

/** Each line that Play can show, in order, after the answers that lead to it. */
function shownIn(script) {
  const { nodes } = buildTree(script.split('\n').map((text) => readLine(text, 4)));
  const answersTo = ({ parent }) => (parent ? answersTo(parent) + Number(parent.line.kind === 'response') : 0);
  return nodes.filter(({ line }) => isSpoken(line)).map((node) => `${answersTo(node)} ${wordsOf(node.line)}`);
}

describe.each(['market', 'inn'])('after a slip in %s', (name) => {
  const sound = readFileSync(join(__dirname, `support/${name}.dialogue`), 'utf8');
  const options = { globals: GLOBALS, others: { 'inn.dialogue': '~ greet\nHello.\n=> END' }, linter: new Linter() };
  const meant = shownIn(sound);
  const lostIn = (script) => diffArrays(meant, shownIn(script)).flatMap(({ removed, value }) => (removed ? value : []));

  test.each([
    ['typing', slipsOf(sound, 4).map((slip) => ({ ...slip, text: () => withSlip(sound, slip) }))],
    ['layout', layoutSlipsOf(sound, 4)],
  ])('of %s, no sure fix changes or moves words that the slip left alone', (_kind, slips) => {
    const harms = fc.sample(fc.constantFrom(...slips), { ...SEEDED, unbiased: true }).flatMap((slip) => {
      const text = slip.text();
      const slipped = lostIn(text);
      return lint(text, options).flatMap(({ fixes: [fix] }) => {
        const edits = fix && !fix.isGuess && fix.edits?.filter(({ fileId }) => fileId === 'main.dialogue');
        const lost = edits ? lostIn(applyEdits(text, edits)).filter((line) => !slipped.includes(line)) : [];
        return lost.length > 0 ? `${slip.kind}, line ${slip.line}: ${fix.title} loses ${lost[0]}` : [];
      });
    });
    expect([...new Set(harms)]).toEqual([]);
  });
});
