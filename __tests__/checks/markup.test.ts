import { emptyGame } from '@/lib/game';
import { snapshotChecks } from '../support/check-snapshot';
import { afterFirstFix, brief, GLOBALS, lint } from '../support/lint';

const declared = { globals: GLOBALS };

snapshotChecks(
  ['markup'],
  [
    ['misspelt-tag', 'Mira: Well[wiat=1] how [wav amp=5]dare[/wav] you.'],
    ['malformed-tag', 'Mira: Well[wait 1] then.'],
    ['malformed-tag', 'Mira: [color = red]Stop.[/color]'],
    ['bad-tag-value', 'Mira: [speed=0,5]Slowly, [color=rde]Tom[/color].'],
    ['needless-closer', 'Mira: Well[wait=1] I never.[/wait]'],
    ['unopened-tag', 'Mira: Never.[/b]'],
    ['unopened-tag', 'Mira: I was [/i]there[/i].'],
    ['note-after-speech', '- Stay\n\tMira: Go away. # too cold? [ID:away]'],
    ['single-variation', 'Mira: [Hi|Hello], friend.'],
    ['id-after-speaker', 'Mira: [ID:k1]Hello. => END'],
    ['reopened-tag', 'Mira: I was [i]there[i], Tom.'],
    ['wrong-closer', 'Mira: I was [i]there[/b].'],
    ['wrong-closer', 'Mira: I was [b][i]there[/b][/i].'],
    ['tag-split-by-colon', '[i]The sign says: keep out[/i]'],
    ['bracket-in-inline-if', 'Mira: [if title in ["sir", "madam"]]Welcome.[/if]'],
    ['mutation-in-inline-else', 'Mira: [if gold > 5]In.[do give("key")][else]Out.[do give("lamp")][/if]'],
    ['colon-in-code', 'A cart comes. [do stock.merge({"ale": 2})] It stops.'],
    ['extra-inline-branch', 'Mira: [if gold > 5]In.[elif gold > 2]Wait.[/if]'],
    ['extra-inline-branch', 'Mira: [if gold > 5]In[if met] again[/if].[/if]'],
    ['tag-in-speaker', '[if met]Mira: Welcome back.[/if]'],
    ['single-braces', 'Mira: You have {GameState.gold} coins.', declared],
    ['shown-backslash', 'Mira: Bring me\n\t\\- a lamp', { version: 3 }],
  ],
);

test.each([
  ['M: A[Wait=1]', 'M: A[wait=1]'],
  ['M: A[pause=0.5]', 'M: A[wait=0.5]'],
  ['M: A[wait:1]', 'M: A[wait=1]'],
  ['M: A[wait(0.5)]', 'M: A[wait=0.5]'],
  ['M: A[wait = 1]', 'M: A[wait=1]'],
  ['M: A[ wait=1]', 'M: A[wait=1]'],
  ['M: A[wait=0,5]', 'M: A[wait=0.5]'],
  ['M: A[wait=-1]', 'M: A[wait=1]'],
  ['[wait=1]M: A', 'M: [wait=1]A'],
  ['[[One: a|Two]]', '[[One\\: a|Two]]'],
  ['M: A[wait=.5]', 'M: A[wait=0.5]'],
  ['M: A[wait=500ms]', 'M: A[wait=0.5]'],
  ['M: A[wait==1]', 'M: A[wait=1]'],
  ['M: A[next=Auto]', 'M: A[next=auto]'],
  ['[sped=2]A[/speed]', '[speed=2]A[/speed]'],
  ['[speed=2]A[/sped]', '[speed=2]A[/speed]'],
  ['[B]A[/B]', '[b]A[/b]'],
  ['[b]A[\\b]', '[b]A[/b]'],
  ['[b]A[b/]', '[b]A[/b]'],
  ['[b]A[/ b]', '[b]A[/b]'],
  ['[n]A[/b]', '[b]A[/b]'],
  ['[b]A[/n]', '[b]A[/b]'],
  ['[colour=red]A[/colour]', '[color=red]A[/color]'],
  ['[color red]A[/color]', '[color=red]A[/color]'],
  ['[color=grey]A[/color]', '[color=gray]A[/color]'],
  ['[color=red]A[/color=red]', '[color=red]A[/color]'],
  ['[b][i]A[/b]', '[b][i]A[/i][/b]'],
  ['M: [if bag["a"] > 1]A[/if]', 'M: [if bag.get("a") > 1]A[/if]'],
  ['M: [if met and n in [1, 2]]A[/if]', 'M: [if met and (n == 1 or n == 2)]A[/if]'],
  ['M: [if not met]A[else][do f()][/if]', 'M: [if not met]A[/if][if met][do f()][/if]'],
  ['A [do say("Note: this")]', 'A [do say("Note\\: this")]'],
  ['A {{str({"a": 1}) + "b"}}', 'A {{str({"a":1}) + "b"}}'],
])('%j is one warning, whose first fix mends it', (text, fixed) => {
  expect(brief(lint(text))).toEqual(['1 misread_syntax warning']);
  expect(afterFirstFix(text)).toBe(fixed);
  expect(lint(fixed)).toEqual([]);
});

test.each([
  'Mira: [center][b]Now[/b][wait=0.5] [color=#f80]go[/color].[cost=50][ghost]Boo[/ghost] [sighs]',
  'Mira: [waves] Press [B] or [Wait]. [shakes head] [color me surprised] [b for banana]',
  'Mira: [wait] [wait="ui_accept"] [wait={{GameState.gold}}] [next] [next=auto] [speed=.5]A[/speed]',
  'Mira: [color=Dark Red]A[/color] [color="#ff8800"]B[/color] [font size=20]C[/font] [img height=9]a.png[/img]',
  'Mira: [b]One\n\ttwo[/b]',
  '[b]Mira[/b]: \\[/b\\] [code][b][/code]',
  'Mira: [[[b]|[i]]]One[/b]',
  'Mira: [if GameState.has_key][b][else][i][/if]A[/b]',
  'Mira: [if GameState.has_key][do GameState.rest()]A[else]B[/if]',
  '{{GameState.title}}: {{GameState.gold}}',
  '[[Mira|Tom]]: [color=red]A[/color]',
  '% [if GameState.met /] Mira: A',
  'Mira: [font_size={38}]A[/font_size]',
  'Mira: Note: [do debug({"a": 1})]',
  'Mira: The note says {burn this}, {name} and {GameState}.',
])('stays quiet on %j', (text) => {
  expect(lint(text, declared).filter(({ check }) => check in ['markup'])).toEqual([]);
});

test("a game's own tags are known once its scripts are read", () => {
  const game = { ...emptyGame(), customTags: ['wavy', 'ghost'] };
  expect(lint('[wavy]A[/wavy]', { game })).toEqual([]);
  expect(afterFirstFix('[gohst]A[/ghost]', { game })).toBe('[ghost]A[/ghost]');
});

test.each([
  'Mira: Room # 5, and we are #1. #blessed',
  'Mira: Press [key=a|b] or [url=x]a|b[/url].',
  'Mira: Press {{tint}}jump[/color] now.',
  'Mira: [ID:k1] Hello.',
])('stays quiet on %j', (text) => {
  expect(lint(text)).toEqual([]);
});
