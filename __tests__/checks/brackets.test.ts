import { applyEdits } from '@/lib/text/edits';
import { snapshotChecks } from '../support/check-snapshot';
import { lint } from '../support/lint';

snapshotChecks(
  ['brackets'],
  [
    ['loose-bracket', 'Mira: You have {{gold * 2'],
    ['loose-bracket', 'Mira: You have {{ gold coins.'],
    ['loose-bracket', '- Pay [if rich'],
    ['loose-bracket', '- Pay [if rich', { version: 3 }],
    ['loose-bracket', 'Mira: Well, quietly) then.'],
    ['aside-over-lines', 'Mira: (She is late.\nMira: Again.)'],
    ['unpaired-condition-tag', 'Mira: [if rich]Welcome.'],
    ['unpaired-condition-tag', 'Mira: Welcome.[/if]'],
    ['code-bracket', 'if not (rich or kind\n\tMira: No.'],
    ['code-bracket', 'do give("key"]'],
    ['refused-code', 'if gold = 5\n\tMira: Yes.'],
    ['refused-code', 'do give(“key”)'],
    ['refused-code', 'set gold = gold -1'],
    ['refused-code', 'set gold ＋＝ 1'],
    ['refused-code', 'Mira: [done] Goodbye.'],
    ['refused-code', '- Pay [if rich /]', { version: 3 }],
    ['refused-code', '- Pay [if rich] [#calm]', { version: 3 }],
    ['unreadable-code', '% [if gold = 5 /] Mira: Five.\n% Mira: Other.'],
    ['refused-code', 'if coins => 3\n\tMira: Yes.'],
    ['refused-code', 'if player has "key"\n\tMira: Yes.'],
  ],
);

/** `‹…›` marks what was lost. */
test.each([
  'Mira: [wave amp=25 freq=5‹]› Boo![/wave]',
  'Mira: [i‹]›very[/i] good.',
  'Mira: [shake]Now‹[›/shake], Tom.',
  'Mira: Hello. [#happy, #loud‹]›',
  'Mira: [b]{{Game.title‹}}›[/b]',
  'Mira: Hello, {{Game.title‹}}›, you have {{Game.gold}} coins.',
  'Mira: Press [img]{{ icon("jump") ‹}}›[/img] or [img]{{ icon("run") }}[/img].',
  'Mira: Hey, ‹{{›Game.title}}.',
  'Mira: Well... [wait=0.5‹]›Have you?',
  'Mira: [color=red‹]›Stop.[/color]',
  'Mira: [[Hi|Hello]‹]›, friend.',
  'Mira: ‹[[›Well done!|Wow!]] Go on.',
  'Mira: Go. [ID:GO_8B80‹]› => END',
  'Mira: [emote glad]Yes.\nMira: [emote glad‹]› and more.',
  '- Pay [if Game.gold > 5‹ /]›',
  'do npc("Tom"‹)›.wave()',
  'do give("map‹"›, 1)',
  'do Door.open(‹)›',
  'do move("hall"‹)› [wait(1)]',
])('the sure fix puts back what %j lost', (marked) => {
  const text = marked.replace(/‹.*›/, '');
  const [{ edits, isGuess }] = lint(text)[0].fixes;
  expect([applyEdits(text, edits), isGuess]).toEqual([marked.replace(/[‹›]/g, ''), undefined]);
});

test.each([
  'Mira: [[Hi|Hello‹]]›, friend.',
  'Mira: [i](She waits.‹)›[/i]',
  'do toggle‹(›true)',
  'do zoom(Vector2(2, 2, 1.0)‹)›',
])('where %j could end elsewhere too, the first fix is a guess', (marked) => {
  const text = marked.replace(/‹.*›/, '');
  const [{ edits, isGuess }] = lint(text)[0].fixes;
  expect([applyEdits(text, edits), isGuess]).toEqual([marked.replace(/[‹›]/g, ''), true]);
});

test.each([
  ['if hero is Hero\n\tA.', '"is"'],
  ['set gold = coins as int', '"as"'],
  ['set gold = 1 if rich else 0', '"if" line'],
  ['do await door.open()', '"await"'],
  ['do run(func(x): return x)', 'cannot make a function'],
])('%j is told what dialogue cannot do, and gets no fix', (text, words) => {
  expect(lint(text).map(({ message, fixes }) => [message.includes(words), fixes])).toEqual([[true, []]]);
});

test('"is" never becomes "=="', () => {
  expect(lint('if gold is 5\n\tA.')[0].fixes.filter(({ title, isGuess }) => title.includes('==') || !isGuess)).toEqual(
    [],
  );
});
