import { GLOBALS, lint } from './support/lint';

const declared = { globals: GLOBALS };

describe('Declare', () => {
  test.each([
    [
      'do take_gold(5, "why")',
      'GameState',
      {
        kind: 'method',
        name: 'take_gold',
        type: 'void',
        params: [
          { name: 'value', type: 'int' },
          { name: 'value_2', type: 'String' },
        ],
      },
    ],
    ['if is_night()\n\tA.', 'GameState', { kind: 'method', name: 'is_night', type: 'bool', params: [] }],
    ['if Quests.mood > 0.5\n\tA.', 'Quests', { kind: 'property', name: 'mood', type: 'float', params: [] }],
    ['using Quests\nset met = true', 'Quests', { kind: 'property', name: 'met', type: 'bool', params: [] }],
    ['do Quests.fade_finished', 'Quests', { kind: 'signal', name: 'fade_finished', type: '', params: [] }],
    ['set seen["inn"] = 1', 'GameState', { kind: 'property', name: 'seen', type: 'Dictionary', params: [] }],
    [
      'do Audio.rang.emit("bell")',
      'Audio',
      { kind: 'signal', name: 'rang', type: '', params: [{ name: 'value', type: 'String' }] },
    ],
  ])('guesses the member from %j', (text, autoloadName, member) => {
    expect(lint(text, declared)[0].fixes.find((fix) => fix.kind === 'declare').declarations[0]).toEqual({
      autoloadName,
      member,
    });
  });
});
