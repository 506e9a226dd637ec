import { snapshotChecks } from '../support/check-snapshot';
import { lint } from '../support/lint';

const ASK = '~ start\n=>< ask\n- Stay\n- Go\n=> END\n~ ask\n';

snapshotChecks(
  ['flow'],
  [
    ['never-played', 'Mira: Bye.\n=> END\nMira: One more thing.\nTom: What?'],
    ['never-played', 'Mira: This way. => yard\nset met = true\n~ yard\nMira: Here.'],
    ['never-played', 'if met\n\t=> END\nelse\n\t=> END!\nMira: Never.'],
    ['never-played', 'Mira: Pick.\n- A room\n\tMira: Ten coins.\n\t=> END\n\t- A drink\n\t\tMira: Ale.'],
    ['never-played', 'Mira: Pick.\n- A room\n\tMira: Ten coins.\n=> END\n- A drink\n\tMira: Ale.'],
    ['never-played', 'while true\n\tMira: Again.\nMira: Done.'],
    ['covered-branch', 'if title == "sir"\n\tMira: Sir.\nelif "sir" == title\n\tMira: Madam.'],
    ['covered-branch', 'if gold > 2\n\tMira: Some.\nelif gold > 5\n\tMira: Lots.'],
    ['covered-branch', 'if met\n\tMira: Again.\nelif not met\n\tMira: Hello.\nelse\n\tMira: Who?'],
    ['covered-branch', 'if met\n\t=> END\nif met and paid\n\tMira: Come in.'],
    ['covered-branch', 'match gold\n\twhen > 2\n\t\tMira: Some.\n\twhen 5\n\t\tMira: Five.'],
    ['covered-value', 'match day\n\twhen 1, 2\n\t\tMira: Early.\n\twhen 2, 3\n\t\tMira: Late.'],
    ['early-else', 'match day\n\telse\n\t\tMira: Later.\n\twhen 1\n\t\tMira: First.'],
    ['silent-loop', 'Mira: Hi.\n~ again\nset gold += 1\n=> again'],
    ['silent-loop', 'while day < 3\n\tset gold += 1'],
    ['answer-runs-on', 'Mira: Well?\n- Pay => pay\n- Run => run\n~ pay\nMira: Thanks.\n~ run\nMira: Stop!'],
    ['snippet-runs-on', '~ start\n=>< rules\n=> END\n~ rules\nMira: No boots.\n~ cellar\nMira: Rats.'],
    ['never-played', '=> shop\nMira: Come.\n=> END\n~ shop\nMira: Wares.'],
    ['parted-question', 'Mira: Soup?\nset met = true\n- Yes\n- No'],
    ['parted-question', 'Mira: Soup?\nif cold\n\tdo shiver()\n- Yes\n- No'],
    ['parted-question', '~ start\nMira: Hi.\n~ ask\nMira: Soup?\nset met = true\n=> menu\n~ menu\n- Yes\n- No'],
    ['parted-question', 'Mira: Still {{gold}} coins?\nset gold -= 1\n- Yes\n- No'],
    ['parted-roll', '% Mira: Soup?\n% Mira: Stew?\n\n- Yes\n- No'],
    ['split-roll', '% Mira: Hello.\n\n% Mira: Hi.\n# % Mira: Hey.\n% Mira: Good day.'],
    ['random-return', '% =>< rain\n% =>< wind\nMira: Anyway. => END\n~ rain\nMira: Wet. => END\n~ wind\nMira: Gusty.'],
    ['no-open-roll', '% [if met /] => room\n% [if paid /] => END\nMira: The barn. => END\n~ room\nMira: In.'],
    ['computed-jump', 'Mira: Yes?\n- Chat => {{topic}}\n- Go'],
    ['computed-jump', 'if met\n\tMira: Yes?\n\t- Go\n\t- Chat => {{topic}}'],
    ['computed-jump', 'Mira: Listen. =>< {{topic}}\nMira: That is all.'],
    ['menu-after-jump', `${ASK}Mira: Staying?`, { version: 3 }],
    ['menu-after-jump', `${ASK}Mira: Staying?\nset met = true`],
    ['menu-after-jump', `${ASK}Mira: Hello.\nMira: Staying? => END`],
    ['menu-after-jump', 'Mira: Well?\n% => shop\n% => END\n~ shop\n- Buy\n- Sell'],
    ['menu-after-jump', 'Mira: Well?\n~ hub\n=>< shop\nMira: Bye. => END\n~ shop\n- Buy\n- Sell'],
    ['menu-after-jump', 'if lost\n\tMira: This way.\n\t=> {{place}}\n- Stay\n- Go'],
    [
      'menu-after-jump',
      'import "res://inn.dialogue" as inn\n=>< inn/ask\n- Stay\n- Go',
      { others: { 'inn.dialogue': '~ ask\nMira: Staying?' } },
    ],
  ],
);

test('stays quiet beside an orphan branch, which is the cause', () => {
  expect(lint('~ start\nMira: Bye.\n=> END\nelse\n\tMira: Wait.').map(({ check }) => check)).toEqual(['orphan-branch']);
});

test('stays quiet about a snippet that runs on into a label of its own', () => {
  expect(lint('=>< shop\nA.\n=> END\n~ shop\nMira: Hi.\n~ wares\nMira: Well?\n- More => wares\n- Go')).toEqual([]);
});
